import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createResidentFixture } from '../helpers/directoryFixtures.js';
import { startTestServer } from '../helpers/testServer.js';
import {
  backdateTicket,
  createTicket,
  createTicketFixture,
  getHistory,
  getTicket,
  resolveTicket,
  updateTicket,
} from '../helpers/ticketFixtures.js';

const server = await startTestServer();
after(server.stopServer);

const MANAGER_TRANSITIONS = {
  new: ['in_progress', 'closed'],
  in_progress: ['waiting_provider', 'resolved', 'closed'],
  waiting_provider: ['in_progress', 'closed'],
  resolved: ['in_progress', 'closed'],
  closed: [],
};
const RESIDENT_TRANSITIONS = {
  new: ['closed'],
  in_progress: [],
  waiting_provider: [],
  resolved: ['in_progress'],
  closed: [],
};
const PATH_BY_STATUS = {
  new: [],
  in_progress: ['in_progress'],
  waiting_provider: ['in_progress', 'waiting_provider'],
  resolved: ['in_progress', 'resolved'],
  closed: ['closed'],
};

async function listAcceptedStatuses(role, initialStatus) {
  const fixture = await createResidentFixture(server);
  const acceptedStatuses = [];
  for (const status of Object.keys(PATH_BY_STATUS)) {
    const ticket = await createTicket(fixture.resident);
    for (const intermediateStatus of PATH_BY_STATUS[initialStatus]) {
      await updateTicket(fixture.manager, ticket.id, {
        status: intermediateStatus,
      });
    }
    const response = await fixture[role].client.patch(`/tickets/${ticket.id}`, {
      status,
    });
    if (response.ok) {
      acceptedStatuses.push(response.body.status);
    }
  }
  return acceptedStatuses;
}

for (const status of Object.keys(PATH_BY_STATUS)) {
  test(`a manager can change ${status} to [${MANAGER_TRANSITIONS[status]}]`, async () => {
    assert.deepEqual(
      await listAcceptedStatuses('manager', status),
      MANAGER_TRANSITIONS[status],
    );
  });

  test(`the reporter can change ${status} to [${RESIDENT_TRANSITIONS[status]}]`, async () => {
    assert.deepEqual(
      await listAcceptedStatuses('resident', status),
      RESIDENT_TRANSITIONS[status],
    );
  });
}

async function createResolvedTicketFixture(daysSinceResolution) {
  const fixture = await createTicketFixture(server);
  await resolveTicket(fixture.manager, fixture.ticket.id);
  await backdateTicket(
    server,
    fixture.ticket.id,
    'resolvedAt',
    daysSinceResolution,
  );
  return fixture;
}

test('the reporter is offered to reopen a ticket resolved 13.9 days ago', async () => {
  const { resident, ticket } = await createResolvedTicketFixture(13.9);

  const { allowedStatuses } = await getTicket(resident, ticket.id);

  assert.deepEqual(allowedStatuses, ['in_progress']);
});

test('the reporter cannot reopen a ticket resolved 15 days ago', async () => {
  const { resident, ticket } = await createResolvedTicketFixture(15);

  const response = await resident.client.patch(`/tickets/${ticket.id}`, {
    status: 'in_progress',
  });

  assert.equal(response.body.error.code, 'reopen_window_expired');
});

test('a status change is refused when expectedStatus is outdated', async () => {
  const { manager, ticket } = await createTicketFixture(server);
  await updateTicket(manager, ticket.id, { status: 'in_progress' });

  const response = await manager.client.patch(`/tickets/${ticket.id}`, {
    status: 'closed',
    expectedStatus: 'new',
  });

  assert.equal(response.body.error.code, 'status_changed');
});

test('a status change writes a history event with its actor', async () => {
  const { manager, resident, ticket } = await createTicketFixture(server);

  await updateTicket(manager, ticket.id, { status: 'in_progress' });

  const { type, from, to, actorName } = (
    await getHistory(resident, ticket.id)
  ).at(-1);
  assert.deepEqual(
    [type, from, to, actorName],
    ['status', 'new', 'in_progress', 'Anna Weber'],
  );
});

test('a closed ticket cannot be assigned', async () => {
  const { manager, ticket } = await createTicketFixture(server);
  await updateTicket(manager, ticket.id, { status: 'closed' });

  const response = await manager.client.patch(`/tickets/${ticket.id}`, {
    assigneeId: manager.id,
  });

  assert.equal(response.body.error.code, 'ticket_closed');
});
