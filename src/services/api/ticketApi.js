export function listTickets(http, query) {
  return http.get('/tickets', query);
}

export function getTicket(http, ticketId) {
  return http.get(`/tickets/${ticketId}`);
}

export function createTicket(http, body) {
  return http.post('/tickets', body);
}

export function updateTicket(http, { id, ...changes }) {
  return http.patch(`/tickets/${id}`, changes);
}

export function listHistoryEvents(http, { ticketId, ...query }) {
  return http.get(`/tickets/${ticketId}/history`, query);
}
