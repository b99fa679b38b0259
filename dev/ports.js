import { once } from 'node:events';
import { createServer } from 'node:net';
import { SetupError } from './SetupError.js';

async function assertPortAvailable(host, port, variableName) {
  const server = createServer();
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    throw new SetupError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use: stop the process that listens on it, or set ${variableName}`
        : `Cannot listen on ${host}:${port} (${error.code}): check HOST and ${variableName}`,
    );
  }
  await once(server.close(), 'close');
}

export async function assertPortsAvailable({
  host,
  port,
  metroPort,
  previewPort,
}) {
  await assertPortAvailable(host, port, 'PORT');
  await assertPortAvailable(host, metroPort, 'RCT_METRO_PORT');
  await assertPortAvailable('127.0.0.1', previewPort, 'PREVIEW_PORT');
}
