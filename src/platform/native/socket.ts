import type { Socket, SocketOptions } from '../socket';

export function openSocket({ url, accessToken, onMessage, onClose }: SocketOptions): Socket {
  const socket = new WebSocket(url, null, { headers: { Authorization: `Bearer ${accessToken}` } });
  socket.onmessage = (event) => onMessage(String(event.data));
  socket.onclose = (event) => onClose(event.code);

  return {
    close() {
      // Android ignores `close` until the handshake has completed, which would leave the connection open.
      socket.onopen = () => socket.close();
      socket.close();
    },
  };
}
