import { fetchPage } from '../database/pagination.js';
import { buildTranslationsSql } from './translationSql.js';
import { filterVisibleThreads } from './visibility.js';

const NEWEST_FIRST = {
  direction: 'desc',
  columns: { 'messages.sequenceNumber': 'integer' },
};

const MESSAGE_COLUMNS_SQL = `
  messages.*, (select display_name from users where id = messages.author_id) as author_name,
  ${buildTranslationsSql('message', 'messages.id')} as translations,
  (select json_agg(json_build_object('key', key, 'fileName', file_name, 'sizeBytes', size_bytes)
      order by array_position(messages.file_keys, key))
    from media where key = any(messages.file_keys)) as files`;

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

export function listLastMessages(database, user, threadIds) {
  return selectMessages(database, user)
    .whereRaw('threads.id = any(?)', [threadIds])
    .whereColumn('messages.sequenceNumber', 'threads.lastSequenceNumber');
}

export function insertMessage(database, message) {
  return database('messages').insert(message);
}
