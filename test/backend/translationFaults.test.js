import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { runDelayedJobs, runJob, waitForJobs } from '../helpers/jobs.js';
import {
  createTicketFixture,
  getTicket,
  sendMessage,
  updateTicket,
} from '../helpers/ticketFixtures.js';
import {
  ITALIAN_TEXT,
  getMessage,
  startTranslationServer,
} from '../helpers/translationServer.js';
import { waitUntil } from '../helpers/waitUntil.js';

const server = await startTranslationServer();
after(server.stopServer);
afterEach(server.restoreEngine);

// A resident's message, sent while the engine is in `mode`.
async function createMessageFixture(mode) {
  const fixture = await createTicketFixture(server);
  await server.switchEngineMode(mode);
  const message = await sendMessage(
    fixture.resident,
    fixture.ticket.threadId,
    ITALIAN_TEXT,
  );
  await waitUntil(() => server.engine.requests.length > 0);
  return { ...fixture, message };
}

test('a message is delivered as pending while the engine hangs', async () => {
  const { manager, message } = await createMessageFixture('hang');

  const { text, translationPending } = await getMessage(manager, message.id);

  assert.equal(text, ITALIAN_TEXT);
  assert.equal(translationPending, true);
});

test('a hanging translation does not lock its ticket', async () => {
  const { manager, ticket } = await createMessageFixture('hang');

  const { status } = await updateTicket(manager, ticket.id, {
    status: 'in_progress',
  });

  assert.equal(status, 'in_progress');
});

test('a message sent during an outage is saved and marked as failed', async () => {
  const { manager, message } = await createMessageFixture('refuse');

  await waitForJobs(server);

  const storedMessage = await getMessage(manager, message.id);
  assert.equal(storedMessage.text, ITALIAN_TEXT);
  assert.equal(storedMessage.translationFailed, true);
  assert.equal(storedMessage.translationPending, false);
});

test('a ticket created during an outage keeps its original title', async () => {
  await server.switchEngineMode('nonsense');
  const { manager, ticket } = await createTicketFixture(server);

  await waitForJobs(server);

  const { title, translationFailed } = await getTicket(manager, ticket.id);
  assert.equal(title, ticket.originalTitle);
  assert.equal(translationFailed, true);
});

test('a successful retry clears the failure', async () => {
  const { manager, message } = await createMessageFixture('serverError');

  await server.restoreEngine();

  const storedMessage = await getMessage(manager, message.id);
  assert.equal(storedMessage.translatedText, `[de] ${ITALIAN_TEXT}`);
  assert.equal(storedMessage.translationFailed, false);
});

test('a failing translation is retried 3 times', async () => {
  await createMessageFixture('serverError');

  await server.exhaustRetries();
  await runDelayedJobs(server);

  assert.equal(server.engine.requests.length, 4);
});

test('a permanent error marks the message as failed', async () => {
  const { manager, message } = await createMessageFixture('forbidden');

  await waitForJobs(server);

  const { translationFailed } = await getMessage(manager, message.id);
  assert.equal(translationFailed, true);
});

test('no job retries a permanent error', async () => {
  const { manager, message } = await createMessageFixture('forbidden');
  await server.restoreEngine();

  await runJob(server, 'repairTranslations');

  const { translatedText } = await getMessage(manager, message.id);
  assert.equal(translatedText, null);
});

test('the hourly repair translates a text whose retries are exhausted', async () => {
  const { manager, message } = await createMessageFixture('rateLimit');
  await server.exhaustRetries();
  await server.switchEngineMode('normal');

  await runJob(server, 'repairTranslations');

  const { translatedText } = await getMessage(manager, message.id);
  assert.equal(translatedText, `[de] ${ITALIAN_TEXT}`);
});

test('the hourly repair skips failures on a closed ticket', async () => {
  const { manager, ticket, message } = await createMessageFixture('empty');
  await server.exhaustRetries();
  await updateTicket(manager, ticket.id, { status: 'closed' });
  await server.switchEngineMode('normal');

  await runJob(server, 'repairTranslations');

  const { translationFailed } = await getMessage(manager, message.id);
  assert.equal(translationFailed, true);
});

test('the hourly repair finishes a pending text that has no job, also on a closed ticket', async () => {
  const { manager, ticket, message } = await createMessageFixture('normal');
  await updateTicket(manager, ticket.id, { status: 'closed' });
  await waitForJobs(server);
  await server
    .database('translations')
    .where({ sourceId: message.id })
    .update({ status: 'pending', text: null });

  await runJob(server, 'repairTranslations');

  const { translatedText } = await getMessage(manager, message.id);
  assert.equal(translatedText, `[de] ${ITALIAN_TEXT}`);
});

// A ticket whose title and description are waiting for the engine's response.
async function createHangingTicketFixture() {
  await server.switchEngineMode('hang');
  const fixture = await createTicketFixture(server);
  await waitUntil(() => server.engine.requests.length === 2);
  return fixture;
}

test('a late result for a replaced title is dropped', async () => {
  const { manager, ticket } = await createHangingTicketFixture();
  const title = 'Die Spüle in der Küche ist undicht';
  await updateTicket(manager, ticket.id, { title });

  await server.restoreEngine();

  const storedTicket = await getTicket(manager, ticket.id);
  assert.equal(storedTicket.title, title);
});

const REPLACED_TITLES = [
  { title: 'Sink leaks', titleLang: 'en', expectedTitle: '[de] Sink leaks' },
  { title: 'Spüle tropft', titleLang: 'de', expectedTitle: 'Spüle tropft' },
];

for (const { expectedTitle, ...titleFields } of REPLACED_TITLES) {
  test(`a pending row that survives a new title in ${titleFields.titleLang} follows that title`, async () => {
    const { manager, ticket } = await createHangingTicketFixture();
    await server
      .database('tickets')
      .where({ id: ticket.id })
      .update(titleFields);

    await server.restoreEngine();

    const { title } = await getTicket(manager, ticket.id);
    assert.equal(title, expectedTitle);
  });
}
