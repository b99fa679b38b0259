import { createDirectoryMediaStore } from '../../backend/adapters/directoryMediaStore.js';
import { createDatabase } from '../../backend/database/createDatabase.js';
import { migrateDatabase } from '../../backend/database/migrateDatabase.js';
import { startServer } from '../../backend/startServer.js';
import { createLogger } from '../../backend/utils/createLogger.js';
import { createFakeMailer } from '../../test/fakes/fakeMailer.js';
import { createFakeTranslator } from '../../test/fakes/fakeTranslator.js';
import { waitForJobs } from '../../test/helpers/jobs.js';
import { seedDirectory } from './seedDirectory.js';
import { seedDocuments } from './seedDocuments.js';
import { seedTickets } from './seedTickets.js';
import { PHRASES } from './tickets/index.js';

// Exists from the start of a seed to its end, so an interrupted seed is detected and repeated.
const MARKER_TABLE_NAME = 'unfinished_sample_data';

// Uses the real API, on a server of its own whose e-mails do not reach the console.
async function createSampleData(config) {
  const apiServer = await startServer({
    config: {
      ...config,
      host: '127.0.0.1',
      port: 0,
      writeRateLimitPerMinute: 100_000,
    },
    translator: createFakeTranslator({ phrases: PHRASES }),
    mailer: createFakeMailer(),
    mediaStore: createDirectoryMediaStore(config),
  });
  const server = { ...apiServer, ...apiServer.context };
  try {
    const directory = await seedDirectory(server);
    await seedDocuments(server.database, directory);
    await seedTickets(server.database, directory);
    await waitForJobs(server);
  } finally {
    await server.stopServer();
  }
}

// The next server start creates an empty job queue.
function discardQueuedNotifications(database) {
  return database.raw(
    'drop schema graphile_worker cascade; truncate pending_message_emails',
  );
}

export async function seedEmptyDatabase(config) {
  await migrateDatabase(config.databaseUrl);
  const database = createDatabase(
    config.databaseUrl,
    createLogger(config.logLevel),
  );
  try {
    if (await database.schema.hasTable(MARKER_TABLE_NAME)) {
      await discardQueuedNotifications(database);
      await database.raw('truncate organisations cascade');
    } else if (await database('organisations').first('id')) {
      return;
    }
    console.log('Creating the sample data…');
    await database.raw('create table if not exists ?? ()', MARKER_TABLE_NAME);
    await createSampleData(config);
    await discardQueuedNotifications(database);
    await database.schema.dropTable(MARKER_TABLE_NAME);
  } finally {
    await database.destroy();
  }
}
