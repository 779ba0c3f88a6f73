import { once } from 'node:events';
import { createServer } from 'node:net';

/** For a setting that does not accept port 0. */
export async function findFreePort() {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}
