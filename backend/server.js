import { createDirectoryMediaStore } from './adapters/directoryMediaStore.js';
import { createLibreTranslator } from './adapters/libreTranslator.js';
import { createSmtpMailer } from './adapters/smtpMailer.js';
import { readConfigOrExit } from './config/readConfig.js';
import { isDatabaseUnavailableError } from './database/databaseErrors.js';
import { startServer } from './startServer.js';

const config = readConfigOrExit();
const { url, context, stopServer } = await startServer({
  config,
  translator: createLibreTranslator(config),
  mailer: createSmtpMailer(config),
  mediaStore: createDirectoryMediaStore(config),
});
context.logger.info({ url }, 'Server listening');

async function handleStopSignal(signal) {
  context.logger.info({ signal }, 'Server stopping');
  await stopServer();
  process.exit(0);
}

// graphile-worker does not await the query that stores a job's result. When that
// fails, the job stays locked until unlockAbandonedJobs repeats it. Its batching
// options would catch the error, but in 0.17.3 they then hang the runner.
function handleUnhandledRejection(error) {
  if (!isDatabaseUnavailableError(error)) {
    throw error;
  }
  context.logger.warn({ error }, 'A background query failed');
}

process.on('unhandledRejection', handleUnhandledRejection);
process.once('SIGINT', handleStopSignal);
process.once('SIGTERM', handleStopSignal);
