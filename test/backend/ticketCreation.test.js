import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { buildTicketSearchText } from '../../backend/models/ticketSearchModel.js';
import { getItemIds, getItems } from '../helpers/apiClient.js';
import {
  createResidentFixture,
  createUnit,
} from '../helpers/directoryFixtures.js';
import { startTestServer } from '../helpers/testServer.js';
import {
  buildTicketInput,
  createTicket,
  createTicketFixture,
  getHistory,
} from '../helpers/ticketFixtures.js';

const server = await startTestServer();
after(server.stopServer);

test('a new ticket has status new and its reporter', async () => {
  const { resident, unit } = await createResidentFixture(server);

  const response = await resident.client.post(
    '/tickets',
    buildTicketInput(unit),
  );

  assert.equal(response.status, 201);
  assert.equal(response.body.status, 'new');
  assert.equal(response.body.reporterId, resident.id);
});

test('concurrent tickets get consecutive numbers within their organisation', async () => {
  await createTicketFixture(server);
  const { resident } = await createResidentFixture(server);

  const tickets = await Promise.all(
    [1, 2, 3].map(() => createTicket(resident)),
  );

  assert.deepEqual(tickets.map(({ number }) => number).sort(), [1, 2, 3]);
});

test("a new ticket's search text equals the one that a refresh builds", async () => {
  const { resident } = await createResidentFixture(server);

  const ticket = await createTicket(resident, {
    title: 'Die Tür im Keller klemmt seit gestern',
  });

  const storedRow = await server
    .database('tickets')
    .where({ id: ticket.id })
    .first();
  assert.equal(
    storedRow.searchText,
    buildTicketSearchText({ ...storedRow, reporterName: resident.displayName }),
  );
});

test('a request that is sent twice at once creates one ticket', async () => {
  const { resident, unit } = await createResidentFixture(server);
  const input = buildTicketInput(unit);

  const responses = await Promise.all([
    resident.client.post('/tickets', input),
    resident.client.post('/tickets', input),
  ]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 201]);
  assert.equal((await getHistory(resident, input.id)).length, 1);
});

test("the id of another user's ticket answers 409 with no data", async () => {
  const { ticket } = await createTicketFixture(server);
  const { resident, unit } = await createResidentFixture(server);

  const response = await resident.client.post(
    '/tickets',
    buildTicketInput(unit, { id: ticket.id }),
  );

  assert.equal(response.status, 409);
  assert.deepEqual(Object.keys(response.body), ['error']);
});

test('a request without a title gets the suggested title', async () => {
  const { ticket } = await createTicketFixture(server, {
    title: undefined,
    originalText: 'Buongiorno, il lavandino perde acqua.',
  });

  assert.equal(ticket.originalTitle, 'Il lavandino perde acqua');
});

test('a ticket for the common area has an address without a unit', async () => {
  const { ticket } = await createTicketFixture(server, { unitId: null });

  assert.equal(ticket.address, 'Lindenweg 4, 10115 Berlin');
});

const INVALID_FIELD_CASES = [
  ['title', 'ab', { code: 'too_short', min: 3 }],
  ['title', 'a'.repeat(121), { code: 'too_long', max: 120 }],
  ['originalText', '  123456789  ', { code: 'too_short', min: 10 }],
  ['originalText', 'a'.repeat(4001), { code: 'too_long', max: 4000 }],
  [
    'photoKeys',
    Array.from({ length: 6 }, () => randomUUID()),
    { code: 'too_many', max: 5 },
  ],
  ['category', 'fire', { code: 'invalid' }],
  ['propertyId', randomUUID(), { code: 'unknown_reference' }],
];

for (const [fieldName, value, expectedError] of INVALID_FIELD_CASES) {
  test(`${fieldName} is refused as ${expectedError.code}`, async () => {
    const { resident, unit } = await createResidentFixture(server);

    const response = await resident.client.post(
      '/tickets',
      buildTicketInput(unit, { [fieldName]: value }),
    );

    assert.equal(response.status, 400);
    assert.deepEqual(response.body.error.fields, {
      [fieldName]: expectedError,
    });
  });
}

test("a resident cannot report for a neighbour's unit", async () => {
  const { organisation, property, resident } =
    await createResidentFixture(server);
  const otherUnit = await createUnit(organisation, property, { label: '4.1' });

  const response = await resident.client.post(
    '/tickets',
    buildTicketInput(otherUnit),
  );

  assert.equal(response.body.error.fields.unitId.code, 'unknown_reference');
});

test('a resident cannot report in the name of someone else', async () => {
  const { manager, resident, unit } = await createResidentFixture(server);

  const response = await resident.client.post(
    '/tickets',
    buildTicketInput(unit, { reporterId: manager.id }),
  );

  assert.equal(response.status, 403);
});

test('a resident sees the ticket that a manager created for them', async () => {
  const { manager, resident, unit } = await createResidentFixture(server);
  const input = buildTicketInput(unit, { reporterId: resident.id });

  await manager.client.post('/tickets', input);

  assert.deepEqual(await getItemIds(resident.client.get('/tickets')), [
    input.id,
  ]);
});

test('a ticket for a property alone has only the internal thread', async () => {
  const { manager, unit } = await createResidentFixture(server);
  const input = buildTicketInput(unit, { unitId: null });

  await manager.client.post('/tickets', input);

  const threads = await getItems(
    manager.client.get('/threads', { ticketId: input.id }),
  );
  assert.deepEqual(
    threads.map(({ kind }) => kind),
    ['internal'],
  );
});

test('a manager cannot name a reporter from another organisation', async () => {
  const { resident: otherResident } = await createResidentFixture(server);
  const { manager, unit } = await createResidentFixture(server);

  const response = await manager.client.post(
    '/tickets',
    buildTicketInput(unit, { reporterId: otherResident.id }),
  );

  assert.equal(response.body.error.fields.reporterId.code, 'unknown_reference');
});
