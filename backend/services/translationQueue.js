import { needsTranslation } from '@domelda/domain';
import { insertMissingTranslations } from '../models/translationModel.js';
import { runUnitOfWork } from './unitOfWork.js';

const RETRY_COUNT = 3;
const BATCH_SIZE = 500;

// Jobs with a lower value run first, so a backlog never precedes a new text.
export const TRANSLATION_PRIORITIES = {
  newText: 0,
  readerRequest: 1,
  background: 2,
};

export function queueTranslationJobs(unitOfWork, translationIds, priority) {
  for (const translationId of translationIds) {
    unitOfWork.jobs.push({
      name: 'translateText',
      payload: { translationId },
      key: translationId,
      maxAttempts: 1 + RETRY_COUNT,
      priority,
    });
  }
}

// A source is { sourceType, sourceId, ticketId, text, lang }. Skips each
// translation that is not needed or already has a row.
export async function queueTranslations(
  unitOfWork,
  sources,
  targetLanguages,
  priority = TRANSLATION_PRIORITIES.newText,
) {
  const rows = sources.flatMap(
    ({ sourceType, sourceId, ticketId, ...source }) =>
      [...new Set(targetLanguages)]
        .filter(language => needsTranslation(source, language))
        .map(language => ({ sourceType, sourceId, ticketId, language })),
  );
  const translationIds = await insertMissingTranslations(
    unitOfWork.database,
    rows,
  );
  queueTranslationJobs(unitOfWork, translationIds, priority);
}

// `reader` is { userId }, { providerId } or { orgId }: whose reading language changed.
export function queueLanguageChange(unitOfWork, reader) {
  unitOfWork.jobs.push({ name: 'applyLanguageChange', payload: reader });
}

// Calls queueBatch(unitOfWork, batch) in one transaction per batch, so that a
// backlog of any size stays within the query timeout.
export async function queueInBatches(context, items, queueBatch) {
  for (let offset = 0; offset < items.length; offset += BATCH_SIZE) {
    const batch = items.slice(offset, offset + BATCH_SIZE);
    await runUnitOfWork(context, unitOfWork => queueBatch(unitOfWork, batch));
  }
}
