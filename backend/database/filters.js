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
