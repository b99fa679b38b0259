import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { INTERFACE_LANGUAGES } from '@domelda/domain';
import { getBody } from '../helpers/apiClient.js';
import {
  captureNotifications,
  createNotificationFixture,
} from '../helpers/notifications.js';
import { startTestServer } from '../helpers/testServer.js';
import {
  createTicket,
  createWorkOrder,
  getInternalThread,
  sendMessage,
  updateWorkOrder,
} from '../helpers/ticketFixtures.js';

const server = await startTestServer();
after(server.stopServer);

const GERMAN_TEXT = 'Der Handwerker kommt morgen früh.';

function setLanguage(user, language) {
  return getBody(user.client.patch('/account', { language }));
}

async function captureForUser(user, performAction) {
  const { emails, pushes } = await captureNotifications(server, performAction);
  return {
    email: emails.find(({ to }) => to === user.email),
    push: pushes.find(({ token }) => token === user.email),
  };
}

// The manager answers the reporter.
function captureReply({ manager, resident, ticket }, text = GERMAN_TEXT) {
  return captureForUser(resident, () =>
    sendMessage(manager, ticket.threadId, text),
  );
}

test("an e-mail is in the recipient's language and says that it is translated", async () => {
  const fixture = await createNotificationFixture(server);

  const { email } = await captureReply(fixture);

  assert.equal(
    email.subject,
    '1 nuovo messaggio: #1 Il lavandino della cucina perde acqua',
  );
  assert.ok(
    email.text.includes(
      `Anna Weber · Tradotto, originale in tedesco:\n[it] ${GERMAN_TEXT}`,
    ),
  );
});

test("a push is in the recipient's language and says that it is translated", async () => {
  const fixture = await createNotificationFixture(server);

  const { push } = await captureReply(fixture);

  assert.equal(push.title, '#1 Il lavandino della cucina perde acqua');
  assert.equal(
    push.body,
    `1 nuovo messaggio\nAnna Weber: [it] ${GERMAN_TEXT}\nTradotto, originale in tedesco`,
  );
});

test('a push shortens a long message', async () => {
  const fixture = await createNotificationFixture(server);

  const { push } = await captureReply(fixture, '🥶'.repeat(4000));

  assert.ok(push.body.endsWith(`: ${'🥶'.repeat(300)}…`));
});

test('a notification links to the thread', async () => {
  const fixture = await createNotificationFixture(server);
  const { threadId } = fixture.ticket;

  const { email, push } = await captureReply(fixture);

  const expectedUrl = `${server.config.publicUrl}/links/threads/${threadId}`;
  assert.ok(email.text.includes(expectedUrl));
  assert.ok(email.html.includes(`href="${expectedUrl}"`));
  assert.equal(push.link, `domelda://threads/${threadId}`);
});

test('a ticket without a reporter links to its internal thread', async () => {
  const { manager, colleague, unit } = await createNotificationFixture(server);
  let ticket;

  const { email } = await captureForUser(colleague, async () => {
    ticket = await createTicket({ ...manager, unit }, { unitId: null });
  });

  const internalThread = await getInternalThread(manager, ticket.id);
  assert.ok(email.text.includes(`/links/threads/${internalThread.id}`));
});

test("a manager gets interface text in their language and users' text in the manager language", async () => {
  const { manager, resident } = await createNotificationFixture(server);
  await setLanguage(manager, 'en');

  const { email } = await captureForUser(manager, () => createTicket(resident));

  assert.equal(
    email.subject,
    'New ticket: #2 [de] Il lavandino della cucina perde acqua',
  );
  assert.match(email.text, /Translated from Italian:\n\[de\] Da ieri sera/);
});

test('a language without interface texts gets English around the translation', async () => {
  const fixture = await createNotificationFixture(server);
  await setLanguage(fixture.resident, 'fr');

  const { email } = await captureReply(fixture);

  assert.match(email.text, /Translated from German:\n\[fr\] Der Handwerker/);
});

test('a failed translation sends the original and says so', async t => {
  const fixture = await createNotificationFixture(server);
  server.translator.stopEngine();
  t.after(server.translator.startEngine);

  const { email, push } = await captureReply(fixture);

  assert.match(email.text, /Traduzione non disponibile.*:\nDer Handwerker/);
  assert.match(push.body, /Der Handwerker.*\nTraduzione non disponibile/);
});

test('an Arabic e-mail is right to left, and an original in it keeps its own direction', async t => {
  const fixture = await createNotificationFixture(server);
  await setLanguage(fixture.resident, 'ar');
  server.translator.stopEngine();
  t.after(server.translator.startEngine);

  const { email } = await captureReply(fixture);

  assert.match(email.html, /<html lang="ar" dir="rtl">/);
  assert.match(email.html, /<div lang="de" dir="ltr"[^>]*>Der Handwerker/);
});

test('a declined order names the provider and the reason to managers', async () => {
  const { manager, providerUser, workOrder } =
    await createNotificationFixture(server);

  const { email } = await captureForUser(manager, () =>
    updateWorkOrder(providerUser, workOrder.id, {
      status: 'declined',
      declineReason: 'Nie mamy wolnych terminów',
    }),
  );

  assert.match(email.subject, /^Auftrag abgelehnt: #1 /);
  assert.match(email.text, /Dienstleister: Nowak Sanitär/);
  assert.match(email.text, /\[de\] Nie mamy wolnych terminów/);
});

test('the reporter learns neither the provider nor its reason', async () => {
  const { resident, providerUser, workOrder } =
    await createNotificationFixture(server);

  const sent = await captureForUser(resident, () =>
    updateWorkOrder(providerUser, workOrder.id, {
      status: 'declined',
      declineReason: 'Nie mamy wolnych terminów',
    }),
  );

  assert.ok(sent.email && sent.push);
  assert.doesNotMatch(
    JSON.stringify(sent),
    new RegExp(`Nowak|wolnych|${workOrder.threadId}`),
  );
});

test('a resident who is not the reporter learns only the subject of their thread', async () => {
  const { manager, owner, ownerThread } =
    await createNotificationFixture(server);

  const sent = await captureForUser(owner, () =>
    sendMessage(manager, ownerThread.id, GERMAN_TEXT),
  );

  const expectedTopic = '[en] Freigabe für eine Reparatur in Ihrer Wohnung';
  assert.equal(sent.email.subject, `1 new message: ${expectedTopic}`);
  assert.equal(sent.push.title, expectedTopic);
  assert.doesNotMatch(JSON.stringify(sent), /#1\b|lavandino|Lindenweg|Rossi/);
});

test('a provider learns the number, title and address, and nothing of the reporter', async () => {
  const { manager, resident, provider, providerUser, ticket } =
    await createNotificationFixture(server);

  const sent = await captureForUser(providerUser, () =>
    createWorkOrder(manager, ticket.id, provider.id),
  );

  assert.match(sent.push.title, /^#1 \[pl\] Il lavandino/);
  assert.match(sent.email.text, /Lindenweg 4, 10115 Berlin · 3\.1/);
  assert.doesNotMatch(
    JSON.stringify(sent),
    new RegExp(`ieri sera|Rossi|${resident.email}|${ticket.threadId}`),
  );
});

const DUE_DATE_PATTERNS = {
  en: /Friday, January 15, 2100/,
  de: /Freitag, 15\. Januar 2100/,
  it: /venerdì 15 gennaio 2100/,
  tr: /15 Ocak 2100 Cuma/,
  pl: /15 stycznia 2100/,
  uk: /15 січня 2100/,
  ru: /15 января 2100/,
  ar: /(15|١٥) يناير/,
};

for (const language of INTERFACE_LANGUAGES) {
  test(`an order shows its due date in ${language}`, async () => {
    const { manager, provider, providerUser, ticket } =
      await createNotificationFixture(server);
    await setLanguage(providerUser, language);

    const { email } = await captureForUser(providerUser, () =>
      createWorkOrder(manager, ticket.id, provider.id, {
        dueDate: '2100-01-15',
      }),
    );

    assert.match(email.text, DUE_DATE_PATTERNS[language]);
  });
}
