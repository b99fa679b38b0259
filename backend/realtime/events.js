import { SOCKET_EVENTS } from '@domelda/domain';

// A party is the managers of an organisation, one resident, or the users of one
// provider. An event is { name, payload, parties }.

function listParties({ orgId, residentId, providerId }) {
  return [
    orgId && `managers:${orgId}`,
    residentId && `resident:${residentId}`,
    providerId && `provider:${providerId}`,
  ].filter(Boolean);
}

export function getUserParty({ id, role, orgId, providerId }) {
  const idsByRole = {
    manager: { orgId },
    resident: { residentId: id },
    provider: { providerId },
  };
  return listParties(idsByRole[role])[0];
}

export function buildTicketEvent({ id, orgId, reporterId }) {
  return {
    name: SOCKET_EVENTS.ticketUpdated,
    payload: { ticketId: id },
    parties: listParties({ orgId, residentId: reporterId }),
  };
}

// For a change to the ticket's list of threads, which the reporter must not learn of.
export function buildManagerTicketEvent(ticket) {
  return buildTicketEvent({ ...ticket, reporterId: null });
}

// For a change to the thread itself: its creation, subject or readOnly.
export function buildInboxEvent(thread) {
  return {
    name: SOCKET_EVENTS.inboxUpdated,
    payload: { ticketId: thread.ticketId },
    parties: listParties(thread),
  };
}

export function buildThreadReadEvent(thread) {
  return {
    name: SOCKET_EVENTS.threadRead,
    payload: { ticketId: thread.ticketId, threadId: thread.id },
    parties: listParties(thread),
  };
}

export function buildMessageEvent(name, thread, messageId) {
  return {
    name,
    payload: { ticketId: thread.ticketId, threadId: thread.id, messageId },
    parties: listParties(thread),
  };
}

export function buildWorkOrderEvent(workOrder) {
  return {
    name: SOCKET_EVENTS.workOrderUpdated,
    payload: { ticketId: workOrder.ticketId, workOrderId: workOrder.id },
    parties: listParties(workOrder),
  };
}
