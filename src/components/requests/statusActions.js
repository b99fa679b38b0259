// `name` is the key of an action's texts under requests:ticket.
const STATUS_ACTIONS = [
  { name: 'withdraw', status: 'closed', icon: 'undo', isDestructive: true },
  {
    name: 'reopen',
    status: 'in_progress',
    icon: 'restore',
    isDestructive: false,
  },
];

// Returns the reporter's one possible status change, or undefined.
export function findStatusAction(ticket) {
  const action = STATUS_ACTIONS.find(({ status }) =>
    ticket.allowedStatuses.includes(status),
  );
  return action && { ...action, expectedStatus: ticket.status };
}
