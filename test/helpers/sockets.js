import { SOCKET_EVENTS } from '@domelda/domain';
import { io } from 'socket.io-client';

// Resolves to { socket, events }, where events collects each { name, payload } received.
// The socket closes when the server stops.
export async function connectSocket(server, { token }) {
  const socket = io(server.url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });
  return { socket, events };
}

export async function joinTicketRoom(server, user, ticketId) {
  const connection = await connectSocket(server, user);
  const acknowledgement = await connection.socket.emitWithAck(
    SOCKET_EVENTS.ticketJoin,
    { ticketId },
  );
  return { ...connection, acknowledgement };
}

// Packets arrive in order, so after one round trip every earlier event has been received.
export async function flushEvents({ socket, events }) {
  await socket.emitWithAck(SOCKET_EVENTS.ticketJoin, {});
  return events;
}
