import { getAllowedTicketStatuses, isLongRunner } from '@domelda/domain';
import {
  getFinishedTranslations,
  getTranslatedText,
  getTranslationFlags,
} from './translatedText.js';

export function serializeTicketSummary(ticket, user) {
  return {
    id: ticket.id,
    number: ticket.number,
    status: ticket.status,
    category: ticket.category,
    title: ticket.translatedTitle ?? ticket.title,
    originalTitle: ticket.title,
    titleLang: ticket.titleLang,
    propertyId: ticket.propertyId,
    propertyName: ticket.propertyName,
    unitId: ticket.unitId,
    unitLabel: ticket.unitLabel,
    reporterId: ticket.reporterId,
    assigneeId: ticket.assigneeId,
    assigneeName: ticket.assigneeName,
    unreadCount: ticket.unreadCount,
    createdAt: ticket.createdAt,
    // These follow every thread of the ticket, so the reporter does not get them.
    ...(user.role === 'manager' && {
      lastActivityAt: ticket.lastActivityAt,
      longRunner: isLongRunner(ticket, user.longRunnerDays, Date.now()),
    }),
  };
}

export function serializeTicket(ticket, user) {
  const title = {
    text: ticket.title,
    lang: ticket.titleLang,
    translations: ticket.titleTranslations,
  };
  const description = {
    text: ticket.originalText,
    lang: ticket.originalLang,
    translations: ticket.descriptionTranslations,
    authorId: ticket.createdBy,
  };
  return {
    ...serializeTicketSummary(ticket, user),
    orgId: ticket.orgId,
    originalText: ticket.originalText,
    originalLang: ticket.originalLang,
    translatedText: getTranslatedText(description, user),
    translations: getFinishedTranslations(description),
    ...getTranslationFlags([title, description], user),
    photoKeys: ticket.photoKeys,
    address: ticket.address,
    reporterName: ticket.reporterName,
    reporterType: ticket.reporterType,
    createdBy: ticket.createdBy,
    threadId: ticket.threadId,
    allowedStatuses: getAllowedTicketStatuses(ticket, user.role, Date.now()),
    resolvedAt: ticket.resolvedAt,
    updatedAt: ticket.updatedAt,
    ...(user.role === 'manager' && {
      reporterEmail: ticket.reporterEmail,
      reporterPhone: ticket.reporterPhone,
    }),
  };
}
