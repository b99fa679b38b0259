// Backoff is exponential, so 12 attempts span about 15 hours.
export const NOTIFICATION_MAX_ATTEMPTS = 12;

// An event is { type, ticketId, actorId } and, by type:
//   ticket_created, long_runner: nothing more
//   message: threadId, messageId
//   status: status
//   assigned: assigneeId
//   work_order: workOrderId, status ('pending' for a new order)
//   reply_overdue: threadId
// The job finds the recipients, so the request pays for one job row only.
export function queueNotification(unitOfWork, event) {
  unitOfWork.jobs.push({
    name: 'dispatchNotification',
    payload: event,
    maxAttempts: NOTIFICATION_MAX_ATTEMPTS,
  });
}
