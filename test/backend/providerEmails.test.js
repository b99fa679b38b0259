import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { SOCKET_EVENTS } from '@domelda/domain';
import { getBody, getItems } from '../helpers/apiClient.js';
import {
  createProvider,
  createProviderUser,
  generateEmail,
} from '../helpers/directoryFixtures.js';
import { waitForJobs } from '../helpers/jobs.js';
import {
  generatePdf,
  uploadPdf,
  uploadPhoto,
} from '../helpers/mediaFixtures.js';
import {
  deliverNotifications,
  startSmtpTestServer,
} from '../helpers/notifications.js';
import { flushEvents, joinTicketRoom } from '../helpers/sockets.js';
import {
  createTicket,
  createTicketFixture,
  createWorkOrder,
  sendMessage,
  updateWorkOrder,
} from '../helpers/ticketFixtures.js';

const server = await startSmtpTestServer();
const { smtpServer, listReceivedEmails } = server;
after(server.stopServer);

const NOTE = 'Bitte den Siphon tauschen.';

// A ticket, and a Polish-reading provider without an account.
async function createProviderFixture() {
  const fixture = await createTicketFixture(server);
  return { ...fixture, provider: await createProvider(fixture.organisation) };
}

async function sendOrder({ manager, ticket, provider }) {
  const workOrder = await createWorkOrder(manager, ticket.id, provider.id, {
    note: NOTE,
  });
  await deliverNotifications(server);
  return workOrder;
}

async function createRefusedOrderFixture() {
  const fixture = await createProviderFixture();
  smtpServer.refusedAddresses.add(fixture.provider.email);
  return { ...fixture, workOrder: await sendOrder(fixture) };
}

// Returns the flags of the work order and of each message in its thread.
async function listEmailFailedFlags({ client }, { id, threadId }) {
  const workOrder = await getBody(client.get(`/work-orders/${id}`));
  const messages = await getItems(client.get(`/threads/${threadId}/messages`));
  return [workOrder, ...messages].map(({ emailFailed }) => emailFailed);
}

test('an order and its note arrive as one translated e-mail', async () => {
  const fixture = await createProviderFixture();

  await sendOrder(fixture);

  const emails = listReceivedEmails(fixture.provider);
  assert.deepEqual(
    emails.map(({ subject }) => subject),
    ['Nowe zlecenie: #1 [pl] Il lavandino della cucina perde acqua'],
  );
  assert.ok(emails[0].text.includes(`[pl] ${NOTE}`));
});

test('Reply-To is the manager', async () => {
  const fixture = await createProviderFixture();

  await sendOrder(fixture);

  const [email] = listReceivedEmails(fixture.provider);
  assert.deepEqual(email.replyTo.value, [
    { name: 'Anna Weber', address: fixture.manager.email },
  ]);
});

test('the e-mail has the address, and no description, reporter or link', async () => {
  const fixture = await createProviderFixture();

  await sendOrder(fixture);

  const [{ text, html }] = listReceivedEmails(fixture.provider);
  assert.match(text, /Lindenweg 4, 10115 Berlin/);
  assert.doesNotMatch(text + html, /ieri sera|Rossi|\/links\//);
});

test("an order has the ticket's photos attached", async () => {
  const fixture = await createProviderFixture();
  const { resident, provider } = fixture;
  const ticket = await createTicket(resident, {
    photoKeys: [await uploadPhoto(resident)],
  });

  await sendOrder({ ...fixture, ticket });

  const [{ attachments }] = listReceivedEmails(provider);
  assert.deepEqual(
    attachments.map(({ contentType }) => contentType),
    ['image/jpeg'],
  );
});

test('a message has its photos and files attached', async () => {
  const fixture = await createProviderFixture();
  const { manager, provider } = fixture;
  const { threadId } = await sendOrder(fixture);

  await sendMessage(manager, threadId, '', {
    photoKeys: [await uploadPhoto(manager)],
    fileKeys: [await uploadPdf(manager, 'Abrechnung Müller 100%.pdf')],
  });
  await deliverNotifications(server);

  const [photo, file] = listReceivedEmails(provider).at(-1).attachments;
  assert.equal(photo.contentType, 'image/jpeg');
  assert.equal(file.filename, 'Abrechnung Müller 100%.pdf');
  assert.deepEqual(file.content, generatePdf());
});

test('each message is e-mailed without the delay', async () => {
  const fixture = await createProviderFixture();
  const { threadId } = await sendOrder(fixture);

  await sendMessage(fixture.manager, threadId, '👍');
  await sendMessage(fixture.manager, threadId, '🙏');
  await waitForJobs(server);

  assert.equal(listReceivedEmails(fixture.provider).length, 3);
});

test('the original follows a translation whose numbers differ', async t => {
  const fixture = await createProviderFixture();
  const { threadId } = await sendOrder(fixture);
  t.mock.method(server.translator, 'translate', async () => 'Do 50 euro.');

  await sendMessage(fixture.manager, threadId, 'Bitte höchstens 500 Euro.');
  await deliverNotifications(server);

  assert.match(
    listReceivedEmails(fixture.provider).at(-1).text,
    /Do 50 euro\.\n\nProszę porównać liczby z oryginałem:\nBitte höchstens 500 Euro\./,
  );
});

test('a cancellation is e-mailed', async () => {
  const fixture = await createProviderFixture();
  const workOrder = await sendOrder(fixture);

  await updateWorkOrder(fixture.manager, workOrder.id, { status: 'cancelled' });
  await deliverNotifications(server);

  assert.match(
    listReceivedEmails(fixture.provider).at(-1).subject,
    /^Zlecenie anulowane: #1 /,
  );
});

test('a cancellation reaches a provider that was deactivated before it', async () => {
  const fixture = await createProviderFixture();
  const { manager, provider } = fixture;
  const workOrder = await sendOrder(fixture);
  await getBody(
    manager.client.patch(`/providers/${provider.id}`, { active: false }),
  );

  await updateWorkOrder(manager, workOrder.id, { status: 'cancelled' });
  await deliverNotifications(server);

  assert.match(
    listReceivedEmails(provider).at(-1).subject,
    /^Zlecenie anulowane/,
  );
});

test('an order that is sent after its cancellation says so', async () => {
  const { manager, provider, workOrder } = await createRefusedOrderFixture();
  await updateWorkOrder(manager, workOrder.id, { status: 'cancelled' });

  smtpServer.refusedAddresses.clear();
  await deliverNotifications(server);

  const email = listReceivedEmails(provider).find(({ subject }) =>
    subject.startsWith('Nowe zlecenie'),
  );
  assert.match(email.text, /została już anulowana/);
});

test("an invited user does not replace the provider's address", async () => {
  const fixture = await createProviderFixture();
  const invitedUser = await createProviderUser(
    fixture.organisation,
    fixture.provider,
    { joinedAt: null },
  );

  await sendOrder(fixture);

  assert.equal(listReceivedEmails(fixture.provider).length, 1);
  assert.equal(listReceivedEmails(invitedUser).length, 0);
});

test('a refusal sets emailFailed on the order and on each message', async () => {
  const { manager, workOrder } = await createRefusedOrderFixture();

  await sendMessage(manager, workOrder.threadId, 'Wann kommen Sie?');
  await deliverNotifications(server);

  assert.deepEqual(await listEmailFailedFlags(manager, workOrder), [
    true,
    true,
    true,
  ]);
});

test('a retry to the corrected address clears emailFailed', async () => {
  const { manager, provider, workOrder } = await createRefusedOrderFixture();
  const email = generateEmail();

  await getBody(manager.client.patch(`/providers/${provider.id}`, { email }));
  await deliverNotifications(server);

  assert.equal(listReceivedEmails({ email }).length, 1);
  assert.deepEqual(await listEmailFailedFlags(manager, workOrder), [
    false,
    false,
  ]);
});

test('a change of emailFailed reaches managers live', async () => {
  const { manager, ticket } = await createRefusedOrderFixture();
  const connection = await joinTicketRoom(server, manager, ticket.id);

  smtpServer.refusedAddresses.clear();
  await deliverNotifications(server);

  const eventNames = (await flushEvents(connection)).map(({ name }) => name);
  assert.ok(eventNames.includes(SOCKET_EVENTS.workOrderUpdated));
  assert.ok(eventNames.includes(SOCKET_EVENTS.messageUpdated));
});
