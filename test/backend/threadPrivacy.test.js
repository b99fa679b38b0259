import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getItemIds } from '../helpers/apiClient.js';
import { waitForJobs } from '../helpers/jobs.js';
import { flushEvents, joinTicketRoom } from '../helpers/sockets.js';
import { startTestServer } from '../helpers/testServer.js';
import {
  createThreadsFixture,
  createWorkOrderFixture,
  getHistory,
  getThread,
  markThreadRead,
  sendMessage,
  updateWorkOrder,
} from '../helpers/ticketFixtures.js';

const server = await startTestServer();
after(server.stopServer);

const PARTY_NAMES = ['resident', 'owner', 'providerUser'];

async function createPrivacyFixture(partyName) {
  const fixture = await createThreadsFixture(server);
  const { [partyName]: ownThreadId, ...otherThreadIds } = {
    resident: fixture.ticket.threadId,
    owner: fixture.ownerThread.id,
    providerUser: fixture.workOrder.threadId,
    manager: fixture.internalThread.id,
  };
  await waitForJobs(server);
  return {
    ...fixture,
    user: fixture[partyName],
    ownThreadId,
    otherThreadIds: Object.values(otherThreadIds),
  };
}

async function writeToOtherThreads({ manager, otherThreadIds }) {
  for (const threadId of otherThreadIds) {
    const { sequenceNumber } = await sendMessage(
      manager,
      threadId,
      'Das bleibt bitte unter uns.',
    );
    await markThreadRead(manager, threadId, sequenceNumber);
  }
  await waitForJobs(server);
}

async function readAllViews({ user, ticket }) {
  const paths = [
    '/tickets',
    `/tickets/${ticket.id}`,
    `/tickets/${ticket.id}/history`,
    '/threads',
    `/threads?ticketId=${ticket.id}`,
    '/work-orders',
    '/account/counts',
  ];
  const responses = await Promise.all(paths.map(path => user.client.get(path)));
  return responses.map(({ body }) => body);
}

for (const partyName of PARTY_NAMES) {
  test(`the ${partyName} lists only their own thread of the ticket`, async () => {
    const { user, ticket, ownThreadId } = await createPrivacyFixture(partyName);

    assert.deepEqual(
      await getItemIds(user.client.get('/threads', { ticketId: ticket.id })),
      [ownThreadId],
    );
  });

  test(`the ${partyName} gets 404 for the messages of other threads`, async () => {
    const fixture = await createPrivacyFixture(partyName);
    await writeToOtherThreads(fixture);

    const responses = await Promise.all(
      fixture.otherThreadIds.map(threadId =>
        fixture.user.client.get(`/threads/${threadId}/messages`),
      ),
    );

    assert.deepEqual(
      responses.map(({ status }) => status),
      [404, 404, 404],
    );
  });

  test(`activity in other threads changes no response of the ${partyName}`, async () => {
    const fixture = await createPrivacyFixture(partyName);
    const expectedViews = await readAllViews(fixture);

    await writeToOtherThreads(fixture);

    assert.deepEqual(await readAllViews(fixture), expectedViews);
  });

  test(`activity in other threads sends no event to the ${partyName}`, async () => {
    const fixture = await createPrivacyFixture(partyName);
    const connection = await joinTicketRoom(
      server,
      fixture.user,
      fixture.ticket.id,
    );

    await writeToOtherThreads(fixture);

    assert.deepEqual(connection.acknowledgement, { ok: true });
    assert.deepEqual(await flushEvents(connection), []);
  });
}

test('a resident who was brought in sees the subject and nothing of the ticket', async () => {
  const { user, ownThreadId } = await createPrivacyFixture('owner');

  const thread = await getThread(user, ownThreadId);

  assert.equal(
    thread.subject,
    '[en] Freigabe für eine Reparatur in Ihrer Wohnung',
  );
  assert.equal(thread.ticketNumber, null);
  assert.doesNotMatch(JSON.stringify(thread), /lavandino|Giulia/);
});

test('a provider gets neither the description nor the reporter', async () => {
  const fixture = await createPrivacyFixture('providerUser');
  const { resident, ticket } = fixture;

  const responseText = JSON.stringify(await readAllViews(fixture));

  const privateValues = [
    ticket.originalText,
    resident.id,
    resident.displayName,
    resident.email,
  ];
  assert.deepEqual(
    privateValues.filter(value => responseText.includes(value)),
    [],
  );
});

test("the reporter's history holds nothing of the provider", async () => {
  const { resident, providerUser, ticket, workOrder } =
    await createWorkOrderFixture(server);

  await updateWorkOrder(providerUser, workOrder.id, {
    status: 'declined',
    declineReason: 'Brak terminów',
  });

  const history = await getHistory(resident, ticket.id);
  assert.deepEqual(
    history.map(({ type }) => type),
    ['created', 'status', 'status'],
  );
  assert.doesNotMatch(
    JSON.stringify(history),
    new RegExp(`Nowak|${providerUser.id}`),
  );
});
