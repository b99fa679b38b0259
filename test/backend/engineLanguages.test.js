import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getItems } from '../helpers/apiClient.js';
import { createOrganisation } from '../helpers/directoryFixtures.js';
import { startTranslationServer } from '../helpers/translationServer.js';

// The list is cached per server, so each test starts its own.
async function createLanguagesFixture(testContext) {
  const server = await startTranslationServer();
  testContext.after(server.stopServer);
  const { admin } = await createOrganisation(server);
  return { engine: server.engine, client: admin.client };
}

test("the languages are the engine's", async testContext => {
  const { client } = await createLanguagesFixture(testContext);

  const languages = await getItems(client.get('/languages'));

  assert.deepEqual(languages[0], { code: 'ar', name: 'Language ar' });
});

test('a second request for the languages is served from the cache', async testContext => {
  const { engine, client } = await createLanguagesFixture(testContext);
  await getItems(client.get('/languages'));

  await getItems(client.get('/languages'));

  assert.equal(engine.requests.length, 1);
});

test('the default languages are listed while the engine is down', async testContext => {
  const { engine, client } = await createLanguagesFixture(testContext);
  engine.setMode('refuse');

  const languages = await getItems(client.get('/languages'));

  assert.deepEqual(languages[0], { code: 'ar', name: 'Arabic' });
});
