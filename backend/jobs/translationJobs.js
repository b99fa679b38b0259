import { listRepairableTranslationIds } from '../models/translationModel.js';
import { applyLanguageChange } from '../services/languageChange.js';
import { attemptTranslation } from '../services/textTranslation.js';
import {
  TRANSLATION_PRIORITIES,
  queueInBatches,
  queueTranslationJobs,
} from '../services/translationQueue.js';

function translateText(context, { translationId }, job) {
  return attemptTranslation(context, translationId, {
    hasRetriesLeft: job.attempts < job.max_attempts,
  });
}

// A failed translation keeps its status, so its note stays until a retry succeeds.
async function repairTranslations(context) {
  const translationIds = await listRepairableTranslationIds(context.database);
  await queueInBatches(context, translationIds, (unitOfWork, batch) =>
    queueTranslationJobs(unitOfWork, batch, TRANSLATION_PRIORITIES.background),
  );
}

export const translationJobs = {
  tasks: { translateText, repairTranslations, applyLanguageChange },
  schedules: [{ task: 'repairTranslations', match: '20 * * * *' }],
};
