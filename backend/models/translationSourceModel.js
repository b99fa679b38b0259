import { OPEN_TICKET_STATUSES } from '@domelda/domain';

// A source is a text that readers get translated:
// { sourceType, sourceId, ticketId, threadId, authorId, sequenceNumber, text, lang }.
// A title and a subject have no author; a ticket's texts have no thread.
const SOURCES_SQL = `(
  select 'message' as source_type, id as source_id, ticket_id, thread_id,
    author_id, sequence_number, text, lang from messages
  union all
  select 'subject', id, ticket_id, id, null::uuid, null::integer, subject, subject_lang from threads
  union all
  select 'title', id, id, null::uuid, null::uuid, null::integer, title, title_lang from tickets
  union all
  select 'description', id, id, null::uuid, created_by, null::integer, original_text, original_lang
  from tickets) as sources`;

function selectSources(database) {
  return database.fromRaw(SOURCES_SQL).whereNotNull('sources.text');
}

// Returns the source with the translation's id, language and status, or
// undefined when the translation is done or its text was replaced.
export function findUnfinishedTranslation(database, translationId) {
  return selectSources(database)
    .join('translations', {
      'translations.sourceId': 'sources.sourceId',
      'translations.sourceType': 'sources.sourceType',
    })
    .where('translations.id', translationId)
    .whereNot('translations.status', 'done')
    .first(
      'sources.*',
      'translations.id',
      'translations.language',
      'translations.status',
    );
}

// The thread's own subject, then its messages, newest first.
export function listThreadSources(database, threadId) {
  return selectSources(database)
    .where({ threadId })
    .orderBy('sequenceNumber', 'desc', 'first');
}

export function listTicketSources(database, ticketId, sourceTypes) {
  return selectSources(database)
    .where({ sourceId: ticketId })
    .whereIn('sourceType', sourceTypes);
}

// The subject, or else the ticket's title, of each thread that `party` has on an
// open ticket. `party` is { orgId }, { residentId } or { providerId }.
export function listOpenHeadingSources(database, party) {
  const openTicketIds = database('tickets')
    .whereIn('status', OPEN_TICKET_STATUSES)
    .select('id');
  const headingIds = database('threads')
    .where(party)
    .whereIn('ticketId', openTicketIds)
    .select(
      database.raw('case when subject is null then ticket_id else id end'),
    );
  return selectSources(database)
    .whereIn('sourceType', ['title', 'subject'])
    .whereIn('sourceId', headingIds);
}

// Returns false when the message already has `lang`.
export async function updateMessageLanguage(database, messageId, lang) {
  const rowCount = await database('messages')
    .where({ id: messageId })
    .whereNot({ lang })
    .update({ lang });
  return rowCount > 0;
}
