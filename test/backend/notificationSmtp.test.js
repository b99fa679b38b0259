import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import {
  createManager,
  createResident,
  createResidentFixture,
} from '../helpers/directoryFixtures.js';
import {
  deliverNotifications,
  startSmtpTestServer,
} from '../helpers/notifications.js';
import {
  createTicket,
  createTicketFixture,
  sendMessage,
} from '../helpers/ticketFixtures.js';
import { waitUntil } from '../helpers/waitUntil.js';

const server = await startSmtpTestServer();
const { smtpServer, listReceivedEmails } = server;
after(server.stopServer);

// Returns the manager's e-mail for a German report, which needs no translation.
async function receiveReport(fields) {
  const { organisation, manager, unit } = await createResidentFixture(server);
  const resident = await createResident(organisation, unit, { language: 'de' });
  await createTicket(resident, fields);
  await deliverNotifications(server);
  return listReceivedEmails(manager)[0];
}

test('text with markup characters and an emoji arrives exactly as written', async () => {
  const text = 'Heizung <5 Grad 🥶 & Fenster "undicht"';

  const email = await receiveReport({ title: text, originalText: text });

  assert.equal(email.subject, `Neues Ticket: #1 ${text}`);
  assert.ok(email.text.includes(`Giulia Rossi:\n${text}\n`));
  assert.ok(
    email.html.includes(
      '>Heizung &lt;5 Grad 🥶 &amp; Fenster &quot;undicht&quot;</div>',
    ),
  );
  assert.doesNotMatch(email.html, /<5 Grad/);
});

test('text with template and SMTP syntax arrives exactly as written', async () => {
  const originalText =
    'Auf dem Display der Heizung steht {{count}} und $t(openThread)\n.\nBcc: bitte nicht an die Nachbarn';

  const email = await receiveReport({ originalText });

  assert.ok(email.text.includes(`:\n${originalText}\n`));
});

test("a refused e-mail is retried without repeating another recipient's", async () => {
  const { organisation, manager, resident } =
    await createResidentFixture(server);
  const colleague = await createManager(organisation);
  smtpServer.refusedAddresses.add(colleague.email);
  await createTicket(resident);
  await deliverNotifications(server);
  assert.equal(listReceivedEmails(colleague).length, 0);

  smtpServer.refusedAddresses.clear();
  await deliverNotifications(server);

  assert.equal(listReceivedEmails(colleague).length, 1);
  assert.equal(listReceivedEmails(manager).length, 1);
});

test('messages whose e-mails were refused each arrive once', async () => {
  const { manager, resident, ticket } = await createTicketFixture(server);
  smtpServer.setMode('refuse');
  for (const text of ['Dienstag', 'Montag']) {
    await sendMessage(manager, ticket.threadId, text);
    await deliverNotifications(server);
  }

  smtpServer.setMode('normal');
  await deliverNotifications(server);

  const weekdays = listReceivedEmails(resident).flatMap(({ text }) =>
    text.match(/Dienstag|Montag/g),
  );
  assert.deepEqual(weekdays.sort(), ['Dienstag', 'Montag']);
});

test('a message is accepted while SMTP hangs', async t => {
  smtpServer.setMode('hang');
  t.after(() => smtpServer.setMode('normal'));
  const { resident, ticket } = await createTicketFixture(server);
  await waitUntil(() => smtpServer.getHangingCount() > 0);

  const response = await resident.client.post(
    `/threads/${ticket.threadId}/messages`,
    { id: randomUUID(), text: 'Grazie' },
  );

  assert.equal(response.status, 201);
});
