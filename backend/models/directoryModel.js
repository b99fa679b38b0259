import { filterByValues } from '../database/filters.js';

// Queries that the tables properties, units and providers share.

export const NAME_ORDER = {
  direction: 'asc',
  columns: { sortKey: 'text', id: 'uuid' },
};

// The rows of the user's organisation that are not archived.
export function selectDirectoryRows(database, user, tableName) {
  return database(tableName).where({
    [`${tableName}.orgId`]: user.orgId,
    [`${tableName}.archivedAt`]: null,
  });
}

// The lock also blocks the insert of any row that references this one.
export function lockDirectoryRow(database, user, tableName, id) {
  return selectDirectoryRows(database, user, tableName)
    .where({ id })
    .forUpdate()
    .first();
}

export async function insertDirectoryRow(database, tableName, row) {
  await database(tableName).insert(row);
}

export async function updateDirectoryRow(
  database,
  tableName,
  { id, ...fields },
) {
  await database(tableName).where({ id }).update(fields);
}

export async function deleteDirectoryRow(database, tableName, id) {
  await database(tableName).where({ id }).delete();
}

export async function hasRows(database, tableName, valuesByColumn) {
  const row = await database(tableName)
    .modify(filterByValues, valuesByColumn)
    .first('id');
  return Boolean(row);
}
