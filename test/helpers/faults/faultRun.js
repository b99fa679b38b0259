import assert from 'node:assert/strict';
import { createApiClient } from '../apiClient.js';
import { createResidentFixture } from '../directoryFixtures.js';
import { generatePdf, getMedia } from '../mediaFixtures.js';
import {
  startEnvironment,
  startProductionServer,
} from '../productionServer.js';
import { startDatabaseProxy } from './databaseProxy.js';
import { startWriteLoad } from './writeLoad.js';

// The ticket's title and description, and the message.
const TEXTS_PER_REPORT = 3;

// Starts the production server behind a database proxy, under a write load.
export async function startFaultRun(clientCount) {
  const environment = await startEnvironment();
  const proxy = await startDatabaseProxy(environment.variables.DATABASE_URL);
  const run = { ...environment, proxy, startServer, stopRun };

  async function startServer() {
    run.server = await startProductionServer(environment, {
      DATABASE_URL: proxy.databaseUrl,
    });
  }

  async function stopRun() {
    run.load?.abortLoad();
    await run.server?.stopServer('SIGKILL');
    proxy.stopProxy();
    await environment.stopEnvironment();
  }

  try {
    await startServer();
    run.fixture = await createResidentFixture(run.server);
    run.load = startWriteLoad({
      getServerUrl: () => run.server.url,
      resident: run.fixture.resident,
      clientCount,
    });
    await run.load.waitForProgress();
    return run;
  } catch (error) {
    await stopRun();
    throw error;
  }
}

async function listSortedValues(query, fieldName) {
  const rows = await query.select(fieldName);
  return rows.map(row => row[fieldName]).sort();
}

export async function areAllTextsTranslated({ database, load }) {
  const rows = await database('translations')
    .where({ status: 'done' })
    .select('id');
  return rows.length === TEXTS_PER_REPORT * load.reports.length;
}

// Call after the load has stopped and the jobs have run.
export async function assertNothingLost(run) {
  const { database, load, server, fixture } = run;
  const ticketIds = load.reports.map(({ ticketId }) => ticketId).sort();
  const messageIds = load.reports.map(({ messageId }) => messageId).sort();
  assert.deepEqual(
    [...load.errorStatuses].filter(status => status !== 503),
    [],
  );
  assert.deepEqual(
    await listSortedValues(database('tickets'), 'id'),
    ticketIds,
  );
  assert.deepEqual(
    await listSortedValues(database('historyEvents'), 'ticketId'),
    ticketIds,
  );
  assert.deepEqual(
    await listSortedValues(
      database('messages').where({ sequenceNumber: 1 }),
      'id',
    ),
    messageIds,
  );
  assert.deepEqual(await database('tickets').max('number'), [
    { max: ticketIds.length },
  ]);
  assert.ok(
    await areAllTextsTranslated(run),
    'A text has no finished translation',
  );

  const manager = { client: createApiClient(server, fixture.manager.token) };
  for (const { fileKey } of load.reports) {
    const response = await getMedia(manager, fileKey);
    assert.deepEqual(response.body, generatePdf());
  }
}
