import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import {
  createOrganisation,
  createResident,
} from '../helpers/directoryFixtures.js';
import { waitForJobs } from '../helpers/jobs.js';
import {
  connectSocket,
  flushEvents,
  joinTicketRoom,
} from '../helpers/sockets.js';
import { startTestServer } from '../helpers/testServer.js';
import {
  createTicketFixture,
  createWorkOrderFixture,
  markThreadRead,
  sendMessage,
  updateTicket,
  updateWorkOrder,
} from '../helpers/ticketFixtures.js';

const server = await startTestServer();
after(server.stopServer);

async function getPayloads(connection, eventName) {
  const events = await flushEvents(connection);
  return events
    .filter(({ name }) => name === eventName)
    .map(({ payload }) => payload);
}

async function createRoomFixture(userName) {
  const fixture = await createWorkOrderFixture(server);
  await waitForJobs(server);
  return {
    ...fixture,
    connection: await joinTicketRoom(
      server,
      fixture[userName],
      fixture.ticket.id,
    ),
  };
}

test('a handshake without a valid token is refused', async () => {
  await assert.rejects(connectSocket(server, { token: randomUUID() }), {
    message: 'unauthenticated',
  });
});

test("a flatmate cannot join the reporter's ticket", async () => {
  const { organisation, unit, ticket } = await createTicketFixture(server);
  const flatmate = await createResident(organisation, unit);

  const { acknowledgement } = await joinTicketRoom(server, flatmate, ticket.id);

  assert.deepEqual(acknowledgement, { ok: false });
});

test('a manager of another organisation cannot join a ticket', async () => {
  const { ticket } = await createTicketFixture(server);
  const { admin } = await createOrganisation(server);

  const { acknowledgement } = await joinTicketRoom(server, admin, ticket.id);

  assert.deepEqual(acknowledgement, { ok: false });
});

test('message:new carries ids only', async () => {
  const { manager, ticket, connection } = await createRoomFixture('resident');

  const message = await sendMessage(
    manager,
    ticket.threadId,
    'Wir kommen morgen.',
  );

  assert.deepEqual(await getPayloads(connection, 'message:new'), [
    { ticketId: ticket.id, threadId: ticket.threadId, messageId: message.id },
  ]);
});

test('the reporter gets ticket:updated on a status change', async () => {
  const { manager, ticket, connection } = await createRoomFixture('resident');

  await updateTicket(manager, ticket.id, { status: 'in_progress' });

  assert.deepEqual(await getPayloads(connection, 'ticket:updated'), [
    { ticketId: ticket.id },
  ]);
});

test('a manager gets workorder:updated when the provider accepts', async () => {
  const { providerUser, ticket, workOrder, connection } =
    await createRoomFixture('manager');

  await updateWorkOrder(providerUser, workOrder.id, { status: 'accepted' });

  assert.deepEqual(await getPayloads(connection, 'workorder:updated'), [
    { ticketId: ticket.id, workOrderId: workOrder.id },
  ]);
});

test('a socket that left the room gets no message:new', async () => {
  const { manager, ticket, connection } = await createRoomFixture('resident');
  connection.socket.emit('ticket:leave', { ticketId: ticket.id });
  await flushEvents(connection);

  await sendMessage(manager, ticket.threadId, 'Wir kommen morgen.');

  assert.deepEqual(await getPayloads(connection, 'message:new'), []);
});

test("reading a thread sends inbox:updated to the user's other device", async () => {
  const { manager, resident, ticket } = await createTicketFixture(server);
  await sendMessage(manager, ticket.threadId, 'Wir kommen morgen.');
  await waitForJobs(server);
  const connection = await connectSocket(server, resident);

  await markThreadRead(resident, ticket.threadId, 1);

  assert.deepEqual(await getPayloads(connection, 'inbox:updated'), [
    { ticketId: ticket.id },
  ]);
});
