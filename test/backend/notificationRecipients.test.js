import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getBody } from '../helpers/apiClient.js';
import { createProviderUser } from '../helpers/directoryFixtures.js';
import {
  assertRecipients,
  captureNotifications,
  createNotificationFixture,
  registerPushToken,
} from '../helpers/notifications.js';
import { startTestServer } from '../helpers/testServer.js';
import {
  createTicket,
  createWorkOrder,
  resolveTicket,
  sendMessage,
  updateTicket,
  updateWorkOrder,
} from '../helpers/ticketFixtures.js';

const server = await startTestServer();
after(server.stopServer);

const ACTIONS = {
  'reports a ticket': actor => createTicket(actor),
  'creates a ticket for the resident': (actor, { unit, resident }) =>
    createTicket({ ...actor, unit }, { reporterId: resident.id }),
  'creates a ticket for the property': (actor, { unit }) =>
    createTicket({ ...actor, unit }, { unitId: null }),
  "writes in the reporter's thread": (actor, { ticket }) =>
    sendMessage(actor, ticket.threadId, 'OK'),
  "writes in the owner's thread": (actor, { ownerThread }) =>
    sendMessage(actor, ownerThread.id, 'OK'),
  "writes in the provider's thread": (actor, { workOrder }) =>
    sendMessage(actor, workOrder.threadId, 'OK'),
  'writes an internal note': (actor, { internalThread }) =>
    sendMessage(actor, internalThread.id, 'OK'),
  'changes the status': (actor, { ticket }) =>
    updateTicket(actor, ticket.id, { status: 'in_progress' }),
  'assigns the colleague': (actor, { ticket, colleague }) =>
    updateTicket(actor, ticket.id, { assigneeId: colleague.id }),
  'removes the assignee': (actor, { ticket }) =>
    updateTicket(actor, ticket.id, { assigneeId: null }),
  'creates an order': (actor, { ticket, provider }) =>
    createWorkOrder(actor, ticket.id, provider.id),
  'cancels the order': (actor, { workOrder }) =>
    updateWorkOrder(actor, workOrder.id, { status: 'cancelled' }),
  'accepts the order': (actor, { workOrder }) =>
    updateWorkOrder(actor, workOrder.id, { status: 'accepted' }),
  'declines the order': (actor, { workOrder }) =>
    updateWorkOrder(actor, workOrder.id, {
      status: 'declined',
      declineReason: 'Brak terminów',
    }),
};

// Each row is [actor, action, recipients]. The end of the last open order also
// changes the ticket's status, which notifies the resident.
const UNASSIGNED_CASES = [
  ['resident', 'reports a ticket', ['manager', 'colleague']],
  ['manager', 'creates a ticket for the resident', ['colleague', 'resident']],
  ['manager', 'creates a ticket for the property', ['colleague']],
  ['resident', "writes in the reporter's thread", ['manager', 'colleague']],
  ['manager', "writes in the reporter's thread", ['resident']],
  ['owner', "writes in the owner's thread", ['manager', 'colleague']],
  ['manager', "writes in the owner's thread", ['owner']],
  ['providerUser', "writes in the provider's thread", ['manager', 'colleague']],
  ['manager', "writes in the provider's thread", ['providerUser']],
  ['manager', 'writes an internal note', ['colleague']],
  ['manager', 'changes the status', ['resident']],
  ['manager', 'assigns the colleague', ['colleague']],
  ['colleague', 'assigns the colleague', []],
  ['manager', 'creates an order', ['providerUser']],
  ['manager', 'cancels the order', ['providerUser', 'resident']],
  ['providerUser', 'accepts the order', ['manager', 'colleague']],
  ['manager', 'accepts the order', ['colleague']],
  ['providerUser', 'declines the order', ['manager', 'colleague', 'resident']],
];
const ASSIGNED_TO_COLLEAGUE_CASES = [
  ['resident', "writes in the reporter's thread", ['colleague']],
  ['manager', "writes in the reporter's thread", ['resident']],
  ['colleague', 'writes an internal note', []],
  ['providerUser', 'accepts the order', ['colleague']],
  ['manager', 'removes the assignee', []],
];

async function createAssignedFixture() {
  const fixture = await createNotificationFixture(server);
  await ACTIONS['assigns the colleague'](fixture.manager, fixture);
  return fixture;
}

function defineTests(condition, createFixture, cases) {
  for (const [actorName, action, recipientNames] of cases) {
    test(`${condition}: ${actorName} ${action} and notifies [${recipientNames}]`, async () => {
      const fixture = await createFixture(server);

      const sent = await captureNotifications(server, () =>
        ACTIONS[action](fixture[actorName], fixture),
      );

      assertRecipients(
        sent,
        recipientNames.map(name => fixture[name]),
      );
    });
  }
}

defineTests('unassigned', createNotificationFixture, UNASSIGNED_CASES);
defineTests('assigned', createAssignedFixture, ASSIGNED_TO_COLLEAGUE_CASES);

test("a status change by the reporter notifies the managers' side", async () => {
  const { manager, colleague, resident, ticket } =
    await createAssignedFixture();
  await resolveTicket(manager, ticket.id);

  const sent = await captureNotifications(server, () =>
    updateTicket(resident, ticket.id, { status: 'in_progress' }),
  );

  assertRecipients(sent, [colleague]);
});

test("a done order notifies the managers' side, and the reporter of the status", async () => {
  const { colleague, resident, providerUser, workOrder } =
    await createAssignedFixture();
  await updateWorkOrder(providerUser, workOrder.id, { status: 'accepted' });

  const sent = await captureNotifications(server, () =>
    updateWorkOrder(providerUser, workOrder.id, { status: 'done' }),
  );

  assertRecipients(sent, [colleague, resident]);
});

test('every user of a provider is notified', async () => {
  const { organisation, manager, provider, providerUser, workOrder } =
    await createNotificationFixture(server);
  const secondUser = await createProviderUser(organisation, provider);
  await registerPushToken(secondUser);

  const sent = await captureNotifications(server, () =>
    sendMessage(manager, workOrder.threadId, 'OK'),
  );

  assertRecipients(sent, [providerUser, secondUser]);
});

test('a deactivated user is not notified', async () => {
  const { manager, resident, ticket } = await createNotificationFixture(server);
  await getBody(
    manager.client.patch(`/users/${resident.id}`, { active: false }),
  );

  const sent = await captureNotifications(server, () =>
    sendMessage(manager, ticket.threadId, 'OK'),
  );

  assertRecipients(sent, []);
});

test('a message to a deactivated provider goes to its address, not to its users', async () => {
  const { manager, provider, workOrder } =
    await createNotificationFixture(server);
  await getBody(
    manager.client.patch(`/providers/${provider.id}`, { active: false }),
  );

  const sent = await captureNotifications(server, () =>
    sendMessage(manager, workOrder.threadId, 'OK'),
  );

  assert.deepEqual(
    [...sent.emails, ...sent.pushes].map(({ to }) => to),
    [provider.email],
  );
});
