import {
  OPEN_TICKET_STATUSES,
  OPEN_WORK_ORDER_STATUSES,
} from '@domelda/domain';
import { getCurrentCalendarDate } from '../../utils/dates';

export function isWorkOrderOpen({ status }) {
  return OPEN_WORK_ORDER_STATUSES.includes(status);
}

// Both dates are YYYY-MM-DD, so they compare as strings.
export function isWorkOrderOverdue(workOrder) {
  return (
    isWorkOrderOpen(workOrder) &&
    workOrder.dueDate !== null &&
    workOrder.dueDate < getCurrentCalendarDate()
  );
}

// Includes a done enquiry, which is one that the provider has answered.
export function canConvertToOrder(workOrder, ticket) {
  return (
    workOrder.kind === 'enquiry' &&
    (isWorkOrderOpen(workOrder) || workOrder.status === 'done') &&
    OPEN_TICKET_STATUSES.includes(ticket.status)
  );
}
