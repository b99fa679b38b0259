import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { startTestServer } from '../helpers/testServer.js';
import {
  buildTicketInput,
  createTicketFixture,
} from '../helpers/ticketFixtures.js';

const server = await startTestServer();
after(server.stopServer);

const ROUND_COUNT = 10;

// Sends each round's requests at once. PostgreSQL ends a deadlock by aborting
// one transaction, whose request then answers 503.
async function collectFailedStatuses(buildRequests) {
  const responses = [];
  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex += 1) {
    responses.push(...(await Promise.all(buildRequests(roundIndex))));
  }
  return responses.filter(({ ok }) => !ok).map(({ status }) => status);
}

test('renaming a unit does not deadlock with a new ticket for it', async () => {
  const { manager, unit } = await createTicketFixture(server);

  const failedStatuses = await collectFailedStatuses(roundIndex => [
    manager.client.post('/tickets', buildTicketInput(unit)),
    manager.client.patch(`/units/${unit.id}`, { label: `4.${roundIndex}` }),
  ]);

  assert.deepEqual(failedStatuses, []);
});

test("changing a resident's name and units does not deadlock with their messages", async () => {
  const { manager, resident, unit, ticket } = await createTicketFixture(server);
  const postMessage = () =>
    resident.client.post(`/threads/${ticket.threadId}/messages`, {
      id: randomUUID(),
      text: '?',
    });

  const failedStatuses = await collectFailedStatuses(roundIndex => [
    manager.client.patch(`/users/${resident.id}`, {
      displayName: `Giulia Rossi ${roundIndex}`,
      unitIds: [unit.id],
    }),
    ...Array.from({ length: 4 }, postMessage),
  ]);

  assert.deepEqual(failedStatuses, []);
});
