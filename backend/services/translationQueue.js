import { randomUUID } from 'node:crypto';
import { needsTranslation } from '@domelda/domain';
import { insertMissingTranslations } from '../models/translationModel.js';
import { deferWrites, runUnitOfWork } from './unitOfWork.js';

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

function buildTranslationRows(sources, targetLanguages) {
  return sources.flatMap(({ sourceType, sourceId, ticketId, ...source }) =>
    [...new Set(targetLanguages)]
      .filter(language => needsTranslation(source, language))
      .map(language => ({
        id: randomUUID(),
        sourceType,
        sourceId,
        ticketId,
        language,
      })),
  );
}

// A source is { sourceType, sourceId, ticketId, text, lang }. Skips each
// translation that is not needed or already has a row.
export async function queueTranslations(
  unitOfWork,
  sources,
  targetLanguages,
  priority = TRANSLATION_PRIORITIES.newText,
) {
  const rows = buildTranslationRows(sources, targetLanguages);
  if (rows.length > 0) {
    const newRows = await insertMissingTranslations(unitOfWork.database, rows);
    queueTranslationJobs(
      unitOfWork,
      newRows.map(({ id }) => id),
      priority,
    );
  }
}

// For sources that this unit of work creates. They have no rows yet, so the insert can be deferred.
export function queueFirstTranslations(unitOfWork, sources, targetLanguages) {
  const rows = buildTranslationRows(sources, targetLanguages);
  deferWrites(unitOfWork, {
    newTranslations: insertMissingTranslations(unitOfWork.database, rows),
  });
  queueTranslationJobs(
    unitOfWork,
    rows.map(({ id }) => id),
    TRANSLATION_PRIORITIES.newText,
  );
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
