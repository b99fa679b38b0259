import {
  OPEN_TICKET_STATUSES,
  OPEN_WORK_ORDER_STATUSES,
  getLongRunnerCutoff,
} from '@domelda/domain';
import {
  filterVisibleThreads,
  filterVisibleTickets,
  filterVisibleWorkOrders,
} from './visibility.js';

const COUNT_SQL = 'count(*)::integer as count';

// Tickets are never deleted and their numbers have no gaps, so the last number is
// their total. That spares counting the closed ones, which are most of the table.
const TICKET_COUNTS_SQL = `
  count(*) filter (where status = 'new')::integer as new,
  count(*) filter (where status = 'in_progress')::integer as in_progress,
  count(*) filter (where status = 'waiting_provider')::integer as waiting_provider,
  count(*) filter (where status = 'resolved')::integer as resolved,
  coalesce((select last_number from ticket_counters where org_id = ?), 0) - count(*)::integer as closed,
  count(*) filter (where status <> 'resolved' and assignee_id is null)::integer as unassigned,
  count(*) filter (where status <> 'resolved' and last_activity_at < ?)::integer as long_runner`;

export function countTickets(database, user) {
  const longRunnerCutoff = getLongRunnerCutoff(user.longRunnerDays, Date.now());
  return database('tickets')
    .modify(filterVisibleTickets, user)
    .whereIn('status', [...OPEN_TICKET_STATUSES, 'resolved'])
    .first(database.raw(TICKET_COUNTS_SQL, [user.orgId, longRunnerCutoff]));
}

export function countOpenTicketsByProperty(database, user) {
  const counts = database('tickets')
    .modify(filterVisibleTickets, user)
    .whereIn('status', OPEN_TICKET_STATUSES)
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
  const { count } = await database('threadReads')
    .where({ userId: user.id })
    .where('unreadCount', '>', 0)
    .first(database.raw(COUNT_SQL));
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
