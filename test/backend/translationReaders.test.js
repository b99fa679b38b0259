import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { getItems } from '../helpers/apiClient.js';
import {
  createManager,
  createProviderUser,
} from '../helpers/directoryFixtures.js';
import { waitForJobs } from '../helpers/jobs.js';
import {
  createThreadsFixture,
  createTicketFixture,
  createWorkOrderFixture,
  getThread,
  getTicket,
  sendMessage,
  updateWorkOrder,
} from '../helpers/ticketFixtures.js';
import {
  GERMAN_TEXT,
  ITALIAN_TEXT,
  getMessage,
  startTranslationServer,
} from '../helpers/translationServer.js';

const server = await startTranslationServer();
after(server.stopServer);
afterEach(server.restoreEngine);

const ENGLISH_TEXT = 'Please go ahead with the repair this week.';
const POLISH_TEXT = 'Niestety nie mamy wolnych terminów w tym tygodniu.';

test('a manager reads an Italian report in German, with its original', async () => {
  const { manager, ticket } = await createTicketFixture(server);

  await waitForJobs(server);

  const managerTicket = await getTicket(manager, ticket.id);
  assert.equal(managerTicket.title, `[de] ${ticket.title}`);
  assert.equal(managerTicket.translatedText, `[de] ${ticket.originalText}`);
  assert.equal(managerTicket.originalTitle, ticket.title);
  assert.equal(managerTicket.originalLang, 'it');
  assert.equal(managerTicket.translationPending, false);
});

// Each case is [thread, author, text, reader, expectedLanguage].
const READER_CASES = [
  ['reporter', 'manager', GERMAN_TEXT, 'resident', 'it'],
  ['reporter', 'resident', ITALIAN_TEXT, 'manager', 'de'],
  ['owner', 'manager', GERMAN_TEXT, 'owner', 'en'],
  ['owner', 'owner', ENGLISH_TEXT, 'manager', 'de'],
  ['provider', 'manager', GERMAN_TEXT, 'providerUser', 'pl'],
  ['provider', 'providerUser', POLISH_TEXT, 'manager', 'de'],
];

for (const [thread, author, text, reader, expectedLanguage] of READER_CASES) {
  test(`in the ${thread} thread, ${reader} reads ${author} in ${expectedLanguage}`, async () => {
    const fixture = await createThreadsFixture(server);
    const threadIds = {
      reporter: fixture.ticket.threadId,
      owner: fixture.ownerThread.id,
      provider: fixture.workOrder.threadId,
    };

    const { id } = await sendMessage(fixture[author], threadIds[thread], text);
    await waitForJobs(server);

    const message = await getMessage(fixture[reader], id);
    assert.equal(message.translatedText, `[${expectedLanguage}] ${text}`);
  });
}

test('managers read an internal note in the manager language, not their own', async () => {
  const { organisation, manager, internalThread } =
    await createThreadsFixture(server);
  const otherManager = await createManager(organisation, { language: 'tr' });

  const { id } = await sendMessage(manager, internalThread.id, ENGLISH_TEXT);
  await waitForJobs(server);

  const message = await getMessage(otherManager, id);
  assert.deepEqual(message.translations, { de: `[de] ${ENGLISH_TEXT}` });
});

test("an owner reads the thread's subject in their language", async () => {
  const { owner, ownerThread } = await createThreadsFixture(server);

  await waitForJobs(server);

  const thread = await getThread(owner, ownerThread.id);
  assert.equal(thread.subject, `[en] ${ownerThread.subject}`);
});

test("a provider's title and note are translated from their originals", async () => {
  const { providerUser, ticket } = await createWorkOrderFixture(server, {
    note: GERMAN_TEXT,
  });

  await waitForJobs(server);

  const [workOrder] = await getItems(providerUser.client.get('/work-orders'));
  assert.equal(workOrder.ticket.title, `[pl] ${ticket.originalTitle}`);
  assert.equal(workOrder.translatedNote, `[pl] ${GERMAN_TEXT}`);
});

test('a manager reads a decline reason in the manager language', async () => {
  const { manager, providerUser, workOrder } =
    await createWorkOrderFixture(server);

  await updateWorkOrder(providerUser, workOrder.id, {
    status: 'declined',
    declineReason: POLISH_TEXT,
  });
  await waitForJobs(server);

  const [declinedOrder] = await getItems(manager.client.get('/work-orders'));
  assert.equal(declinedOrder.translatedDeclineReason, `[de] ${POLISH_TEXT}`);
});

test('an author sees the translation that the other party got', async () => {
  const { manager, ticket } = await createTicketFixture(server);

  const { id } = await sendMessage(manager, ticket.threadId, GERMAN_TEXT);
  await waitForJobs(server);

  const message = await getMessage(manager, id);
  assert.deepEqual(message.translations, { it: `[it] ${GERMAN_TEXT}` });
});

test('the engine is called once per target language, not per reader', async () => {
  const { organisation, manager, provider, workOrder } =
    await createWorkOrderFixture(server);
  await createProviderUser(organisation, provider, { language: 'pl' });
  await createProviderUser(organisation, provider, { language: 'uk' });
  await server.switchEngineMode('normal');

  await sendMessage(manager, workOrder.threadId, GERMAN_TEXT);
  await waitForJobs(server);

  const targets = server.engine.requests.map(({ target }) => target);
  assert.deepEqual(targets.sort(), ['pl', 'uk']);
});

const UNTRANSLATED_TEXTS = {
  "in the reader's language": GERMAN_TEXT,
  'without letters': '👍 14:30',
};

for (const [name, text] of Object.entries(UNTRANSLATED_TEXTS)) {
  test(`a message ${name} is not sent to the engine`, async () => {
    const { resident, ticket } = await createTicketFixture(server);
    await server.switchEngineMode('normal');

    await sendMessage(resident, ticket.threadId, text);
    await waitForJobs(server);

    assert.deepEqual(server.engine.requests, []);
  });
}

test('search finds a ticket by its translated title', async () => {
  const { manager } = await createTicketFixture(server);
  await waitForJobs(server);

  const tickets = await getItems(
    manager.client.get('/tickets', { search: '[de]' }),
  );

  assert.equal(tickets.length, 1);
});
