import { once } from 'node:events';
import { createServer } from 'node:net';
import { retry } from 'es-toolkit';

const MAX_RETRY_COUNT = 100;

/** Binds and releases `requestedPort`, or any port for 0. Rejects if it is in use. */
async function probePort(requestedPort: number) {
  const server = createServer();
  await once(server.listen(requestedPort, '127.0.0.1'), 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** For a setting that does not accept port 0. */
export function findFreePort() {
  return probePort(0);
}

/** Returns the first of two consecutive free ports. */
export function findFreePortPair() {
  return retry(async () => {
    const port = await findFreePort();
    await probePort(port + 1);
    return port;
  }, MAX_RETRY_COUNT);
}
