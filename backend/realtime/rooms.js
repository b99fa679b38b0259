// Each socket is also in a room that has its party's name.

export function getTicketRoom(ticketId, party) {
  return `ticket:${ticketId}:${party}`;
}

export function getSessionRoom(sessionId) {
  return `session:${sessionId}`;
}
