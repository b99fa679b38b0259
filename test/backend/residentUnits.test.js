import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { updateUser } from '../helpers/accountFixtures.js';
import { getItems } from '../helpers/apiClient.js';
import {
  createResident,
  createResidentFixture,
  createUnit,
} from '../helpers/directoryFixtures.js';
import { createDocument } from '../helpers/mediaFixtures.js';
import { startTestServer } from '../helpers/testServer.js';
import { createTicketFixture, getTicket } from '../helpers/ticketFixtures.js';

const server = await startTestServer();
after(server.stopServer);

function createUnitDocument({ manager, unit }, title) {
  return createDocument(manager, { title, scope: 'unit', scopeId: unit.id });
}

// The resident fixture with the unit document "Mietvertrag".
async function createDocumentFixture() {
  const fixture = await createResidentFixture(server);
  await createUnitDocument(fixture, 'Mietvertrag');
  return fixture;
}

// Returns a resident of another unit who has moved into the fixture's unit.
async function moveResidentIn({ organisation, manager, property, unit }) {
  const previousUnit = await createUnit(organisation, property, {
    label: '1.1',
  });
  const resident = await createResident(organisation, previousUnit);
  await updateUser(manager, resident.id, { unitIds: [unit.id] });
  return resident;
}

function moveResidentOut({ manager, resident }) {
  return updateUser(manager, resident.id, { unitIds: [] });
}

async function listDocumentTitles({ client }) {
  const documents = await getItems(client.get('/documents'));
  return documents.map(({ title }) => title);
}

test('a resident who moves out keeps their tickets', async () => {
  const fixture = await createTicketFixture(server);

  await moveResidentOut(fixture);

  const tickets = await getItems(fixture.resident.client.get('/tickets'));
  assert.equal(tickets.length, 1);
});

test("a resident who moves out loses the unit's documents", async () => {
  const fixture = await createDocumentFixture();

  await moveResidentOut(fixture);

  assert.deepEqual(await listDocumentTitles(fixture.resident), []);
});

test('the next resident sees only documents from after the move-out', async () => {
  const fixture = await createDocumentFixture();
  await moveResidentOut(fixture);
  await createUnitDocument(fixture, 'Übergabeprotokoll');

  const nextResident = await moveResidentIn(fixture);

  assert.deepEqual(await listDocumentTitles(nextResident), [
    'Übergabeprotokoll',
  ]);
});

test('deleting an account is a move-out', async () => {
  const fixture = await createDocumentFixture();
  await fixture.resident.client.delete('/account');

  const nextResident = await moveResidentIn(fixture);

  assert.deepEqual(await listDocumentTitles(nextResident), []);
});

test('a resident who stays keeps earlier documents when they become the owner', async () => {
  const fixture = await createDocumentFixture();
  const remainingResident = await moveResidentIn(fixture);
  await moveResidentOut(fixture);

  await updateUser(fixture.manager, remainingResident.id, {
    ownedUnitIds: [fixture.unit.id],
  });

  assert.deepEqual(await listDocumentTitles(remainingResident), [
    'Mietvertrag',
  ]);
});

test('adding a unit keeps the ownership of the others', async () => {
  const { organisation, manager, property, unit } =
    await createResidentFixture(server);
  const owner = await createResident(organisation, unit, { isOwner: true });
  const secondUnit = await createUnit(organisation, property, {
    label: '10.1',
  });

  const user = await updateUser(manager, owner.id, {
    unitIds: [secondUnit.id, unit.id],
  });

  assert.deepEqual(user.unitIds, [unit.id, secondUnit.id]);
  assert.deepEqual(user.ownedUnitIds, [unit.id]);
});

test('a tenant who becomes the owner is the owner on their open ticket', async () => {
  const { manager, resident, unit, ticket } = await createTicketFixture(server);

  await updateUser(manager, resident.id, { ownedUnitIds: [unit.id] });

  assert.equal((await getTicket(manager, ticket.id)).reporterType, 'owner');
});

test('a manager cannot be given a unit', async () => {
  const { manager, unit } = await createResidentFixture(server);

  const response = await manager.client.patch(`/users/${manager.id}`, {
    unitIds: [unit.id],
  });

  assert.deepEqual(response.body.error.fields, {
    unitIds: { code: 'invalid' },
  });
});
