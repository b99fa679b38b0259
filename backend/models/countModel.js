import { OPEN_WORK_ORDER_STATUSES, getLongRunnerCutoff } from '@domelda/domain';
import { filterUnreadRows } from './threadStateModel.js';
import { filterOpenTickets } from './ticketModel.js';
import {
  filterVisibleThreads,
  filterVisibleTickets,
  filterVisibleWorkOrders,
} from './visibility.js';

const COUNT_SQL = 'count(*)::integer as count';

// The app's badge shows "99+", and a manager's backlog can be most of the table.
const MAX_UNREAD_THREAD_COUNT = 100;

// Tickets are never deleted and their numbers have no gaps, so the last number is
// their total. That spares counting the closed ones, which are most of the table.
const TICKET_COUNTS_SQL = `
  count(*)::integer as open,
  count(*) filter (where status = 'new')::integer as new,
  count(*) filter (where status = 'in_progress')::integer as in_progress,
  count(*) filter (where status = 'waiting_provider')::integer as waiting_provider,
  count(*) filter (where assignee_id is null)::integer as unassigned,
  count(*) filter (where last_activity_at < ?)::integer as long_runner,
  (select count(*)::integer from tickets where org_id = ? and status = 'resolved') as resolved,
  coalesce((select last_number from ticket_counters where org_id = ?), 0) as total`;

export async function countTickets(database, user) {
  const longRunnerCutoff = getLongRunnerCutoff(user.longRunnerDays, Date.now());
  const { total, open, ...counts } = await database('tickets')
    .modify(filterVisibleTickets, user)
    .modify(filterOpenTickets)
    .first(
      database.raw(TICKET_COUNTS_SQL, [
        longRunnerCutoff,
        user.orgId,
        user.orgId,
      ]),
    );
  return { ...counts, closed: total - open - counts.resolved };
}

export function countOpenTicketsByProperty(database, user) {
  const counts = database('tickets')
    .modify(filterVisibleTickets, user)
    .modify(filterOpenTickets)
    .groupBy('propertyId')
    .select('propertyId', database.raw(COUNT_SQL));
  return database(counts.as('counts'))
    .join('properties', 'properties.id', 'counts.propertyId')
    .orderBy([{ column: 'count', order: 'desc' }, 'properties.sortKey'])
    .select('propertyId', 'properties.name as propertyName', 'count');
}

export async function countThreadsNeedingReply(database, user) {
  const { count } = await database('threads')
    .modify(filterVisibleThreads, user)
    .whereNotNull('needsReplySince')
    .first(database.raw(COUNT_SQL));
  return count;
}

export async function countUnreadThreads(database, user) {
  const unreadThreads = database('threadReads')
    .modify(filterUnreadRows, user)
    // The order selects the index; without it, PostgreSQL may scan the table.
    .orderBy('lastMessageAt')
    .limit(MAX_UNREAD_THREAD_COUNT)
    .select('threadId');
  const { count } = await database(unreadThreads.as('unreadThreads')).first(
    database.raw(COUNT_SQL),
  );
  return count;
}

export async function countOpenWorkOrdersByStatus(database, user) {
  const rows = await database('workOrders')
    .modify(filterVisibleWorkOrders, user)
    .whereIn('status', OPEN_WORK_ORDER_STATUSES)
    .groupBy('status')
    .select('status', database.raw(COUNT_SQL));
  return {
    pending: 0,
    accepted: 0,
    ...Object.fromEntries(rows.map(({ status, count }) => [status, count])),
  };
}
