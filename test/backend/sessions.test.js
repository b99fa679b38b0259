import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MS_PER_DAY } from '@domelda/domain';
import {
  backdateLinks,
  getAccountStatus,
  getSession,
  inviteUser,
  postAuth,
  postLogin,
} from '../helpers/accountFixtures.js';
import { getBody } from '../helpers/apiClient.js';
import { dumpDatabase } from '../helpers/databaseDump.js';
import {
  createManager,
  createOrganisation,
  generateEmail,
} from '../helpers/directoryFixtures.js';
import { runJob } from '../helpers/jobs.js';
import { connectSocket } from '../helpers/sockets.js';
import { startTestServer } from '../helpers/testServer.js';
import { waitUntil } from '../helpers/waitUntil.js';

const server = await startTestServer();
after(server.stopServer);
const organisation = await createOrganisation(server);

async function addIdleDays(user, dayCount) {
  await server.database.raw(
    `update sessions set last_used_at = last_used_at - ? * interval '1 day' where user_id = ?`,
    [dayCount, user.id],
  );
}

function registerPushToken({ client }, token) {
  return getBody(client.post('/account/push-tokens', { token }));
}

function listPushTokens(user) {
  return server
    .database('pushTokens')
    .join('sessions', 'sessions.id', 'sessionId')
    .where({ userId: user.id })
    .select('token');
}

function listRowOwners(tableName, users) {
  return server
    .database(tableName)
    .whereIn(
      'userId',
      users.map(({ id }) => id),
    )
    .select('userId');
}

test('signing out ends that session only', async () => {
  const manager = await createManager(organisation);
  const otherSession = await getSession(server, postLogin(server, manager));

  await getBody(manager.client.post('/auth/logout'));

  assert.equal(await getAccountStatus(manager), 401);
  assert.equal(await getAccountStatus(otherSession), 200);
});

test('signing out closes the socket', async () => {
  const manager = await createManager(organisation);
  const { socket } = await connectSocket(server, manager);

  await manager.client.post('/auth/logout');

  assert.ok(await waitUntil(() => socket.disconnected));
});

test('a session ends after 90 days without use', async () => {
  const manager = await createManager(organisation);

  await addIdleDays(manager, 91);

  assert.equal(await getAccountStatus(manager), 401);
});

test('using a session restarts its 90 days', async () => {
  const manager = await createManager(organisation);
  await addIdleDays(manager, 89);
  await manager.client.get('/account');

  await addIdleDays(manager, 89);

  assert.equal(await getAccountStatus(manager), 200);
});

test('no table holds a session token or a password', async () => {
  const manager = await createManager(organisation);

  const { token } = await getBody(postLogin(server, manager));

  const dump = await dumpDatabase(server);
  assert.ok(!dump.includes(token));
  assert.ok(!dump.includes(manager.password));
});

test('a new push token replaces the old one of its session', async () => {
  const manager = await createManager(organisation);
  const token = randomUUID();
  await registerPushToken(manager, randomUUID());

  await registerPushToken(manager, token);

  assert.deepEqual(await listPushTokens(manager), [{ token }]);
});

test('a push token moves to the next user of the phone', async () => {
  const firstUser = await createManager(organisation);
  const secondUser = await createManager(organisation);
  const token = randomUUID();
  await registerPushToken(firstUser, token);

  await registerPushToken(secondUser, token);

  assert.deepEqual(await listPushTokens(firstUser), []);
  assert.deepEqual(await listPushTokens(secondUser), [{ token }]);
});

test('signing out deletes the push token', async () => {
  const manager = await createManager(organisation);
  const token = randomUUID();
  await registerPushToken(manager, token);

  await manager.client.post('/auth/logout');

  assert.deepEqual(await server.database('pushTokens').where({ token }), []);
});

test('the hourly job deletes expired sessions only', async () => {
  const idleUser = await createManager(organisation);
  const recentUser = await createManager(organisation);
  await addIdleDays(idleUser, 91);

  await runJob(server, 'deleteExpiredCredentials');

  assert.deepEqual(await listRowOwners('sessions', [idleUser, recentUser]), [
    { userId: recentUser.id },
  ]);
});

test('the hourly job deletes expired links only', async () => {
  const earlierUser = await inviteUser(organisation.admin);
  const recentUser = await inviteUser(organisation.admin);
  await backdateLinks(server, earlierUser.id, 15 * MS_PER_DAY);

  await runJob(server, 'deleteExpiredCredentials');

  assert.deepEqual(
    await listRowOwners('linkTokens', [earlierUser, recentUser]),
    [{ userId: recentUser.id }],
  );
});

test('the hourly job deletes expired attempt counters only', async () => {
  await postAuth(server, 'magic', { email: generateEmail() });
  await server.database('rateLimits').decrement('expire', MS_PER_DAY);
  await postAuth(server, 'magic', { email: generateEmail() });

  await runJob(server, 'deleteExpiredCredentials');

  assert.equal((await server.database('rateLimits')).length, 1);
});
