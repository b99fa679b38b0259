// While a provider has no account, its address replaces its invited users.
function selectOtherParty(readers) {
  const providerAddress = readers.find(({ userId }) => userId === null);
  return providerAddress
    ? [providerAddress]
    : readers.filter(({ role }) => role !== 'manager');
}

// Returns a subset of `readers`, the result of listThreadReaders for the event's
// thread, so nobody is notified of a thread that they cannot see.
export function selectRecipients(event, { thread, message, readers }) {
  const managers = readers.filter(({ role }) => role === 'manager');
  const assignee = managers.find(({ userId }) => userId === thread.assigneeId);
  const managersSide = assignee ? [assignee] : managers;
  // The reporter for an event of the ticket, and the provider for one of a work order.
  const otherParty = selectOtherParty(readers);

  const isSentToOtherParty =
    message?.authorRole === 'manager' && thread.kind !== 'internal';
  const isActorReporter = event.actorId === thread.residentId;
  const isCreatedOrCancelled = ['pending', 'cancelled'].includes(event.status);

  const recipientsByEventType = {
    ticket_created: [...managers, ...otherParty],
    message: isSentToOtherParty ? otherParty : managersSide,
    status: isActorReporter ? managersSide : otherParty,
    assigned: managers.filter(({ userId }) => userId === event.assigneeId),
    work_order: isCreatedOrCancelled ? otherParty : managersSide,
    long_runner: managersSide,
    reply_overdue: managers,
  };
  return recipientsByEventType[event.type].filter(
    ({ userId }) => userId !== event.actorId,
  );
}
