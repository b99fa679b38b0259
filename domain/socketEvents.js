export const SOCKET_EVENTS = {
  ticketJoin: 'ticket:join',
  ticketLeave: 'ticket:leave',
  ticketUpdated: 'ticket:updated',
  messageNew: 'message:new',
  messageUpdated: 'message:updated',
  workOrderUpdated: 'workorder:updated',
  threadRead: 'thread:read',
  inboxUpdated: 'inbox:updated',
};
