import { findMessage } from '../models/messageModel.js';
import { findThread } from '../models/threadModel.js';
import {
  getTargetLanguages,
  listThreadReaders,
} from '../models/threadReaderModel.js';
import { lockTicketOfThread } from '../models/ticketLockModel.js';
import {
  deleteTranslations,
  resetFailedTranslations,
} from '../models/translationModel.js';
import {
  listThreadSources,
  listTicketSources,
  updateMessageLanguage,
} from '../models/translationSourceModel.js';
import { requireRecord } from '../utils/HttpError.js';
import { assertTicketNotClosed } from './statusChanges.js';
import { buildMessageUpdateEvents } from './translationEvents.js';
import {
  TRANSLATION_PRIORITIES,
  queueTranslationJobs,
  queueTranslations,
} from './translationQueue.js';
import { buildMessageSource } from './translationSourceBuilders.js';
import { runUnitOfWork } from './unitOfWork.js';

function listVisibleTicketSourceTypes(user, thread) {
  if (user.role === 'provider') {
    return ['title'];
  }
  // Only the thread of a resident who is not the reporter has its own subject.
  const canSeeTicket = user.role === 'manager' || thread.subject === null;
  return canSeeTicket ? ['title', 'description'] : [];
}

async function listVisibleSources(database, user, thread) {
  const sourceTypes = listVisibleTicketSourceTypes(user, thread);
  return [
    ...(await listTicketSources(database, thread.ticketId, sourceTypes)),
    ...(await listThreadSources(database, thread.id)),
  ];
}

// Queues what is missing or failed in the user's reading language, and the
// failed translations of the user's own texts into any language.
export function requestThreadTranslations(context, user, threadId) {
  return runUnitOfWork(context, async unitOfWork => {
    const { database } = unitOfWork;
    const priority = TRANSLATION_PRIORITIES.readerRequest;
    requireRecord(await lockTicketOfThread(database, user, threadId), 'Thread');
    const thread = await findThread(database, user, threadId);
    const sources = await listVisibleSources(database, user, thread);

    const failedIds = await resetFailedTranslations(
      database,
      sources.map(({ sourceType, sourceId, authorId }) => ({
        sourceType,
        sourceId,
        language: authorId === user.id ? null : user.readingLanguage,
      })),
    );
    queueTranslationJobs(unitOfWork, failedIds, priority);
    await queueTranslations(
      unitOfWork,
      sources.filter(({ authorId }) => authorId !== user.id),
      [user.readingLanguage],
      priority,
    );
  });
}

// Sets the message's language and replaces its translations.
export function correctMessageLanguage(context, user, messageId, lang) {
  return runUnitOfWork(context, async unitOfWork => {
    const { database, events } = unitOfWork;
    const message = requireRecord(
      await findMessage(database, user, messageId),
      'Message',
    );
    const thread = await lockTicketOfThread(database, user, message.threadId);
    assertTicketNotClosed(thread.ticketStatus);
    const hasChanged = await updateMessageLanguage(database, messageId, lang);
    if (!hasChanged) {
      return;
    }

    await deleteTranslations(database, 'message', messageId);
    await queueTranslations(
      unitOfWork,
      [buildMessageSource({ ...message, lang })],
      getTargetLanguages(
        await listThreadReaders(database, thread),
        message.authorId,
      ),
    );
    events.push(
      ...(await buildMessageUpdateEvents(database, thread, messageId)),
    );
  });
}
