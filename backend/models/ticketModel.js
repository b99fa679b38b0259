import {
  NO_ASSIGNEE,
  OPEN_TICKET_STATUSES,
  getLongRunnerCutoff,
} from '@domelda/domain';
import { filterByStatuses, filterByValues } from '../database/filters.js';
import { fetchPage } from '../database/pagination.js';
import {
  buildSearchWords,
  filterTicketsBySearch,
} from './ticketSearchModel.js';
import {
  buildTranslatedTextSql,
  buildTranslationsSql,
} from './translationSql.js';
import { filterVisibleTickets } from './visibility.js';

const NEWEST_FIRST = {
  direction: 'desc',
  columns: { 'tickets.number': 'integer' },
};
const LONGEST_IDLE_FIRST = {
  direction: 'asc',
  columns: {
    'tickets.lastActivityAt': 'timestamp',
    'tickets.number': 'integer',
  },
};

const SUMMARY_COLUMNS_SQL = `
  tickets.id, tickets.number, tickets.status, tickets.category, tickets.title,
  tickets.title_lang, tickets.property_id, tickets.unit_id, tickets.reporter_id,
  tickets.assignee_id, tickets.created_at, tickets.last_activity_at,
  (select name from properties where id = tickets.property_id) as property_name,
  (select label from units where id = tickets.unit_id) as unit_label,
  (select display_name from users where id = tickets.assignee_id) as assignee_name,
  ${buildTranslatedTextSql('title', 'tickets.id')} as translated_title,
  (select cast(coalesce(sum(unread_count), 0) as integer)
    from threads join thread_reads on thread_id = threads.id and user_id = :id
    where threads.ticket_id = tickets.id) as unread_count`;

// "Lindenweg 4, 10115 Berlin · 3.1"
export const TICKET_ADDRESS_SQL = `concat_ws(' · ',
  (select street || ', ' || postcode || ' ' || city from properties where id = tickets.property_id),
  (select label from units where id = tickets.unit_id))`;

const DETAIL_COLUMNS_SQL = `
  tickets.org_id, tickets.original_text, tickets.original_lang, tickets.photo_keys,
  tickets.created_by, tickets.resolved_at, tickets.updated_at,
  reporters.display_name as reporter_name, reporters.email as reporter_email,
  reporters.phone as reporter_phone, threads.resident_type as reporter_type,
  threads.id as thread_id, ${TICKET_ADDRESS_SQL} as address,
  ${buildTranslationsSql('title', 'tickets.id')} as title_translations,
  ${buildTranslationsSql('description', 'tickets.id')} as description_translations`;

// The row lock is held until the commit, so ticket numbers have no gaps.
const ALLOCATE_NUMBER_SQL = `
  insert into ticket_counters (org_id, last_number) values (?, 1)
  on conflict (org_id) do update set last_number = ticket_counters.last_number + 1
  returning last_number`;

function selectTicketSummaries(database, user) {
  return database('tickets')
    .select(database.raw(SUMMARY_COLUMNS_SQL, user))
    .modify(filterVisibleTickets, user);
}

export function filterOpenTickets(query) {
  filterByStatuses(query, 'tickets.status', OPEN_TICKET_STATUSES);
}

function filterLongRunners(query, user) {
  query
    .modify(filterOpenTickets)
    .where(
      'tickets.lastActivityAt',
      '<',
      getLongRunnerCutoff(user.longRunnerDays, Date.now()),
    );
}

export function findTicket(database, user, ticketId) {
  return selectTicketSummaries(database, user)
    .select(database.raw(DETAIL_COLUMNS_SQL))
    .leftJoin('users as reporters', 'reporters.id', 'tickets.reporterId')
    .leftJoin('threads', {
      'threads.ticketId': 'tickets.id',
      'threads.residentId': 'tickets.reporterId',
    })
    .where('tickets.id', ticketId)
    .first();
}

export function findTicketPage(database, user, filters) {
  const query = selectTicketSummaries(database, user)
    .modify(filterByStatuses, 'tickets.status', filters.status)
    .modify(filterByValues, {
      'tickets.propertyId': filters.propertyId,
      'tickets.category': filters.category,
      'tickets.assigneeId':
        filters.assigneeId === NO_ASSIGNEE ? null : filters.assigneeId,
    })
    .modify(filterTicketsBySearch, filters.search);
  if (filters.longRunner) {
    return fetchPage(
      query.modify(filterLongRunners, user),
      LONGEST_IDLE_FIRST,
      filters,
    );
  }
  return fetchPage(query, NEWEST_FIRST, filters);
}

// Returns the writes, for deferWrites, that insert the ticket with the next number.
export function buildTicketWrites(database, ticket, reporterName) {
  return {
    counter: database.raw(ALLOCATE_NUMBER_SQL, [ticket.orgId]),
    newTicket: database('tickets').insert({
      ...ticket,
      number: database.raw('(select last_number from counter)'),
      searchText: database.raw(
        "(select '#' || last_number || ' ' || ? from counter)",
        [buildSearchWords({ title: ticket.title, reporterName })],
      ),
      updatedAt: ticket.createdAt,
      lastActivityAt: ticket.createdAt,
    }),
  };
}

export function updateTicketFields(database, ticketId, fields) {
  return database('tickets')
    .where({ id: ticketId })
    .update({ ...fields, updatedAt: new Date() });
}

// Leaves updatedAt unchanged: the reporter sees that field, and must not learn of other threads.
export function recordTicketActivity(database, ticketId) {
  return database('tickets')
    .where({ id: ticketId })
    .update({ lastActivityAt: new Date() });
}
