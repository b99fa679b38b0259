import { OPEN_WORK_ORDER_STATUSES } from '@domelda/domain';
import { useMemo } from 'react';
import { useCurrentUser } from '../../hooks/useSession';
import { useWorkOrders } from '../../hooks/useWorkOrders';

// Returns the params of the Ticket route that shows `thread`, or null if `user`
// cannot see its ticket.
export function getTicketRouteParams(thread, user) {
  return user.role === 'manager' || thread.isReporterThread
    ? { ticketId: thread.ticketId, threadId: thread.id }
    : null;
}

// A provider gets the newest open work order of the ticket, or else its newest.
function findParentRoute(thread, user, workOrders) {
  const ticketParams = getTicketRouteParams(thread, user);
  if (ticketParams) {
    return { name: 'Ticket', params: ticketParams };
  }
  const workOrder =
    workOrders.find(({ status }) =>
      OPEN_WORK_ORDER_STATUSES.includes(status),
    ) ?? workOrders[0];
  return (
    workOrder && { name: 'WorkOrder', params: { workOrderId: workOrder.id } }
  );
}

// parentRoute is the { name, params } of the screen that contains `thread`, if the user has one.
export function useParentRoute(thread) {
  const currentUser = useCurrentUser();
  const { items: workOrders, fetchStatus } = useWorkOrders(
    { ticketId: thread?.ticketId },
    { enabled: Boolean(thread) && currentUser.role === 'provider' },
  );
  const parentRoute = useMemo(
    () => thread && findParentRoute(thread, currentUser, workOrders),
    [currentUser, thread, workOrders],
  );
  return { parentRoute, isLoading: fetchStatus === 'fetching' };
}
