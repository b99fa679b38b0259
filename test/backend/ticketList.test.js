import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getBody, getItemIds } from '../helpers/apiClient.js';
import {
  createProperty,
  createResident,
  createResidentFixture,
} from '../helpers/directoryFixtures.js';
import { startTestServer } from '../helpers/testServer.js';
import {
  createTicket,
  createTicketFixture,
  updateTicket,
} from '../helpers/ticketFixtures.js';

const server = await startTestServer();
after(server.stopServer);

function listTicketIds(user, query) {
  return getItemIds(user.client.get('/tickets', query));
}

const SEARCH_CASES = [
  ['TÜR', 'Die Tür klemmt'],
  ['tur', 'Die Tür klemmt'],
  ['strasse', 'Müll auf der Straße'],
  ['ДВЕРЬ', 'Не закрывается дверь'],
  ['KAPI', 'Kapı açılmıyor'],
  ['١٢', 'Zähler 12 steht'],
  ["під'їзд", 'Брудний підʼїзд'],
  ['\u200fTür', 'Die Tür klemmt'],
  ['100%', 'Luftfeuchte bei 100%'],
  ['_', 'Zähler A_1 steht'],
  ['ür', 'Die Tür klemmt'],
  ['ь', 'Не закрывается дверь'],
  ['漏水', '厨房的水管漏水'],
  ['mm t', 'Die Tür klemmt'],
  ['🥶!', 'Heizung aus 🥶!'],
  ['{"', 'Das Display zeigt {"E4"}'],
  ['  klemmt   tür ', 'Die Tür klemmt'],
];

for (const [search, title] of SEARCH_CASES) {
  test(`the search "${search}" finds only "${title}"`, async () => {
    const { manager, resident, ticket } = await createTicketFixture(server, {
      title,
    });
    await createTicket(resident, { title: 'Wohnung 1000 ist kalt' });

    assert.deepEqual(await listTicketIds(manager, { search }), [ticket.id]);
  });
}

test('search finds a ticket by its number', async () => {
  const { manager, resident } = await createTicketFixture(server);
  const secondTicket = await createTicket(resident);

  assert.deepEqual(await listTicketIds(manager, { search: '#2' }), [
    secondTicket.id,
  ]);
});

test("search finds a ticket by its reporter's name", async () => {
  const { organisation, manager, unit } = await createTicketFixture(server);
  const neighbour = await createResident(organisation, unit, {
    displayName: 'Elif Yılmaz',
  });
  const ticket = await createTicket(neighbour);

  assert.deepEqual(await listTicketIds(manager, { search: 'yilmaz' }), [
    ticket.id,
  ]);
});

test('the status filter takes several statuses', async () => {
  const { manager, resident, ticket } = await createTicketFixture(server);
  const closedTicket = await createTicket(resident);
  await updateTicket(manager, closedTicket.id, { status: 'closed' });

  assert.deepEqual(await listTicketIds(manager, { status: 'new,resolved' }), [
    ticket.id,
  ]);
});

test('an empty status filter matches no ticket', async () => {
  const { manager } = await createTicketFixture(server);

  assert.deepEqual(await listTicketIds(manager, { status: '' }), []);
});

test('the assignee filter none lists unassigned tickets', async () => {
  const { manager, resident, ticket } = await createTicketFixture(server);
  const unassignedTicket = await createTicket(resident);
  await updateTicket(manager, ticket.id, { assigneeId: manager.id });

  assert.deepEqual(await listTicketIds(manager, { assigneeId: 'none' }), [
    unassignedTicket.id,
  ]);
});

test('the category filter lists that category', async () => {
  const { manager, resident } = await createTicketFixture(server);
  const complaint = await createTicket(resident, { category: 'complaint' });

  assert.deepEqual(await listTicketIds(manager, { category: 'complaint' }), [
    complaint.id,
  ]);
});

test('the property filter leaves out other properties', async () => {
  const { organisation, manager } = await createTicketFixture(server);
  const otherProperty = await createProperty(organisation, {
    name: 'Am Markt 7',
  });

  assert.deepEqual(
    await listTicketIds(manager, { propertyId: otherProperty.id }),
    [],
  );
});

test('a ticket created between two pages does not shift the second page', async () => {
  const { manager, resident, ticket } = await createTicketFixture(server);
  await createTicket(resident);
  const { nextCursor } = await getBody(
    manager.client.get('/tickets', { limit: 1 }),
  );
  await createTicket(resident);

  assert.deepEqual(await listTicketIds(manager, { cursor: nextCursor }), [
    ticket.id,
  ]);
});

test('a malformed cursor is refused by name', async () => {
  const { manager } = await createResidentFixture(server);

  const response = await manager.client.get('/tickets', { cursor: 'abc' });

  assert.deepEqual(response.body.error.fields, { cursor: { code: 'invalid' } });
});
