// Runs `writes`, a list of [name, query], and mainQuery in one round trip. They share
// one snapshot, so none may read or change a row that another writes, but a write can
// select an earlier one's returned rows by its name. Foreign keys are checked last.
export async function runAsOneStatement(database, writes, mainQuery) {
  const withClause = writes.map(() => '?? as (?)').join(', ');
  await database.raw(`with ${withClause} ?`, [...writes.flat(), mainQuery]);
}
