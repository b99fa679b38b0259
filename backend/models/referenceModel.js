// Returns the row that matches `conditions`, or undefined. The share lock keeps it
// from being archived or deactivated before the referring row is committed.
export function lockReferencedRow(database, tableName, conditions) {
  return database(tableName).where(conditions).forShare().first('id');
}
