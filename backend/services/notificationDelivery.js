import { buildUserEmail } from '../emails/notificationEmails.js';
import { buildPush } from '../emails/notificationPush.js';
import {
  claimMessageBatch,
  deleteMessageBatch,
} from '../models/messageEmailModel.js';
import {
  findUserRecipient,
  listPushTokens,
} from '../models/notificationRecipientModel.js';
import { loadNotification } from './notificationContent.js';
import { deliverWhenTranslated } from './notificationTranslation.js';

// Each job reads its recipient when it runs, so a delayed or retried delivery
// follows a deactivation, a toggle and a corrected address.

export async function sendPush(context, { event, userId }, job) {
  const { database, logger, pushSender } = context;
  const recipient = await findUserRecipient(database, userId);
  const pushTokens = await listPushTokens(database, userId);
  if (!recipient?.notifyByPush || pushTokens.length === 0) {
    return;
  }
  const notification = await loadNotification(database, event, recipient);
  await deliverWhenTranslated(context, job, notification, async translated => {
    const { title, body, link } = buildPush(translated);
    for (const { token } of pushTokens) {
      try {
        await pushSender.send(token, title, body, link);
      } catch (error) {
        logger.warn({ error, userId }, 'A push failed and was dropped');
      }
    }
  });
}

function sendUserEmail({ config, mailer }, recipient, notification) {
  return mailer.sendEmail({
    to: recipient.email,
    ...buildUserEmail(notification, config.publicUrl),
  });
}

export async function sendEventEmail(context, { event, userId }, job) {
  const { database } = context;
  const recipient = await findUserRecipient(database, userId);
  if (!recipient?.notifyByEmail) {
    return;
  }
  const notification = await loadNotification(database, event, recipient);
  await deliverWhenTranslated(context, job, notification, translated =>
    sendUserEmail(context, recipient, translated),
  );
}

// Runs emailDelaySeconds after each message. The job of the oldest unread
// message also sends those that followed it, whose own jobs then find nothing.
export async function sendUnreadMessagesEmail(context, { event, userId }, job) {
  const { database } = context;
  const batch = { userId, threadId: event.threadId, batchId: event.messageId };
  const messageIds = await claimMessageBatch(database, batch);
  if (messageIds.length === 0) {
    return;
  }
  const recipient = await findUserRecipient(database, userId);
  if (!recipient?.notifyByEmail) {
    await deleteMessageBatch(database, batch);
    return;
  }
  const notification = await loadNotification(
    database,
    event,
    recipient,
    messageIds,
  );
  await deliverWhenTranslated(context, job, notification, async translated => {
    await sendUserEmail(context, recipient, translated);
    await deleteMessageBatch(database, batch);
  });
}
