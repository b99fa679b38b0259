import { filterByValues } from '../database/filters.js';
import { fetchPage } from '../database/pagination.js';
import { buildIsoTimestampSql } from '../database/timestampSql.js';
import { LAST_MESSAGE_SQL } from './messageModel.js';
import { PROVIDER_ACCOUNT_LANGUAGE_SQL } from './threadReaderModel.js';
import { filterUnreadRows } from './threadStateModel.js';
import { buildTranslationsSql } from './translationSql.js';
import { filterVisibleThreads } from './visibility.js';

const LATEST_ACTIVITY_FIRST = {
  direction: 'desc',
  columns: { 'threads.lastActivityAt': 'timestamp', 'threads.id': 'uuid' },
};
const LATEST_UNREAD_FIRST = {
  direction: 'desc',
  columns: {
    'threadReads.lastMessageAt': 'timestamp',
    'threadReads.threadId': 'uuid',
  },
};
const LONGEST_WAIT_FIRST = {
  direction: 'asc',
  columns: { 'threads.needsReplySince': 'timestamp', 'threads.id': 'uuid' },
};

const THREAD_COLUMNS_SQL = `
  threads.id, threads.ticket_id, threads.kind, threads.resident_id, threads.resident_type,
  threads.provider_id, threads.subject, threads.subject_lang, threads.last_sequence_number,
  ${buildIsoTimestampSql('threads.last_activity_at')} as last_activity_at,
  ${buildIsoTimestampSql('threads.needs_reply_since')} as needs_reply_since,
  reads.*, tickets.number as ticket_number, tickets.status as ticket_status,
  tickets.title, tickets.title_lang, ${LAST_MESSAGE_SQL} as last_message,
  coalesce(residents.display_name, providers.company_name) as party_name,
  coalesce(residents.language, providers.language) as party_language,
  ${PROVIDER_ACCOUNT_LANGUAGE_SQL} as provider_account_language,
  case when threads.subject is null then ${buildTranslationsSql('title', 'tickets.id')}
    else ${buildTranslationsSql('subject', 'threads.id')} end as subject_translations`;

// In an internal thread the other side is every other manager.
const READS_JOIN_SQL = `cross join lateral (
  select max(read_sequence_number) filter (where user_id = :id) as read_sequence_number,
    max(unread_count) filter (where user_id = :id) as unread_count,
    max(read_sequence_number) filter (where user_id <> :id
      and (user_role <> :role or threads.kind = 'internal')) as recipient_read_sequence_number
  from thread_reads where thread_id = threads.id) as reads`;

function selectThreads(database, user) {
  return database('threads')
    .select(database.raw(THREAD_COLUMNS_SQL, user))
    .join('tickets', 'tickets.id', 'threads.ticketId')
    .leftJoin('users as residents', 'residents.id', 'threads.residentId')
    .leftJoin('providers', 'providers.id', 'threads.providerId')
    .joinRaw(READS_JOIN_SQL, user)
    .modify(filterVisibleThreads, user);
}

function filterUnreadThreads(query, user) {
  query
    .join('threadReads', 'threadReads.threadId', 'threads.id')
    .modify(filterUnreadRows, user)
    .select('threadReads.lastMessageAt', 'threadReads.threadId');
}

export function findThread(database, user, threadId) {
  return selectThreads(database, user).where('threads.id', threadId).first();
}

export async function findThreadPage(
  database,
  user,
  { ticketId, filter, ...page },
) {
  const query = selectThreads(database, user);
  if (ticketId) {
    const items = await query
      .where('threads.ticketId', ticketId)
      .orderBy('threads.lastActivityAt', 'desc', 'last');
    return { items, nextCursor: null };
  }
  if (filter === 'needsReply') {
    return fetchPage(
      query.whereNotNull('threads.needsReplySince'),
      LONGEST_WAIT_FIRST,
      page,
    );
  }
  if (filter === 'unread') {
    return fetchPage(
      query.modify(filterUnreadThreads, user),
      LATEST_UNREAD_FIRST,
      page,
    );
  }
  if (filter === 'assignedToCurrentUser') {
    query.modify(filterByValues, { 'tickets.assigneeId': user.id });
  }
  return fetchPage(
    query.whereNotNull('threads.lastActivityAt'),
    LATEST_ACTIVITY_FIRST,
    page,
  );
}

export async function hasVisibleThread(database, user, conditions) {
  const thread = await database('threads')
    .modify(filterVisibleThreads, user)
    .where(conditions)
    .first('id');
  return Boolean(thread);
}

export function listTicketThreads(database, ticketId) {
  return database('threads').where({ ticketId });
}

export function insertThreads(database, ticket, threads) {
  return database('threads')
    .insert(
      threads.map(thread => ({
        ...thread,
        orgId: ticket.orgId,
        ticketId: ticket.id,
      })),
    )
    .returning('*');
}
