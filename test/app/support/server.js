import { startTestServer } from '../../helpers/testServer';
import { waitUntil } from '../../helpers/waitUntil';

// The real server on a throwaway database, one for each test file that imports this module.
export let server;

// An unmounted app aborts its requests, but their handlers keep running. A query that
// starts while the pool closes waits out the pool's timeout, which keeps Jest from exiting.
function waitForAbortedRequests() {
  const { pool } = server.database.client;
  server.httpServer.closeAllConnections();
  return waitUntil(() => pool.numUsed() + pool.numPendingAcquires() === 0);
}

beforeAll(async () => {
  server = await startTestServer();
});

afterEach(() => server?.translator.startEngine());

afterAll(async () => {
  if (server) {
    await waitForAbortedRequests();
    await server.stopServer();
  }
});
