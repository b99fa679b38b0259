import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import {
  getConcurrentStatuses,
  getSession,
  inviteUser,
  postLogin,
} from '../helpers/accountFixtures.js';
import { getBody } from '../helpers/apiClient.js';
import {
  createManager,
  createOrganisation,
  createProvider,
  createProviderUser,
  generateEmail,
} from '../helpers/directoryFixtures.js';
import { startTestServer } from '../helpers/testServer.js';

const server = await startTestServer();
after(server.stopServer);
const organisation = await createOrganisation(server);

function failSignIns(email, attemptCount) {
  return getConcurrentStatuses(attemptCount, () =>
    postLogin(server, { email, password: randomUUID() }),
  );
}

test('a sign-in returns the account and a token that reads it', async () => {
  const manager = await createManager(organisation);

  const { user, client } = await getSession(server, postLogin(server, manager));

  assert.equal(user.id, manager.id);
  assert.deepEqual(await getBody(client.get('/account')), user);
});

test('a wrong password and an unknown address get the same 401', async () => {
  const { email } = await createManager(organisation);
  const password = randomUUID();

  const knownResponse = await postLogin(server, { email, password });
  const unknownResponse = await postLogin(server, {
    email: generateEmail(),
    password,
  });

  assert.equal(knownResponse.status, 401);
  assert.deepEqual(unknownResponse.body, knownResponse.body);
});

test('an invited user without a password cannot sign in with one', async () => {
  const { email } = await inviteUser(organisation.admin);

  assert.deepEqual(await failSignIns(email, 1), [401]);
});

test('a user of an inactive provider cannot sign in', async () => {
  const provider = await createProvider(organisation, { active: false });
  const providerUser = await createProviderUser(organisation, provider);

  const response = await postLogin(server, providerUser);

  assert.equal(response.body.error.code, 'invalid_credentials');
});

test('the right password works after nine failures', async () => {
  const manager = await createManager(organisation);
  await failSignIns(manager.email, 9);

  const response = await postLogin(server, manager);

  assert.equal(response.status, 200);
});

test('the right password answers 429 after ten failures', async () => {
  const manager = await createManager(organisation);
  await failSignIns(manager.email.toUpperCase(), 10);

  const response = await postLogin(server, manager);

  assert.equal(response.status, 429);
});

test('of concurrent attempts for an unknown address, only ten are checked', async () => {
  const statuses = await failSignIns(generateEmail(), 14);

  assert.deepEqual(statuses, [...Array(10).fill(401), ...Array(4).fill(429)]);
});

test('a successful sign-in does not count as a failure', async () => {
  const manager = await createManager(organisation);
  await getConcurrentStatuses(10, () => postLogin(server, manager));

  const response = await postLogin(server, manager);

  assert.equal(response.status, 200);
});

test('the limit ends after 15 minutes', async () => {
  const manager = await createManager(organisation);
  await failSignIns(manager.email, 10);
  await server.database('rateLimits').decrement('expire', 15 * 60 * 1000);

  const response = await postLogin(server, manager);

  assert.equal(response.status, 200);
});

test('a second server on the same database shares the limit', async testContext => {
  const { databaseUrl } = server.config;
  const secondServer = await startTestServer({ config: { databaseUrl } });
  testContext.after(secondServer.stopServer);
  const manager = await createManager(organisation);
  await failSignIns(manager.email, 10);

  const response = await postLogin(secondServer, manager);

  assert.equal(response.status, 429);
});

test('an address of the maximum length answers 401', async () => {
  const email = '@example.org'.padStart(254, 'a');

  assert.deepEqual(await failSignIns(email, 1), [401]);
});
