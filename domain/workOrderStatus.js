export const OPEN_WORK_ORDER_STATUSES = ['pending', 'accepted'];
export const FINAL_WORK_ORDER_STATUSES = ['declined', 'done', 'cancelled'];
export const WORK_ORDER_STATUSES = [
  ...OPEN_WORK_ORDER_STATUSES,
  ...FINAL_WORK_ORDER_STATUSES,
];

// The changes that users make. A manager can act for a provider.
const WORK_ORDER_TRANSITIONS = [
  { from: 'pending', to: 'accepted', roles: ['provider', 'manager'] },
  { from: 'pending', to: 'declined', roles: ['provider', 'manager'] },
  { from: 'pending', to: 'cancelled', roles: ['manager'] },
  { from: 'accepted', to: 'done', roles: ['provider', 'manager'] },
  { from: 'accepted', to: 'declined', roles: ['provider', 'manager'] },
  { from: 'accepted', to: 'cancelled', roles: ['manager'] },
];

export function getAllowedWorkOrderStatuses(workOrder, role) {
  return WORK_ORDER_TRANSITIONS.filter(
    ({ from, roles }) => from === workOrder.status && roles.includes(role),
  ).map(({ to }) => to);
}

// True when the role may set the status from at least one other status.
export function canRoleSetWorkOrderStatus(role, status) {
  return (
    role === 'manager' ||
    WORK_ORDER_TRANSITIONS.some(
      ({ to, roles }) => to === status && roles.includes(role),
    )
  );
}

// The status that an open work order gets when its ticket is resolved or closed.
export function getFinalWorkOrderStatus(workOrder, ticketStatus) {
  const isCompleted =
    ticketStatus === 'resolved' && workOrder.status === 'accepted';
  return isCompleted ? 'done' : 'cancelled';
}
