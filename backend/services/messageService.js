import { SOCKET_EVENTS } from '@domelda/domain';
import { runAsOneStatement } from '../database/runAsOneStatement.js';
import { insertMessage } from '../models/messageModel.js';
import {
  getTargetLanguages,
  listThreadReaders,
} from '../models/threadReaderModel.js';
import {
  allocateSequenceNumber,
  incrementUnreadCounts,
  markThreadAnswered,
} from '../models/threadStateModel.js';
import { lockTicketOfThread } from '../models/ticketLockModel.js';
import { recordTicketActivity } from '../models/ticketModel.js';
import { buildMessageEvent } from '../realtime/events.js';
import { requireRecord } from '../utils/HttpError.js';
import { assertAttachmentsUsable } from './attachments.js';
import { detectLanguage } from './languageDetection.js';
import { queueNotification } from './notificationQueue.js';
import { assertTicketNotClosed } from './statusChanges.js';
import { queueTranslations } from './translationQueue.js';
import { buildMessageSource } from './translationSourceBuilders.js';
import { createIdempotently } from './unitOfWork.js';

// The caller holds the ticket's lock and queues the notification.
export async function appendMessage(unitOfWork, author, thread, input) {
  const { database } = unitOfWork;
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
  message.sequenceNumber = await allocateSequenceNumber(database, message);
  const readers = await listThreadReaders(database, thread);
  const writes = [
    insertMessage(database, message),
    recordTicketActivity(database, thread.ticketId),
    incrementUnreadCounts(database, message, readers),
  ];
  if (author.role === 'manager') {
    const answeredSequenceNumber =
      input.answeredSequenceNumber ?? message.sequenceNumber;
    writes.push(
      markThreadAnswered(database, thread.id, answeredSequenceNumber),
    );
  }
  await runAsOneStatement(database, writes);

  await queueTranslations(
    unitOfWork,
    [buildMessageSource(message)],
    getTargetLanguages(readers, author.id),
  );
  unitOfWork.events.push(
    buildMessageEvent(SOCKET_EVENTS.messageNew, thread, message.id),
  );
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
      await lockTicketOfThread(unitOfWork.database, user, threadId),
      'Thread',
    );
    assertTicketNotClosed(thread.ticketStatus);
    await assertAttachmentsUsable(unitOfWork.database, user, input);
    await appendMessage(unitOfWork, user, thread, input);
    queueNotification(unitOfWork, {
      type: 'message',
      ticketId: thread.ticketId,
      actorId: user.id,
      threadId,
      messageId: input.id,
    });
  });
}
