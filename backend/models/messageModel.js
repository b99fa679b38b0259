import { fetchPage } from '../database/pagination.js';
import { buildIsoTimestampSql } from '../database/timestampSql.js';
import { advanceThread, incrementUnreadCounts } from './threadStateModel.js';
import { buildTranslationsSql } from './translationSql.js';
import { filterVisibleThreads } from './visibility.js';

const NEWEST_FIRST = {
  direction: 'desc',
  columns: { 'messages.sequenceNumber': 'integer' },
};

// The aliases are camelCase because they are also the keys of LAST_MESSAGE_SQL.
const MESSAGE_COLUMNS_SQL = `
  messages.id, messages.ticket_id as "ticketId", messages.thread_id as "threadId",
  messages.sequence_number as "sequenceNumber", messages.author_id as "authorId",
  messages.author_role as "authorRole", messages.text, messages.lang,
  messages.photo_keys as "photoKeys", messages.email_failed as "emailFailed",
  ${buildIsoTimestampSql('messages.created_at')} as "createdAt",
  (select display_name from users where id = messages.author_id) as "authorName",
  ${buildTranslationsSql('message', 'messages.id')} as translations,
  (select json_agg(json_build_object('key', key, 'fileName', file_name, 'sizeBytes', size_bytes)
      order by array_position(messages.file_keys, key))
    from media where messages.file_keys <> '{}' and key = any(messages.file_keys)) as files`;

// A subquery for the newest message of `threads` as JSON, or null.
export const LAST_MESSAGE_SQL = `(
  select to_json(message) from (
    select ${MESSAGE_COLUMNS_SQL} from messages
    where thread_id = threads.id and sequence_number = threads.last_sequence_number) as message)`;

function selectMessages(database, user) {
  return database('messages')
    .select(database.raw(MESSAGE_COLUMNS_SQL))
    .join('threads', 'threads.id', 'messages.threadId')
    .modify(filterVisibleThreads, user);
}

export function findMessage(database, user, messageId) {
  return selectMessages(database, user).where('messages.id', messageId).first();
}

export function findMessagePage(database, user, threadId, page) {
  return fetchPage(
    selectMessages(database, user).where('messages.threadId', threadId),
    NEWEST_FIRST,
    page,
  );
}

// Returns the writes, for deferWrites, that append the message to its thread.
export function buildMessageWrites(
  database,
  message,
  { readers, answeredSequenceNumber },
) {
  const numberedMessage = {
    ...message,
    sequenceNumber: database.raw('(select last_sequence_number from thread)'),
  };
  return {
    thread: advanceThread(database, message, answeredSequenceNumber),
    newMessage: database('messages').insert(numberedMessage),
    unreadCounts: incrementUnreadCounts(database, numberedMessage, readers),
  };
}
