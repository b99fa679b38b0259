import i18n from '../../locales/i18n';
import { joinParts } from '../../utils/formatters';
import { getLanguageName } from '../../utils/languageNames';

// "Plumbing, heating · reads Polish · by e-mail"
export function formatProviderDetail({ trades, readingLanguage, hasAccount }) {
  return joinParts(
    trades.join(', '),
    i18n.t('workOrders:provider.readsLanguage', {
      language: getLanguageName(readingLanguage),
    }),
    !hasAccount && i18n.t('threads:composer.byEmail'),
  );
}

// The functions below return the `source` of a TranslatedText or TextExcerpt.

export function getTitleSource({ ticket }) {
  return {
    text: ticket.originalTitle,
    lang: ticket.titleLang,
    translatedText: ticket.title === ticket.originalTitle ? null : ticket.title,
  };
}

export function getNoteSource(workOrder) {
  return {
    text: workOrder.note,
    lang: workOrder.noteLang,
    translatedText: workOrder.translatedNote,
  };
}

export function getDeclineReasonSource(workOrder) {
  return {
    text: workOrder.declineReason,
    lang: workOrder.declineReasonLang,
    translatedText: workOrder.translatedDeclineReason,
  };
}
