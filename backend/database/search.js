import { buildSearchText } from '@domelda/domain';
import { disablePlanReuse } from './preparedStatements.js';

const SORT_NUMBER_WIDTH = 8;
const MAX_SORT_KEY_LENGTH = 200;

// Pads numbers so that unit 2.1 sorts before 10.1.
export function buildSortKey(name) {
  return buildSearchText(name)
    .replace(/\d+/g, digits => digits.padStart(SORT_NUMBER_WIDTH, '0'))
    .slice(0, MAX_SORT_KEY_LENGTH);
}

export function splitSearchWords(search) {
  return buildSearchText(search).split(' ').filter(Boolean);
}

// Keeps the rows whose column contains every word of `search`. The column holds
// buildSearchText's result, because ILIKE and unaccent depend on the database's locale.
export function filterBySearch(query, columnName, search) {
  for (const word of splitSearchWords(search)) {
    query
      .where(columnName, 'like', `%${word.replace(/[\\%_]/g, '\\$&')}%`)
      .modify(disablePlanReuse);
  }
}
