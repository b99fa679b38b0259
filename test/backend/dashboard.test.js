import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getBody } from '../helpers/apiClient.js';
import { createOrganisation } from '../helpers/directoryFixtures.js';
import { startTestServer } from '../helpers/testServer.js';
import {
  backdateTicket,
  createTicket,
  createTicketFixture,
  createWorkOrderFixture,
  getTicket,
  resolveTicket,
  sendMessage,
  updateTicket,
} from '../helpers/ticketFixtures.js';

const server = await startTestServer();
after(server.stopServer);

function getDashboard(manager) {
  return getBody(manager.client.get('/dashboard'));
}

async function createIdleTicketFixture(idleDayCount) {
  const fixture = await createTicketFixture(server);
  await backdateTicket(
    server,
    fixture.ticket.id,
    'lastActivityAt',
    idleDayCount,
  );
  return fixture;
}

test('the dashboard of a new organisation has only zeros', async () => {
  const { admin } = await createOrganisation(server);

  assert.deepEqual(await getDashboard(admin), {
    statusCounts: {
      new: 0,
      in_progress: 0,
      waiting_provider: 0,
      resolved: 0,
      closed: 0,
    },
    unassignedCount: 0,
    needsReplyCount: 0,
    longRunnerCount: 0,
    openTicketCountsByProperty: [],
    longRunners: [],
  });
});

test('statusCounts counts each status', async () => {
  const { manager, resident } = await createWorkOrderFixture(server);
  await createTicket(resident);
  await resolveTicket(manager, (await createTicket(resident)).id);
  for (const status of ['in_progress', 'closed', 'closed']) {
    await updateTicket(manager, (await createTicket(resident)).id, { status });
  }

  const { statusCounts } = await getDashboard(manager);

  assert.deepEqual(statusCounts, {
    new: 1,
    in_progress: 1,
    waiting_provider: 1,
    resolved: 1,
    closed: 2,
  });
});

test('the unassigned and property counts cover open tickets only', async () => {
  const { manager, resident, property } = await createTicketFixture(server);
  await resolveTicket(manager, (await createTicket(resident)).id);

  const dashboard = await getDashboard(manager);

  assert.equal(dashboard.unassignedCount, 1);
  assert.deepEqual(dashboard.openTicketCountsByProperty, [
    { propertyId: property.id, propertyName: 'Lindenweg 4', count: 1 },
  ]);
});

for (const [idleDayCount, expectedFlag] of [
  [6.9, false],
  [7.1, true],
]) {
  test(`longRunner is ${expectedFlag} after ${idleDayCount} idle days`, async () => {
    const { manager, ticket } = await createIdleTicketFixture(idleDayCount);

    assert.equal(
      (await getTicket(manager, ticket.id)).longRunner,
      expectedFlag,
    );
  });
}

test('long-runners are listed longest idle first', async () => {
  const { manager, resident, ticket } = await createIdleTicketFixture(8);
  const longerIdleTicket = await createTicket(resident);
  await backdateTicket(server, longerIdleTicket.id, 'lastActivityAt', 12);
  await createTicket(resident);

  const { longRunners, longRunnerCount } = await getDashboard(manager);

  assert.deepEqual(
    longRunners.map(({ id }) => id),
    [longerIdleTicket.id, ticket.id],
  );
  assert.equal(longRunnerCount, 2);
});

test('a resolved ticket is not a long-runner', async () => {
  const { manager, ticket } = await createTicketFixture(server);
  await resolveTicket(manager, ticket.id);
  await backdateTicket(server, ticket.id, 'lastActivityAt', 30);

  assert.deepEqual((await getDashboard(manager)).longRunners, []);
});

test('a message clears longRunner', async () => {
  const { manager, resident, ticket } = await createIdleTicketFixture(8);

  await sendMessage(resident, ticket.threadId, 'Ci sono novità?');

  assert.equal((await getTicket(manager, ticket.id)).longRunner, false);
});

test("a provider's counts hold its open work orders by status", async () => {
  const { providerUser } = await createWorkOrderFixture(server);

  const { workOrderCounts } = await getBody(
    providerUser.client.get('/account/counts'),
  );

  assert.deepEqual(workOrderCounts, { pending: 1, accepted: 0 });
});
