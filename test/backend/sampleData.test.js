import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, mock, test } from 'node:test';
import { createDatabase } from '../../backend/database/createDatabase.js';
import { createLogger } from '../../backend/utils/createLogger.js';
import { readDevelopmentConfig } from '../../dev/config.js';
import { createTemporaryDatabase } from '../../dev/databaseAdmin.js';
import { seedEmptyDatabase } from '../../dev/sampleData/seedDatabase.js';
import { TICKETS } from '../../dev/sampleData/tickets/index.js';

const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
const mediaDirectory = await mkdtemp(join(tmpdir(), 'domelda-media-'));
const config = {
  ...readDevelopmentConfig(),
  databaseUrl,
  mediaDirectory,
  logLevel: 'silent',
};
const database = createDatabase(databaseUrl, createLogger('silent'));

function listDistinctValues(tableName, columnName) {
  return database(tableName)
    .distinct()
    .orderBy(columnName)
    .select(columnName)
    .then(rows => rows.map(row => row[columnName]));
}

before(async () => {
  mock.method(console, 'log', () => {});
  // A file as the media directory interrupts the first seed at its first upload.
  await assert.rejects(
    seedEmptyDatabase({ ...config, mediaDirectory: import.meta.filename }),
  );
  await seedEmptyDatabase(config);
});

after(async () => {
  await database.destroy();
  await dropDatabase();
  await rm(mediaDirectory, { recursive: true });
});

test('an interrupted seed is replaced by a complete one', async () => {
  assert.equal((await database('tickets')).length, TICKETS.length);
});

test('the next start keeps the seeded data', async () => {
  const expectedIds = await listDistinctValues('tickets', 'id');

  await seedEmptyDatabase(config);

  assert.deepEqual(await listDistinctValues('tickets', 'id'), expectedIds);
});

test('the sample data has every ticket status', async () => {
  assert.deepEqual(await listDistinctValues('tickets', 'status'), [
    'closed',
    'in_progress',
    'new',
    'resolved',
    'waiting_provider',
  ]);
});

test('the sample data has every kind of thread', async () => {
  assert.deepEqual(await listDistinctValues('threads', 'kind'), [
    'internal',
    'provider',
    'resident',
  ]);
});

test('the phrase table has every translation that the sample readers need', async () => {
  const missingTranslations = await database('translations')
    .whereNull('text')
    .orWhere('text', 'like', '[%');

  assert.deepEqual(missingTranslations, []);
});
