import { buildSearchText, countCodePoints } from '@domelda/domain';
import { filterBySearch, splitSearchWords } from '../database/search.js';

const TRIGRAM_LENGTH = 3;
const BATCH_SIZE = 1000;

export function buildSearchWords({ title, managerTitle, reporterName }) {
  return buildSearchText(title, managerTitle, reporterName);
}

// buildTicketWrites adds the same prefix in SQL, where it allocates the number.
export function buildTicketSearchText(ticket) {
  return `#${ticket.number} ${buildSearchWords(ticket)}`;
}

// The second condition changes no result. It gives an index to a search that has no trigram.
export function filterTicketsBySearch(query, search) {
  filterBySearch(query, 'tickets.searchText', search);
  const words = splitSearchWords(search);
  if (
    words.length > 0 &&
    words.every(word => countCodePoints(word) < TRIGRAM_LENGTH)
  ) {
    query.whereRaw(
      'list_short_substrings(tickets.search_text) collate "C" @> ?',
      [words],
    );
  }
}

function selectSearchSources(database, conditions) {
  return database('tickets')
    .join('organisations', 'organisations.id', 'tickets.orgId')
    .leftJoin('users', 'users.id', 'tickets.reporterId')
    .leftJoin('translations', {
      'translations.sourceId': 'tickets.id',
      'translations.sourceType': database.raw("'title'"),
      'translations.language': 'organisations.managerLanguage',
    })
    .where(conditions)
    .select(
      'tickets.id',
      'tickets.number',
      'tickets.title',
      'tickets.searchText',
      'translations.text as managerTitle',
      'users.displayName as reporterName',
    );
}

// Rebuilds searchText of the tickets that match `conditions`.
export async function refreshTicketSearchText(database, conditions) {
  const tickets = await selectSearchSources(database, conditions);
  const changes = tickets
    .map(ticket => ({ id: ticket.id, text: buildTicketSearchText(ticket) }))
    .filter(({ text }, index) => text !== tickets[index].searchText);
  for (let offset = 0; offset < changes.length; offset += BATCH_SIZE) {
    const batch = changes.slice(offset, offset + BATCH_SIZE);
    await database.raw(
      `update tickets set search_text = changes.text
      from unnest(?::uuid[], ?::text[]) as changes(id, text) where tickets.id = changes.id`,
      [batch.map(({ id }) => id), batch.map(({ text }) => text)],
    );
  }
}
