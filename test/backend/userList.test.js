import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { inviteUser } from '../helpers/accountFixtures.js';
import { getBody, getItems } from '../helpers/apiClient.js';
import {
  createManager,
  createOrganisation,
  createProvider,
  createProviderUser,
  createResident,
  createResidentFixture,
  createUnit,
} from '../helpers/directoryFixtures.js';
import { startTestServer } from '../helpers/testServer.js';

const server = await startTestServer();
after(server.stopServer);
const { organisation, manager, property, unit, resident } =
  await createResidentFixture(server);
const { admin: foreignAdmin } = await createOrganisation(server);
const provider = await createProvider(organisation);
const secondUnit = await createUnit(organisation, property, { label: '3.2' });
await createProviderUser(organisation, provider);
await createManager(organisation, { active: false });
await inviteUser(manager, {
  displayName: 'Özlem Yılmaz',
  email: 'mieterin@example.org',
  unitIds: [secondUnit.id],
});
const deletedResident = await createResident(organisation, unit);
await deletedResident.client.delete('/account');

const ALL_NAMES = [
  'Anna Weber',
  'Giulia Rossi',
  'Jonas Keller',
  'Özlem Yılmaz',
  'Piotr Nowak',
];

function listNames(users) {
  return users.map(({ displayName }) => displayName);
}

for (const [description, query, expectedNames] of [
  ['no filter', {}, ALL_NAMES],
  ['a role', { role: 'manager' }, ['Anna Weber', 'Jonas Keller']],
  ['active=false', { active: false }, ['Jonas Keller']],
  ['a unit', { unitId: unit.id }, ['Giulia Rossi']],
  ['a property', { propertyId: property.id }, ['Giulia Rossi', 'Özlem Yılmaz']],
  ['a provider', { providerId: provider.id }, ['Piotr Nowak']],
  ['a name without accents', { search: 'YILMAZ ozlem' }, ['Özlem Yılmaz']],
  ['a part of an address', { search: 'mieterin@' }, ['Özlem Yılmaz']],
  ['a percent sign', { search: '%' }, []],
]) {
  test(`the list for ${description} has its users in name order`, async () => {
    const users = await getItems(manager.client.get('/users', query));

    assert.deepEqual(listNames(users), expectedNames);
  });
}

test('the second page continues the first', async () => {
  const { nextCursor } = await getBody(
    manager.client.get('/users', { limit: 3 }),
  );

  const users = await getItems(
    manager.client.get('/users', { cursor: nextCursor }),
  );

  assert.deepEqual(listNames(users), ALL_NAMES.slice(3));
});

test('a manager reads one user', async () => {
  const user = await getBody(manager.client.get(`/users/${resident.id}`));

  assert.deepEqual([user.email, user.unitIds], [resident.email, [unit.id]]);
});

test("another organisation's user answers 404", async () => {
  const response = await foreignAdmin.client.get(`/users/${resident.id}`);

  assert.equal(response.status, 404);
});
