import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createDatabase } from '../../backend/database/createDatabase.js';
import { filterByValues } from '../../backend/database/filters.js';
import { MAX_STATEMENT_COUNT } from '../../backend/database/preparedStatements.js';
import { filterBySearch } from '../../backend/database/search.js';
import { createLogger } from '../../backend/utils/createLogger.js';
import { createTemporaryDatabase } from '../../dev/databaseAdmin.js';

const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
after(dropDatabase);

// Runs the queries on one new connection, and counts its statements on pg_tables.
async function countPreparedStatements(buildQueries) {
  const database = createDatabase(databaseUrl, createLogger('silent'));
  const statements = await database.transaction(async transaction => {
    for (const query of buildQueries(transaction)) {
      await query;
    }
    return transaction('pgPreparedStatements').whereLike(
      'statement',
      '%pg_tables%',
    );
  });
  await database.destroy();
  return statements.length;
}

test('queries that differ only in their values share one prepared statement', async () => {
  const statementCount = await countPreparedStatements(database => [
    database('pgTables').where({ tablename: 'tickets' }),
    database('pgTables').where({ tablename: 'threads' }),
  ]);

  assert.equal(statementCount, 1);
});

test('a search is planned for its own words', async () => {
  const statementCount = await countPreparedStatements(database => [
    database('pgTables').modify(filterBySearch, 'tablename', 'tickets'),
  ]);

  assert.equal(statementCount, 0);
});

test('a filtered list is planned for its own values', async () => {
  const statementCount = await countPreparedStatements(database => [
    database('pgTables').modify(filterByValues, { tablename: 'tickets' }),
  ]);

  assert.equal(statementCount, 0);
});

test('SQL with several commands runs unprepared', async () => {
  const statementCount = await countPreparedStatements(database => [
    database.raw('select from pg_tables; select from pg_tables'),
  ]);

  assert.equal(statementCount, 0);
});

test('a schema query runs unprepared', async () => {
  await assert.doesNotReject(
    countPreparedStatements(database => [database.schema.hasTable('tickets')]),
  );
});

test('the number of prepared statements is bounded', async () => {
  const statementCount = await countPreparedStatements(database =>
    Array.from({ length: MAX_STATEMENT_COUNT + 1 }, (item, index) =>
      database('pgTables').first(`tablename as name${index}`),
    ),
  );

  assert.equal(statementCount, MAX_STATEMENT_COUNT);
});
