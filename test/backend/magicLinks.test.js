import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  backdateLinks,
  getConcurrentStatuses,
  inviteUser,
  listSentEmails,
  postAuth,
  requestMagicToken,
  updateUser,
  waitForLinkToken,
} from '../helpers/accountFixtures.js';
import { getBody } from '../helpers/apiClient.js';
import { dumpDatabase } from '../helpers/databaseDump.js';
import {
  createManager,
  createOrganisation,
  generateEmail,
} from '../helpers/directoryFixtures.js';
import { runDelayedJobs, waitForJobs } from '../helpers/jobs.js';
import { startTestServer } from '../helpers/testServer.js';

const server = await startTestServer();
after(server.stopServer);
const organisation = await createOrganisation(server);

function postMagicAccept(token) {
  return postAuth(server, 'magic/accept', { token });
}

// The mailer works again after mock.restore(), or when the test ends.
function stopMailer(testContext) {
  return testContext.mock.method(server.mailer, 'sendEmail', () =>
    Promise.reject(new Error('SMTP is unavailable')),
  ).mock;
}

test('a magic link signs in and allows a new password', async () => {
  const manager = await createManager(organisation);
  const token = await requestMagicToken(server, manager.email);

  const { user } = await getBody(postMagicAccept(token));

  assert.equal(user.id, manager.id);
  assert.equal(user.requiresCurrentPassword, false);
});

test('a magic link counts as the first sign-in', async () => {
  const { email } = await inviteUser(organisation.admin);
  const token = await requestMagicToken(server, email);

  const { user } = await getBody(postMagicAccept(token));

  assert.equal(user.invitePending, false);
});

test('of concurrent requests with one magic link, one succeeds', async () => {
  const { email } = await createManager(organisation);
  const token = await requestMagicToken(server, email);

  const statuses = await getConcurrentStatuses(3, () => postMagicAccept(token));

  assert.deepEqual(statuses, [200, 401, 401]);
});

for (const [minuteCount, expectedStatus] of [
  [13, 200],
  [15, 401],
]) {
  test(`a magic link answers ${expectedStatus} after ${minuteCount} minutes`, async () => {
    const manager = await createManager(organisation);
    const token = await requestMagicToken(server, manager.email);
    await backdateLinks(server, manager.id, minuteCount * 60_000);

    const response = await postMagicAccept(token);

    assert.equal(response.status, expectedStatus);
  });
}

test('a second request leaves the first link valid', async () => {
  const { email } = await createManager(organisation);
  const firstToken = await requestMagicToken(server, email);
  await requestMagicToken(server, email);

  const response = await postMagicAccept(firstToken);

  assert.equal(response.status, 200);
});

test('a deactivated user gets no magic link', async () => {
  const { email } = await createManager(organisation, { active: false });

  await getBody(postAuth(server, 'magic', { email }));

  assert.deepEqual(await listSentEmails(server, email), []);
});

test('the eleventh request answers 429 for a known and an unknown address', async () => {
  const manager = await createManager(organisation);
  const requestLinks = email =>
    getConcurrentStatuses(11, () => postAuth(server, 'magic', { email }));

  const knownStatuses = await requestLinks(manager.email);
  const unknownStatuses = await requestLinks(generateEmail());

  assert.deepEqual(knownStatuses, [...Array(10).fill(202), 429]);
  assert.deepEqual(unknownStatuses, knownStatuses);
});

test('with SMTP down, a known and an unknown address get the same response', async testContext => {
  const { email } = await createManager(organisation);
  stopMailer(testContext);

  const knownResponse = await postAuth(server, 'magic', { email });
  const unknownResponse = await postAuth(server, 'magic', {
    email: generateEmail(),
  });

  assert.deepEqual([knownResponse.status, knownResponse.text], [202, '']);
  assert.deepEqual([unknownResponse.status, unknownResponse.text], [202, '']);
});

test('a link that SMTP refused arrives with the retry', async testContext => {
  const { email } = await createManager(organisation);
  const mailerMock = stopMailer(testContext);
  await postAuth(server, 'magic', { email });
  await waitForJobs(server);

  mailerMock.restore();
  await runDelayedJobs(server);

  const token = await waitForLinkToken(server, email, 'magic');
  assert.equal((await postMagicAccept(token)).status, 200);
});

test('a link that is revoked before its retry is not sent', async testContext => {
  const { id, email } = await createManager(organisation);
  const mailerMock = stopMailer(testContext);
  await postAuth(server, 'magic', { email });
  await updateUser(organisation.admin, id, { active: false });
  await waitForJobs(server);

  mailerMock.restore();
  await runDelayedJobs(server);

  assert.deepEqual(await listSentEmails(server, email), []);
});

test('no table holds the token of a link that waits for its retry', async testContext => {
  const { email } = await createManager(organisation);
  const mailerMock = stopMailer(testContext);

  await postAuth(server, 'magic', { email });
  await waitForJobs(server);

  const [token] = mailerMock.calls
    .at(-1)
    .arguments[0].text.match(/[0-9a-f]{64}/);
  assert.ok(!(await dumpDatabase(server)).includes(token));
});
