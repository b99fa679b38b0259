import { insertHistoryEvent } from '../models/historyModel.js';
import {
  recordTicketActivity,
  updateTicketFields,
} from '../models/ticketModel.js';
import { updateWorkOrderFields } from '../models/workOrderModel.js';
import { buildTicketEvent, buildWorkOrderEvent } from '../realtime/events.js';
import { HttpError } from '../utils/HttpError.js';
import { queueNotification } from './notificationQueue.js';

export function assertTicketNotClosed(ticketStatus) {
  if (ticketStatus === 'closed') {
    throw new HttpError('ticket_closed', 'The ticket is closed and read-only');
  }
}

export function assertTransitionAllowed(from, to, allowedStatuses) {
  if (!allowedStatuses.includes(to)) {
    throw new HttpError(
      'invalid_transition',
      `status cannot change from ${from} to ${to}`,
    );
  }
}

// The two functions below are the only writers of a status. The caller holds
// the ticket's lock and has checked the transition.

export async function applyTicketStatus(unitOfWork, actor, ticket, status) {
  const { database } = unitOfWork;
  const now = new Date();
  const resolvedAtByStatus = { resolved: now, closed: ticket.resolvedAt };
  const change = { type: 'status', ticketId: ticket.id, actorId: actor.id };

  await updateTicketFields(database, ticket.id, {
    status,
    lastActivityAt: now,
    resolvedAt: resolvedAtByStatus[status] ?? null,
  });
  await insertHistoryEvent(database, {
    ...change,
    from: ticket.status,
    to: status,
  });
  queueNotification(unitOfWork, { ...change, status });
  unitOfWork.events.push(buildTicketEvent(ticket));
}

export async function applyWorkOrderStatus(
  unitOfWork,
  actor,
  workOrder,
  status,
) {
  const { database } = unitOfWork;
  const change = {
    ticketId: workOrder.ticketId,
    workOrderId: workOrder.id,
    actorId: actor.id,
  };

  await updateWorkOrderFields(database, workOrder.id, { status });
  await recordTicketActivity(database, workOrder.ticketId);
  await insertHistoryEvent(database, {
    ...change,
    type: 'provider_update',
    from: workOrder.status,
    to: status,
  });
  queueNotification(unitOfWork, { ...change, type: 'work_order', status });
  unitOfWork.events.push(buildWorkOrderEvent(workOrder));
}
