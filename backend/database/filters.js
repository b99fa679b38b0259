import pg from 'pg';
import { disablePlanReuse } from './preparedStatements.js';

// Adds an equality condition for each value that is not undefined.
export function filterByValues(query, valuesByColumn) {
  for (const [columnName, value] of Object.entries(valuesByColumn)) {
    if (Array.isArray(value)) {
      query.whereIn(columnName, value).modify(disablePlanReuse);
    } else if (value !== undefined) {
      query.where(columnName, value).modify(disablePlanReuse);
    }
  }
}

// The statuses are literals, so each set of them is a statement with its own plan,
// which can use a partial index. With `in`, unlike `= any`, a single status is an
// equality, for which an index returns its rows in order.
// Adds no condition when `statuses` is undefined.
export function filterByStatuses(query, columnName, statuses) {
  if (statuses) {
    const literals = statuses.map(pg.escapeLiteral).join() || 'null';
    query.whereRaw(`?? in (${literals})`, [columnName]);
  }
}
