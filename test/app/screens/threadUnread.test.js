import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createTicketFixture,
  getThread,
  sendMessage,
} from '../../helpers/ticketFixtures';
import { failRequests, restoreRequests } from '../support/failRequests';
import { getText } from '../support/renderApp';
import { server } from '../support/server';
import {
  findCaption,
  getThreadText,
  openThread,
  pressThreadButton,
  setViewableRows,
  typeAndSend,
} from './support/threadActions';

// More than a thread loads when it is opened.
const LONG_THREAD_MESSAGE_COUNT = 55;
const MESSAGE_LIST_PATTERN = /^GET \/threads\/.+\/messages$/;

async function sendMessages(user, threadId, messageCount) {
  for (let index = 1; index <= messageCount; index += 1) {
    await sendMessage(user, threadId, `(${index})`);
  }
}

// The manager has not read the resident's messageCount messages.
async function createUnreadThread(messageCount) {
  const { manager, resident, ticket } = await createTicketFixture(server);
  await sendMessages(resident, ticket.threadId, messageCount);
  return { manager, resident, threadId: ticket.threadId };
}

function findUnreadBar(count) {
  return screen.findByText(getThreadText('list.unreadMessages', { count }));
}

// The newest three messages are on screen.
async function openLongUnreadThread() {
  const fixture = await createUnreadThread(LONG_THREAD_MESSAGE_COUNT);
  const device = await openThread(fixture.manager, fixture.threadId);
  await screen.findByText(`(${LONG_THREAD_MESSAGE_COUNT})`);
  setViewableRows({ rowCount: 3 });
  return { ...fixture, device };
}

function pressShowFirstUnread() {
  return pressThreadButton('list.unreadMessages', {
    count: LONG_THREAD_MESSAGE_COUNT,
  });
}

// The reply's round trip ends after that of any read request.
async function sendReply() {
  typeAndSend('Wir kümmern uns heute darum.');
  await findCaption('delivery.sent');
}

function waitForThread(user, threadId, expectedFields) {
  return waitFor(async () =>
    expect(await getThread(user, threadId)).toMatchObject(expectedFields),
  );
}

async function openReadThread() {
  const fixture = await createUnreadThread(1);
  await openThread(fixture.manager, fixture.threadId);
  await screen.findByText('(1)');
  setViewableRows();
  await waitForThread(fixture.manager, fixture.threadId, { unreadCount: 0 });
  return fixture;
}

test('the newest messages do not mark earlier unread ones as read', async () => {
  const { manager, threadId } = await openLongUnreadThread();

  await sendReply();

  expect(await getThread(manager, threadId)).toMatchObject({
    unreadCount: LONG_THREAD_MESSAGE_COUNT,
  });
});

test('a reply does not answer unread messages above the screen', async () => {
  const { manager, threadId } = await openLongUnreadThread();

  await sendReply();

  expect((await getThread(manager, threadId)).needsReplySince).not.toBeNull();
});

test('"No reply needed" reports unread messages above the screen', async () => {
  await openLongUnreadThread();

  await pressThreadButton('needsReply.dismiss');

  expect(
    await screen.findByText(getThreadText('needsReply.unseenMessages')),
  ).toBeOnTheScreen();
});

test('"Mark as read" marks every message as read', async () => {
  const { manager, threadId } = await openLongUnreadThread();

  await pressThreadButton('list.markRead');

  await waitForThread(manager, threadId, { unreadCount: 0 });
});

test('the unread bar loads the first unread message', async () => {
  await openLongUnreadThread();

  await pressShowFirstUnread();

  expect(await screen.findByText('(1)')).toBeOnTheScreen();
});

test('the unread bar can be pressed again after a failed request', async () => {
  await openLongUnreadThread();
  failRequests(MESSAGE_LIST_PATTERN, 500);
  await pressShowFirstUnread();
  await screen.findByText(getText('actions.retry'));
  restoreRequests();

  await pressShowFirstUnread();

  expect(await screen.findByText('(1)')).toBeOnTheScreen();
});

test('offline, the unread bar says that it needs a connection', async () => {
  const { device } = await openLongUnreadThread();
  device.controls.setOnline(false);
  await screen.findByRole('button', {
    name: getThreadText('list.loadOlder'),
    disabled: true,
  });

  await pressShowFirstUnread();

  await waitFor(() =>
    expect(screen.getByTestId('toastAnimatedContainer')).toHaveTextContent(
      getText('offline.actionDisabled'),
      { exact: false },
    ),
  );
});

test('messages that newer ones push off the screen are offered', async () => {
  const { resident, threadId } = await openReadThread();
  await sendMessages(resident, threadId, 5);
  await screen.findByText('(5)');

  setViewableRows({ rowCount: 2 });

  expect(await findUnreadBar(5)).toBeOnTheScreen();
});

test('a message that is missing between two on screen is offered', async () => {
  const { resident, threadId } = await openReadThread();
  failRequests(/^GET .*\/messages/);
  await sendMessages(resident, threadId, 1);
  await sendReply();

  setViewableRows();

  expect(await findUnreadBar(1)).toBeOnTheScreen();
});

test('a message that arrives below the screen is not marked as read', async () => {
  const { manager, resident, threadId } = await openReadThread();
  fireEvent.scroll(screen.getByTestId('message-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: 100 },
      contentSize: { width: 390, height: 1000 },
      layoutMeasurement: { width: 390, height: 500 },
    },
  });
  await sendMessage(resident, threadId, '(2)');
  await screen.findByText('(2)');

  // The list reports its new layout before the scroll offset is adjusted.
  setViewableRows();

  await sendReply();
  expect(await getThread(manager, threadId)).toMatchObject({ unreadCount: 1 });
});

test('own messages above the screen do not hold the read marker', async () => {
  const { resident, threadId } = await createUnreadThread(5);
  await openThread(resident, threadId);
  await screen.findByText('(5)');

  setViewableRows({ rowCount: 2 });

  await waitForThread(resident, threadId, { readSequenceNumber: 5 });
});
