// Runs several writes in one round trip. They share one snapshot, so none may read
// or change a row that another writes. Foreign keys are checked after all of them.
export async function runAsOneStatement(database, queries) {
  const statement = database.select(database.raw('null'));
  queries.forEach((query, index) => statement.with(`write${index}`, query));
  await statement;
}
