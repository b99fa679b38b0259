import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { getBody } from '../helpers/apiClient.js';
import { createOrganisation } from '../helpers/directoryFixtures.js';
import { waitForJobs } from '../helpers/jobs.js';
import {
  createTicketFixture,
  createWorkOrderFixture,
  getTicket,
  sendMessage,
  updateTicket,
} from '../helpers/ticketFixtures.js';
import {
  GERMAN_TEXT,
  ITALIAN_TEXT,
  changeLanguage,
  getMessage,
  requestTranslations,
  startTranslationServer,
} from '../helpers/translationServer.js';
import { waitUntil } from '../helpers/waitUntil.js';

const server = await startTranslationServer();
after(server.stopServer);
afterEach(server.restoreEngine);

// A resident's message whose translation got a permanent error; the engine works again.
async function createRejectedFixture() {
  const fixture = await createTicketFixture(server);
  await server.switchEngineMode('forbidden');
  const message = await sendMessage(
    fixture.resident,
    fixture.ticket.threadId,
    ITALIAN_TEXT,
  );
  await server.switchEngineMode('normal');
  return { ...fixture, message };
}

// A short French message, which is detected as its author's language, Italian.
async function createMisdetectedFixture() {
  const fixture = await createTicketFixture(server);
  const message = await sendMessage(
    fixture.resident,
    fixture.ticket.threadId,
    'Merci beaucoup',
  );
  await server.switchEngineMode('normal');
  return { ...fixture, message, path: `/messages/${message.id}` };
}

for (const requester of ['manager', 'resident']) {
  test(`"Translate again" by the ${requester} retries a resident's rejected message`, async () => {
    const fixture = await createRejectedFixture();

    await requestTranslations(fixture[requester], fixture.ticket.threadId);
    await waitForJobs(server);

    const message = await getMessage(fixture.manager, fixture.message.id);
    assert.equal(message.translatedText, `[de] ${ITALIAN_TEXT}`);
  });
}

test('"Translate again" shows a failed message as pending', async () => {
  const { manager, ticket, message } = await createRejectedFixture();
  await server.switchEngineMode('hang');

  await requestTranslations(manager, ticket.threadId);

  const storedMessage = await getMessage(manager, message.id);
  assert.equal(storedMessage.translationPending, true);
  assert.equal(storedMessage.translationFailed, false);
});

test('"Translate again" twice calls the engine once', async () => {
  const { manager, ticket } = await createRejectedFixture();
  await server.switchEngineMode('hang');
  await requestTranslations(manager, ticket.threadId);
  await waitUntil(() => server.engine.requests.length > 0);

  await requestTranslations(manager, ticket.threadId);
  await server.restoreEngine();

  assert.equal(server.engine.requests.length, 1);
});

test('"Translate again" covers the title and the description', async () => {
  await server.switchEngineMode('forbidden');
  const { manager, ticket } = await createTicketFixture(server);
  await server.switchEngineMode('normal');

  await requestTranslations(manager, ticket.threadId);
  await waitForJobs(server);

  const { title, translatedText } = await getTicket(manager, ticket.id);
  assert.equal(title, `[de] ${ticket.title}`);
  assert.equal(translatedText, `[de] ${ticket.originalText}`);
});

test("a request for another party's thread answers 404", async () => {
  const { resident, workOrder } = await createWorkOrderFixture(server);

  const response = await resident.client.post(
    `/threads/${workOrder.threadId}/translations`,
  );

  assert.equal(response.status, 404);
});

test('a new message is translated before a waiting backlog', async () => {
  const workerCount = 4;
  const { engine } = server;
  const { manager, resident, ticket } = await createTicketFixture(server);
  for (let index = 0; index < 2 * workerCount; index += 1) {
    await sendMessage(manager, ticket.threadId, GERMAN_TEXT);
  }
  await changeLanguage(resident, 'tr');
  await server.switchEngineMode('hang');
  await requestTranslations(resident, ticket.threadId);
  await waitUntil(() => engine.requests.length === workerCount);

  await sendMessage(resident, ticket.threadId, ITALIAN_TEXT);
  engine.resumeRequests(1);

  const nextRequest = await waitUntil(() => engine.requests[workerCount]);
  assert.equal(nextRequest.q, ITALIAN_TEXT);
});

test('"Translate from…" translates the original from the given language', async () => {
  const { manager, path } = await createMisdetectedFixture();

  await getBody(manager.client.patch(path, { lang: 'fr' }));
  await waitForJobs(server);

  const calls = server.engine.requests.map(({ q, source, target }) => [
    q,
    source,
    target,
  ]);
  assert.deepEqual(calls, [['Merci beaucoup', 'fr', 'de']]);
});

test('"Translate from…" the manager language removes the translation', async () => {
  const { manager, path } = await createMisdetectedFixture();

  const message = await getBody(manager.client.patch(path, { lang: 'de-CH' }));

  assert.equal(message.lang, 'de');
  assert.equal(message.translatedText, null);
  assert.equal(message.translationPending, false);
});

test('"Translate from…" the current language keeps the translation', async () => {
  const { manager, path } = await createMisdetectedFixture();

  await getBody(manager.client.patch(path, { lang: 'it' }));
  await waitForJobs(server);

  assert.deepEqual(server.engine.requests, []);
});

test('"Translate from…" by a resident answers 403', async () => {
  const { resident, path } = await createMisdetectedFixture();

  const response = await resident.client.patch(path, { lang: 'fr' });

  assert.equal(response.status, 403);
});

test('"Translate from…" by a manager of another organisation answers 404', async () => {
  const { path } = await createMisdetectedFixture();
  const { admin } = await createOrganisation(server);

  const response = await admin.client.patch(path, { lang: 'fr' });

  assert.equal(response.status, 404);
});

test('"Translate from…" with an invalid code names the field', async () => {
  const { manager, path } = await createMisdetectedFixture();

  const response = await manager.client.patch(path, { lang: 'French' });

  assert.deepEqual(response.body.error.fields, { lang: { code: 'invalid' } });
});

test('"Translate from…" on a closed ticket answers ticket_closed', async () => {
  const { manager, ticket, path } = await createMisdetectedFixture();
  await updateTicket(manager, ticket.id, { status: 'closed' });

  const response = await manager.client.patch(path, { lang: 'fr' });

  assert.equal(response.body.error.code, 'ticket_closed');
});
