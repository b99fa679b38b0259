import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { SOCKET_EVENTS } from '@domelda/domain';
import { getBody } from '../helpers/apiClient.js';
import { runJob } from '../helpers/jobs.js';
import {
  assertRecipients,
  captureNotifications,
  createNotificationFixture,
  deliverNotifications,
} from '../helpers/notifications.js';
import { connectSocket, flushEvents } from '../helpers/sockets.js';
import { startTestServer } from '../helpers/testServer.js';
import {
  backdateTicket,
  resolveTicket,
  sendMessage,
  updateTicket,
} from '../helpers/ticketFixtures.js';

const MS_PER_HOUR = 60 * 60 * 1000;

const server = await startTestServer();
after(server.stopServer);

// Both functions backdate inside the capture, since the server's own schedule may run the job first.

function runLongRunnerJob(ticket, idleDayCount) {
  return captureNotifications(server, async () => {
    await backdateTicket(server, ticket.id, 'lastActivityAt', idleDayCount);
    await runJob(server, 'notifyLongRunners');
  });
}

function runOverdueReplyJob({ threadId }, waitingHourCount) {
  return captureNotifications(server, async () => {
    await server
      .database('threads')
      .where({ id: threadId })
      .whereNotNull('needsReplySince')
      .update({
        needsReplySince: new Date(Date.now() - waitingHourCount * MS_PER_HOUR),
      });
    await runJob(server, 'notifyOverdueReplies');
  });
}

test('an unassigned long-runner notifies all managers', async () => {
  const { manager, colleague, ticket } =
    await createNotificationFixture(server);

  const sent = await runLongRunnerJob(ticket, 8);

  assertRecipients(sent, [manager, colleague]);
  assert.match(sent.emails[0].subject, /^Langläufer seit 8 Tagen/);
});

test('an assigned long-runner notifies its assignee', async () => {
  const { manager, colleague, ticket } =
    await createNotificationFixture(server);
  await updateTicket(manager, ticket.id, { assigneeId: colleague.id });

  const sent = await runLongRunnerJob(ticket, 8);

  assertRecipients(sent, [colleague]);
});

test("a ticket within its organisation's longRunnerDays notifies nobody", async () => {
  const { manager, ticket } = await createNotificationFixture(server);
  await getBody(manager.client.patch('/organisation', { longRunnerDays: 9 }));

  const sent = await runLongRunnerJob(ticket, 8);

  assertRecipients(sent, []);
});

test('an idle resolved ticket notifies nobody', async () => {
  const { manager, ticket } = await createNotificationFixture(server);
  await resolveTicket(manager, ticket.id);

  const sent = await runLongRunnerJob(ticket, 8);

  assertRecipients(sent, []);
});

test('a long-runner is reported once', async () => {
  const { ticket } = await createNotificationFixture(server);
  await runLongRunnerJob(ticket, 8);

  const sent = await captureNotifications(server, () =>
    runJob(server, 'notifyLongRunners'),
  );

  assertRecipients(sent, []);
});

test('a ticket that becomes a long-runner again is reported again', async () => {
  const { manager, colleague, ticket } =
    await createNotificationFixture(server);
  await runLongRunnerJob(ticket, 20);
  await sendMessage(manager, ticket.threadId, 'Wir kümmern uns darum.');

  const sent = await runLongRunnerJob(ticket, 8);

  assertRecipients(sent, [manager, colleague]);
});

test("a new long-runner reaches the managers' sockets only", async () => {
  const { manager, resident, ticket } = await createNotificationFixture(server);
  await deliverNotifications(server);
  const managerConnection = await connectSocket(server, manager);
  const residentConnection = await connectSocket(server, resident);

  await runLongRunnerJob(ticket, 8);

  assert.deepEqual(await flushEvents(managerConnection), [
    { name: SOCKET_EVENTS.inboxUpdated, payload: { ticketId: ticket.id } },
  ]);
  assert.deepEqual(await flushEvents(residentConnection), []);
});

test('a thread that has needed a reply for 48 hours notifies all managers, not only the assignee', async () => {
  const { manager, colleague, ticket } =
    await createNotificationFixture(server);
  await updateTicket(manager, ticket.id, { assigneeId: colleague.id });

  const sent = await runOverdueReplyJob(ticket, 49);

  assertRecipients(sent, [manager, colleague]);
  assert.match(sent.emails[0].subject, /^Wartet seit 2 Tagen/);
});

test('a thread that has needed a reply for 47 hours notifies nobody', async () => {
  const { ticket } = await createNotificationFixture(server);

  const sent = await runOverdueReplyJob(ticket, 47);

  assertRecipients(sent, []);
});

test('a further message does not repeat the reminder', async () => {
  const { resident, ticket } = await createNotificationFixture(server);
  await runOverdueReplyJob(ticket, 49);
  await sendMessage(resident, ticket.threadId, 'Ci sono novità?');

  const sent = await captureNotifications(server, () =>
    runJob(server, 'notifyOverdueReplies'),
  );

  assertRecipients(sent, []);
});

test('a new wait after a reply is reported again', async () => {
  const { manager, colleague, resident, ticket } =
    await createNotificationFixture(server);
  await runOverdueReplyJob(ticket, 100);
  await sendMessage(manager, ticket.threadId, 'Wir kümmern uns darum.');
  await sendMessage(resident, ticket.threadId, 'Ci sono novità?');

  const sent = await runOverdueReplyJob(ticket, 49);

  assertRecipients(sent, [manager, colleague]);
});
