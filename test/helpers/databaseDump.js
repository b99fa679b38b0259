// Returns every row of every table, jobs included, as one lower-case text.
export async function dumpDatabase({ database }) {
  const tables = await database('pgTables')
    .whereIn('schemaname', ['public', 'graphile_worker'])
    .select('schemaname', 'tablename');
  const rows = [];
  for (const { schemaname, tablename } of tables) {
    rows.push(await database(tablename).withSchema(schemaname));
  }
  return JSON.stringify(rows).toLowerCase();
}
