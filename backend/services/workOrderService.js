import { randomUUID } from 'node:crypto';
import {
  canRoleSetWorkOrderStatus,
  getAllowedWorkOrderStatuses,
} from '@domelda/domain';
import { insertHistoryEvent } from '../models/historyModel.js';
import { lockReferencedRow } from '../models/referenceModel.js';
import { insertThreads, listTicketThreads } from '../models/threadModel.js';
import {
  listThreadReaders,
  listTitleLanguages,
} from '../models/threadReaderModel.js';
import { getReadSequenceNumber } from '../models/threadStateModel.js';
import {
  lockTicket,
  lockTicketOfWorkOrder,
} from '../models/ticketLockModel.js';
import { recordTicketActivity } from '../models/ticketModel.js';
import {
  findWorkOrder,
  insertWorkOrder,
  listOpenWorkOrders,
  updateWorkOrderFields,
} from '../models/workOrderModel.js';
import {
  buildManagerTicketEvent,
  buildWorkOrderEvent,
} from '../realtime/events.js';
import {
  HttpError,
  requireRecord,
  requireReference,
} from '../utils/HttpError.js';
import { appendMessage } from './messageService.js';
import { queueNotification } from './notificationQueue.js';
import {
  applyTicketStatus,
  applyWorkOrderStatus,
  assertTicketNotClosed,
  assertTransitionAllowed,
} from './statusChanges.js';
import { queueTranslations } from './translationQueue.js';
import { buildTitleSource } from './translationSourceBuilders.js';
import {
  createIdempotently,
  flushWrites,
  runUnitOfWork,
} from './unitOfWork.js';

async function findOrCreateProviderThread(database, ticket, providerId) {
  const threads = await listTicketThreads(database, ticket.id);
  const existingThread = threads.find(
    thread => thread.providerId === providerId,
  );
  if (existingThread) {
    return existingThread;
  }
  const [thread] = await insertThreads(database, ticket, [
    { kind: 'provider', providerId, lastActivityAt: new Date() },
  ]);
  return thread;
}

// Stores a note or decline reason as a message and returns its id. From a
// manager, it answers only the messages that this manager has read.
async function appendWorkOrderMessage(unitOfWork, author, thread, text) {
  const id = randomUUID();
  const answeredSequenceNumber = await getReadSequenceNumber(
    unitOfWork.database,
    thread.id,
    author.id,
  );
  const readers = await listThreadReaders(unitOfWork.database, thread);
  appendMessage(
    unitOfWork,
    author,
    { ...thread, readers },
    { id, text, answeredSequenceNumber },
  );
  // The work order's foreign key needs the message.
  await flushWrites(unitOfWork);
  return id;
}

async function completeEnquiries(
  unitOfWork,
  manager,
  { ticketId, providerId },
) {
  for (const workOrder of await listOpenWorkOrders(
    unitOfWork.database,
    ticketId,
  )) {
    if (workOrder.kind === 'enquiry' && workOrder.providerId === providerId) {
      await applyWorkOrderStatus(unitOfWork, manager, workOrder, 'done');
    }
  }
}

async function lockForwardableTicket(
  database,
  manager,
  { ticketId, providerId },
) {
  const ticket = requireReference(
    await lockTicket(database, manager, ticketId),
    'ticketId',
  );
  const provider = await lockReferencedRow(database, 'providers', {
    id: providerId,
    orgId: manager.orgId,
    active: true,
    archivedAt: null,
  });
  requireReference(provider, 'providerId');
  assertTicketNotClosed(ticket.status);
  if (ticket.status === 'resolved') {
    throw new HttpError(
      'ticket_resolved',
      'A resolved ticket takes no work order',
    );
  }
  return ticket;
}

async function storeWorkOrder(unitOfWork, manager, { note, ...input }) {
  const { database } = unitOfWork;
  const ticket = await lockForwardableTicket(database, manager, input);
  const thread = await findOrCreateProviderThread(
    database,
    ticket,
    input.providerId,
  );
  if (input.kind === 'order') {
    await completeEnquiries(unitOfWork, manager, input);
  }

  const noteMessageId = note
    ? await appendWorkOrderMessage(unitOfWork, manager, thread, note)
    : null;
  const workOrder = {
    ...input,
    orgId: manager.orgId,
    threadId: thread.id,
    createdBy: manager.id,
    noteMessageId,
  };
  const change = {
    ticketId: ticket.id,
    workOrderId: workOrder.id,
    actorId: manager.id,
  };
  await insertWorkOrder(database, workOrder);
  await recordTicketActivity(database, ticket.id);
  await insertHistoryEvent(database, {
    ...change,
    type: 'forwarded',
    to: input.providerId,
  });
  if (ticket.status !== 'waiting_provider') {
    await applyTicketStatus(unitOfWork, manager, ticket, 'waiting_provider');
  }

  await queueTranslations(
    unitOfWork,
    [buildTitleSource(ticket)],
    await listTitleLanguages(database, ticket),
  );
  queueNotification(unitOfWork, {
    ...change,
    type: 'work_order',
    status: 'pending',
  });
  unitOfWork.events.push(
    buildWorkOrderEvent(workOrder),
    buildManagerTicketEvent(ticket),
  );
}

// Returns false when the work order was already stored.
export function forwardTicket(context, manager, input) {
  const identity = {
    tableName: 'workOrders',
    id: input.id,
    ownerFields: { createdBy: manager.id },
  };
  return createIdempotently(context, identity, unitOfWork =>
    storeWorkOrder(unitOfWork, manager, input),
  );
}

export function changeWorkOrderStatus(
  context,
  user,
  workOrderId,
  { status, declineReason },
) {
  return runUnitOfWork(context, async unitOfWork => {
    const { database } = unitOfWork;
    const ticket = requireRecord(
      await lockTicketOfWorkOrder(database, user, workOrderId),
      'Work order',
    );
    if (!canRoleSetWorkOrderStatus(user.role, status)) {
      throw new HttpError(
        'forbidden',
        `The role ${user.role} cannot set status ${status}`,
      );
    }
    const workOrder = await findWorkOrder(database, user, workOrderId);
    assertTransitionAllowed(
      workOrder.status,
      status,
      getAllowedWorkOrderStatuses(workOrder, user.role),
    );

    if (status === 'declined') {
      const thread = await findOrCreateProviderThread(
        database,
        ticket,
        workOrder.providerId,
      );
      const declineMessageId = await appendWorkOrderMessage(
        unitOfWork,
        user,
        thread,
        declineReason,
      );
      await updateWorkOrderFields(database, workOrderId, { declineMessageId });
    }
    await applyWorkOrderStatus(unitOfWork, user, workOrder, status);

    const openWorkOrders = await listOpenWorkOrders(database, ticket.id);
    if (openWorkOrders.length === 0 && ticket.status === 'waiting_provider') {
      await applyTicketStatus(unitOfWork, user, ticket, 'in_progress');
    }
  });
}
