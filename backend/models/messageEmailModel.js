const INSERT_PENDING_SQL = `
  insert into pending_message_emails (thread_id, message_id, user_id)
  select ?, ?, unnest(?::uuid[]) on conflict do nothing`;

const DELETE_READ_SQL = `
  delete from pending_message_emails as pending using messages, thread_reads
  where pending.user_id = :userId and pending.thread_id = :threadId
    and messages.id = pending.message_id
    and thread_reads.user_id = :userId and thread_reads.thread_id = :threadId
    and messages.sequence_number <= thread_reads.read_sequence_number`;

const UNCLAIMED_CONDITION_SQL =
  'user_id = :userId and thread_id = :threadId and batch_id is null';

const CLAIM_SQL = `
  update pending_message_emails set batch_id = :batchId
  where ${UNCLAIMED_CONDITION_SQL} and exists (
    select from pending_message_emails where ${UNCLAIMED_CONDITION_SQL} and message_id = :batchId)`;

export function insertPendingMessageEmails(
  database,
  { threadId, messageId },
  userIds,
) {
  return database.raw(INSERT_PENDING_SQL, [threadId, messageId, userIds]);
}

// A batch is { userId, threadId, batchId }, where batchId is the id of a message.
// If that message is unread and in no batch, the batch takes every such message
// of the thread. Returns the batch's unread message ids, on a retry too.
export async function claimMessageBatch(database, batch) {
  await database.raw(DELETE_READ_SQL, batch);
  await database.raw(CLAIM_SQL, batch);
  const rows = await database('pendingMessageEmails')
    .where(batch)
    .select('messageId');
  return rows.map(({ messageId }) => messageId);
}

export function deleteMessageBatch(database, batch) {
  return database('pendingMessageEmails').where(batch).delete();
}
