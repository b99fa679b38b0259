import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { getBody, getItemIds } from '../helpers/apiClient.js';
import { uploadPdf } from '../helpers/mediaFixtures.js';
import { startTestServer } from '../helpers/testServer.js';
import {
  createTicketFixture,
  getMessages,
  getThread,
  sendMessage,
  updateTicket,
} from '../helpers/ticketFixtures.js';

const server = await startTestServer();
after(server.stopServer);

function postMessage(user, threadId, fields) {
  return user.client.post(`/threads/${threadId}/messages`, {
    id: randomUUID(),
    ...fields,
  });
}

const LONGEST_TEXT = `${'a'.repeat(3999)}🥶`;
const MARKUP_TEXT = 'Heizung <5 Grad 🥶 & Fenster "undicht"';
const STORED_TEXT_CASES = [
  ['markup and emoji are stored exactly', MARKUP_TEXT, MARKUP_TEXT],
  [
    '4,000 code points are accepted after trimming',
    ` ${LONGEST_TEXT}\n`,
    LONGEST_TEXT,
  ],
  ['a NUL character is removed', 'Was\0ser', 'Wasser'],
];

for (const [name, text, expectedText] of STORED_TEXT_CASES) {
  test(name, async () => {
    const { resident, ticket } = await createTicketFixture(server);

    const message = await sendMessage(resident, ticket.threadId, text);

    assert.equal(message.text, expectedText);
  });
}

for (const [text, expectedCode] of [
  [`a${LONGEST_TEXT}`, 'too_long'],
  [' \n', 'required'],
]) {
  test(`text is refused as ${expectedCode}`, async () => {
    const { resident, ticket } = await createTicketFixture(server);

    const response = await postMessage(resident, ticket.threadId, { text });

    assert.equal(response.body.error.fields.text.code, expectedCode);
  });
}

test('a message can consist of an attachment alone', async () => {
  const { resident, ticket } = await createTicketFixture(server);
  const fileKey = await uploadPdf(resident, 'Preventivo.pdf');

  const message = await sendMessage(resident, ticket.threadId, '', {
    fileKeys: [fileKey],
  });

  assert.deepEqual(
    [message.text, message.files[0].fileName],
    ['', 'Preventivo.pdf'],
  );
});

test('createdAt is the stored time in ISO 8601 format', async () => {
  const { resident, ticket } = await createTicketFixture(server);

  const { id, createdAt } = await sendMessage(resident, ticket.threadId, '?');

  const storedRow = await server.database('messages').where({ id }).first();
  assert.equal(createdAt, storedRow.createdAt.toISOString());
});

test('a message that is sent twice at once is stored once', async () => {
  const { manager, resident, ticket } = await createTicketFixture(server);
  const id = randomUUID();

  await Promise.all(
    [1, 2].map(() => sendMessage(resident, ticket.threadId, 'Grazie', { id })),
  );

  const { lastSequenceNumber, unreadCount } = await getThread(
    manager,
    ticket.threadId,
  );
  assert.deepEqual([lastSequenceNumber, unreadCount], [1, 1]);
});

test('concurrent messages get consecutive sequence numbers', async () => {
  const { manager, resident, ticket } = await createTicketFixture(server);

  await Promise.all(
    [manager, resident, manager, resident].map(user =>
      sendMessage(user, ticket.threadId, 'Ok'),
    ),
  );

  const messages = await getMessages(manager, ticket.threadId);
  assert.deepEqual(
    messages.map(({ sequenceNumber }) => sequenceNumber),
    [1, 2, 3, 4],
  );
});

test('a closed ticket takes no message', async () => {
  const { manager, resident, ticket } = await createTicketFixture(server);
  await updateTicket(manager, ticket.id, { status: 'closed' });

  const response = await postMessage(resident, ticket.threadId, {
    text: 'Grazie',
  });

  assert.equal(response.body.error.code, 'ticket_closed');
});

test('a stored message that is resent after the ticket closed answers 200', async () => {
  const { manager, resident, ticket } = await createTicketFixture(server);
  const { id, text } = await sendMessage(resident, ticket.threadId, 'Grazie');
  await updateTicket(manager, ticket.id, { status: 'closed' });

  const response = await postMessage(resident, ticket.threadId, { id, text });

  assert.equal(response.status, 200);
});

test('the cursor of a message page leads to the older messages', async () => {
  const { resident, ticket } = await createTicketFixture(server);
  const path = `/threads/${ticket.threadId}/messages`;
  const olderMessage = await sendMessage(resident, ticket.threadId, 'Uno');
  await sendMessage(resident, ticket.threadId, 'Due');

  const { nextCursor } = await getBody(resident.client.get(path, { limit: 1 }));

  assert.deepEqual(
    await getItemIds(resident.client.get(path, { cursor: nextCursor })),
    [olderMessage.id],
  );
});
