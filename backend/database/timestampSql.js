// A timestamp as text in the format of Date's toJSON. For a column that is only
// serialized, this saves parsing it into a Date and formatting it again.
export function buildIsoTimestampSql(columnName) {
  return `to_char(${columnName} at time zone 'UTC', 'YYYY-MM-DD"T"HH24":"MI":"SS.MS"Z"')`;
}
