const KIND_ORDER = ['resident', 'provider', 'internal'];

// The server lists threads by latest activity, which would move a pill with every message.
export function sortTicketThreads(threads) {
  return [...threads].sort(
    (left, right) =>
      Number(right.isReporterThread) - Number(left.isReporterThread) ||
      KIND_ORDER.indexOf(left.kind) - KIND_ORDER.indexOf(right.kind) ||
      left.id.localeCompare(right.id),
  );
}
