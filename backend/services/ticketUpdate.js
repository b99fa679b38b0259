import {
  REOPEN_WINDOW_DAYS,
  canRoleSetTicketStatus,
  getAllowedTicketStatuses,
  getFinalWorkOrderStatus,
  isReopenWindowExpired,
} from '@domelda/domain';
import { listTicketThreads } from '../models/threadModel.js';
import { listTitleLanguages } from '../models/threadReaderModel.js';
import { clearNeedsReply } from '../models/threadStateModel.js';
import { lockTicket } from '../models/ticketLockModel.js';
import { updateTicketFields } from '../models/ticketModel.js';
import { refreshTicketSearchText } from '../models/ticketSearchModel.js';
import { deleteTranslations } from '../models/translationModel.js';
import {
  listOpenWorkOrders,
  listTicketWorkOrders,
} from '../models/workOrderModel.js';
import {
  buildInboxEvent,
  buildTicketEvent,
  buildWorkOrderEvent,
} from '../realtime/events.js';
import { HttpError, requireRecord } from '../utils/HttpError.js';
import { detectLanguage } from './languageDetection.js';
import {
  applyTicketStatus,
  applyWorkOrderStatus,
  assertTicketNotClosed,
  assertTransitionAllowed,
} from './statusChanges.js';
import { assignTicket, removeInactiveAssignee } from './ticketAssignment.js';
import { queueTranslations } from './translationQueue.js';
import { buildTitleSource } from './translationSourceBuilders.js';
import { runUnitOfWork } from './unitOfWork.js';

function assertChangesAllowed(user, ticket, { status, expectedStatus }) {
  if (status && !canRoleSetTicketStatus(user.role, status)) {
    throw new HttpError(
      'forbidden',
      `status ${status} requires the role manager`,
    );
  }
  if (expectedStatus && expectedStatus !== ticket.status) {
    throw new HttpError(
      'status_changed',
      `status is ${ticket.status}, but expectedStatus is ${expectedStatus}`,
    );
  }
  assertTicketNotClosed(ticket.status);
  if (status && isReopenWindowExpired(ticket, user.role, Date.now())) {
    throw new HttpError(
      'reopen_window_expired',
      `resolvedAt is more than ${REOPEN_WINDOW_DAYS} days ago`,
    );
  }
  if (status) {
    assertTransitionAllowed(
      ticket.status,
      status,
      getAllowedTicketStatuses(ticket, user.role, Date.now()),
    );
  }
}

async function changeStatus(unitOfWork, user, ticket, status) {
  const { database } = unitOfWork;
  await applyTicketStatus(unitOfWork, user, ticket, status);
  if (status === 'resolved' || status === 'closed') {
    for (const workOrder of await listOpenWorkOrders(database, ticket.id)) {
      await applyWorkOrderStatus(
        unitOfWork,
        user,
        workOrder,
        getFinalWorkOrderStatus(workOrder, status),
      );
    }
  }
  if (status === 'closed') {
    await clearNeedsReply(database, ticket.id);
    const threads = await listTicketThreads(database, ticket.id);
    const otherThreads = threads.filter(
      thread => thread.providerId || thread.subject,
    );
    unitOfWork.events.push(...otherThreads.map(buildInboxEvent));
  }
}

async function correctTitle(unitOfWork, user, ticket, title) {
  const { database } = unitOfWork;
  const titleFields = { title, titleLang: detectLanguage(title, user) };
  await updateTicketFields(database, ticket.id, titleFields);
  await deleteTranslations(database, 'title', ticket.id);
  await refreshTicketSearchText(database, { 'tickets.id': ticket.id });
  await queueTranslations(
    unitOfWork,
    [buildTitleSource({ ...ticket, ...titleFields })],
    await listTitleLanguages(database, ticket),
  );
  const workOrders = await listTicketWorkOrders(database, ticket.id);
  unitOfWork.events.push(
    buildTicketEvent(ticket),
    ...workOrders.map(buildWorkOrderEvent),
  );
}

export function changeTicket(context, user, ticketId, changes) {
  const { status, assigneeId, title, category } = changes;
  return runUnitOfWork(context, async unitOfWork => {
    const ticket = requireRecord(
      await lockTicket(unitOfWork.database, user, ticketId),
      'Ticket',
    );
    assertChangesAllowed(user, ticket, changes);

    if (status) {
      await changeStatus(unitOfWork, user, ticket, status);
    }
    if (assigneeId !== undefined && assigneeId !== ticket.assigneeId) {
      await assignTicket(unitOfWork, user, ticket, assigneeId);
    } else if (ticket.status === 'resolved' && status === 'in_progress') {
      await removeInactiveAssignee(unitOfWork, user, ticket);
    }
    if (title && title !== ticket.title) {
      await correctTitle(unitOfWork, user, ticket, title);
    }
    if (category) {
      await updateTicketFields(unitOfWork.database, ticketId, { category });
      unitOfWork.events.push(buildTicketEvent(ticket));
    }
  });
}
