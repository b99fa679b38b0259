import assert from 'node:assert/strict';
import { createSmtpMailer } from '../../backend/adapters/smtpMailer.js';
import { startFakeSmtpServer } from '../fakes/fakeSmtpServer.js';
import { getBody } from './apiClient.js';
import { createManager } from './directoryFixtures.js';
import { runDelayedJobs } from './jobs.js';
import { startTestServer } from './testServer.js';
import { createThreadsFixture } from './ticketFixtures.js';
import { waitUntil } from './waitUntil.js';

// Skips every delay, and retries each failed job at least once.
export async function deliverNotifications(server) {
  await waitUntil(async () => {
    await runDelayedJobs(server);
    const jobs = await server.database.raw(
      'select id from graphile_worker.jobs where attempts = 0',
    );
    return jobs.length === 0;
  });
}

// Returns the { emails, pushes } that performAction causes.
export async function captureNotifications(server, performAction) {
  const { sentEmails } = server.mailer;
  const { sentPushes } = server.pushSender;
  await deliverNotifications(server);
  sentEmails.length = 0;
  sentPushes.length = 0;
  await performAction();
  await deliverNotifications(server);
  return { emails: [...sentEmails], pushes: [...sentPushes] };
}

// The token is the user's e-mail address, so both channels name a recipient alike.
export function registerPushToken(user) {
  return getBody(
    user.client.post('/account/push-tokens', { token: user.email }),
  );
}

// Each of expectedUsers got one e-mail and one push, and nobody else got any.
export function assertRecipients({ emails, pushes }, expectedUsers) {
  const expectedAddresses = expectedUsers.map(({ email }) => email).sort();
  assert.deepEqual(emails.map(({ to }) => to).sort(), expectedAddresses);
  assert.deepEqual(pushes.map(({ token }) => token).sort(), expectedAddresses);
}

// The threads fixture with a second manager, and a push token for every user.
export async function createNotificationFixture(server) {
  const fixture = await createThreadsFixture(server);
  const { organisation, manager, resident, owner, providerUser } = fixture;
  const colleague = await createManager(organisation);
  await Promise.all(
    [manager, colleague, resident, owner, providerUser].map(registerPushToken),
  );
  return { ...fixture, colleague };
}

// A test server with production's channels: the SMTP adapter and no push sender.
export async function startSmtpTestServer() {
  const smtpServer = await startFakeSmtpServer();
  const server = await startTestServer({
    mailer: createSmtpMailer({
      smtpUrl: smtpServer.url,
      mailFrom: 'Domelda <noreply@example.org>',
    }),
    pushSender: undefined,
  });
  return {
    ...server,
    smtpServer,
    listReceivedEmails: ({ email }) =>
      smtpServer.receivedEmails.filter(({ to }) => to.text === email),
    async stopServer() {
      await server.stopServer();
      await smtpServer.stopServer();
    },
  };
}
