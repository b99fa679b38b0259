import { createDirectoryMediaStore } from '../backend/adapters/directoryMediaStore.js';
import { createLibreTranslator } from '../backend/adapters/libreTranslator.js';
import { startServer } from '../backend/startServer.js';
import { createFakeTranslator } from '../test/fakes/fakeTranslator.js';
import { readDevelopmentConfig } from './config.js';
import {
  listenForTranslatorCommand,
  printOverview,
} from './consoleInterface.js';
import { createConsoleMailer } from './consoleMailer.js';
import { consolePushSender } from './consolePushSender.js';
import { createDatabaseIfMissing } from './databaseAdmin.js';
import { startPhoneBundler } from './phoneBundler.js';
import { assertPortsAvailable } from './ports.js';
import { startPreviewBundler } from './previewBundler.js';
import { allowPreviewOrigin, startPreviewServer } from './previewServer.js';
import { seedEmptyDatabase } from './sampleData/seedDatabase.js';
import { PHRASES } from './sampleData/tickets/index.js';
import { exitOnSetupError } from './SetupError.js';

function createTranslator(config) {
  if (config.hasRealTranslator) {
    return createLibreTranslator(config);
  }
  const fakeTranslator = createFakeTranslator({ phrases: PHRASES });
  listenForTranslatorCommand(fakeTranslator);
  return fakeTranslator;
}

// npm forwards the terminal's signal, so one Ctrl-C can arrive twice.
function stopOnSignal(apiServer) {
  let stopPromise;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      stopPromise ??= apiServer.stopServer().finally(() => process.exit());
    });
  }
}

async function startDevelopment() {
  const config = readDevelopmentConfig();
  await assertPortsAvailable(config);
  await createDatabaseIfMissing(config.databaseUrl);
  await seedEmptyDatabase(config);

  startPhoneBundler(config);
  const previewBundler = await startPreviewBundler();
  const { url: previewUrl } = await startPreviewServer({
    port: config.previewPort,
    apiUrl: config.publicUrl,
    bundleMiddleware: previewBundler.middleware,
  });
  const apiServer = await startServer({
    config,
    translator: createTranslator(config),
    mailer: createConsoleMailer({ publicUrl: config.publicUrl, previewUrl }),
    pushSender: consolePushSender,
    mediaStore: createDirectoryMediaStore(config),
  });
  allowPreviewOrigin(apiServer.httpServer);
  stopOnSignal(apiServer);
  printOverview(config, previewUrl);
}

await startDevelopment().catch(exitOnSetupError);
