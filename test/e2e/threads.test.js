import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runDelayedJobs, waitForJobs } from '../helpers/jobs.js';
import {
  createTicketFixture,
  getMessages,
  getThread,
  sendMessage,
} from '../helpers/ticketFixtures.js';
import { waitUntil } from '../helpers/waitUntil.js';
import { assertHidden, assertVisible } from './support/assertions.js';
import { openApp, server } from './support/openApp.js';
import { openThread, typeAndSend } from './support/threadActions.js';

const GERMAN_TEXT = 'Der Installateur kommt am Freitag um 9 Uhr.';
const LONG_THREAD_MESSAGE_COUNT = 30;

async function getTopOffset(locator) {
  const { y } = await locator.boundingBox();
  return Math.round(y);
}

// The resident opens a thread with more unread messages than one page holds.
async function openLongUnreadThread() {
  const { manager, resident, ticket } = await createTicketFixture(server);
  const { threadId } = ticket;
  for (let index = 1; index <= LONG_THREAD_MESSAGE_COUNT; index += 1) {
    await sendMessage(manager, threadId, `(${index})`);
  }
  const app = await openThread(resident, threadId);
  await assertVisible(app.getByText(/\d+ nuovi messaggi/));
  return { app, manager, resident, threadId };
}

test('acceptance check 4: the resident reads the reply in Italian and sees the new status', async () => {
  const { manager, resident, ticket } = await createTicketFixture(server);
  const residentApp = await openThread(resident, ticket.threadId);
  const managerApp = await openThread(manager, ticket.threadId);

  await typeAndSend(managerApp, GERMAN_TEXT);
  await managerApp.page.getByRole('button', { name: /^Status, / }).click();
  await managerApp.getByKey('ticketStatus.in_progress').click();

  await assertVisible(residentApp.getByText(`[it] ${GERMAN_TEXT}`));
  await assertVisible(
    residentApp.getByText(residentApp.getText('ticketStatus.in_progress')),
  );
});

test('acceptance check 8: a message is saved with a note while the translator is stopped', async () => {
  const { manager, resident, ticket } = await createTicketFixture(server);
  const text = 'Oggi esce molta più acqua di ieri.';
  await waitForJobs(server);
  const residentApp = await openThread(resident, ticket.threadId);
  const managerApp = await openThread(manager, ticket.threadId);
  server.translator.stopEngine();

  await typeAndSend(residentApp, text);

  await assertVisible(managerApp.getByKey('threads:translation.unavailable'));
  await assertVisible(managerApp.getByText(text));
  const [message] = await getMessages(manager, ticket.threadId);
  assert.equal(message.translationFailed, true);
});

test('a long thread opens at its first unread message and leaves the rest unread', async () => {
  const { app, resident, threadId } = await openLongUnreadThread();

  const thread = await waitUntil(async () => {
    const currentThread = await getThread(resident, threadId);
    return currentThread.readSequenceNumber > 0 && currentThread;
  });

  const markerOffset = await getTopOffset(
    app.getByKey('threads:list.firstUnread'),
  );
  assert.ok(
    markerOffset >= (await getTopOffset(app.page.getByTestId('message-list'))),
  );
  assert.ok(thread.unreadCount > LONG_THREAD_MESSAGE_COUNT / 2);
});

test('the "new messages" button leads to the newest message and leaves the skipped ones unread', async () => {
  const { app } = await openLongUnreadThread();

  await app.getByText(/\d+ nuovi messaggi/).click();

  await assertVisible(app.getByText(/\d+ messaggi non letti/));
  await assertHidden(app.getButton('threads:list.scrollToNewest'));
});

test('the scroll position holds when a message and its translation arrive', async () => {
  const { app, manager, threadId } = await openLongUnreadThread();
  const expectedOffset = await getTopOffset(app.getByText('(2)'));
  server.translator.stopEngine();
  await sendMessage(manager, threadId, GERMAN_TEXT);
  await assertVisible(app.getByKey('threads:translation.unavailable'));

  server.translator.startEngine();
  await runDelayedJobs(server);

  await assertVisible(app.getByText(`[it] ${GERMAN_TEXT}`));
  assert.equal(await getTopOffset(app.getByText('(2)')), expectedOffset);
});

test('an Arabic message with a Latin address runs right to left', async () => {
  const { resident, ticket } = await createTicketFixture(server);
  const text = 'أسكن في Lindenweg 4 والتدفئة لا تعمل في جميع الغرف منذ أمس';
  await sendMessage(resident, ticket.threadId, text);

  const app = await openThread(resident, ticket.threadId);

  const direction = await app
    .getByText(text)
    .evaluate(element => getComputedStyle(element).direction);
  assert.equal(direction, 'rtl');
});

test('reading a thread on one device clears its count on another', async () => {
  const { manager, resident, ticket } = await createTicketFixture(server);
  await sendMessage(manager, ticket.threadId, GERMAN_TEXT);
  const otherApp = await openApp({ user: resident });
  await otherApp.getTab('tabs.messages').click();
  const unreadBadge = otherApp.page.getByRole('img', {
    name: otherApp.getText('unreadCount', { count: 1 }),
  });
  await assertVisible(unreadBadge);

  await openThread(resident, ticket.threadId);

  await assertHidden(unreadBadge);
});
