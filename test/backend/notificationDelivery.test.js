import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { after, test } from 'node:test';
import { getBody } from '../helpers/apiClient.js';
import { waitForJobs } from '../helpers/jobs.js';
import {
  captureNotifications,
  createNotificationFixture,
  deliverNotifications,
} from '../helpers/notifications.js';
import { startTestServer } from '../helpers/testServer.js';
import { sendMessage, updateTicket } from '../helpers/ticketFixtures.js';
import { waitUntil } from '../helpers/waitUntil.js';

const server = await startTestServer();
after(server.stopServer);

function sendReply({ manager, ticket }, text = 'Wir kommen morgen.') {
  return sendMessage(manager, ticket.threadId, text);
}

function markRead(user, { threadId, sequenceNumber }) {
  return getBody(
    user.client.post(`/threads/${threadId}/read`, { sequenceNumber }),
  );
}

function listWeekdays({ text }) {
  return text.match(/Montag|Dienstag|Mittwoch/g);
}

test('a message is not e-mailed before the delay has passed', async () => {
  const fixture = await createNotificationFixture(server);
  await deliverNotifications(server);
  const emailCount = server.mailer.sentEmails.length;

  await sendReply(fixture, '👍');
  await waitForJobs(server);

  assert.equal(server.mailer.sentEmails.length, emailCount);
});

test('a message that is read within the delay sends no e-mail', async () => {
  const fixture = await createNotificationFixture(server);

  const { emails } = await captureNotifications(server, async () => {
    await markRead(fixture.resident, await sendReply(fixture));
  });

  assert.deepEqual(emails, []);
});

test('several messages within the delay send one e-mail, in order', async () => {
  const fixture = await createNotificationFixture(server);

  const { emails } = await captureNotifications(server, async () => {
    await sendReply(fixture, 'Montag');
    await sendReply(fixture, 'Dienstag');
    await sendReply(fixture, 'Mittwoch');
  });

  assert.deepEqual(emails.map(listWeekdays), [
    ['Montag', 'Dienstag', 'Mittwoch'],
  ]);
  assert.match(emails[0].subject, /^3 nuovi messaggi/);
});

test('the e-mail leaves out the messages that were read', async () => {
  const fixture = await createNotificationFixture(server);

  const { emails } = await captureNotifications(server, async () => {
    const firstMessage = await sendReply(fixture, 'Montag');
    await sendReply(fixture, 'Dienstag');
    await markRead(fixture.resident, firstMessage);
  });

  assert.deepEqual(emails.map(listWeekdays), [['Dienstag']]);
});

test('an unread message that was e-mailed is not e-mailed again', async () => {
  const fixture = await createNotificationFixture(server);

  const { emails } = await captureNotifications(server, async () => {
    await sendReply(fixture, 'Montag');
    await deliverNotifications(server);
    await sendReply(fixture, 'Dienstag');
  });

  assert.deepEqual(emails.map(listWeekdays), [['Montag'], ['Dienstag']]);
});

test('a notification waits for its translation while other notifications are sent', async t => {
  const fixture = await createNotificationFixture(server);
  const { manager, colleague, ticket } = fixture;
  const engine = new EventEmitter();
  const engineResponse = once(engine, 'response').then(([text]) => text);

  const { pushes } = await captureNotifications(server, async () => {
    t.mock.method(server.translator, 'translate', () => engineResponse);
    await sendReply(fixture);
    await updateTicket(manager, ticket.id, { assigneeId: colleague.id });
    await waitUntil(() => server.pushSender.sentPushes.length > 0);
    engine.emit('response', 'Veniamo domani.');
  });

  assert.equal(pushes[0].token, colleague.email);
  assert.match(pushes[1].body, /Veniamo domani\./);
});

for (const [toggle, expectedCounts] of [
  ['notifyByEmail', { emailCount: 0, pushCount: 2 }],
  ['notifyByPush', { emailCount: 2, pushCount: 0 }],
]) {
  test(`turning ${toggle} off stops that channel only`, async () => {
    const fixture = await createNotificationFixture(server);
    const { manager, resident, ticket } = fixture;
    await getBody(resident.client.patch('/account', { [toggle]: false }));

    const { emails, pushes } = await captureNotifications(server, async () => {
      await sendReply(fixture);
      await updateTicket(manager, ticket.id, { status: 'in_progress' });
    });

    assert.deepEqual(
      { emailCount: emails.length, pushCount: pushes.length },
      expectedCounts,
    );
  });
}

test('a failed push is not retried', async t => {
  const fixture = await createNotificationFixture(server);
  await deliverNotifications(server);
  const { mock } = t.mock.method(server.pushSender, 'send', () =>
    Promise.reject(new Error('Unknown token')),
  );

  await sendReply(fixture);
  await deliverNotifications(server);
  await deliverNotifications(server);

  assert.equal(mock.callCount(), 1);
});

test('concurrent messages without a delay are each e-mailed once', async t => {
  const fixture = await createNotificationFixture(server);
  const { emailDelaySeconds } = server.config;
  server.config.emailDelaySeconds = 0;
  t.after(() => Object.assign(server.config, { emailDelaySeconds }));
  const texts = Array.from({ length: 10 }, (value, index) => `(${index})`);

  const { emails } = await captureNotifications(server, () =>
    Promise.all(texts.map(text => sendReply(fixture, text))),
  );

  assert.deepEqual(
    emails.flatMap(({ text }) => text.match(/\(\d\)/g)).sort(),
    texts,
  );
});
