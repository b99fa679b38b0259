import { SOCKET_EVENTS, isUuid } from '@domelda/domain';
import { resumeSession } from '../models/sessionModel.js';
import { hasVisibleThread } from '../models/threadModel.js';
import { getUserParty } from './events.js';
import { getSessionRoom, getTicketRoom } from './rooms.js';

export async function authenticateSocket({ database, logger }, socket, next) {
  const { token } = socket.handshake.auth;
  try {
    socket.data.user =
      typeof token === 'string' ? await resumeSession(database, token) : null;
  } catch (error) {
    logger.error({ error }, 'Socket authentication failed');
    next(new Error('service_unavailable'));
    return;
  }
  next(socket.data.user ? undefined : new Error('unauthenticated'));
}

// A session that ends between the handshake and the join of its room misses
// its disconnect, so it is checked once more after the join.
async function disconnectIfSessionEnded({ database }, socket) {
  const { token } = socket.handshake.auth;
  const user = await resumeSession(database, token).catch(() => null);
  if (!user) {
    socket.disconnect(true);
  }
}

async function canJoinTicket({ database, logger }, user, ticketId) {
  try {
    return await hasVisibleThread(database, user, { ticketId });
  } catch (error) {
    logger.error({ error, ticketId }, 'The access check of ticket:join failed');
    return false;
  }
}

function parseTicketId(payload) {
  return isUuid(payload?.ticketId) ? payload.ticketId.toLowerCase() : null;
}

export function handleConnection(context, socket) {
  const { user } = socket.data;
  const party = getUserParty(user);
  socket.join([party, getSessionRoom(user.sessionId)]);
  disconnectIfSessionEnded(context, socket);

  socket.on(SOCKET_EVENTS.ticketJoin, async (payload, sendAcknowledgement) => {
    const ticketId = parseTicketId(payload);
    const isAllowed =
      ticketId !== null && (await canJoinTicket(context, user, ticketId));
    if (isAllowed) {
      socket.join(getTicketRoom(ticketId, party));
    }
    if (typeof sendAcknowledgement === 'function') {
      sendAcknowledgement({ ok: isAllowed });
    }
  });

  socket.on(SOCKET_EVENTS.ticketLeave, payload => {
    socket.leave(getTicketRoom(parseTicketId(payload), party));
  });
}
