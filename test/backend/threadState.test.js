import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getBody } from '../helpers/apiClient.js';
import {
  createManager,
  createResidentFixture,
} from '../helpers/directoryFixtures.js';
import { startTestServer } from '../helpers/testServer.js';
import {
  buildTicketInput,
  createTicketFixture,
  getThread,
  getTicket,
  markThreadRead,
  sendMessage,
  updateTicket,
} from '../helpers/ticketFixtures.js';

const server = await startTestServer();
after(server.stopServer);

async function createUnansweredFixture() {
  const fixture = await createTicketFixture(server);
  const { threadId } = fixture.ticket;
  await sendMessage(fixture.resident, threadId, 'Quando viene il tecnico?');
  const secondMessage = await sendMessage(
    fixture.resident,
    threadId,
    'Adesso perde di più.',
  );
  return { ...fixture, threadId, secondMessage };
}

async function getNeedsReplySince(manager, threadId) {
  const thread = await getThread(manager, threadId);
  return thread.needsReplySince;
}

test('unread counts are per user', async () => {
  const { organisation, manager, resident, ticket } =
    await createTicketFixture(server);
  const colleague = await createManager(organisation);
  await sendMessage(resident, ticket.threadId, 'Grazie');

  await markThreadRead(manager, ticket.threadId, 1);

  assert.equal((await getThread(manager, ticket.threadId)).unreadCount, 0);
  assert.equal((await getThread(colleague, ticket.threadId)).unreadCount, 1);
});

test('a message after the read marker stays unread on the ticket', async () => {
  const { manager, ticket, threadId } = await createUnansweredFixture();

  await markThreadRead(manager, threadId, 1);

  assert.equal((await getTicket(manager, ticket.id)).unreadCount, 1);
});

test('a read marker does not move back', async () => {
  const { manager, threadId } = await createUnansweredFixture();
  await markThreadRead(manager, threadId, 2);

  await markThreadRead(manager, threadId, 1);

  assert.equal((await getThread(manager, threadId)).readSequenceNumber, 2);
});

test('a read marker does not pass the last message', async () => {
  const { manager, threadId } = await createUnansweredFixture();

  await markThreadRead(manager, threadId, 99);

  assert.equal((await getThread(manager, threadId)).readSequenceNumber, 2);
});

test("the author sees the other side's read marker", async () => {
  const { manager, resident, threadId } = await createUnansweredFixture();

  await markThreadRead(manager, threadId, 1);

  assert.equal(
    (await getThread(resident, threadId)).recipient.readSequenceNumber,
    1,
  );
});

test("a colleague's read marker is not the resident's", async () => {
  const { organisation, manager, threadId } = await createUnansweredFixture();

  await markThreadRead(await createManager(organisation), threadId, 2);

  assert.equal(
    (await getThread(manager, threadId)).recipient.readSequenceNumber,
    0,
  );
});

test("a resident's thread needs a reply from the ticket's creation, whatever follows", async () => {
  const { manager, ticket, threadId } = await createUnansweredFixture();

  assert.equal(await getNeedsReplySince(manager, threadId), ticket.createdAt);
});

test('reading does not clear needs-reply', async () => {
  const { manager, ticket, threadId } = await createUnansweredFixture();

  await markThreadRead(manager, threadId, 2);

  assert.equal(await getNeedsReplySince(manager, threadId), ticket.createdAt);
});

test('a reply clears needs-reply', async () => {
  const { manager, threadId } = await createUnansweredFixture();

  await sendMessage(manager, threadId, 'Wir kommen morgen.');

  assert.equal(await getNeedsReplySince(manager, threadId), null);
});

test('a reply does not answer a message after its answeredSequenceNumber', async () => {
  const { manager, threadId, secondMessage } = await createUnansweredFixture();

  await sendMessage(manager, threadId, 'Wir kommen morgen.', {
    answeredSequenceNumber: 1,
  });

  assert.equal(
    await getNeedsReplySince(manager, threadId),
    secondMessage.createdAt,
  );
});

test('"No reply needed" answers a new ticket that has no message', async () => {
  const { manager, ticket } = await createTicketFixture(server);

  const response = await manager.client.patch(`/threads/${ticket.threadId}`, {
    answeredSequenceNumber: 0,
  });

  assert.equal(response.body.needsReplySince, null);
});

test('closing the ticket clears needs-reply', async () => {
  const { manager, ticket, threadId } = await createUnansweredFixture();

  await updateTicket(manager, ticket.id, { status: 'closed' });

  assert.equal(await getNeedsReplySince(manager, threadId), null);
});

test('a ticket that a manager created needs no reply', async () => {
  const { manager, resident, unit } = await createResidentFixture(server);

  const ticket = await getBody(
    manager.client.post(
      '/tickets',
      buildTicketInput(unit, { reporterId: resident.id }),
    ),
  );

  assert.equal(await getNeedsReplySince(manager, ticket.threadId), null);
});
