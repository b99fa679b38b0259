import {
  findEventThread,
  findEventTicket,
  findEventWorkOrder,
  listMessagesWithAuthors,
} from '../models/notificationModel.js';
import {
  buildDescriptionSource,
  buildMessageSource,
  buildSubjectSource,
  buildTitleSource,
} from './translationSourceBuilders.js';

function getEventMessageIds(event, workOrder) {
  const workOrderMessageIdByStatus = {
    pending: workOrder?.noteMessageId,
    declined: workOrder?.declineMessageId,
  };
  const messageId = event.messageId ?? workOrderMessageIdByStatus[event.status];
  return messageId ? [messageId] : [];
}

function buildDescriptionEntry(ticket) {
  return {
    ...buildDescriptionSource(ticket),
    authorName: ticket.creatorName,
    photoKeys: ticket.photoKeys,
    fileKeys: [],
  };
}

function buildMessageEntry(message) {
  const { authorName, photoKeys, fileKeys } = message;
  return { ...buildMessageSource(message), authorName, photoKeys, fileKeys };
}

// The allowlist of what a notification may say about the ticket.
function selectTicketFields(ticket, thread, recipient) {
  const isManager = recipient.role === 'manager';
  // Only the thread of a resident who is not the reporter has a subject.
  if (thread.subject && !isManager) {
    return { topic: buildSubjectSource(thread) };
  }
  return {
    topic: buildTitleSource(ticket),
    ticketNumber: ticket.number,
    address: ticket.address,
    ticketPhotoKeys: ticket.photoKeys,
    providerName: isManager ? thread.providerName : null,
  };
}

// Returns what the recipient is told of the event. `topic` (a title or subject)
// and `entries` (a description or messages) are translation sources.
// messageIds replaces the event's own message.
export async function loadNotification(database, event, recipient, messageIds) {
  const thread = await findEventThread(database, event);
  const ticket = await findEventTicket(database, event);
  const workOrder = await findEventWorkOrder(database, event);
  const messages = await listMessagesWithAuthors(
    database,
    messageIds ?? getEventMessageIds(event, workOrder),
  );
  return {
    event,
    language: recipient.language,
    readingLanguage: recipient.readingLanguage,
    organisationName: ticket.organisationName,
    threadId: thread.id,
    workOrder,
    entries:
      event.type === 'ticket_created'
        ? [buildDescriptionEntry(ticket)]
        : messages.map(buildMessageEntry),
    ...selectTicketFields(ticket, thread, recipient),
  };
}
