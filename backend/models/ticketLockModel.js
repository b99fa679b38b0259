import { OPEN_TICKET_STATUSES } from '@domelda/domain';
import { THREAD_READERS_SQL } from './threadReaderModel.js';
import {
  filterVisibleThreads,
  filterVisibleTickets,
  filterVisibleWorkOrders,
} from './visibility.js';

// Every change to a ticket, its threads or its work orders locks the ticket's
// row first, so such changes are serial. Each function returns undefined when
// the user cannot see the record.

function selectLockedTickets(database) {
  return database('tickets').forNoKeyUpdate('tickets');
}

export function lockTicket(database, user, ticketId) {
  return selectLockedTickets(database)
    .modify(filterVisibleTickets, user)
    .where({ id: ticketId })
    .first();
}

// Returns the thread's immutable fields and its ticket's status. Its other
// fields could be stale, because the statement may have waited for the lock.
export function lockTicketOfThread(database, user, threadId) {
  return selectLockedTickets(database)
    .join('threads', 'threads.ticketId', 'tickets.id')
    .modify(filterVisibleThreads, user)
    .where('threads.id', threadId)
    .first(
      'threads.id',
      'threads.orgId',
      'threads.ticketId',
      'threads.kind',
      'threads.residentId',
      'threads.providerId',
      'tickets.status as ticketStatus',
    );
}

// Also returns who gets a new message: the thread's readers and the ticket's assigneeId.
export function lockTicketForMessage(database, user, threadId) {
  return lockTicketOfThread(database, user, threadId).select(
    'tickets.assigneeId',
    database.raw(`${THREAD_READERS_SQL} as readers`),
  );
}

export function lockTicketOfWorkOrder(database, user, workOrderId) {
  return selectLockedTickets(database)
    .join('workOrders', 'workOrders.ticketId', 'tickets.id')
    .modify(filterVisibleWorkOrders, user)
    .where('workOrders.id', workOrderId)
    .first('tickets.*');
}

export function lockOpenTicketsOfAssignee(database, assigneeId) {
  return selectLockedTickets(database)
    .where({ assigneeId })
    .whereIn('status', OPEN_TICKET_STATUSES)
    .orderBy('number');
}
