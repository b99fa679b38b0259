import { disablePlanReuse } from '../database/preparedStatements.js';

// A thread's sequence, needs-reply and unread state. The caller of a write holds the ticket's lock.

// least() ignores a null, which therefore answers every message.
const ANSWERED_SEQUENCE_NUMBER_SQL =
  'greatest(answered_sequence_number, least(:answeredSequenceNumber, last_sequence_number))';

const SET_ANSWERED_SQL = `
  answered_sequence_number = ${ANSWERED_SEQUENCE_NUMBER_SQL},
  needs_reply_since = case when needs_reply_since is not null then (
    select created_at from messages
    where thread_id = threads.id and author_role <> 'manager'
      and sequence_number > ${ANSWERED_SEQUENCE_NUMBER_SQL}
    order by sequence_number limit 1) end`;

const SET_NEEDS_REPLY_SQL =
  'needs_reply_since = coalesce(needs_reply_since, :createdAt)';

// A reader without a row has neither read nor written any earlier message.
const INCREMENT_UNREAD_COUNTS_SQL = `
  insert into thread_reads (thread_id, last_message_at, user_id, user_role, unread_count)
  select :threadId, :createdAt, "userId", role,
    :sequenceNumber - cast("userId" = :authorId as integer)
  from json_to_recordset(:readers) as reader("userId" uuid, role text)
  where "userId" is not null
  on conflict (thread_id, user_id) do update set last_message_at = excluded.last_message_at,
    unread_count = thread_reads.unread_count + cast(thread_reads.user_id <> :authorId as integer)`;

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

// Returns [{ lastSequenceNumber }], the number of the new message. A manager's message
// answers the thread; one of the other party starts the needs-reply clock unless it is running.
export function advanceThread(
  database,
  { threadId, authorRole, createdAt },
  answeredSequenceNumber = null,
) {
  return database.raw(
    `update threads set last_sequence_number = last_sequence_number + 1, last_activity_at = :createdAt,
      ${authorRole === 'manager' ? SET_ANSWERED_SQL : SET_NEEDS_REPLY_SQL}
    where id = :threadId returning last_sequence_number`,
    { threadId, createdAt, answeredSequenceNumber },
  );
}

// A resident's new ticket counts as message 0, so every call answers it.
export function markThreadAnswered(database, threadId, answeredSequenceNumber) {
  return database.raw(
    `update threads set ${SET_ANSWERED_SQL} where id = :threadId`,
    { threadId, answeredSequenceNumber },
  );
}

export function clearNeedsReply(database, ticketId) {
  return database('threads')
    .where({ ticketId })
    .update({ needsReplySince: null });
}

export function incrementUnreadCounts(database, message, readers) {
  const { threadId, authorId, sequenceNumber, createdAt } = message;
  return database.raw(INCREMENT_UNREAD_COUNTS_SQL, {
    threadId,
    authorId,
    sequenceNumber,
    createdAt,
    readers: JSON.stringify(readers),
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
