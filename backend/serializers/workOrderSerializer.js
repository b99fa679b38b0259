import { getAllowedWorkOrderStatuses } from '@domelda/domain';

export function serializeWorkOrder(workOrder, user) {
  return {
    id: workOrder.id,
    ticketId: workOrder.ticketId,
    threadId: workOrder.threadId,
    providerId: workOrder.providerId,
    providerName: workOrder.providerName,
    kind: workOrder.kind,
    status: workOrder.status,
    allowedStatuses: getAllowedWorkOrderStatuses(workOrder, user.role),
    dueDate: workOrder.dueDate,
    note: workOrder.note ?? '',
    noteLang: workOrder.noteLang,
    translatedNote: workOrder.translatedNote,
    declineReason: workOrder.declineReason,
    declineReasonLang: workOrder.declineReasonLang,
    translatedDeclineReason: workOrder.translatedDeclineReason,
    ticket: {
      number: workOrder.ticketNumber,
      title: workOrder.translatedTitle ?? workOrder.title,
      originalTitle: workOrder.title,
      titleLang: workOrder.titleLang,
      address: workOrder.address,
      photoKeys: workOrder.photoKeys,
    },
    createdAt: workOrder.createdAt,
    updatedAt: workOrder.updatedAt,
    ...(user.role === 'manager' && { emailFailed: workOrder.emailFailed }),
  };
}
