import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getBody } from '../helpers/apiClient.js';
import {
  createProperty,
  createProvider,
  createResident,
  createUnit,
} from '../helpers/directoryFixtures.js';
import { waitForJobs } from '../helpers/jobs.js';
import { createDocument } from '../helpers/mediaFixtures.js';
import { startTestServer } from '../helpers/testServer.js';
import {
  createTicket,
  createTicketFixture,
  createWorkOrder,
  sendMessage,
} from '../helpers/ticketFixtures.js';

const server = await startTestServer();
after(server.stopServer);

async function countQueries(user, path) {
  await waitForJobs(server);
  let queryCount = 0;
  // The scheduled unlock job can run at any moment.
  const handleQuery = ({ sql }) => {
    queryCount += sql.includes('graphile_worker') ? 0 : 1;
  };
  server.database.on('query', handleQuery);
  await getBody(user.client.get(path));
  server.database.off('query', handleQuery);
  return queryCount;
}

async function addRowToEachList({ organisation, manager, resident, ticket }) {
  const property = await createProperty(organisation);
  const provider = await createProvider(organisation);
  await createTicket(
    await createResident(
      organisation,
      await createUnit(organisation, property),
    ),
  );
  await createWorkOrder(manager, ticket.id, provider.id, {
    note: 'Bitte prüfen.',
  });
  await sendMessage(resident, ticket.threadId, 'Grazie');
  await createDocument(manager);
}

const LIST_PATHS = [
  '/tickets',
  '/tickets/:ticketId/history',
  '/threads',
  '/threads/:threadId/messages',
  '/work-orders',
  '/documents',
  '/users',
  '/properties',
  '/units',
  '/providers',
  '/dashboard',
];

for (const pathPattern of LIST_PATHS) {
  test(`the query count of ${pathPattern} does not grow with its rows`, async () => {
    const fixture = await createTicketFixture(server);
    const path = pathPattern
      .replace(':ticketId', fixture.ticket.id)
      .replace(':threadId', fixture.ticket.threadId);
    await addRowToEachList(fixture);
    const expectedCount = await countQueries(fixture.manager, path);

    await addRowToEachList(fixture);

    assert.ok(expectedCount > 0);
    assert.equal(await countQueries(fixture.manager, path), expectedCount);
  });
}
