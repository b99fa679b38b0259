import { TICKET_ADDRESS_SQL } from './ticketModel.js';

// These queries serve jobs, so they have no visibility filter.

function filterEventThread(query, { ticketId, threadId, workOrderId }) {
  if (threadId) {
    query.where('threads.id', threadId);
  } else if (workOrderId) {
    query
      .join('workOrders', 'workOrders.threadId', 'threads.id')
      .where('workOrders.id', workOrderId);
  } else {
    query.where('tickets.id', ticketId).whereRaw(`
      case when tickets.reporter_id is null then threads.kind = 'internal'
      else threads.resident_id = tickets.reporter_id end`);
  }
}

// An event of the ticket itself belongs to the reporter's thread, or to the
// internal thread when the ticket has no reporter.
export function findEventThread(database, event) {
  return database('threads')
    .join('tickets', 'tickets.id', 'threads.ticketId')
    .leftJoin('providers', 'providers.id', 'threads.providerId')
    .modify(filterEventThread, event)
    .first(
      'threads.*',
      'tickets.assigneeId',
      'providers.companyName as providerName',
    );
}

export function findEventMessage(database, { messageId }) {
  return messageId
    ? database('messages').where({ id: messageId }).first('authorRole')
    : null;
}

export function findEventTicket(database, { ticketId }) {
  return database('tickets')
    .join('organisations', 'organisations.id', 'tickets.orgId')
    .join('users as creators', 'creators.id', 'tickets.createdBy')
    .where('tickets.id', ticketId)
    .first(
      'tickets.*',
      'organisations.name as organisationName',
      'creators.displayName as creatorName',
      database.raw(`${TICKET_ADDRESS_SQL} as address`),
    );
}

export function findEventWorkOrder(database, { workOrderId }) {
  return workOrderId
    ? database('workOrders').where({ id: workOrderId }).first()
    : null;
}

export function listMessagesWithAuthors(database, messageIds) {
  if (messageIds.length === 0) {
    return [];
  }
  return database('messages')
    .join('users as authors', 'authors.id', 'messages.authorId')
    .whereIn('messages.id', messageIds)
    .orderBy('messages.sequenceNumber')
    .select('messages.*', 'authors.displayName as authorName');
}

export function listSourceTranslations(database, sources, language) {
  return database('translations')
    .where({ language })
    .whereIn(
      'sourceId',
      sources.map(({ sourceId }) => sourceId),
    );
}

// tableName is 'messages' or 'workOrders'. Returns whether the flag changed.
export async function updateEmailFailed(database, tableName, id, emailFailed) {
  const rowCount = await database(tableName)
    .where({ id, emailFailed: !emailFailed })
    .update({ emailFailed });
  return rowCount > 0;
}
