import { SOCKET_EVENTS } from '@domelda/domain';
import { io } from 'socket.io-client';
import { getRetryDelayMs } from './asyncTasks';
import { refreshQueries } from './cache/cacheUpdates';
import { TICKET_ACTIVITY_KEYS, queryKeys } from './cache/queryKeys';
import { refreshTicketQueries } from './cache/ticketCache';
import { isOnlineInForeground } from './deviceStatus';

const EVENT_BATCH_DELAY_MS = 200;
const TICKET_CHANGE_EVENTS = [
  SOCKET_EVENTS.inboxUpdated,
  SOCKET_EVENTS.threadRead,
  SOCKET_EVENTS.ticketUpdated,
  SOCKET_EVENTS.workOrderUpdated,
];

// Owns the session's socket and turns its events into cache updates.
export function createSocketClient({
  apiUrl,
  token,
  queryClient,
  messageCache,
  onConnect,
  onUnauthorized,
}) {
  const socket = io(apiUrl, {
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
  });
  const subscriberCountsByTicketId = new Map();
  const refusedTicketIds = new Set();
  const changedTicketIds = new Set();
  let batchTimer = null;
  let reconnectTimer = null;
  let refusalCount = 0;

  function updateConnection() {
    clearTimeout(reconnectTimer);
    if (isOnlineInForeground()) {
      socket.connect();
    } else {
      socket.disconnect();
    }
  }

  // socket.io does not reconnect after the server refuses or closes the socket.
  function scheduleReconnect() {
    refusalCount += 1;
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(
      updateConnection,
      getRetryDelayMs(refusalCount),
    );
  }

  // The refetch covers the events that were sent before the join took effect.
  function emitJoin(ticketId) {
    socket.emit(SOCKET_EVENTS.ticketJoin, { ticketId }, ({ ok }) => {
      if (!ok) {
        refusedTicketIds.add(ticketId);
      }
      refreshTicketQueries(queryClient, [ticketId]);
      refreshQueries(queryClient, [queryKeys.messages.all]);
    });
  }

  function refreshChangedTickets() {
    refreshTicketQueries(queryClient, [...changedTicketIds]);
    changedTicketIds.clear();
    batchTimer = null;
  }

  function handleTicketChange({ ticketId }) {
    changedTicketIds.add(ticketId);
    batchTimer ??= setTimeout(refreshChangedTickets, EVENT_BATCH_DELAY_MS);
    // The event proves access, so the refusal was temporary.
    const wasRefused = refusedTicketIds.delete(ticketId);
    if (wasRefused && subscriberCountsByTicketId.has(ticketId)) {
      emitJoin(ticketId);
    }
  }

  socket.on('connect', () => {
    refusalCount = 0;
    [...subscriberCountsByTicketId.keys()].forEach(emitJoin);
    refreshQueries(queryClient, TICKET_ACTIVITY_KEYS);
    onConnect();
  });
  socket.on('connect_error', error => {
    if (error.message === 'unauthenticated') {
      onUnauthorized();
    } else if (!socket.active) {
      scheduleReconnect();
    }
  });
  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') {
      scheduleReconnect();
    }
  });
  socket.on(SOCKET_EVENTS.messageNew, messageCache.syncMessage);
  socket.on(SOCKET_EVENTS.messageUpdated, messageCache.syncMessage);
  TICKET_CHANGE_EVENTS.forEach(name => socket.on(name, handleTicketChange));

  return {
    updateConnection,

    // Joins are counted, because several mounted screens can show one ticket.
    joinTicketRoom(ticketId) {
      const subscriberCount = subscriberCountsByTicketId.get(ticketId) ?? 0;
      subscriberCountsByTicketId.set(ticketId, subscriberCount + 1);
      if (subscriberCount === 0 && socket.connected) {
        emitJoin(ticketId);
      }
    },

    leaveTicketRoom(ticketId) {
      const subscriberCount = subscriberCountsByTicketId.get(ticketId);
      if (subscriberCount > 1) {
        subscriberCountsByTicketId.set(ticketId, subscriberCount - 1);
        return;
      }
      subscriberCountsByTicketId.delete(ticketId);
      if (socket.connected) {
        socket.emit(SOCKET_EVENTS.ticketLeave, { ticketId });
      }
    },

    close() {
      clearTimeout(batchTimer);
      clearTimeout(reconnectTimer);
      socket.off();
      socket.disconnect();
    },
  };
}
