import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';

// A TCP proxy on loopback in front of PostgreSQL. While it is paused, it forwards
// neither data nor the end of a connection, like a network partition.
export async function startDatabaseProxy(databaseUrl) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const target = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const peerBySocket = new Map();
  let isPaused = false;

  function forwardData(socket, peer) {
    peerBySocket.set(socket, peer);
    socket.setNoDelay().on('error', () => peer.destroy());
    socket.on('close', () => peerBySocket.delete(socket));
    if (!isPaused) {
      socket.pipe(peer);
    }
  }

  const tcpServer = createServer({ allowHalfOpen: true }, clientSocket => {
    const databaseSocket = connect({ ...target, allowHalfOpen: true });
    forwardData(clientSocket, databaseSocket);
    forwardData(databaseSocket, clientSocket);
  });
  await once(tcpServer.listen(0, '127.0.0.1'), 'listening');

  function dropConnections() {
    peerBySocket.forEach((peer, socket) => socket.destroy());
  }

  const credentials = [user, password ?? ''].map(encodeURIComponent).join(':');
  return {
    databaseUrl: `postgres://${credentials}@127.0.0.1:${tcpServer.address().port}/${database}`,
    dropConnections,
    pauseTraffic() {
      isPaused = true;
      peerBySocket.forEach((peer, socket) => socket.unpipe(peer));
    },
    resumeTraffic() {
      isPaused = false;
      peerBySocket.forEach((peer, socket) => socket.pipe(peer));
    },
    stopProxy() {
      tcpServer.close();
      dropConnections();
    },
  };
}
