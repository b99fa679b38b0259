import { SOCKET_EVENTS } from '@domelda/domain';
import { buildProviderEmail } from '../emails/notificationEmails.js';
import {
  findEventThread,
  updateEmailFailed,
} from '../models/notificationModel.js';
import {
  findProviderRecipient,
  findUserRecipient,
} from '../models/notificationRecipientModel.js';
import { buildMessageEvent, buildWorkOrderEvent } from '../realtime/events.js';
import { listEmailAttachments } from './attachments.js';
import { loadNotification } from './notificationContent.js';
import { deliverWhenTranslated } from './notificationTranslation.js';
import { runUnitOfWork } from './unitOfWork.js';

function getAttachmentKeys({ event, entries, ticketPhotoKeys }) {
  const isNewWorkOrder = event.status === 'pending';
  return isNewWorkOrder
    ? ticketPhotoKeys
    : entries.flatMap(({ photoKeys, fileKeys }) => [...photoKeys, ...fileKeys]);
}

// Sets the flag on the work order and the message that the e-mail holds.
function recordEmailResult(
  context,
  { event, entries, workOrder },
  { emailFailed },
) {
  return runUnitOfWork(context, async ({ database, events }) => {
    const updateFlag = (tableName, id) =>
      updateEmailFailed(database, tableName, id, emailFailed);
    if (workOrder && (await updateFlag('workOrders', workOrder.id))) {
      events.push(buildWorkOrderEvent(workOrder));
    }
    for (const { sourceId: messageId } of entries) {
      if (await updateFlag('messages', messageId)) {
        const thread = await findEventThread(database, event);
        events.push(
          buildMessageEvent(SOCKET_EVENTS.messageUpdated, thread, messageId),
        );
      }
    }
  });
}

async function deliverProviderEmail(context, recipient, notification) {
  const manager = await findUserRecipient(
    context.database,
    notification.event.actorId,
  );
  const replyTo = manager && {
    name: manager.displayName,
    address: manager.email,
  };
  const email = {
    to: recipient.email,
    replyTo,
    attachments: await listEmailAttachments(
      context,
      getAttachmentKeys(notification),
    ),
    ...buildProviderEmail(notification, replyTo),
  };
  try {
    await context.mailer.sendEmail(email);
  } catch (error) {
    await recordEmailResult(context, notification, { emailFailed: true });
    throw error;
  }
  await recordEmailResult(context, notification, { emailFailed: false });
}

// For a provider without an account, whose only copy of the thread is its e-mail.
export async function sendProviderEmail(context, { event, providerId }, job) {
  const { database } = context;
  const recipient = await findProviderRecipient(database, providerId);
  const notification = await loadNotification(database, event, recipient);
  await deliverWhenTranslated(context, job, notification, translated =>
    deliverProviderEmail(context, recipient, translated),
  );
}
