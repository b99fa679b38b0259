import { getInterfaceLanguage, hasDifferentNumbers } from '@domelda/domain';
import { getTextFunction } from '../locales/i18n.js';
import {
  buildButton,
  buildField,
  buildNote,
  buildParagraph,
  buildQuote,
  renderEmail,
} from './emailLayout.js';
import {
  formatAttachmentCounts,
  formatAuthor,
  formatHeading,
  formatTopic,
  formatTranslationNote,
} from './notificationText.js';

// dueDate is 'YYYY-MM-DD', which Date parses as midnight UTC.
function formatDueDate(dueDate, language) {
  return new Date(dueDate).toLocaleDateString(getInterfaceLanguage(language), {
    dateStyle: 'full',
    timeZone: 'UTC',
  });
}

function buildTextBlocks(t, { language, readingLanguage }, label, source) {
  const { text, lang, translatedText } = source;
  const note = formatTranslationNote(t, source, language);
  const caption = note ? `${label} · ${note}` : label;
  if (!translatedText) {
    return [buildQuote(caption, text, lang)];
  }
  const translation = buildQuote(caption, translatedText, readingLanguage);
  return hasDifferentNumbers(text, translatedText)
    ? [translation, buildQuote(t('translation.checkNumbers'), text, lang)]
    : [translation];
}

function buildEntryBlocks(t, notification, entry) {
  const author = formatAuthor(t, entry);
  const attachmentCounts = formatAttachmentCounts(t, entry);
  if (!entry.text) {
    return [buildField(author, attachmentCounts)];
  }
  const blocks = buildTextBlocks(t, notification, author, entry);
  return attachmentCounts ? [...blocks, buildNote(attachmentCounts)] : blocks;
}

function buildFieldBlocks(t, { language, address, providerName, workOrder }) {
  const dueDate =
    workOrder?.dueDate && formatDueDate(workOrder.dueDate, language);
  return Object.entries({ address, providerName, dueDate })
    .filter(([, value]) => value)
    .map(([name, value]) => buildField(t(`labels.${name}`), value));
}

// After a retry, an order can arrive later than its cancellation.
function buildCancellationBlocks(t, { event, workOrder }) {
  return event.status === 'pending' && workOrder.status === 'cancelled'
    ? [buildParagraph(t('alreadyCancelled'))]
    : [];
}

function renderNotification(t, notification, closingBlocks) {
  const { language, organisationName, ticketNumber, topic, entries } =
    notification;
  const heading = formatHeading(t, notification);
  const topicLabel = ticketNumber
    ? t('labels.ticket', { ticketNumber })
    : t('labels.subject');
  return renderEmail({
    language,
    organisationName,
    subject: `${heading}: ${formatTopic(notification)}`,
    heading,
    blocks: [
      ...buildCancellationBlocks(t, notification),
      ...buildTextBlocks(t, notification, topicLabel, topic),
      ...buildFieldBlocks(t, notification),
      ...entries.flatMap(entry => buildEntryBlocks(t, notification, entry)),
      ...closingBlocks,
    ],
  });
}

export function buildUserEmail(notification, publicUrl) {
  const t = getTextFunction(notification.language, 'notifications');
  return renderNotification(t, notification, [
    buildButton(
      t('openThread'),
      `${publicUrl}/links/threads/${notification.threadId}`,
    ),
    buildNote(t('userFooter')),
  ]);
}

// For a provider without an account, so it has no link. replyTo is
// { name, address }, or undefined when the manager is no longer active.
export function buildProviderEmail(notification, replyTo) {
  const t = getTextFunction(notification.language, 'notifications');
  const contactBlocks = replyTo
    ? [
        buildField(t('labels.contact'), `${replyTo.name}, ${replyTo.address}`),
        buildParagraph(t('providerFooter')),
      ]
    : [];
  return renderNotification(t, notification, contactBlocks);
}
