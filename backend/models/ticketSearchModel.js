import { buildSearchText } from '@domelda/domain';

const BATCH_SIZE = 1000;

export function buildSearchWords({ title, managerTitle, reporterName }) {
  return buildSearchText(title, managerTitle, reporterName);
}

// buildTicketWrites adds the same prefix in SQL, where it allocates the number.
export function buildTicketSearchText(ticket) {
  return `#${ticket.number} ${buildSearchWords(ticket)}`;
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
