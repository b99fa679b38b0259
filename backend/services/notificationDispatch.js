import { insertPendingMessageEmails } from '../models/messageEmailModel.js';
import {
  findEventMessage,
  findEventThread,
} from '../models/notificationModel.js';
import { listThreadReaders } from '../models/threadReaderModel.js';
import { queueNotificationJob } from './notificationQueue.js';
import { selectRecipients } from './notificationRecipients.js';
import { runUnitOfWork } from './unitOfWork.js';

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
export async function dispatchNotification(context, event) {
  const thread = await findEventThread(context.database, event);
  const readers = await listThreadReaders(context.database, thread);
  const message = await findEventMessage(context.database, event);
  const recipients = selectRecipients(event, { thread, message, readers });
  const userIds = recipients.map(({ userId }) => userId).filter(Boolean);

  await runUnitOfWork(context, async unitOfWork => {
    if (recipients.some(({ userId }) => userId === null)) {
      queueNotificationJob(unitOfWork, 'sendProviderEmail', {
        event,
        providerId: thread.providerId,
      });
    }
    for (const userId of userIds) {
      queueUserDeliveries(context, unitOfWork, { event, userId });
    }
    if (event.type === 'message') {
      await insertPendingMessageEmails(unitOfWork.database, event, userIds);
    }
  });
}
