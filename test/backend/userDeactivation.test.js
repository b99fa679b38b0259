import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  getAccountStatus,
  inviteUser,
  postAuth,
  postLogin,
  requestMagicToken,
  updateUser,
} from '../helpers/accountFixtures.js';
import { getBody } from '../helpers/apiClient.js';
import {
  createManager,
  createOrganisation,
  createProvider,
  createProviderUser,
  createResidentFixture,
  generateEmail,
} from '../helpers/directoryFixtures.js';
import { connectSocket } from '../helpers/sockets.js';
import { startTestServer } from '../helpers/testServer.js';
import {
  createTicketFixture,
  getTicket,
  resolveTicket,
  updateTicket,
} from '../helpers/ticketFixtures.js';
import { waitUntil } from '../helpers/waitUntil.js';

const server = await startTestServer();
after(server.stopServer);

async function createAssignedTicketFixture() {
  const {
    organisation,
    manager: admin,
    ticket,
  } = await createTicketFixture(server);
  const assignee = await createManager(organisation);
  await updateTicket(admin, ticket.id, { assigneeId: assignee.id });
  return { admin, assignee, ticket };
}

test('deactivation closes the socket, and the next call answers 401', async () => {
  const { manager, resident } = await createResidentFixture(server);
  const { socket } = await connectSocket(server, resident);

  await updateUser(manager, resident.id, { active: false });

  assert.ok(await waitUntil(() => socket.disconnected));
  assert.equal(await getAccountStatus(resident), 401);
});

test('a deactivated user cannot sign in', async () => {
  const { manager, resident } = await createResidentFixture(server);
  await updateUser(manager, resident.id, { active: false });

  const response = await postLogin(server, resident);

  assert.equal(response.body.error.code, 'invalid_credentials');
});

test('a reactivated user has to sign in again', async () => {
  const { manager, resident } = await createResidentFixture(server);
  await updateUser(manager, resident.id, { active: false });

  await updateUser(manager, resident.id, { active: true });

  assert.equal(await getAccountStatus(resident), 401);
  assert.equal((await postLogin(server, resident)).status, 200);
});

test('reactivation answers 409 when the address is now in use', async () => {
  const { manager, resident } = await createResidentFixture(server);
  await updateUser(manager, resident.id, { active: false });
  await inviteUser(manager, { email: resident.email });

  const response = await manager.client.patch(`/users/${resident.id}`, {
    active: true,
  });

  assert.equal(response.body.error.code, 'email_in_use');
});

test('a user of an archived provider cannot be reactivated', async () => {
  const organisation = await createOrganisation(server);
  const { client } = organisation.admin;
  const provider = await createProvider(organisation);
  const providerUser = await createProviderUser(organisation, provider);
  await getBody(client.delete(`/providers/${provider.id}`));

  const response = await client.patch(`/users/${providerUser.id}`, {
    active: true,
  });

  assert.equal(response.body.error.code, 'user_inactive');
});

test('correcting an address ends its sessions and magic links', async () => {
  const { manager, resident } = await createResidentFixture(server);
  const token = await requestMagicToken(server, resident.email);

  await updateUser(manager, resident.id, { email: generateEmail() });

  assert.equal(await getAccountStatus(resident), 401);
  assert.equal((await postAuth(server, 'magic/accept', { token })).status, 401);
});

test('saving the same address and active flag keeps the sessions', async () => {
  const { manager, resident } = await createResidentFixture(server);

  await updateUser(manager, resident.id, {
    email: resident.email.toUpperCase(),
    active: true,
  });

  assert.equal(await getAccountStatus(resident), 200);
});

test("a deactivated manager's open ticket becomes unassigned", async () => {
  const { admin, assignee, ticket } = await createAssignedTicketFixture();

  await updateUser(admin, assignee.id, { active: false });

  assert.equal((await getTicket(admin, ticket.id)).assigneeId, null);
});

test("a deleted manager's open ticket becomes unassigned", async () => {
  const { admin, assignee, ticket } = await createAssignedTicketFixture();

  await assignee.client.delete('/account');

  assert.equal((await getTicket(admin, ticket.id)).assigneeId, null);
});

test('a resolved ticket keeps its deactivated assignee', async () => {
  const { admin, assignee, ticket } = await createAssignedTicketFixture();
  await resolveTicket(admin, ticket.id);

  await updateUser(admin, assignee.id, { active: false });

  assert.equal((await getTicket(admin, ticket.id)).assigneeId, assignee.id);
});

const ADMIN_REMOVALS = {
  deactivation: ({ id, client }) =>
    client.patch(`/users/${id}`, { active: false }),
  demotion: ({ id, client }) =>
    client.patch(`/users/${id}`, { isAdmin: false }),
  deletion: ({ client }) => client.delete('/account'),
};

for (const [removalName, removeAdmin] of Object.entries(ADMIN_REMOVALS)) {
  test(`${removalName} of the last active admin answers 409`, async () => {
    const organisation = await createOrganisation(server);
    await createManager(organisation, { isAdmin: true, active: false });

    const response = await removeAdmin(organisation.admin);

    assert.equal(response.body.error.code, 'last_admin');
  });

  test(`concurrent ${removalName} of both admins leaves one`, async () => {
    const organisation = await createOrganisation(server);
    const secondAdmin = await createManager(organisation, { isAdmin: true });

    const responses = await Promise.all(
      [organisation.admin, secondAdmin].map(removeAdmin),
    );

    const errorCodes = responses.map(({ body }) => body.error?.code);
    assert.deepEqual(errorCodes.filter(Boolean), ['last_admin']);
  });
}
