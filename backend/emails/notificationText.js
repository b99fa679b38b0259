import { getInterfaceLanguage } from '@domelda/domain';

// The wording that e-mail and push share. `t` reads the notifications namespace.

export function formatHeading(t, { event, workOrder, entries }) {
  const key = ['headings', event.type, workOrder?.kind, event.status]
    .filter(Boolean)
    .join('.');
  return t(key, { count: event.dayCount ?? entries.length });
}

export function getReadableText({ text, translatedText }) {
  return translatedText ?? text;
}

// "#1042 The kitchen sink leaks", or a thread's subject alone.
export function formatTopic({ ticketNumber, topic }) {
  const text = getReadableText(topic);
  return ticketNumber ? `#${ticketNumber} ${text}` : text;
}

export function formatAuthor(t, { authorName }) {
  return authorName ?? t('deletedUser');
}

// Returns null for a text that needs no translation.
export function formatTranslationNote(
  t,
  { translationStatus, lang },
  language,
) {
  if (!translationStatus) {
    return null;
  }
  if (translationStatus !== 'done') {
    return t('translation.unavailable');
  }
  const languageNames = new Intl.DisplayNames(getInterfaceLanguage(language), {
    type: 'language',
  });
  return t('translation.source', { languageName: languageNames.of(lang) });
}

// "2 photos · 1 PDF file", or an empty string.
export function formatAttachmentCounts(t, { photoKeys, fileKeys }) {
  return Object.entries({
    photoCount: photoKeys.length,
    fileCount: fileKeys.length,
  })
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(key, { count }))
    .join(' · ');
}
