import { createLibreTranslator } from '../../backend/adapters/libreTranslator.js';
import { startFakeLibreTranslateServer } from '../fakes/fakeLibreTranslateServer.js';
import { getBody } from './apiClient.js';
import { runDelayedJobs, waitForJobs } from './jobs.js';
import { startTestServer } from './testServer.js';

export const GERMAN_TEXT = 'Der Installateur kommt morgen um 9 Uhr.';
export const ITALIAN_TEXT = 'Domani mattina sono a casa fino alle undici.';

// The test server with the real translation adapter, and the fake HTTP `engine` behind it.
export async function startTranslationServer() {
  const engine = await startFakeLibreTranslateServer();
  const server = await startTestServer({
    translator: createLibreTranslator({ translationUrl: engine.url }),
  });

  return {
    ...server,
    engine,

    // Lets queued translations finish first, and clears the request log.
    async switchEngineMode(mode) {
      await waitForJobs(server);
      engine.requests.length = 0;
      engine.setMode(mode);
    },

    // Ends a fault, and finishes the jobs that hang or wait for a retry.
    async restoreEngine() {
      engine.setMode('normal');
      engine.resumeRequests();
      await runDelayedJobs(server);
    },

    async exhaustRetries() {
      const retryCount = 3;
      for (let index = 0; index < retryCount; index += 1) {
        await runDelayedJobs(server);
      }
    },

    async stopServer() {
      await engine.stopServer();
      await server.stopServer();
    },
  };
}

export function getMessage(user, messageId) {
  return getBody(user.client.get(`/messages/${messageId}`));
}

export function requestTranslations(user, threadId) {
  return getBody(user.client.post(`/threads/${threadId}/translations`));
}

export function changeLanguage(user, language) {
  return getBody(user.client.patch('/account', { language }));
}
