import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  buildUserInput,
  getConcurrentStatuses,
  inviteUser,
  listSentEmails,
} from '../helpers/accountFixtures.js';
import {
  createProvider,
  createResidentFixture,
  createUnit,
} from '../helpers/directoryFixtures.js';
import { startTestServer } from '../helpers/testServer.js';

const server = await startTestServer();
after(server.stopServer);
const {
  organisation,
  manager: admin,
  property,
  unit,
  resident,
} = await createResidentFixture(server);
const otherFixture = await createResidentFixture(server);
const provider = await createProvider(organisation);
const inactiveProvider = await createProvider(organisation, { active: false });
const foreignProvider = await createProvider(otherFixture.organisation);
const archivedUnit = await createUnit(organisation, property, {
  label: '9.9',
  archivedAt: new Date(),
});

function postUser(fields) {
  return admin.client.post('/users', buildUserInput(fields));
}

test('an invited owner is pending and has their unit', async () => {
  const { status, body } = await postUser({
    unitIds: [unit.id],
    ownedUnitIds: [unit.id],
  });

  assert.equal(status, 201);
  assert.equal(body.invitePending, true);
  assert.deepEqual([body.unitIds, body.ownedUnitIds], [[unit.id], [unit.id]]);
});

test("the language defaults to the organisation's", async () => {
  const user = await inviteUser(admin);

  assert.equal(user.language, 'de');
});

test("a provider user's language defaults to the provider's", async () => {
  const user = await inviteUser(admin, {
    role: 'provider',
    providerId: provider.id,
  });

  assert.equal(user.language, 'pl');
});

test('empty values in the fields of other roles are accepted', async () => {
  const response = await postUser({
    role: 'manager',
    unitIds: [],
    ownedUnitIds: [],
    providerId: null,
  });

  assert.equal(response.status, 201);
});

test('a unit id that is repeated in upper case counts once', async () => {
  const user = await inviteUser(admin, {
    unitIds: [unit.id, unit.id.toUpperCase()],
  });

  assert.deepEqual(user.unitIds, [unit.id]);
});

test('a request that is sent twice invites once', async () => {
  const input = buildUserInput();

  const statuses = await getConcurrentStatuses(2, () => postUser(input));

  assert.deepEqual(statuses, [200, 201]);
  assert.equal((await listSentEmails(server, input.email)).length, 1);
});

test("the id of another organisation's user answers 409", async () => {
  const response = await postUser({ id: otherFixture.resident.id });

  assert.equal(response.body.error.code, 'id_conflict');
});

test('an address that is in use in another organisation answers 409', async () => {
  const response = await postUser({
    email: otherFixture.resident.email.toUpperCase(),
  });

  assert.equal(response.body.error.code, 'email_in_use');
});

test('the address of a deleted account can be invited', async () => {
  await resident.client.delete('/account');

  const response = await postUser({ email: resident.email });

  assert.equal(response.status, 201);
});

const INVALID_INPUTS = [
  ['an admin flag for a resident', { isAdmin: true }, 'isAdmin', 'invalid'],
  [
    'a unit for a manager',
    { role: 'manager', unitIds: [unit.id] },
    'unitIds',
    'invalid',
  ],
  [
    'a provider for a resident',
    { providerId: provider.id },
    'providerId',
    'invalid',
  ],
  [
    'a provider user without a provider',
    { role: 'provider' },
    'providerId',
    'required',
  ],
  [
    'an owned unit that is not in unitIds',
    { ownedUnitIds: [unit.id] },
    'ownedUnitIds',
    'invalid',
  ],
  [
    "another organisation's unit",
    { unitIds: [otherFixture.unit.id] },
    'unitIds',
    'unknown_reference',
  ],
  [
    'an archived unit',
    { unitIds: [archivedUnit.id] },
    'unitIds',
    'unknown_reference',
  ],
  [
    "another organisation's provider",
    { role: 'provider', providerId: foreignProvider.id },
    'providerId',
    'unknown_reference',
  ],
  [
    'an inactive provider',
    { role: 'provider', providerId: inactiveProvider.id },
    'providerId',
    'unknown_reference',
  ],
];

for (const [description, fields, fieldName, code] of INVALID_INPUTS) {
  test(`${description} is refused`, async () => {
    const response = await postUser(fields);

    assert.deepEqual(response.body.error.fields, { [fieldName]: { code } });
  });
}
