import { SOCKET_EVENTS } from '@domelda/domain';
import { buildMessageWrites } from '../models/messageModel.js';
import { getTargetLanguages } from '../models/threadReaderModel.js';
import { lockTicketForMessage } from '../models/ticketLockModel.js';
import { recordTicketActivity } from '../models/ticketModel.js';
import { buildMessageEvent } from '../realtime/events.js';
import { requireRecord } from '../utils/HttpError.js';
import { assertAttachmentsUsable } from './attachments.js';
import { detectLanguage } from './languageDetection.js';
import { queueDeliveries } from './notificationDispatch.js';
import { assertTicketNotClosed } from './statusChanges.js';
import { queueFirstTranslations } from './translationQueue.js';
import { buildMessageSource } from './translationSourceBuilders.js';
import { createIdempotently, deferWrites } from './unitOfWork.js';

// Defers its writes. `thread` includes its readers. The caller holds the ticket's
// lock and queues the notification.
export function appendMessage(unitOfWork, author, thread, input) {
  const { database } = unitOfWork;
  const { readers } = thread;
  const text = input.text ?? '';
  const message = {
    id: input.id,
    ticketId: thread.ticketId,
    threadId: thread.id,
    authorId: author.id,
    authorRole: author.role,
    text,
    lang: detectLanguage(text, author),
    photoKeys: input.photoKeys,
    fileKeys: input.fileKeys,
    createdAt: new Date(),
  };
  deferWrites(unitOfWork, {
    ...buildMessageWrites(database, message, {
      readers,
      answeredSequenceNumber: input.answeredSequenceNumber,
    }),
    ticketActivity: recordTicketActivity(database, thread.ticketId),
  });
  queueFirstTranslations(
    unitOfWork,
    [buildMessageSource(message)],
    getTargetLanguages(readers, author.id),
  );
  unitOfWork.events.push(
    buildMessageEvent(SOCKET_EVENTS.messageNew, thread, message.id),
  );
  return message;
}

// Returns false when the message was already stored.
export function postMessage(context, user, threadId, input) {
  const identity = {
    tableName: 'messages',
    id: input.id,
    ownerFields: { authorId: user.id, threadId },
  };
  return createIdempotently(context, identity, async unitOfWork => {
    const thread = requireRecord(
      await lockTicketForMessage(unitOfWork.database, user, threadId),
      'Thread',
    );
    assertTicketNotClosed(thread.ticketStatus);
    await assertAttachmentsUsable(unitOfWork.database, user, input);
    const message = appendMessage(unitOfWork, user, thread, input);
    const event = {
      type: 'message',
      ticketId: thread.ticketId,
      actorId: user.id,
      threadId,
      messageId: message.id,
    };
    queueDeliveries(context, unitOfWork, event, {
      thread,
      message,
      readers: thread.readers,
    });
  });
}
