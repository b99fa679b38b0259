import { createDirectoryMediaStore } from './adapters/directoryMediaStore.js';
import { createLibreTranslator } from './adapters/libreTranslator.js';
import { createSmtpMailer } from './adapters/smtpMailer.js';
import { readConfigOrExit } from './config/readConfig.js';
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

process.once('SIGINT', handleStopSignal);
process.once('SIGTERM', handleStopSignal);
