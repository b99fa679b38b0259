import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { getBody, getItems } from '../helpers/apiClient.js';
import { createProvider } from '../helpers/directoryFixtures.js';
import { waitForJobs } from '../helpers/jobs.js';
import {
  createThreadsFixture,
  createTicket,
  createTicketFixture,
  createWorkOrder,
  createWorkOrderFixture,
  getThread,
  getTicket,
  sendMessage,
  updateTicket,
} from '../helpers/ticketFixtures.js';
import {
  GERMAN_TEXT,
  changeLanguage,
  getMessage,
  requestTranslations,
  startTranslationServer,
} from '../helpers/translationServer.js';

const server = await startTranslationServer();
after(server.stopServer);
afterEach(server.restoreEngine);

function listEngineTexts() {
  return server.engine.requests.map(({ q }) => q).sort();
}

async function changeManagerLanguage(admin, managerLanguage) {
  await getBody(admin.client.patch('/organisation', { managerLanguage }));
  await waitForJobs(server);
}

test("a resident's new language translates only their open tickets' titles", async () => {
  const { manager, resident, ticket } = await createTicketFixture(server);
  const closedTicket = await createTicket(resident, {
    title: 'La finestra non si chiude',
  });
  await updateTicket(manager, closedTicket.id, { status: 'closed' });
  await sendMessage(manager, ticket.threadId, GERMAN_TEXT);
  await server.switchEngineMode('normal');

  await changeLanguage(resident, 'tr');
  await waitForJobs(server);

  assert.deepEqual(listEngineTexts(), [ticket.title]);
});

test("an owner's new language translates the subject, not the title", async () => {
  const { owner, ownerThread } = await createThreadsFixture(server);
  await server.switchEngineMode('normal');

  await changeLanguage(owner, 'tr');
  await waitForJobs(server);

  assert.deepEqual(listEngineTexts(), [ownerThread.subject]);
});

test("a provider user's new language translates their orders' titles", async () => {
  const { providerUser, ticket } = await createWorkOrderFixture(server);

  await changeLanguage(providerUser, 'uk');
  await waitForJobs(server);

  const [workOrder] = await getItems(providerUser.client.get('/work-orders'));
  assert.equal(workOrder.ticket.title, `[uk] ${ticket.title}`);
});

test('the new language of a provider without an account translates its titles', async () => {
  const { organisation, manager, ticket } = await createTicketFixture(server);
  const provider = await createProvider(organisation);
  await createWorkOrder(manager, ticket.id, provider.id);
  await server.switchEngineMode('normal');

  await getBody(
    manager.client.patch(`/providers/${provider.id}`, { language: 'uk' }),
  );
  await waitForJobs(server);

  const calls = server.engine.requests.map(({ q, target }) => [q, target]);
  assert.deepEqual(calls, [[ticket.title, 'uk']]);
});

test('a new manager language translates titles and subjects', async () => {
  const { manager, ticket, ownerThread } = await createThreadsFixture(server);

  await changeManagerLanguage(manager, 'fr');

  const { title } = await getTicket(manager, ticket.id);
  const { subject } = await getThread(manager, ownerThread.id);
  assert.equal(title, `[fr] ${ticket.title}`);
  assert.equal(subject, `[fr] ${ownerThread.subject}`);
});

test('search follows a new manager language whose translation already exists', async () => {
  const { manager, provider } = await createWorkOrderFixture(server);
  await waitForJobs(server);

  await changeManagerLanguage(manager, provider.language);

  const tickets = await getItems(
    manager.client.get('/tickets', { search: `[${provider.language}]` }),
  );
  assert.equal(tickets.length, 1);
});

test('an earlier message is reported as missing in the new language', async () => {
  const { manager, resident, ticket } = await createTicketFixture(server);
  const { id } = await sendMessage(manager, ticket.threadId, GERMAN_TEXT);
  await waitForJobs(server);

  await changeLanguage(resident, 'tr');

  const { translationMissing } = await getMessage(resident, id);
  assert.equal(translationMissing, true);
});

test('opening a thread translates its messages into the new language', async () => {
  const { manager, resident, ticket } = await createTicketFixture(server);
  const { id } = await sendMessage(manager, ticket.threadId, GERMAN_TEXT);
  await waitForJobs(server);
  await changeLanguage(resident, 'tr');

  await requestTranslations(resident, ticket.threadId);
  await waitForJobs(server);

  const { translatedText } = await getMessage(resident, id);
  assert.equal(translatedText, `[tr] ${GERMAN_TEXT}`);
});

// Returns the texts that reach the engine when `reader` opens the thread of a
// closed ticket in a new language.
async function listTextsOfOpenedThread({ manager, ticket }, reader, threadId) {
  await updateTicket(manager, ticket.id, { status: 'closed' });
  await waitForJobs(server);
  await changeLanguage(reader, 'tr');
  await server.switchEngineMode('normal');
  await requestTranslations(reader, threadId);
  await waitForJobs(server);
  return listEngineTexts();
}

test("a provider's request covers the title, not the description", async () => {
  const fixture = await createThreadsFixture(server);

  const texts = await listTextsOfOpenedThread(
    fixture,
    fixture.providerUser,
    fixture.workOrder.threadId,
  );

  assert.deepEqual(texts, [fixture.ticket.title]);
});

test("an owner's request covers the subject, and nothing of the ticket", async () => {
  const fixture = await createThreadsFixture(server);

  const texts = await listTextsOfOpenedThread(
    fixture,
    fixture.owner,
    fixture.ownerThread.id,
  );

  assert.deepEqual(texts, [fixture.ownerThread.subject]);
});
