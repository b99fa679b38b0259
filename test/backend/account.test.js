import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import {
  getAccountStatus,
  requestMagicToken,
} from '../helpers/accountFixtures.js';
import { getBody, getItems } from '../helpers/apiClient.js';
import { dumpDatabase } from '../helpers/databaseDump.js';
import {
  createOrganisation,
  createProvider,
  createProviderUser,
  createResidentFixture,
  generateEmail,
} from '../helpers/directoryFixtures.js';
import { waitForJobs } from '../helpers/jobs.js';
import { connectSocket } from '../helpers/sockets.js';
import { startTestServer } from '../helpers/testServer.js';
import {
  createTicketFixture,
  getTicket,
  sendMessage,
} from '../helpers/ticketFixtures.js';
import { waitUntil } from '../helpers/waitUntil.js';

const server = await startTestServer();
after(server.stopServer);

test("a resident's account has exactly the documented fields", async () => {
  const { organisation, property, unit, resident } =
    await createResidentFixture(server);

  const account = await getBody(resident.client.get('/account'));

  assert.deepEqual(account, {
    id: resident.id,
    orgId: organisation.id,
    role: 'resident',
    isAdmin: false,
    displayName: 'Giulia Rossi',
    email: resident.email,
    phone: null,
    language: 'it',
    readingLanguage: 'it',
    providerId: null,
    providerName: null,
    active: true,
    invitePending: false,
    unitIds: [unit.id],
    ownedUnitIds: [],
    units: [
      {
        id: unit.id,
        label: '3.1',
        type: 'rental',
        isOwner: false,
        propertyId: property.id,
        propertyName: 'Lindenweg 4',
      },
    ],
    notifyByPush: true,
    notifyByEmail: true,
    requiresCurrentPassword: true,
    organisation: await getBody(resident.client.get('/organisation')),
  });
});

test("a provider user's account names the provider", async () => {
  const organisation = await createOrganisation(server);
  const provider = await createProvider(organisation);
  const { client } = await createProviderUser(organisation, provider);

  const account = await getBody(client.get('/account'));

  assert.equal(account.providerName, provider.companyName);
});

test("a manager reads in the organisation's language, whatever their own", async () => {
  const { admin } = await createOrganisation(server);

  const account = await getBody(
    admin.client.patch('/account', { language: 'tr' }),
  );

  assert.deepEqual([account.language, account.readingLanguage], ['tr', 'de']);
});

test('a user changes their settings', async () => {
  const { resident } = await createResidentFixture(server);
  const originalAccount = await getBody(resident.client.get('/account'));
  const changes = {
    displayName: 'Giulia Conti',
    phone: '+49 171 3920001',
    notifyByPush: false,
    notifyByEmail: false,
  };

  const account = await getBody(resident.client.patch('/account', changes));

  assert.deepEqual(account, { ...originalAccount, ...changes });
});

test('fields that only an admin may change are ignored', async () => {
  const { resident } = await createResidentFixture(server);
  const originalAccount = await getBody(resident.client.get('/account'));

  const account = await getBody(
    resident.client.patch('/account', {
      role: 'manager',
      isAdmin: true,
      email: generateEmail(),
      unitIds: [],
    }),
  );

  assert.deepEqual(account, originalAccount);
});

test('a blank name is refused', async () => {
  const { admin } = await createOrganisation(server);

  const response = await admin.client.patch('/account', { displayName: ' ' });

  assert.deepEqual(response.body.error.fields, {
    displayName: { code: 'required' },
  });
});

test("ticket search finds a reporter's new name", async () => {
  const { manager, resident } = await createTicketFixture(server);
  await waitForJobs(server);

  await resident.client.patch('/account', { displayName: 'Giulia Conti' });

  const tickets = await getItems(
    manager.client.get('/tickets', { search: 'conti' }),
  );
  assert.equal(tickets.length, 1);
});

test('deleting an account ends its session and socket', async () => {
  const { resident } = await createResidentFixture(server);
  const { socket } = await connectSocket(server, resident);

  await getBody(resident.client.delete('/account'));

  assert.ok(await waitUntil(() => socket.disconnected));
  assert.equal(await getAccountStatus(resident), 401);
});

test('no table keeps the name, address, phone or push token of a deleted account', async () => {
  const { resident, ticket } = await createTicketFixture(server);
  const pushToken = randomUUID();
  const personalValues = [
    'quaranta',
    resident.email,
    '0171 3920002',
    pushToken,
  ];
  await resident.client.patch('/account', {
    displayName: 'Zita Quaranta',
    phone: '0171 3920002',
  });
  await resident.client.post('/account/push-tokens', { token: pushToken });
  await sendMessage(resident, ticket.threadId, 'Grazie');
  await requestMagicToken(server, resident.email);
  const listStoredValues = async () => {
    const dump = await dumpDatabase(server);
    return personalValues.filter(value => dump.includes(value));
  };
  assert.deepEqual(await listStoredValues(), personalValues);

  await resident.client.delete('/account');

  assert.deepEqual(await listStoredValues(), []);
});

test("a deleted account's ticket and messages stay, without a name", async () => {
  const { manager, resident, ticket } = await createTicketFixture(server);
  const { id } = await sendMessage(resident, ticket.threadId, 'Grazie');

  await resident.client.delete('/account');

  const message = await getBody(manager.client.get(`/messages/${id}`));
  assert.deepEqual([message.text, message.authorName], ['Grazie', null]);
  assert.equal((await getTicket(manager, ticket.id)).reporterName, null);
});

test('a deleted account cannot be reactivated', async () => {
  const { manager, resident } = await createResidentFixture(server);
  await resident.client.delete('/account');

  const response = await manager.client.patch(`/users/${resident.id}`, {
    active: true,
  });

  assert.equal(response.status, 404);
});
