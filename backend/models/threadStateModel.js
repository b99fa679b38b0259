import { disablePlanReuse } from '../database/preparedStatements.js';

// A thread's sequence, needs-reply and unread state. The caller of a write holds the ticket's lock.

const ALLOCATE_SEQUENCE_NUMBER_SQL = `
  update threads set last_sequence_number = last_sequence_number + 1, last_activity_at = :createdAt,
    needs_reply_since = coalesce(needs_reply_since, :needsReplySince)
  where id = :threadId returning last_sequence_number`;

const ANSWERED_SEQUENCE_NUMBER_SQL =
  'greatest(answered_sequence_number, least(:sequenceNumber, last_sequence_number))';

const MARK_ANSWERED_SQL = `
  update threads set answered_sequence_number = ${ANSWERED_SEQUENCE_NUMBER_SQL},
    needs_reply_since = (
      select created_at from messages
      where thread_id = threads.id and author_role <> 'manager'
        and sequence_number > ${ANSWERED_SEQUENCE_NUMBER_SQL}
      order by sequence_number limit 1)
  where id = :threadId and needs_reply_since is not null`;

const MARK_READ_SQL = `
  insert into thread_reads
    (thread_id, last_message_at, user_id, user_role, read_sequence_number, unread_count)
  select id, last_activity_at, :userId, :userRole, least(:sequenceNumber, last_sequence_number), (
      select count(*) from messages
      where thread_id = threads.id and sequence_number > :sequenceNumber and author_id <> :userId)
  from threads where id = :threadId
  on conflict (thread_id, user_id) do update
    set read_sequence_number = excluded.read_sequence_number, unread_count = excluded.unread_count
    where excluded.read_sequence_number > thread_reads.read_sequence_number
  returning thread_id`;

// A message of the other party starts the needs-reply clock unless it is running.
export async function allocateSequenceNumber(
  database,
  { threadId, authorRole, createdAt },
) {
  const needsReplySince = authorRole === 'manager' ? null : createdAt;
  const [thread] = await database.raw(ALLOCATE_SEQUENCE_NUMBER_SQL, {
    threadId,
    createdAt,
    needsReplySince,
  });
  return thread.lastSequenceNumber;
}

// A resident's new ticket counts as message 0, so every call answers it.
export function markThreadAnswered(database, threadId, sequenceNumber) {
  return database.raw(MARK_ANSWERED_SQL, { threadId, sequenceNumber });
}

export function clearNeedsReply(database, ticketId) {
  return database('threads')
    .where({ ticketId })
    .update({ needsReplySince: null });
}

// A reader without a row has neither read nor written any earlier message.
export function incrementUnreadCounts(database, message, readers) {
  const { threadId, authorId, sequenceNumber, createdAt } = message;
  const rows = readers
    .filter(({ userId }) => userId !== null)
    .map(({ userId, role }) => ({
      threadId,
      userId,
      userRole: role,
      unreadCount: userId === authorId ? sequenceNumber - 1 : sequenceNumber,
      lastMessageAt: createdAt,
    }));
  return database('threadReads')
    .insert(rows)
    .onConflict(['threadId', 'userId'])
    .merge({
      unreadCount: database.raw(
        'thread_reads.unread_count + (thread_reads.user_id <> ?)::integer',
        [authorId],
      ),
      lastMessageAt: createdAt,
    });
}

// Returns whether the marker moved; it only moves forward.
export async function advanceReadMarker(
  database,
  user,
  threadId,
  sequenceNumber,
) {
  const rows = await database.raw(MARK_READ_SQL, {
    threadId,
    sequenceNumber,
    userId: user.id,
    userRole: user.role,
  });
  return rows.length > 0;
}

// A resident has a few unread rows and a manager can have 100,000, so no plan fits both.
export function filterUnreadRows(query, user) {
  query
    .where('threadReads.userId', user.id)
    .where('threadReads.unreadCount', '>', 0)
    .modify(disablePlanReuse);
}

export async function getReadSequenceNumber(database, threadId, userId) {
  const row = await database('threadReads')
    .where({ threadId, userId })
    .first('readSequenceNumber');
  return row?.readSequenceNumber ?? 0;
}
