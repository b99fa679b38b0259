import { insertHistoryEvent } from '../models/historyModel.js';
import { lockReferencedRow } from '../models/referenceModel.js';
import { lockOpenTicketsOfAssignee } from '../models/ticketLockModel.js';
import { updateTicketFields } from '../models/ticketModel.js';
import { buildTicketEvent } from '../realtime/events.js';
import { requireReference } from '../utils/HttpError.js';
import { queueNotification } from './notificationQueue.js';

function lockActiveManager(database, orgId, userId) {
  return lockReferencedRow(database, 'users', {
    id: userId,
    orgId,
    role: 'manager',
    active: true,
  });
}

// The caller holds the ticket's lock. A null assigneeId unassigns the ticket.
export async function assignTicket(unitOfWork, actor, ticket, assigneeId) {
  const { database } = unitOfWork;
  const change = { type: 'assigned', ticketId: ticket.id, actorId: actor.id };
  if (assigneeId) {
    requireReference(
      await lockActiveManager(database, ticket.orgId, assigneeId),
      'assigneeId',
    );
    queueNotification(unitOfWork, { ...change, assigneeId });
  }
  await updateTicketFields(database, ticket.id, { assigneeId });
  await insertHistoryEvent(database, {
    ...change,
    from: ticket.assigneeId,
    to: assigneeId,
  });
  unitOfWork.events.push(buildTicketEvent(ticket));
}

export async function unassignOpenTickets(unitOfWork, actor, assigneeId) {
  for (const ticket of await lockOpenTicketsOfAssignee(
    unitOfWork.database,
    assigneeId,
  )) {
    await assignTicket(unitOfWork, actor, ticket, null);
  }
}

// For a reopened ticket whose assignee was deactivated while it was resolved.
export async function removeInactiveAssignee(unitOfWork, actor, ticket) {
  if (
    ticket.assigneeId &&
    !(await lockActiveManager(
      unitOfWork.database,
      ticket.orgId,
      ticket.assigneeId,
    ))
  ) {
    await assignTicket(unitOfWork, actor, ticket, null);
  }
}
