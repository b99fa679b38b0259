import { fetchPage } from '../database/pagination.js';

const NEWEST_FIRST = {
  direction: 'desc',
  columns: { 'historyEvents.sequenceNumber': 'integer' },
};
const REPORTER_EVENT_TYPES = ['created', 'status', 'assigned'];

const ASSIGNEE_NAME_SQL = `case history_events.type when 'assigned' then
  (select display_name from users where id = history_events."to"::uuid) end as assignee_name`;

export function insertHistoryEvent(database, historyEvent) {
  return database('historyEvents').insert(historyEvent);
}

// The caller has checked that the user can see the ticket.
export function findHistoryPage(database, user, ticketId, page) {
  const query = database('historyEvents')
    .join('users as actors', 'actors.id', 'historyEvents.actorId')
    .leftJoin('workOrders', 'workOrders.id', 'historyEvents.workOrderId')
    .leftJoin('providers', 'providers.id', 'workOrders.providerId')
    .where('historyEvents.ticketId', ticketId)
    .select(
      'historyEvents.*',
      'actors.displayName as actorName',
      'actors.role as actorRole',
      'workOrders.kind as workOrderKind',
      'providers.companyName as providerName',
      database.raw(ASSIGNEE_NAME_SQL),
    );
  if (user.role !== 'manager') {
    query.whereIn('historyEvents.type', REPORTER_EVENT_TYPES);
  }
  return fetchPage(query, NEWEST_FIRST, page);
}
