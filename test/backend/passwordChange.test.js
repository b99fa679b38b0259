import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import {
  getAccountStatus,
  getConcurrentStatuses,
  getSession,
  inviteUser,
  postAuth,
  postInviteAccept,
  postLogin,
  requestMagicToken,
  waitForLinkToken,
} from '../helpers/accountFixtures.js';
import { getBody } from '../helpers/apiClient.js';
import {
  createManager,
  createOrganisation,
} from '../helpers/directoryFixtures.js';
import { connectSocket } from '../helpers/sockets.js';
import { startTestServer } from '../helpers/testServer.js';
import { waitUntil } from '../helpers/waitUntil.js';

const server = await startTestServer();
after(server.stopServer);
const organisation = await createOrganisation(server);
const password = randomUUID();

function putPassword({ client }, currentPassword) {
  return client.put('/account/password', { currentPassword, password });
}

async function signInWithMagicLink({ email }) {
  const token = await requestMagicToken(server, email);
  return getSession(server, postAuth(server, 'magic/accept', { token }));
}

test('a new password replaces the old one', async () => {
  const manager = await createManager(organisation);

  await getBody(putPassword(manager, manager.password));

  assert.equal((await postLogin(server, manager)).status, 401);
  assert.equal((await postLogin(server, { ...manager, password })).status, 200);
});

test('a change requires the current password', async () => {
  const manager = await createManager(organisation);

  const response = await putPassword(manager);

  assert.deepEqual(response.body.error.fields, {
    currentPassword: { code: 'required' },
  });
});

test('a wrong current password is a field error', async () => {
  const manager = await createManager(organisation);

  const response = await putPassword(manager, randomUUID());

  assert.equal(response.status, 400);
  assert.deepEqual(response.body.error.fields, {
    currentPassword: { code: 'wrong_password' },
  });
});

test('the eleventh wrong current password answers 429', async () => {
  const manager = await createManager(organisation);

  const statuses = await getConcurrentStatuses(11, () =>
    putPassword(manager, randomUUID()),
  );

  assert.deepEqual(statuses, [...Array(10).fill(400), 429]);
});

test('a change ends the other sessions and keeps its own', async () => {
  const manager = await createManager(organisation);
  const otherSession = await getSession(server, postLogin(server, manager));

  await putPassword(manager, manager.password);

  assert.equal(await getAccountStatus(otherSession), 401);
  assert.equal(await getAccountStatus(manager), 200);
});

test('a change closes the sockets of the other sessions', async () => {
  const manager = await createManager(organisation);
  const otherSession = await getSession(server, postLogin(server, manager));
  const { socket } = await connectSocket(server, otherSession);

  await putPassword(manager, manager.password);

  assert.ok(await waitUntil(() => socket.disconnected));
});

test('a sign-in with the old password during a change keeps no session', async () => {
  const manager = await createManager(organisation);

  await Promise.all([
    getBody(putPassword(manager, manager.password)),
    getConcurrentStatuses(8, () => postLogin(server, manager)),
  ]);

  const sessions = await server
    .database('sessions')
    .where({ userId: manager.id });
  assert.equal(sessions.length, 1);
});

test('after a magic link, a forgotten password can be replaced', async () => {
  const { email } = await createManager(organisation);
  const session = await signInWithMagicLink({ email });

  await getBody(putPassword(session));

  assert.equal((await postLogin(server, { email, password })).status, 200);
});

test('after a magic link, the second change requires the current password', async () => {
  const session = await signInWithMagicLink(await createManager(organisation));
  await getBody(putPassword(session));

  const response = await putPassword(session);

  assert.equal(response.status, 400);
});

test('a magic link does not waive the current password for other sessions', async () => {
  const manager = await createManager(organisation);
  await signInWithMagicLink(manager);

  const response = await putPassword(manager);

  assert.equal(response.status, 400);
});

test('setting a password ends an unused invite', async () => {
  const user = await inviteUser(organisation.admin);
  const inviteToken = await waitForLinkToken(server, user.email, 'invite');

  await putPassword(await signInWithMagicLink(user));

  assert.equal((await postInviteAccept(server, inviteToken)).status, 401);
});
