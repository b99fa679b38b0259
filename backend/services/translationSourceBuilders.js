// Each function describes one text for queueTranslations.

export function buildTitleSource({ id, title, titleLang }) {
  return {
    sourceType: 'title',
    sourceId: id,
    ticketId: id,
    text: title,
    lang: titleLang,
  };
}

export function buildDescriptionSource({ id, originalText, originalLang }) {
  return {
    sourceType: 'description',
    sourceId: id,
    ticketId: id,
    text: originalText,
    lang: originalLang,
  };
}

export function buildSubjectSource({ id, ticketId, subject, subjectLang }) {
  return {
    sourceType: 'subject',
    sourceId: id,
    ticketId,
    text: subject,
    lang: subjectLang,
  };
}

export function buildMessageSource({ id, ticketId, text, lang }) {
  return { sourceType: 'message', sourceId: id, ticketId, text, lang };
}
