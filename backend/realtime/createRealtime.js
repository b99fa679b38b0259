import { SOCKET_EVENTS } from '@domelda/domain';
import { Server } from 'socket.io';
import { createRedisAdapter } from './redisAdapter.js';
import { getSessionRoom, getTicketRoom } from './rooms.js';
import { authenticateSocket, handleConnection } from './socketHandlers.js';

const MAX_PACKET_BYTES = 10_000;

export function createRealtime(httpServer, context) {
  const socketServer = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_BYTES,
  });
  if (context.config.redisUrl) {
    socketServer.adapter(createRedisAdapter(context));
  }
  socketServer.use((socket, next) => authenticateSocket(context, socket, next));
  socketServer.on('connection', socket => handleConnection(context, socket));

  return {
    publishEvent({ name, payload, parties }) {
      const { ticketId } = payload;
      if (name !== SOCKET_EVENTS.inboxUpdated) {
        socketServer
          .to(parties.map(party => getTicketRoom(ticketId, party)))
          .emit(name, payload);
      }
      socketServer.to(parties).emit(SOCKET_EVENTS.inboxUpdated, { ticketId });
    },

    disconnectSession(sessionId) {
      socketServer.in(getSessionRoom(sessionId)).disconnectSockets(true);
    },

    // Closes the sockets, then httpServer once its requests have finished.
    closeServers() {
      return socketServer.close();
    },
  };
}
