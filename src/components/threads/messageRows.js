import moment from 'moment';
import { SPACING } from '../../constants/theme';

export const SPACER_HEIGHT = SPACING.md;

const GROUP_GAP_MINUTES = 10;
const SPACER_ROW = { key: 'spacer', type: 'spacer' };

function getDeliveryStatus(message, { recipient }) {
  if (message.emailFailed) {
    return null;
  }
  if (message.sequenceNumber <= recipient.readSequenceNumber) {
    return 'read';
  }
  return recipient.byEmail ? 'sentByEmail' : 'sent';
}

// A colleague's message is outgoing too, except among internal notes.
function buildMessageProps(message, { thread, currentUser, isGroupStart }) {
  const isNote = thread.kind === 'internal';
  const isOwn = message.authorId === currentUser.id;
  const isOutgoing = isNote ? isOwn : message.authorRole === currentUser.role;
  return {
    message,
    isOwn,
    isOutgoing,
    // A thread has one resident, whom the composer already names.
    hasAuthorName: isGroupStart && !isOwn && message.authorRole !== 'resident',
    deliveryStatus:
      isOutgoing && !isNote ? getDeliveryStatus(message, thread) : null,
  };
}

function isSameDay(item, previousItem) {
  return (
    Boolean(previousItem) &&
    moment(item.createdAt).isSame(previousItem.createdAt, 'day')
  );
}

function isSameGroup(item, previousItem) {
  return (
    item.authorId === previousItem.authorId &&
    moment(item.createdAt).diff(previousItem.createdAt, 'minutes') <
      GROUP_GAP_MINUTES
  );
}

// Oldest first. After a lost response an entry is also among `messages`, and is omitted.
function listItems({ messages, entries, currentUser }) {
  const unsentItems = entries
    .filter(entry => !messages.some(({ id }) => id === entry.id))
    .map(entry => ({
      id: entry.id,
      authorId: currentUser.id,
      createdAt: entry.createdAt,
      entry,
    }));
  return [...[...messages].reverse(), ...unsentItems];
}

/**
 * Returns the rows of a message list, newest first. Each is { key, type, props },
 * where type is 'day', 'unread', 'message' or 'entry', or 'spacer' for the first.
 * `messages` are newest first, and the queue's `entries` oldest first.
 */
export function buildMessageRows({
  thread,
  messages,
  entries,
  currentUser,
  firstUnreadId,
}) {
  const items = listItems({ messages, entries, currentUser });

  const rows = items.flatMap((item, index) => {
    const previousItem = items[index - 1];
    const isDayStart = !isSameDay(item, previousItem);
    const isFirstUnread = item.id === firstUnreadId;
    const isGroupStart =
      isDayStart || isFirstUnread || !isSameGroup(item, previousItem);
    const contentProps = item.entry
      ? { entry: item.entry }
      : buildMessageProps(item, { thread, currentUser, isGroupStart });
    return [
      isDayStart && {
        key: `day-${item.id}`,
        type: 'day',
        props: { timestamp: item.createdAt },
      },
      isFirstUnread && { key: 'unread', type: 'unread' },
      {
        key: item.id,
        type: item.entry ? 'entry' : 'message',
        props: {
          ...contentProps,
          isGroupStart,
          isNote: thread.kind === 'internal',
        },
      },
    ];
  });
  return rows.length > 0 ? [SPACER_ROW, ...rows.filter(Boolean).reverse()] : [];
}
