import { needsTranslation } from '@domelda/domain';

// A source is { text, lang, translations, authorId? }, where translations is the
// result of buildTranslationsSql.

function listTranslationStatuses(source, user) {
  if (source.authorId === user.id) {
    return Object.values(source.translations ?? {}).map(({ status }) => status);
  }
  if (!needsTranslation(source, user.readingLanguage)) {
    return [];
  }
  return [source.translations?.[user.readingLanguage]?.status ?? 'missing'];
}

export function getTranslationFlags(sources, user) {
  const statuses = sources.flatMap(source =>
    listTranslationStatuses(source, user),
  );
  return {
    translationPending: statuses.includes('pending'),
    translationFailed:
      statuses.includes('failed') || statuses.includes('rejected'),
    translationMissing: statuses.includes('missing'),
  };
}

export function getTranslatedText(source, user) {
  return source.translations?.[user.readingLanguage]?.text ?? null;
}

export function getFinishedTranslations(source) {
  const entries = Object.entries(source.translations ?? {})
    .filter(([, { status }]) => status === 'done')
    .map(([language, { text }]) => [language, text]);
  return Object.fromEntries(entries);
}
