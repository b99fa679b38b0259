import { needsTranslation } from '@domelda/domain';
import { listSourceTranslations } from '../models/notificationModel.js';
import { queueNotificationJob } from './notificationQueue.js';
import { queueTranslations } from './translationQueue.js';
import { runUnitOfWork } from './unitOfWork.js';

const MAX_POLL_INTERVAL_SECONDS = 30;

function addTranslation(source, translations, readingLanguage) {
  if (!needsTranslation(source, readingLanguage)) {
    return source;
  }
  const translation = translations.find(
    ({ sourceId, sourceType }) =>
      sourceId === source.sourceId && sourceType === source.sourceType,
  );
  return {
    ...source,
    translationStatus: translation?.status ?? 'pending',
    translatedText: translation?.text,
  };
}

// A new job rather than a retry, so that waiting uses up no delivery attempt.
function postponeJob(context, job, sources, readingLanguage) {
  const { pollCount = 0 } = job.payload;
  return runUnitOfWork(context, async unitOfWork => {
    // A translation has no row yet if the recipient has changed their language.
    await queueTranslations(unitOfWork, sources, [readingLanguage]);
    queueNotificationJob(
      unitOfWork,
      job.task_identifier,
      { ...job.payload, pollCount: pollCount + 1 },
      Math.min(2 ** pollCount, MAX_POLL_INTERVAL_SECONDS),
    );
  });
}

// Calls deliverNotification with translationStatus and translatedText on each text
// that needs a translation. While one is pending, it postpones `job` instead.
export async function deliverWhenTranslated(
  context,
  job,
  notification,
  deliverNotification,
) {
  const { readingLanguage } = notification;
  const sources = [notification.topic, ...notification.entries];
  const translations = await listSourceTranslations(
    context.database,
    sources,
    readingLanguage,
  );
  const texts = sources.map(source =>
    addTranslation(source, translations, readingLanguage),
  );
  if (texts.some(({ translationStatus }) => translationStatus === 'pending')) {
    await postponeJob(context, job, sources, readingLanguage);
    return;
  }
  const [topic, ...entries] = texts;
  await deliverNotification({ ...notification, topic, entries });
}
