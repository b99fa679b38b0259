import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDirectoryMediaStore } from '../../backend/adapters/directoryMediaStore.js';
import { startServer } from '../../backend/startServer.js';
import { createTemporaryDatabase } from '../../dev/databaseAdmin.js';
import { createFakeMailer } from '../fakes/fakeMailer.js';
import { createFakePushSender } from '../fakes/fakePushSender.js';
import { createFakeTranslator } from '../fakes/fakeTranslator.js';

const TEST_CONFIG = {
  publicUrl: 'https://domelda.example.org',
  host: '127.0.0.1',
  port: 0,
  trustedProxyCount: 0,
  logLevel: process.env.LOG_LEVEL ?? 'silent',
  emailDelaySeconds: 120,
  writeRateLimitPerMinute: 100_000,
};

// Starts the real server on a throwaway database, with a fake translator, mailer and push sender.
export async function startTestServer({
  config: configOverrides,
  ...adapterOverrides
} = {}) {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'domelda-media-'));
  const config = {
    ...TEST_CONFIG,
    databaseUrl,
    mediaDirectory,
    ...configOverrides,
  };
  const server = await startServer({
    config,
    translator: createFakeTranslator(),
    mailer: createFakeMailer(),
    pushSender: createFakePushSender(),
    mediaStore: createDirectoryMediaStore(config),
    ...adapterOverrides,
  });

  async function stopServer() {
    await server.stopServer();
    await dropDatabase();
    await rm(mediaDirectory, { recursive: true, force: true });
  }

  return { ...server, ...server.context, stopServer };
}
