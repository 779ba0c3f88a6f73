import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';

/** Binds a loopback socket that is closed when the test finishes. */
export async function openUdpSocket() {
  const socket = createSocket('udp4');
  await once(socket.bind(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void socket.close());
  return socket;
}

export async function findFreeUdpPort() {
  const socket = createSocket('udp4');
  await once(socket.bind(0, '127.0.0.1'), 'listening');
  const { port } = socket.address();
  await once(socket.close(), 'close');
  return port;
}

/** The local port of each UDP socket of this process, the RTP thread included. */
export function listUdpPorts() {
  const report = process.report.getReport();
  return [report, ...report.workers]
    .flatMap(({ libuv }) => libuv)
    .filter(({ type }) => type === 'udp')
    .map(({ localEndpoint }) => localEndpoint?.port);
}

export const LOOPBACK_MEDIA_SETTINGS = {
  bindAddress: '127.0.0.1',
  publicAddress: '127.0.0.1',
  portRange: [24_000, 25_999],
  inactivityTimeoutMs: 30_000,
};
