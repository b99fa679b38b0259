import { refreshQueries, replaceQueryData } from './cacheUpdates';
import { getListItems, mapFirstPageItems } from './listPages';
import { TICKET_ACTIVITY_KEYS, queryKeys } from './queryKeys';

// Returns undefined for a query that spans tickets, or has not loaded yet.
function getQueryTicketId({ queryKey, state }) {
  const [resource, type, filtersOrId] = queryKey;
  if (type === 'list') {
    return filtersOrId.ticketId;
  }
  return resource === 'tickets' ? filtersOrId : state.data?.ticketId;
}

// Refetches lists, counts and the records that belong to one of `ticketIds`.
export function refreshTicketQueries(queryClient, ticketIds) {
  return refreshQueries(queryClient, TICKET_ACTIVITY_KEYS, query => {
    const ticketId = getQueryTicketId(query);
    return !ticketId || ticketIds.includes(ticketId);
  });
}

// False for a filter that is not a ticket field, such as `search`.
function matchesFilters(ticket, filters) {
  return Object.entries(filters).every(([name, value]) =>
    String(value).split(',').includes(ticket[name]),
  );
}

export function addSentTicket(queryClient, ticket) {
  const recordKey = queryKeys.tickets.getRecordKey(ticket.id);
  replaceQueryData(queryClient, recordKey, ticket);

  const lists = queryClient.getQueriesData({
    queryKey: queryKeys.tickets.lists,
  });
  for (const [listKey, list] of lists) {
    const [, , filters] = listKey;
    const isListed = getListItems(list).some(({ id }) => id === ticket.id);
    if (list && !isListed && matchesFilters(ticket, filters)) {
      const newList = mapFirstPageItems(list, items => [ticket, ...items]);
      replaceQueryData(queryClient, listKey, newList);
    }
  }
  refreshTicketQueries(queryClient, [ticket.id]);
}
