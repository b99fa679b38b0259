// Importing this module gives a test file its own server, preview and browser.
import assert from 'node:assert/strict';
import { after, afterEach } from 'node:test';
import { startBrowserSession } from './browserSession.js';

assert.ok(
  process.env.PREVIEW_BUNDLE_FILE,
  'Run this file with: npm run test:e2e -- <file>',
);

const session = await startBrowserSession(process.env.PREVIEW_BUNDLE_FILE);

export const { server, openApp } = session;

afterEach(async () => {
  server.translator.startEngine();
  const consoleErrors = await session.closeApps();
  assert.deepEqual(consoleErrors, []);
});

after(session.stopSession);
