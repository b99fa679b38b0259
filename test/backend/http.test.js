import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createApiClient } from '../helpers/apiClient.js';
import { createOrganisation } from '../helpers/directoryFixtures.js';
import { startTestServer } from '../helpers/testServer.js';

const server = await startTestServer({
  config: { writeRateLimitPerMinute: 2 },
});
after(server.stopServer);

test('the health check needs no session', async () => {
  const response = await createApiClient(server).get('/health');

  assert.equal(response.status, 200);
});

test('an unknown route answers 404 with an error code', async () => {
  const { admin } = await createOrganisation(server);

  const response = await admin.client.get('/unknown');

  assert.equal(response.status, 404);
  assert.equal(response.body.error.code, 'not_found');
});

test('malformed JSON answers 400', async () => {
  const { admin } = await createOrganisation(server);

  const response = await admin.client
    .post('/tickets')
    .type('json')
    .send('{"id":');

  assert.equal(response.status, 400);
});

test('a JSON body over 100 KB answers 413', async () => {
  const { admin } = await createOrganisation(server);

  const response = await admin.client.post('/tickets', {
    originalText: 'a'.repeat(103_000),
  });

  assert.equal(response.status, 413);
});

test('a write over the rate limit answers 429', async () => {
  const { admin } = await createOrganisation(server);
  await admin.client.post('/tickets', {});
  await admin.client.post('/tickets', {});

  const response = await admin.client.post('/tickets', {});

  assert.equal(response.status, 429);
});
