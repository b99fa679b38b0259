import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { getBody, getItems } from '../helpers/apiClient.js';
import {
  createOrganisation,
  createProvider,
  createProviderUser,
  generateEmail,
} from '../helpers/directoryFixtures.js';
import { connectSocket } from '../helpers/sockets.js';
import { startTestServer } from '../helpers/testServer.js';
import {
  createWorkOrderFixture,
  updateWorkOrder,
} from '../helpers/ticketFixtures.js';
import { waitUntil } from '../helpers/waitUntil.js';

const server = await startTestServer();
after(server.stopServer);

function postProvider(admin, fields) {
  return getBody(
    admin.client.post('/providers', {
      id: randomUUID(),
      companyName: 'Elektro Brandt',
      email: generateEmail(),
      ...fields,
    }),
  );
}

// A Polish-reading provider with one user.
async function createProviderFixture(userFields) {
  const organisation = await createOrganisation(server);
  const provider = await createProvider(organisation);
  return {
    admin: organisation.admin,
    providerUser: await createProviderUser(organisation, provider, userFields),
    providerPath: `/providers/${provider.id}`,
  };
}

test('a new provider reads the manager language by default', async () => {
  const { admin } = await createOrganisation(server);

  const provider = await postProvider(admin);

  assert.equal(provider.readingLanguage, 'de');
});

test('a provider is found by a trade', async () => {
  const { admin } = await createOrganisation(server);
  const provider = await postProvider(admin, { trades: ['Aufzüge', 'Tore'] });
  await postProvider(admin, { trades: ['Dach'] });

  const providers = await getItems(
    admin.client.get('/providers', { search: 'aufzug' }),
  );

  assert.deepEqual(providers, [provider]);
});

test('active=true leaves out a deactivated provider', async () => {
  const { admin, providerPath } = await createProviderFixture();
  const activeProvider = await postProvider(admin);
  await admin.client.patch(providerPath, { active: false });

  const providers = await getItems(
    admin.client.get('/providers', { active: true }),
  );

  assert.deepEqual(providers, [activeProvider]);
});

for (const [description, userFields, expectedFields] of [
  ['has signed in', {}, { hasAccount: true, readingLanguage: 'uk' }],
  [
    'is only invited',
    { joinedAt: null },
    { hasAccount: false, readingLanguage: 'pl' },
  ],
  [
    'is deactivated',
    { active: false },
    { hasAccount: false, readingLanguage: 'pl' },
  ],
]) {
  test(`hasAccount and readingLanguage follow a user who ${description}`, async () => {
    const { admin, providerPath } = await createProviderFixture({
      language: 'uk',
      ...userFields,
    });

    const { hasAccount, readingLanguage } = await getBody(
      admin.client.get(providerPath),
    );

    assert.deepEqual({ hasAccount, readingLanguage }, expectedFields);
  });
}

test("deactivating a provider closes its users' sockets", async () => {
  const { admin, providerUser, providerPath } = await createProviderFixture();
  const { socket } = await connectSocket(server, providerUser);

  await admin.client.patch(providerPath, { active: false });

  assert.ok(await waitUntil(() => socket.disconnected));
});

test('a session that deactivation ended stays ended after reactivation', async () => {
  const { admin, providerUser, providerPath } = await createProviderFixture();
  await getBody(admin.client.patch(providerPath, { active: false }));
  await getBody(admin.client.patch(providerPath, { active: true }));

  const response = await providerUser.client.get('/organisation');

  assert.equal(response.status, 401);
});

test('a provider with an open order cannot be deleted', async () => {
  const { manager, provider } = await createWorkOrderFixture(server);

  const response = await manager.client.delete(`/providers/${provider.id}`);

  assert.equal(response.body.error.code, 'has_open_work_orders');
});

test('an archived provider leaves the list and keeps its name on its orders', async () => {
  const { manager, provider, workOrder } = await createWorkOrderFixture(server);
  await updateWorkOrder(manager, workOrder.id, { status: 'cancelled' });

  await getBody(manager.client.delete(`/providers/${provider.id}`));

  const { providerName } = await getBody(
    manager.client.get(`/work-orders/${workOrder.id}`),
  );
  assert.equal(providerName, provider.companyName);
  assert.deepEqual(await getItems(manager.client.get('/providers')), []);
});

test('deleting a provider deactivates its users', async () => {
  const { admin, providerUser, providerPath } = await createProviderFixture();

  await getBody(admin.client.delete(providerPath));

  const user = await getBody(admin.client.get(`/users/${providerUser.id}`));
  assert.equal(user.active, false);
});
