import { OPEN_TICKET_STATUSES } from '@domelda/domain';
import { v4 as createUuid } from 'uuid';

// The list's filters are { status, property: { id, name }, assignee: { id,
// displayName }, category, longRunner }. Each is optional, and `status` is a
// ticket status or ANY_OPEN_STATUS.
export const ANY_OPEN_STATUS = 'open';
export const OPEN_FILTERS = { status: ANY_OPEN_STATUS };

export function buildTicketQuery({
  status,
  property,
  assignee,
  category,
  longRunner,
}) {
  return {
    status: status === ANY_OPEN_STATUS ? OPEN_TICKET_STATUSES : status,
    propertyId: property?.id,
    assigneeId: assignee?.id,
    category,
    longRunner,
  };
}

export function hasFilters(filters) {
  return Object.values(filters).some(Boolean);
}

export function includesEveryOpenTicket({
  status = ANY_OPEN_STATUS,
  ...otherFilters
}) {
  return status === ANY_OPEN_STATUS && !hasFilters(otherFilters);
}

// Returns the params of the Tickets route. A new listKey discards the list's
// search and filters, also when `filters` equals the previous params.
export function buildListParams(filters) {
  return { filters, listKey: createUuid() };
}
