// Backoff is exponential, so 12 attempts span about 16 hours.
const MAX_ATTEMPTS = 12;

export function queueNotificationJob(unitOfWork, name, payload, delaySeconds) {
  unitOfWork.jobs.push({
    name,
    payload,
    delaySeconds,
    maxAttempts: MAX_ATTEMPTS,
  });
}

// An event is { type, ticketId, actorId? } and, by type:
//   ticket_created: nothing more
//   message: threadId, messageId
//   status: status
//   assigned: assigneeId
//   work_order: workOrderId, status ('pending' for a new order)
//   long_runner: dayCount
//   reply_overdue: threadId, dayCount
// The job finds the recipients, so the request pays for one job row only. A caller
// that already has the thread's readers calls queueDeliveries instead.
export function queueNotification(unitOfWork, event) {
  queueNotificationJob(unitOfWork, 'dispatchNotification', event);
}
