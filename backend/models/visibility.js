// The access rules as SQL filters. List, detail, media and socket queries all use these.

export function filterVisibleTickets(query, user) {
  const conditionsByRole = {
    manager: { 'tickets.orgId': user.orgId },
    resident: { 'tickets.reporterId': user.id },
    provider: false,
  };
  query.where(conditionsByRole[user.role]);
}

// Also decides which messages the user sees.
export function filterVisibleThreads(query, user) {
  const conditionsByRole = {
    manager: { 'threads.orgId': user.orgId },
    resident: { 'threads.residentId': user.id },
    provider: {
      'threads.providerId': user.providerId,
      'threads.kind': 'provider',
    },
  };
  query.where(conditionsByRole[user.role]);
}

export function filterVisibleWorkOrders(query, user) {
  const conditionsByRole = {
    manager: { 'workOrders.orgId': user.orgId },
    resident: false,
    provider: { 'workOrders.providerId': user.providerId },
  };
  query.where(conditionsByRole[user.role]);
}
