import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import {
  createProvider,
  createProviderUser,
} from '../helpers/directoryFixtures.js';
import { flushEvents, joinTicketRoom } from '../helpers/sockets.js';
import {
  createThreadsFixture,
  createTicketFixture,
  createWorkOrder,
  sendMessage,
  updateTicket,
  updateWorkOrder,
} from '../helpers/ticketFixtures.js';
import {
  GERMAN_TEXT,
  changeLanguage,
  startTranslationServer,
} from '../helpers/translationServer.js';

const server = await startTranslationServer();
after(server.stopServer);
afterEach(server.restoreEngine);

// Returns the names of the events that `user` gets when the hanging translations finish.
async function listTranslationEvents(user, ticket) {
  const connection = await joinTicketRoom(server, user, ticket.id);
  await server.restoreEngine();
  const events = await flushEvents(connection);
  return [...new Set(events.map(({ name }) => name))].sort();
}

// A ticket with every kind of thread, all translated, and an engine that now hangs.
async function createHangingFixture() {
  const fixture = await createThreadsFixture(server);
  await server.switchEngineMode('hang');
  return fixture;
}

async function forwardToTurkishProvider({ organisation, manager, ticket }) {
  const provider = await createProvider(organisation, { language: 'tr' });
  await createProviderUser(organisation, provider);
  await createWorkOrder(manager, ticket.id, provider.id);
}

test('a translated message sends message:updated to its reader', async () => {
  const { manager, resident, ticket } = await createHangingFixture();
  await sendMessage(manager, ticket.threadId, GERMAN_TEXT);

  const eventNames = await listTranslationEvents(resident, ticket);

  assert.deepEqual(eventNames, ['inbox:updated', 'message:updated']);
});

test('repeated failures send message:updated once', async () => {
  const { manager, resident, ticket } = await createTicketFixture(server);
  await server.switchEngineMode('serverError');
  const connection = await joinTicketRoom(server, resident, ticket.id);

  await sendMessage(manager, ticket.threadId, GERMAN_TEXT);
  await server.exhaustRetries();

  const events = await flushEvents(connection);
  assert.equal(
    events.filter(({ name }) => name === 'message:updated').length,
    1,
  );
});

test('a translated ticket sends ticket:updated to managers', async () => {
  await server.switchEngineMode('hang');
  const { manager, ticket } = await createTicketFixture(server);

  const eventNames = await listTranslationEvents(manager, ticket);

  assert.deepEqual(eventNames, ['inbox:updated', 'ticket:updated']);
});

const TITLE_EVENTS_BY_READER = {
  resident: ['inbox:updated', 'ticket:updated'],
  providerUser: ['inbox:updated', 'workorder:updated'],
  owner: [],
};

for (const [reader, expectedNames] of Object.entries(TITLE_EVENTS_BY_READER)) {
  test(`the translation of a corrected title sends [${expectedNames}] to ${reader}`, async () => {
    const fixture = await createHangingFixture();
    await updateTicket(fixture.manager, fixture.ticket.id, {
      title: 'Die Spüle in der Küche ist undicht',
    });

    const eventNames = await listTranslationEvents(
      fixture[reader],
      fixture.ticket,
    );

    assert.deepEqual(eventNames, expectedNames);
  });
}

for (const reader of ['resident', 'providerUser', 'owner']) {
  test(`a title translated for another provider sends no event to ${reader}`, async () => {
    const fixture = await createHangingFixture();
    await forwardToTurkishProvider(fixture);

    const eventNames = await listTranslationEvents(
      fixture[reader],
      fixture.ticket,
    );

    assert.deepEqual(eventNames, []);
  });
}

test('a translated note sends workorder:updated to its provider', async () => {
  const { manager, provider, providerUser, ticket } =
    await createHangingFixture();
  await createWorkOrder(manager, ticket.id, provider.id, { note: GERMAN_TEXT });

  const eventNames = await listTranslationEvents(providerUser, ticket);

  assert.ok(eventNames.includes('workorder:updated'));
});

test('a translated decline reason sends workorder:updated to managers', async () => {
  const { manager, providerUser, ticket, workOrder } =
    await createHangingFixture();
  await updateWorkOrder(providerUser, workOrder.id, {
    status: 'declined',
    declineReason: 'Nie mamy wolnych terminów.',
  });

  const eventNames = await listTranslationEvents(manager, ticket);

  assert.ok(eventNames.includes('workorder:updated'));
});

test('a translated subject sends inbox:updated to its reader', async () => {
  const { owner, ticket } = await createHangingFixture();
  await changeLanguage(owner, 'tr');

  const eventNames = await listTranslationEvents(owner, ticket);

  assert.deepEqual(eventNames, ['inbox:updated']);
});

test('translations in other threads send no event to the reporter', async () => {
  const { manager, resident, owner, ticket, workOrder, ownerThread } =
    await createHangingFixture();
  await changeLanguage(owner, 'tr');
  await sendMessage(manager, workOrder.threadId, GERMAN_TEXT);
  await sendMessage(manager, ownerThread.id, GERMAN_TEXT);

  const eventNames = await listTranslationEvents(resident, ticket);

  assert.deepEqual(eventNames, []);
});
