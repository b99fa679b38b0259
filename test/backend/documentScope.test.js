import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { updateUser } from '../helpers/accountFixtures.js';
import { getBody, getItems } from '../helpers/apiClient.js';
import {
  createProperty,
  createResident,
  createResidentFixture,
  createUnit,
} from '../helpers/directoryFixtures.js';
import { createDocument, getMedia } from '../helpers/mediaFixtures.js';
import { startTestServer } from '../helpers/testServer.js';

const server = await startTestServer();
after(server.stopServer);

// Also asserts that the list, the detail and the file agree.
async function canSeeDocument(resident, { id, fileKey }) {
  const documents = await getItems(resident.client.get('/documents'));
  const isListed = documents.some(document => document.id === id);
  const expectedStatus = isListed ? 200 : 404;
  assert.equal(
    (await resident.client.get(`/documents/${id}`)).status,
    expectedStatus,
  );
  assert.equal((await getMedia(resident, fileKey)).status, expectedStatus);
  return isListed;
}

function setUnits(manager, resident, unitIds, ownedUnitIds = []) {
  return getBody(
    manager.client.patch(`/users/${resident.id}`, { unitIds, ownedUnitIds }),
  );
}

async function createScopeFixture() {
  const fixture = await createResidentFixture(server);
  const { organisation, property, unit } = fixture;
  const neighbourUnit = await createUnit(organisation, property, {
    label: '3.2',
  });
  const remoteUnit = await createUnit(
    organisation,
    await createProperty(organisation, { name: 'Ahornallee 9' }),
  );
  return {
    ...fixture,
    remoteUnit,
    residents: {
      tenant: fixture.resident,
      owner: await createResident(organisation, unit, { isOwner: true }),
      neighbour: await createResident(organisation, neighbourUnit),
      remoteOwner: await createResident(organisation, remoteUnit, {
        isOwner: true,
      }),
    },
  };
}

function createUnitDocument(manager, unit, fields) {
  return createDocument(manager, {
    scope: 'unit',
    scopeId: unit.id,
    ...fields,
  });
}

for (const [scope, ownersOnly, expectedReaders] of [
  ['org', false, ['tenant', 'owner', 'neighbour', 'remoteOwner']],
  ['org', true, ['owner', 'remoteOwner']],
  ['property', false, ['tenant', 'owner', 'neighbour']],
  ['property', true, ['owner']],
  ['unit', false, ['tenant', 'owner']],
  ['unit', true, ['owner']],
]) {
  test(`scope ${scope} with ownersOnly ${ownersOnly} is seen by: ${expectedReaders.join(', ')}`, async () => {
    const { manager, property, unit, residents } = await createScopeFixture();
    const scopeId = { property: property.id, unit: unit.id }[scope];

    const document = await createDocument(manager, {
      scope,
      scopeId,
      ownersOnly,
    });

    for (const [name, resident] of Object.entries(residents)) {
      assert.equal(
        await canSeeDocument(resident, document),
        expectedReaders.includes(name),
        name,
      );
    }
  });
}

test("owning another unit does not show a tenant their unit's owners-only document", async () => {
  const { manager, unit, remoteUnit, resident } = await createScopeFixture();
  await setUnits(manager, resident, [unit.id, remoteUnit.id], [remoteUnit.id]);

  const document = await createUnitDocument(manager, unit, {
    ownersOnly: true,
  });

  assert.equal(await canSeeDocument(resident, document), false);
});

test("a resident who moves out loses the unit's documents", async () => {
  const { manager, unit, resident } = await createResidentFixture(server);
  const document = await createUnitDocument(manager, unit);

  await setUnits(manager, resident, []);

  assert.equal(await canSeeDocument(resident, document), false);
});

test("the owner keeps the unit's documents when the tenant moves out", async () => {
  const { manager, unit, residents } = await createScopeFixture();
  const document = await createUnitDocument(manager, unit);

  await setUnits(manager, residents.tenant, []);

  assert.equal(await canSeeDocument(residents.owner, document), true);
});

test("the next tenant sees only the unit's documents from after the move-out", async () => {
  const { manager, unit, residents } = await createScopeFixture();
  const earlierDocument = await createUnitDocument(manager, unit);
  await setUnits(manager, residents.tenant, []);
  const laterDocument = await createUnitDocument(manager, unit);

  await setUnits(manager, residents.neighbour, [unit.id]);

  assert.equal(
    await canSeeDocument(residents.neighbour, earlierDocument),
    false,
  );
  assert.equal(await canSeeDocument(residents.neighbour, laterDocument), true);
});

test("the next tenant does not see the unit's documents from before a deactivation", async () => {
  const { manager, unit, residents } = await createScopeFixture();
  const document = await createUnitDocument(manager, unit);
  await updateUser(manager, residents.tenant.id, { active: false });

  await setUnits(manager, residents.neighbour, [unit.id]);

  assert.equal(await canSeeDocument(residents.neighbour, document), false);
});

test("the next tenant sees the property's documents from before the move-out", async () => {
  const { manager, property, unit, residents } = await createScopeFixture();
  const document = await createDocument(manager, {
    scope: 'property',
    scopeId: property.id,
  });
  await setUnits(manager, residents.tenant, []);

  await setUnits(manager, residents.remoteOwner, [unit.id]);

  assert.equal(await canSeeDocument(residents.remoteOwner, document), true);
});
