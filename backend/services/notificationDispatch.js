import { insertPendingMessageEmails } from '../models/messageEmailModel.js';
import {
  findEventMessage,
  findEventThread,
} from '../models/notificationModel.js';
import { listThreadReaders } from '../models/threadReaderModel.js';
import { queueNotificationJob } from './notificationQueue.js';
import { selectRecipients } from './notificationRecipients.js';
import { deferWrites, runUnitOfWork } from './unitOfWork.js';

function queueUserDeliveries({ config, pushSender }, unitOfWork, payload) {
  // The server has no pushSender until a push vendor is added.
  if (pushSender) {
    queueNotificationJob(unitOfWork, 'sendPush', payload);
  }
  if (payload.event.type === 'message') {
    queueNotificationJob(
      unitOfWork,
      'sendUnreadMessagesEmail',
      payload,
      config.emailDelaySeconds,
    );
  } else {
    queueNotificationJob(unitOfWork, 'sendEventEmail', payload);
  }
}

// Queues one job per recipient and channel, so each one is retried on its own.
// `records` is the event's { thread, message, readers }.
export function queueDeliveries(context, unitOfWork, event, records) {
  const recipients = selectRecipients(event, records);
  const userIds = recipients.map(({ userId }) => userId).filter(Boolean);
  if (recipients.some(({ userId }) => userId === null)) {
    queueNotificationJob(unitOfWork, 'sendProviderEmail', {
      event,
      providerId: records.thread.providerId,
    });
  }
  for (const userId of userIds) {
    queueUserDeliveries(context, unitOfWork, { event, userId });
  }
  if (event.type === 'message') {
    deferWrites(unitOfWork, {
      newPendingEmails: insertPendingMessageEmails(
        unitOfWork.database,
        event,
        userIds,
      ),
    });
  }
}

// postMessage queues its deliveries itself, but a message event that release 1.0.0
// queued can still arrive here.
export async function dispatchNotification(context, event) {
  const thread = await findEventThread(context.database, event);
  const readers = await listThreadReaders(context.database, thread);
  const message = await findEventMessage(context.database, event);
  await runUnitOfWork(context, unitOfWork =>
    queueDeliveries(context, unitOfWork, event, { thread, message, readers }),
  );
}
