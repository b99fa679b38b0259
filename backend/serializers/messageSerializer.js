import {
  getFinishedTranslations,
  getTranslatedText,
  getTranslationFlags,
} from './translatedText.js';

export function serializeMessage(message, user) {
  return {
    id: message.id,
    ticketId: message.ticketId,
    threadId: message.threadId,
    sequenceNumber: message.sequenceNumber,
    authorId: message.authorId,
    authorName: message.authorName,
    authorRole: message.authorRole,
    text: message.text,
    lang: message.lang,
    translatedText: getTranslatedText(message, user),
    translations: getFinishedTranslations(message),
    ...getTranslationFlags([message], user),
    photoKeys: message.photoKeys,
    files: message.files ?? [],
    createdAt: message.createdAt,
    ...(user.role === 'manager' && { emailFailed: message.emailFailed }),
  };
}
