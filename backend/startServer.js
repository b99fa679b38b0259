import { once } from 'node:events';
import { createApp } from './app.js';
import { createDatabase } from './database/createDatabase.js';
import { migrateDatabase } from './database/migrateDatabase.js';
import { startJobRunners } from './jobs/startJobRunners.js';
import { createLogger } from './utils/createLogger.js';

// Applies migrations, then serves HTTP, sockets and jobs with the given adapters.
export async function startServer({ config, ...adapters }) {
  await migrateDatabase(config.databaseUrl);
  const logger = createLogger(config.logLevel);
  const database = createDatabase(config.databaseUrl, logger);
  const { httpServer, context } = createApp({
    config,
    database,
    logger,
    ...adapters,
  });

  await once(httpServer.listen(config.port, config.host), 'listening');
  const stopJobRunners = await startJobRunners(context);

  // Lets requests and jobs in progress finish.
  async function stopServer() {
    // A busy keep-alive connection would otherwise keep httpServer open for ever.
    httpServer.prependListener('request', (request, response) =>
      response.setHeader('Connection', 'close'),
    );
    await Promise.all([context.realtime.closeServers(), stopJobRunners()]);
    await database.destroy();
  }

  const url = `http://${config.host}:${httpServer.address().port}`;
  return { url, httpServer, context, stopServer };
}
