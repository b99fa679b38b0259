import { TICKET_STATUSES } from '@domelda/domain';

export function countTickets({ statusCounts }, statuses = TICKET_STATUSES) {
  return statuses.reduce((sum, status) => sum + statusCounts[status], 0);
}
