import { isUuid } from '@domelda/domain';
import { buildInputError } from '../utils/HttpError.js';

const CURSOR_VALUE_VALIDATORS = {
  integer: value => Number.isInteger(value) && Math.abs(value) < 2 ** 31,
  text: value => typeof value === 'string' && !value.includes('\0'),
  timestamp: value =>
    typeof value === 'string' &&
    value.startsWith('2') &&
    new Date(value).toJSON() === value,
  uuid: isUuid,
};

function encodeCursor(row, columnNames) {
  const values = columnNames.map(
    columnName => row[columnName.split('.').at(-1)],
  );
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

function parseCursorJson(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return null;
  }
}

function decodeCursor(cursor, columnTypes) {
  const values = parseCursorJson(cursor);
  const isValid =
    Array.isArray(values) &&
    values.length === columnTypes.length &&
    columnTypes.every((type, index) =>
      CURSOR_VALUE_VALIDATORS[type](values[index]),
    );
  if (!isValid) {
    throw buildInputError({ cursor: { code: 'invalid' } });
  }
  return values;
}

// Keyset pagination. `order` is { direction, columns: { 'table.field': type } };
// the query must select those fields, and together they must be unique.
export async function fetchPage(
  query,
  { direction, columns },
  { cursor, limit },
) {
  const columnNames = Object.keys(columns);
  if (cursor) {
    const values = decodeCursor(cursor, Object.values(columns));
    const operator = direction === 'asc' ? '>' : '<';
    const columnPlaceholders = columnNames.map(() => '??').join();
    const valuePlaceholders = values.map(() => '?').join();
    query.whereRaw(
      `(${columnPlaceholders}) ${operator} (${valuePlaceholders})`,
      [...columnNames, ...values],
    );
  }
  const rows = await query
    .orderBy(columnNames.map(column => ({ column, order: direction })))
    // PostgreSQL reuses no plan whose limit is a parameter.
    .limit(limit + 1, { skipBinding: true });
  const items = rows.slice(0, limit);
  const nextCursor =
    rows.length > limit ? encodeCursor(items.at(-1), columnNames) : null;
  return { items, nextCursor };
}

export function mapPage({ items, nextCursor }, mapItem) {
  return { items: items.map(item => mapItem(item)), nextCursor };
}
