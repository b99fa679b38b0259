import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getBody } from '../helpers/apiClient.js';
import { createManager } from '../helpers/directoryFixtures.js';
import { waitForJobs } from '../helpers/jobs.js';
import { startTestServer } from '../helpers/testServer.js';
import {
  createTicketFixture,
  createWorkOrderFixture,
  getHistory,
  getTicket,
  getWorkOrder,
  resolveTicket,
  updateTicket,
} from '../helpers/ticketFixtures.js';

const server = await startTestServer();
after(server.stopServer);

test('an assignment writes a history event that names the assignee', async () => {
  const { manager, resident, ticket } = await createTicketFixture(server);

  await updateTicket(manager, ticket.id, { assigneeId: manager.id });

  const { type, assigneeName } = (await getHistory(resident, ticket.id)).at(-1);
  assert.deepEqual([type, assigneeName], ['assigned', 'Anna Weber']);
});

test('an assignment leaves lastActivityAt unchanged', async () => {
  const { manager, ticket } = await createTicketFixture(server);

  const { lastActivityAt } = await updateTicket(manager, ticket.id, {
    assigneeId: manager.id,
  });

  assert.equal(lastActivityAt, ticket.createdAt);
});

test('an invalid assignee rolls back the status change of the same request', async () => {
  const { manager, resident, ticket } = await createTicketFixture(server);

  const response = await manager.client.patch(`/tickets/${ticket.id}`, {
    status: 'in_progress',
    assigneeId: resident.id,
  });

  assert.equal(response.status, 400);
  assert.equal((await getTicket(manager, ticket.id)).status, 'new');
});

test('a reopened ticket loses an assignee who was deactivated meanwhile', async () => {
  const { organisation, manager, resident, ticket } =
    await createTicketFixture(server);
  const colleague = await createManager(organisation);
  await updateTicket(manager, ticket.id, { assigneeId: colleague.id });
  await resolveTicket(manager, ticket.id);
  await getBody(
    manager.client.patch(`/users/${colleague.id}`, { active: false }),
  );

  const { assigneeId } = await updateTicket(resident, ticket.id, {
    status: 'in_progress',
  });

  assert.equal(assigneeId, null);
});

test('the reporter cannot change the title', async () => {
  const { resident, ticket } = await createTicketFixture(server);

  const response = await resident.client.patch(`/tickets/${ticket.id}`, {
    title: 'Un altro titolo',
  });

  assert.equal(response.status, 403);
});

test('a manager can correct the category', async () => {
  const { manager, ticket } = await createTicketFixture(server);

  const { category } = await updateTicket(manager, ticket.id, {
    category: 'complaint',
  });

  assert.equal(category, 'complaint');
});

test('a corrected title replaces the translation of every reader', async () => {
  const { manager, resident, providerUser, ticket, workOrder } =
    await createWorkOrderFixture(server);
  const title = 'Der Siphon in der Küche ist undicht';

  await updateTicket(manager, ticket.id, { title });
  await waitForJobs(server);

  assert.equal((await getTicket(manager, ticket.id)).title, title);
  assert.equal((await getTicket(resident, ticket.id)).title, `[it] ${title}`);
  assert.equal(
    (await getWorkOrder(providerUser, workOrder.id)).ticket.title,
    `[pl] ${title}`,
  );
});
