import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_PAGE_SIZE } from '@domelda/domain';
import { waitForJobs } from '../helpers/jobs.js';
import {
  createTicketFixture,
  getThread,
  markThreadRead,
  sendMessage,
} from '../helpers/ticketFixtures.js';
import { waitUntil } from '../helpers/waitUntil.js';
import { assertHidden, assertVisible } from './support/assertions.js';
import { server } from './support/openApp.js';
import { openThread } from './support/threadActions.js';

// Three pages, and more than a thread loads when it is opened.
const MESSAGE_COUNT = 60;
const OLDER_PAGE_PATTERN = /\/messages\?cursor=/;
const SCROLL_STEP = 150;

// The resident opens a thread of MESSAGE_COUNT messages from the manager.
async function openLongThread({ isRead }) {
  const { manager, resident, ticket } = await createTicketFixture(server);
  const { threadId } = ticket;
  for (let index = 1; index <= MESSAGE_COUNT; index += 1) {
    await sendMessage(manager, threadId, `(${index})`);
  }
  if (isRead) {
    await markThreadRead(resident, threadId, MESSAGE_COUNT);
  }
  await waitForJobs(server);
  const app = await openThread(resident, threadId);
  await assertVisible(getMessage(app, MESSAGE_COUNT));
  return { app, manager, resident, threadId };
}

function getMessageList(app) {
  return app.page.getByTestId('message-list');
}

function getMessage(app, sequenceNumber) {
  return getMessageList(app).getByText(`(${sequenceNumber})`);
}

function getUnreadBar(app) {
  return app.getByKey('threads:list.unreadMessages', { count: MESSAGE_COUNT });
}

async function getTopOffset(locator) {
  const { y } = await locator.boundingBox();
  return Math.round(y);
}

// Turns the mouse wheel until isDone returns true. A negative deltaY scrolls to older messages.
async function scrollUntil(app, deltaY, isDone) {
  await getMessageList(app).hover();
  await waitUntil(async () => {
    await app.page.mouse.wheel(0, deltaY);
    return isDone();
  });
}

test('the scroll position holds when older messages load', async () => {
  const { app } = await openLongThread({ isRead: true });
  const oldestSequenceNumber = MESSAGE_COUNT - DEFAULT_PAGE_SIZE + 1;
  const oldestMessage = getMessage(app, oldestSequenceNumber);
  const heldRoutes = [];
  await app.page.route(OLDER_PAGE_PATTERN, route => heldRoutes.push(route));
  const listOffset = await getTopOffset(getMessageList(app));
  await scrollUntil(
    app,
    -SCROLL_STEP,
    async () =>
      heldRoutes.length > 0 && (await getTopOffset(oldestMessage)) > listOffset,
  );
  const expectedOffset = await getTopOffset(oldestMessage);

  await heldRoutes[0].continue();

  await assertVisible(
    getMessage(app, oldestSequenceNumber - DEFAULT_PAGE_SIZE),
  );
  assert.equal(await getTopOffset(oldestMessage), expectedOffset);
});

test('the unread bar leads to the first unread message and leaves the rest unread', async () => {
  const { app, resident, threadId } = await openLongThread({ isRead: false });

  await getUnreadBar(app).click();

  const readSequenceNumber = await waitUntil(
    async () => (await getThread(resident, threadId)).readSequenceNumber,
  );
  assert.ok(readSequenceNumber < DEFAULT_PAGE_SIZE);
  assert.ok(
    (await getTopOffset(getMessage(app, 1))) >=
      (await getTopOffset(getMessageList(app))),
  );
});

test('scrolling up to the first unread message removes the unread bar', async () => {
  const { app, resident, threadId } = await openLongThread({ isRead: false });
  await assertVisible(getUnreadBar(app));

  await scrollUntil(
    app,
    -SCROLL_STEP,
    async () => (await getThread(resident, threadId)).readSequenceNumber > 0,
  );

  await assertHidden(app.getButton('threads:list.markRead'));
});

test('scrolling down from the first unread message marks every message as read', async () => {
  const { app, resident, threadId } = await openLongThread({ isRead: false });
  await getUnreadBar(app).click();
  await assertVisible(app.getByText(/\d+ nuovi messaggi/));

  await scrollUntil(
    app,
    SCROLL_STEP,
    async () => (await getThread(resident, threadId)).unreadCount === 0,
  );

  await assertHidden(app.getByText(/\d+ nuovi messaggi/));
});

test('at the newest message, a new one comes on screen and is marked as read', async () => {
  const { app, manager, resident, threadId } = await openLongThread({
    isRead: true,
  });
  const previousOffset = await getTopOffset(getMessage(app, MESSAGE_COUNT));

  await sendMessage(manager, threadId, `(${MESSAGE_COUNT + 1})`);

  await waitUntil(
    async () => (await getThread(resident, threadId)).unreadCount === 0,
  );
  assert.ok(
    (await getTopOffset(getMessage(app, MESSAGE_COUNT))) < previousOffset,
  );
});
