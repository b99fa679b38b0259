import { needsTranslation } from '@domelda/domain';
import { refreshTicketSearchText } from '../models/ticketSearchModel.js';
import {
  deleteTranslation,
  lockTicketOfTranslation,
  updateTranslation,
} from '../models/translationModel.js';
import { findUnfinishedTranslation } from '../models/translationSourceModel.js';
import { buildTranslationEvents } from './translationEvents.js';
import {
  TRANSLATION_PRIORITIES,
  queueTranslationJobs,
} from './translationQueue.js';
import { runUnitOfWork } from './unitOfWork.js';

// `result` is { status, text? }. It is dropped if the source was replaced
// during the engine call, which usually deletes the row as well.
function storeResult(context, translation, result) {
  const { id, sourceType, text, lang } = translation;
  return runUnitOfWork(context, async unitOfWork => {
    const { database, events } = unitOfWork;
    const ticket = await lockTicketOfTranslation(database, translation);
    const storedRow = await findUnfinishedTranslation(database, id);
    if (!storedRow || storedRow.status === result.status) {
      return;
    }
    // The row was inserted concurrently with the replacement, and survived it.
    if (storedRow.text !== text || storedRow.lang !== lang) {
      queueTranslationJobs(unitOfWork, [id], TRANSLATION_PRIORITIES.newText);
      return;
    }

    await updateTranslation(database, id, result);
    if (sourceType === 'title' && result.status === 'done') {
      await refreshTicketSearchText(database, { 'tickets.id': ticket.id });
    }
    events.push(
      ...(await buildTranslationEvents(database, ticket, translation)),
    );
  });
}

// Makes one engine call, outside any transaction, and stores its result.
// Rethrows a retryable error while hasRetriesLeft, which makes the job back off.
export async function attemptTranslation(
  context,
  translationId,
  { hasRetriesLeft },
) {
  const { database, translator, logger } = context;
  const translation = await findUnfinishedTranslation(database, translationId);
  if (!translation) {
    return;
  }
  // A row that survived the replacement of its source can be obsolete.
  if (!needsTranslation(translation, translation.language)) {
    await deleteTranslation(database, translationId);
    return;
  }

  let text;
  try {
    text = await translator.translate(
      translation.text,
      translation.lang,
      translation.language,
    );
  } catch (error) {
    const status = error.isPermanent ? 'rejected' : 'failed';
    await storeResult(context, translation, { status });
    if (status === 'failed' && hasRetriesLeft) {
      throw error;
    }
    logger.warn({ error, translationId, status }, 'Translation failed');
    return;
  }
  await storeResult(context, translation, { status: 'done', text });
}
