export function serializeHistoryEvent(historyEvent, user) {
  const isManager = user.role === 'manager';
  // A provider's answer can change the status; the reporter does not learn who that was.
  const isActorVisible = isManager || historyEvent.actorRole !== 'provider';
  return {
    id: historyEvent.id,
    ticketId: historyEvent.ticketId,
    type: historyEvent.type,
    actorId: isActorVisible ? historyEvent.actorId : null,
    actorName: isActorVisible ? historyEvent.actorName : null,
    from: historyEvent.from,
    to: historyEvent.to,
    assigneeName: historyEvent.assigneeName,
    at: historyEvent.at,
    ...(isManager && {
      workOrderId: historyEvent.workOrderId,
      workOrderKind: historyEvent.workOrderKind,
      providerName: historyEvent.providerName,
    }),
  };
}
