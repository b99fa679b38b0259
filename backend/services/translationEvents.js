import { SOCKET_EVENTS } from '@domelda/domain';
import { listTicketThreads } from '../models/threadModel.js';
import { listPartyLanguages } from '../models/translationReaderModel.js';
import { listTicketWorkOrders } from '../models/workOrderModel.js';
import {
  buildInboxEvent,
  buildManagerTicketEvent,
  buildMessageEvent,
  buildTicketEvent,
  buildWorkOrderEvent,
} from '../realtime/events.js';

async function isReadingLanguage(database, party, language) {
  const languages = await listPartyLanguages(database, party);
  return languages.includes(language);
}

// The reporter and each provider get an event for their own language only.
// One for another language would reveal that someone else reads the ticket.
async function buildTitleEvents(database, ticket, language) {
  const isForReporter = await isReadingLanguage(
    database,
    { residentId: ticket.reporterId },
    language,
  );
  const events = [
    isForReporter ? buildTicketEvent(ticket) : buildManagerTicketEvent(ticket),
  ];
  for (const workOrder of await listTicketWorkOrders(database, ticket.id)) {
    const { providerId } = workOrder;
    if (await isReadingLanguage(database, { providerId }, language)) {
      events.push(buildWorkOrderEvent(workOrder));
    }
  }
  return events;
}

// A work order shows the messages that are its note and its decline reason.
export async function buildMessageUpdateEvents(database, thread, messageId) {
  const workOrders = thread.providerId
    ? await listTicketWorkOrders(database, thread.ticketId)
    : [];
  return [
    buildMessageEvent(SOCKET_EVENTS.messageUpdated, thread, messageId),
    ...workOrders
      .filter(({ noteMessageId, declineMessageId }) =>
        [noteMessageId, declineMessageId].includes(messageId),
      )
      .map(buildWorkOrderEvent),
  ];
}

export async function buildTranslationEvents(database, ticket, translation) {
  const { sourceType, sourceId, threadId, language } = translation;
  if (sourceType === 'title') {
    return buildTitleEvents(database, ticket, language);
  }
  if (sourceType === 'description') {
    return [buildTicketEvent(ticket)];
  }
  const threads = await listTicketThreads(database, ticket.id);
  const thread = threads.find(({ id }) => id === threadId);
  return sourceType === 'subject'
    ? [buildInboxEvent(thread)]
    : buildMessageUpdateEvents(database, thread, sourceId);
}
