import { serializeMessage } from './messageSerializer.js';
import { getTranslatedText, getTranslationFlags } from './translatedText.js';

function serializeRecipient(thread, user) {
  const readSequenceNumber = thread.recipientReadSequenceNumber ?? 0;
  if (user.role !== 'manager' || thread.kind === 'internal') {
    return {
      name: user.organisationName,
      type: 'manager',
      language: user.managerLanguage,
      byEmail: false,
      readSequenceNumber,
    };
  }
  return {
    name: thread.partyName,
    type: thread.residentType ?? 'provider',
    language: thread.providerAccountLanguage ?? thread.partyLanguage,
    byEmail:
      thread.kind === 'provider' && thread.providerAccountLanguage === null,
    readSequenceNumber,
  };
}

export function serializeThread(thread, user) {
  const hasOwnSubject = thread.subject !== null;
  const subject = {
    text: thread.subject ?? thread.title,
    lang: thread.subjectLang ?? thread.titleLang,
    translations: thread.subjectTranslations,
  };
  return {
    id: thread.id,
    ticketId: thread.ticketId,
    ticketNumber:
      hasOwnSubject && user.role !== 'manager' ? null : thread.ticketNumber,
    kind: thread.kind,
    residentId: thread.residentId,
    providerId: thread.providerId,
    isReporterThread: thread.kind === 'resident' && !hasOwnSubject,
    subject: getTranslatedText(subject, user) ?? subject.text,
    originalSubject: subject.text,
    subjectLang: subject.lang,
    ...getTranslationFlags([subject], user),
    readOnly: thread.ticketStatus === 'closed',
    recipient: serializeRecipient(thread, user),
    readSequenceNumber: thread.readSequenceNumber ?? 0,
    lastSequenceNumber: thread.lastSequenceNumber,
    lastMessage:
      thread.lastMessage && serializeMessage(thread.lastMessage, user),
    lastActivityAt: thread.lastActivityAt,
    unreadCount: thread.unreadCount ?? 0,
    ...(user.role === 'manager' && { needsReplySince: thread.needsReplySince }),
  };
}
