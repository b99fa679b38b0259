import { getTextFunction } from '../locales/i18n.js';
import {
  formatAttachmentCounts,
  formatAuthor,
  formatHeading,
  formatTopic,
  formatTranslationNote,
  getReadableText,
} from './notificationText.js';

// Keeps a push within the 4 KB payload that iOS and Android accept.
const MAX_PREVIEW_LENGTH = 300;

function formatPreview(t, entry) {
  const codePoints = [
    ...(getReadableText(entry) || formatAttachmentCounts(t, entry)),
  ];
  const preview = codePoints.slice(0, MAX_PREVIEW_LENGTH).join('');
  const ellipsis = codePoints.length > MAX_PREVIEW_LENGTH ? '…' : '';
  return `${formatAuthor(t, entry)}: ${preview}${ellipsis}`;
}

export function buildPush(notification) {
  const { language, topic, entries, providerName, threadId } = notification;
  const t = getTextFunction(language, 'notifications');
  const [entry] = entries;
  const lines = [
    formatHeading(t, notification),
    providerName,
    entry && formatPreview(t, entry),
    formatTranslationNote(t, entry ?? topic, language),
  ];
  return {
    title: formatTopic(notification),
    body: lines.filter(Boolean).join('\n'),
    link: `domelda://threads/${threadId}`,
  };
}
