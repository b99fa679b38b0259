import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MS_PER_DAY } from '@domelda/domain';
import {
  backdateLinks,
  getAccountStatus,
  getConcurrentStatuses,
  getSession,
  inviteUser,
  listSentEmails,
  postAuth,
  postInviteAccept,
  postLogin,
  updateUser,
  waitForLinkToken,
} from '../helpers/accountFixtures.js';
import { getBody } from '../helpers/apiClient.js';
import {
  createManager,
  createOrganisation,
  generateEmail,
} from '../helpers/directoryFixtures.js';
import { startTestServer } from '../helpers/testServer.js';

const server = await startTestServer();
after(server.stopServer);
const organisation = await createOrganisation(server);
const { admin } = organisation;

async function createInvite(fields) {
  const user = await inviteUser(admin, fields);
  return { user, token: await waitForLinkToken(server, user.email, 'invite') };
}

async function resendInvite(user) {
  await getBody(admin.client.post(`/users/${user.id}/invite`));
  return waitForLinkToken(server, user.email, 'invite');
}

test('accepting an invite signs the user in, in the chosen language', async () => {
  const { token } = await createInvite();

  const { client } = await getSession(
    server,
    postInviteAccept(server, token, { language: 'it-CH' }),
  );

  const account = await getBody(client.get('/account'));
  assert.equal(account.invitePending, false);
  assert.equal(account.readingLanguage, 'it');
});

test('case and surrounding spaces in an address do not matter', async () => {
  const { token } = await createInvite({ email: 'Mara.Berg@Example.org' });
  const password = randomUUID();
  await postInviteAccept(server, token, { password });

  const response = await postLogin(server, {
    email: ' mara.berg@example.org ',
    password,
  });

  assert.equal(response.status, 200);
});

test('of concurrent requests with one invite, one succeeds', async () => {
  const { token } = await createInvite();

  const statuses = await getConcurrentStatuses(3, () =>
    postInviteAccept(server, token),
  );

  assert.deepEqual(statuses, [200, 401, 401]);
});

test('a password of nine characters is refused and leaves the invite valid', async () => {
  const { token } = await createInvite();

  const refusedResponse = await postInviteAccept(server, token, {
    password: randomUUID().slice(0, 9),
  });
  const secondResponse = await postInviteAccept(server, token);

  assert.deepEqual(refusedResponse.body.error.fields, {
    password: { code: 'too_short', min: 10 },
  });
  assert.equal(secondResponse.status, 200);
});

for (const [dayCount, expectedStatus] of [
  [13, 200],
  [14, 401],
]) {
  test(`an invite answers ${expectedStatus} after ${dayCount} days`, async () => {
    const { user, token } = await createInvite();
    await backdateLinks(server, user.id, dayCount * MS_PER_DAY);

    const response = await postInviteAccept(server, token);

    assert.equal(response.status, expectedStatus);
  });
}

test('an invite token is not a magic link', async () => {
  const { token } = await createInvite();

  const response = await postAuth(server, 'magic/accept', { token });

  assert.equal(response.body.error.code, 'invalid_link');
});

test('sending an invite again replaces the old link', async () => {
  const { user, token: oldToken } = await createInvite();

  const newToken = await resendInvite(user);

  assert.equal((await postInviteAccept(server, oldToken)).status, 401);
  assert.equal((await postInviteAccept(server, newToken)).status, 200);
});

test('an invite that replaces a password ends the earlier sessions', async () => {
  const manager = await createManager(organisation);
  const token = await resendInvite(manager);

  await postInviteAccept(server, token);

  assert.equal(await getAccountStatus(manager), 401);
});

test('a deactivated user cannot be invited again', async () => {
  const manager = await createManager(organisation, { active: false });

  const response = await admin.client.post(`/users/${manager.id}/invite`);

  assert.equal(response.body.error.code, 'user_inactive');
});

test('correcting an address moves the pending invite to the new address', async () => {
  const { user, token: oldToken } = await createInvite();

  const { email } = await updateUser(admin, user.id, {
    email: generateEmail(),
  });

  const newToken = await waitForLinkToken(server, email, 'invite');
  assert.equal((await postInviteAccept(server, oldToken)).status, 401);
  assert.equal((await postInviteAccept(server, newToken)).status, 200);
});

test('reactivation does not restore an invite', async () => {
  const { user, token } = await createInvite();
  await updateUser(admin, user.id, { active: false });
  await updateUser(admin, user.id, { active: true });

  const response = await postInviteAccept(server, token);

  assert.equal(response.status, 401);
});

for (const [language, expectedText] of [
  ['de', 'Dort melden Sie Schäden'],
  ['it', 'puoi segnalare danni'],
  ['fr', 'There you report damage'],
]) {
  test(`a resident's invite for the language ${language} says "${expectedText}"`, async () => {
    const user = await inviteUser(admin, { language });

    const [email] = await listSentEmails(server, user.email);

    assert.ok(email.text.includes(expectedText), email.text);
  });
}

test('markup in a name stays text in the invite', async () => {
  const user = await inviteUser(admin, { displayName: '<b>Berg</b> & Söhne' });

  const [email] = await listSentEmails(server, user.email);

  assert.ok(email.text.includes('<b>Berg</b> & Söhne'));
  assert.ok(email.html.includes('&lt;b&gt;Berg&lt;/b&gt; &amp; Söhne'));
});
