import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { getBody, getItems } from '../helpers/apiClient.js';
import {
  createProperty,
  createResident,
  createResidentFixture,
  createUnit,
} from '../helpers/directoryFixtures.js';
import { startTestServer } from '../helpers/testServer.js';

const server = await startTestServer();
after(server.stopServer);

function postProperty(admin, fields) {
  return admin.client.post('/properties', {
    id: randomUUID(),
    name: 'Elbhof',
    street: 'Hauptstraße 7',
    postcode: '01067',
    city: 'Dresden',
    ...fields,
  });
}

function postUnit(admin, property, label) {
  return admin.client.post('/units', {
    id: randomUUID(),
    propertyId: property.id,
    label,
    type: 'rental',
  });
}

async function listUnitNames(manager, query) {
  const units = await getItems(manager.client.get('/units', query));
  return units.map(({ propertyName, label }) => `${propertyName}: ${label}`);
}

// Lindenweg 4 has the unit 3.1; Elbhof has 3.1 and 9.
async function createTwoPropertiesFixture() {
  const fixture = await createResidentFixture(server);
  const secondProperty = await getBody(postProperty(fixture.manager));
  await getBody(postUnit(fixture.manager, secondProperty, '3.1'));
  await getBody(postUnit(fixture.manager, secondProperty, '9'));
  return fixture;
}

for (const postcode of ['01067', '8001']) {
  test(`the postcode ${postcode} is kept as typed`, async () => {
    const { manager } = await createResidentFixture(server);

    const property = await getBody(postProperty(manager, { postcode }));

    assert.equal(property.postcode, postcode);
  });
}

test('the label EG links is kept as typed', async () => {
  const { manager, property } = await createResidentFixture(server);

  const unit = await getBody(postUnit(manager, property, 'EG links'));

  assert.equal(unit.label, 'EG links');
});

test('a property is found by its street and city', async () => {
  const { manager } = await createResidentFixture(server);
  const property = await getBody(postProperty(manager));

  const properties = await getItems(
    manager.client.get('/properties', { search: 'dresden hauptstrasse' }),
  );

  assert.deepEqual(properties, [property]);
});

test('unitCount leaves out archived units', async () => {
  const { organisation, manager, property } =
    await createResidentFixture(server);
  await createUnit(organisation, property, {
    label: '3.2',
    archivedAt: new Date(),
  });

  const { unitCount } = await getBody(
    manager.client.get(`/properties/${property.id}`),
  );

  assert.equal(unitCount, 1);
});

for (const [description, active, expectedFields] of [
  ['count an active', true, { residentCount: 2, hasOwner: true }],
  ['leave out a deactivated', false, { residentCount: 1, hasOwner: false }],
]) {
  test(`residentCount and hasOwner ${description} owner`, async () => {
    const { organisation, manager, unit } = await createResidentFixture(server);
    await createResident(organisation, unit, { isOwner: true, active });

    const { residentCount, hasOwner } = await getBody(
      manager.client.get(`/units/${unit.id}`),
    );

    assert.deepEqual({ residentCount, hasOwner }, expectedFields);
  });
}

test('units are listed by property, then by label', async () => {
  const { manager } = await createTwoPropertiesFixture();

  assert.deepEqual(await listUnitNames(manager), [
    'Elbhof: 3.1',
    'Elbhof: 9',
    'Lindenweg 4: 3.1',
  ]);
});

test('units are filtered by propertyId', async () => {
  const { manager, property } = await createTwoPropertiesFixture();

  assert.deepEqual(await listUnitNames(manager, { propertyId: property.id }), [
    'Lindenweg 4: 3.1',
  ]);
});

test("a unit is found by its label and its property's name together", async () => {
  const { manager } = await createTwoPropertiesFixture();

  assert.deepEqual(await listUnitNames(manager, { search: 'elbhof 3.1' }), [
    'Elbhof: 3.1',
  ]);
});

test("a unit is not found by digits of its property's postcode", async () => {
  const { manager } = await createTwoPropertiesFixture();

  assert.deepEqual(await listUnitNames(manager, { search: '10' }), []);
});

test('a repeated label in a property is a duplicate, whatever its case', async () => {
  const { manager, property } = await createResidentFixture(server);
  await getBody(postUnit(manager, property, 'EG links'));

  const response = await postUnit(manager, property, ' eg  Links');

  assert.deepEqual(response.body.error.fields, {
    label: { code: 'duplicate' },
  });
});

test("a unit cannot be renamed to another unit's label", async () => {
  const { manager, property, unit } = await createResidentFixture(server);
  await getBody(postUnit(manager, property, '3.2'));

  const response = await manager.client.patch(`/units/${unit.id}`, {
    label: '3.2',
  });

  assert.deepEqual(response.body.error.fields, {
    label: { code: 'duplicate' },
  });
});

test('one of two concurrent requests for the same label succeeds', async () => {
  const { manager, property } = await createResidentFixture(server);

  const responses = await Promise.all([
    postUnit(manager, property, '4.1'),
    postUnit(manager, property, '4.1'),
  ]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 400]);
});

test("an archived unit's label can be used again", async () => {
  const { organisation, manager, property } =
    await createResidentFixture(server);
  await createUnit(organisation, property, {
    label: '3.2',
    archivedAt: new Date(),
  });

  const response = await postUnit(manager, property, '3.2');

  assert.equal(response.status, 201);
});

test("a unit cannot be added to another organisation's property", async () => {
  const { manager } = await createResidentFixture(server);
  const { property } = await createResidentFixture(server);

  const response = await postUnit(manager, property, '1');

  assert.deepEqual(response.body.error.fields, {
    propertyId: { code: 'unknown_reference' },
  });
});

test('a unit cannot be added to an archived property', async () => {
  const { organisation, manager } = await createResidentFixture(server);
  const property = await createProperty(organisation, {
    archivedAt: new Date(),
  });

  const response = await postUnit(manager, property, '1');

  assert.deepEqual(response.body.error.fields, {
    propertyId: { code: 'unknown_reference' },
  });
});
