import type { Socket, SocketOptions } from '../../src/platform/socket';

/** The preview's proxy turns the subprotocols into an Authorization header; see vite.config.mts. */
export function openSocket({ url, accessToken, onMessage, onClose }: SocketOptions): Socket {
  const socket = new WebSocket(url, ['bearer', accessToken]);
  socket.addEventListener('message', (event) => onMessage(String(event.data)));
  socket.addEventListener('close', (event) => onClose(event.code));
  return socket;
}
