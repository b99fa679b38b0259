import { disablePlanReuse } from './preparedStatements.js';

// Letters that Unicode does not decompose into a base letter and a mark.
const LETTER_REPLACEMENTS = {
  ß: 'ss',
  ı: 'i',
  ł: 'l',
  đ: 'd',
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '’': "'",
};
const REPLACED_LETTER_PATTERN = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join('')}]`,
  'g',
);
const SORT_NUMBER_WIDTH = 8;
const MAX_SORT_KEY_LENGTH = 200;

// ILIKE and unaccent depend on the database's locale, so text is folded here.
export function buildSearchText(...texts) {
  return texts
    .filter(Boolean)
    .join(' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(REPLACED_LETTER_PATTERN, letter => LETTER_REPLACEMENTS[letter]);
}

// Pads numbers so that unit 2.1 sorts before 10.1.
export function buildSortKey(name) {
  return buildSearchText(name)
    .replace(/\d+/g, digits => digits.padStart(SORT_NUMBER_WIDTH, '0'))
    .slice(0, MAX_SORT_KEY_LENGTH);
}

// Keeps the rows whose column contains every word of `search`.
export function filterBySearch(query, columnName, search) {
  for (const word of buildSearchText(search).split(' ').filter(Boolean)) {
    query
      .where(columnName, 'like', `%${word.replace(/[\\%_]/g, '\\$&')}%`)
      .modify(disablePlanReuse);
  }
}
