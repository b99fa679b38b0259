import { MS_PER_DAY } from '@domelda/domain';
import {
  claimLongRunners,
  claimOverdueThreads,
} from '../models/reminderModel.js';
import { buildManagerTicketEvent } from '../realtime/events.js';
import {
  queueNotification,
  queueNotificationJob,
} from './notificationQueue.js';
import { runUnitOfWork } from './unitOfWork.js';

// Keeps a transaction short. After a full batch the job queues itself again.
const BATCH_SIZE = 500;

function countDaysSince(date) {
  return Math.floor((Date.now() - date) / MS_PER_DAY);
}

export function notifyLongRunners(context) {
  return runUnitOfWork(context, async unitOfWork => {
    const tickets = await claimLongRunners(unitOfWork.database, BATCH_SIZE);
    for (const { ticketId, orgId, lastActivityAt } of tickets) {
      queueNotification(unitOfWork, {
        type: 'long_runner',
        ticketId,
        dayCount: countDaysSince(lastActivityAt),
      });
      unitOfWork.events.push(buildManagerTicketEvent({ id: ticketId, orgId }));
    }
    if (tickets.length === BATCH_SIZE) {
      queueNotificationJob(unitOfWork, 'notifyLongRunners', {});
    }
  });
}

export function notifyOverdueReplies(context) {
  return runUnitOfWork(context, async unitOfWork => {
    const threads = await claimOverdueThreads(unitOfWork.database, BATCH_SIZE);
    for (const { ticketId, threadId, needsReplySince } of threads) {
      queueNotification(unitOfWork, {
        type: 'reply_overdue',
        ticketId,
        threadId,
        dayCount: countDaysSince(needsReplySince),
      });
    }
    if (threads.length === BATCH_SIZE) {
      queueNotificationJob(unitOfWork, 'notifyOverdueReplies', {});
    }
  });
}
