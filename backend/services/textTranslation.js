import { refreshTicketSearchText } from '../models/ticketSearchModel.js';
import {
  lockTicketOfTranslation,
  updateTranslation,
} from '../models/translationModel.js';
import { findUnfinishedTranslation } from '../models/translationSourceModel.js';
import { buildTranslationEvents } from './translationEvents.js';
import { runUnitOfWork } from './unitOfWork.js';

// `result` is { status, text? }. Replacing a text deletes its translations, so a
// result for the old text finds no row and is dropped.
function storeResult(context, translation, result) {
  return runUnitOfWork(context, async ({ database, events }) => {
    const ticket = await lockTicketOfTranslation(database, translation);
    const storedTranslation = await findUnfinishedTranslation(
      database,
      translation.id,
    );
    if (!storedTranslation || storedTranslation.status === result.status) {
      return;
    }
    await updateTranslation(database, translation.id, result);
    if (translation.sourceType === 'title' && result.status === 'done') {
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
