import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { getItemIds, getItems } from '../helpers/apiClient.js';
import {
  createProperty,
  createProvider,
  createResident,
  createUnit,
} from '../helpers/directoryFixtures.js';
import { waitForJobs } from '../helpers/jobs.js';
import { startTestServer } from '../helpers/testServer.js';
import {
  createThreadsFixture,
  createTicket,
  createTicketFixture,
  createWorkOrder,
  getThread,
  sendMessage,
  updateTicket,
} from '../helpers/ticketFixtures.js';

const server = await startTestServer();
after(server.stopServer);

function listThreadIds(user, filter) {
  return getItemIds(user.client.get('/threads', { filter }));
}

async function createTwoTicketFixture() {
  const { ticket: olderTicket, ...fixture } = await createTicketFixture(server);
  return {
    ...fixture,
    olderTicket,
    newerTicket: await createTicket(fixture.resident),
  };
}

test('the inbox lists threads by latest activity', async () => {
  const { manager, resident, olderTicket, newerTicket } =
    await createTwoTicketFixture();

  await sendMessage(resident, olderTicket.threadId, 'Ci sono novità?');

  assert.deepEqual(await listThreadIds(manager), [
    olderTicket.threadId,
    newerTicket.threadId,
  ]);
});

test('the needsReply filter lists the longest wait first', async () => {
  const { manager, olderTicket, newerTicket } = await createTwoTicketFixture();

  assert.deepEqual(await listThreadIds(manager, 'needsReply'), [
    olderTicket.threadId,
    newerTicket.threadId,
  ]);
});

test('the unread filter lists threads with unread messages', async () => {
  const { manager, resident, olderTicket } = await createTwoTicketFixture();

  await sendMessage(resident, olderTicket.threadId, 'Ci sono novità?');

  assert.deepEqual(await listThreadIds(manager, 'unread'), [
    olderTicket.threadId,
  ]);
});

test("the assignedToCurrentUser filter lists the threads of the manager's tickets", async () => {
  const { manager, olderTicket } = await createTwoTicketFixture();

  await updateTicket(manager, olderTicket.id, { assigneeId: manager.id });

  assert.deepEqual(await listThreadIds(manager, 'assignedToCurrentUser'), [
    olderTicket.threadId,
  ]);
});

test("the preview is the last message in the reader's language", async () => {
  const { manager, resident, ticket } = await createTicketFixture(server);
  await sendMessage(resident, ticket.threadId, 'Grazie');
  await sendMessage(
    resident,
    ticket.threadId,
    'Domani sono a casa tutto il giorno.',
  );
  await waitForJobs(server);

  const [thread] = await getItems(manager.client.get('/threads'));

  assert.equal(
    thread.lastMessage.translatedText,
    '[de] Domani sono a casa tutto il giorno.',
  );
});

test("a manager sees the recipient's name, type and language", async () => {
  const { ownerThread } = await createThreadsFixture(server);

  const { name, type, language } = ownerThread.recipient;

  assert.deepEqual([name, type, language], ['Oliver Hayes', 'owner', 'en']);
});

test('a provider without an account is a recipient by e-mail', async () => {
  const { organisation, manager, ticket } = await createTicketFixture(server);
  const provider = await createProvider(organisation);

  const { threadId } = await createWorkOrder(manager, ticket.id, provider.id);

  assert.equal((await getThread(manager, threadId)).recipient.byEmail, true);
});

function postThread(manager, ticketId, residentId) {
  return manager.client.post('/threads', {
    id: randomUUID(),
    ticketId,
    residentId,
    subject: 'Wasserschaden',
  });
}

test('a resident cannot get a second thread on a ticket', async () => {
  const { manager, resident, ticket } = await createTicketFixture(server);

  const response = await postThread(manager, ticket.id, resident.id);

  assert.equal(response.body.error.code, 'thread_exists');
});

test('a resident of another property cannot be brought in', async () => {
  const { organisation, manager, ticket } = await createTicketFixture(server);
  const otherProperty = await createProperty(organisation, {
    name: 'Am Markt 7',
  });
  const otherResident = await createResident(
    organisation,
    await createUnit(organisation, otherProperty),
  );

  const response = await postThread(manager, ticket.id, otherResident.id);

  assert.equal(response.body.error.fields.residentId.code, 'unknown_reference');
});
