import { randomUUID } from 'node:crypto';
import { MS_PER_DAY } from '@domelda/domain';
import { getBody, getItems } from './apiClient.js';
import {
  createProvider,
  createProviderUser,
  createResident,
  createResidentFixture,
} from './directoryFixtures.js';

export function buildTicketInput(unit, fields) {
  return {
    id: randomUUID(),
    category: 'damage',
    title: 'Il lavandino della cucina perde acqua',
    originalText: 'Da ieri sera esce acqua sotto il lavandino della cucina.',
    propertyId: unit.propertyId,
    unitId: unit.id,
    ...fields,
  };
}

export function createTicket(resident, fields) {
  return getBody(
    resident.client.post('/tickets', buildTicketInput(resident.unit, fields)),
  );
}

export function getTicket(user, ticketId) {
  return getBody(user.client.get(`/tickets/${ticketId}`));
}

export function updateTicket(user, ticketId, fields) {
  return getBody(user.client.patch(`/tickets/${ticketId}`, fields));
}

export async function resolveTicket(manager, ticketId) {
  await updateTicket(manager, ticketId, { status: 'in_progress' });
  return updateTicket(manager, ticketId, { status: 'resolved' });
}

// Sets a timestamp of the ticket, such as lastActivityAt, to dayCount days ago.
export async function backdateTicket(
  { database },
  ticketId,
  fieldName,
  dayCount,
) {
  await database('tickets')
    .where({ id: ticketId })
    .update({ [fieldName]: new Date(Date.now() - dayCount * MS_PER_DAY) });
}

export function getThread(user, threadId) {
  return getBody(user.client.get(`/threads/${threadId}`));
}

export async function getInternalThread(manager, ticketId) {
  const threads = await getItems(manager.client.get('/threads', { ticketId }));
  return threads.find(({ kind }) => kind === 'internal');
}

export function sendMessage(user, threadId, text, fields) {
  return getBody(
    user.client.post(`/threads/${threadId}/messages`, {
      id: randomUUID(),
      text,
      ...fields,
    }),
  );
}

export function createWorkOrder(manager, ticketId, providerId, fields) {
  return getBody(
    manager.client.post('/work-orders', {
      id: randomUUID(),
      ticketId,
      providerId,
      kind: 'order',
      ...fields,
    }),
  );
}

export function updateWorkOrder(user, workOrderId, fields) {
  return getBody(user.client.patch(`/work-orders/${workOrderId}`, fields));
}

// The resident fixture with a new ticket. ticket.threadId is the reporter's thread.
export async function createTicketFixture(server, ticketFields) {
  const fixture = await createResidentFixture(server);
  return {
    ...fixture,
    ticket: await createTicket(fixture.resident, ticketFields),
  };
}

// The ticket fixture with a pending order for a Polish-reading provider that has an account.
export async function createWorkOrderFixture(server, workOrderFields) {
  const fixture = await createTicketFixture(server);
  const provider = await createProvider(fixture.organisation);
  const providerUser = await createProviderUser(fixture.organisation, provider);
  const workOrder = await createWorkOrder(
    fixture.manager,
    fixture.ticket.id,
    provider.id,
    workOrderFields,
  );
  return { ...fixture, provider, providerUser, workOrder };
}

// The work order fixture with every kind of thread, one with an English-reading owner.
export async function createThreadsFixture(server) {
  const fixture = await createWorkOrderFixture(server);
  const { organisation, manager, unit, ticket } = fixture;
  const owner = await createResident(organisation, unit, {
    displayName: 'Oliver Hayes',
    language: 'en',
    isOwner: true,
  });
  const ownerThread = await getBody(
    manager.client.post('/threads', {
      id: randomUUID(),
      ticketId: ticket.id,
      residentId: owner.id,
      subject: 'Freigabe für eine Reparatur in Ihrer Wohnung',
    }),
  );
  return {
    ...fixture,
    owner,
    ownerThread,
    internalThread: await getInternalThread(manager, ticket.id),
  };
}

// Oldest first.
export async function getHistory(user, ticketId) {
  const historyEvents = await getItems(
    user.client.get(`/tickets/${ticketId}/history`, { limit: 100 }),
  );
  return historyEvents.reverse();
}

// Oldest first.
export async function getMessages(user, threadId) {
  const messages = await getItems(
    user.client.get(`/threads/${threadId}/messages`, { limit: 100 }),
  );
  return messages.reverse();
}

export function markThreadRead(user, threadId, sequenceNumber) {
  return getBody(
    user.client.post(`/threads/${threadId}/read`, { sequenceNumber }),
  );
}

export function getWorkOrder(user, workOrderId) {
  return getBody(user.client.get(`/work-orders/${workOrderId}`));
}
