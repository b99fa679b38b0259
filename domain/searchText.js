import { convertToAsciiDigits } from './numbers.js';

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
  '\u02bc': "'",
};
const REPLACED_LETTER_PATTERN = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join('')}]`,
  'g',
);

// Joins `texts`, in lower case and without accents.
export function buildSearchText(...texts) {
  return convertToAsciiDigits(texts.filter(Boolean).join(' '))
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(REPLACED_LETTER_PATTERN, letter => LETTER_REPLACEMENTS[letter]);
}
