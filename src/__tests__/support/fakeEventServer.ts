import type { ServerEvent } from '../../api/events';
import type { ServerFrame } from '../../api/generated';
import type { SocketOptions } from '../../platform/socket';

type WithoutId<Event> = Event extends unknown ? Omit<Event, 'id'> : never;

/** The WebSocket side of the in-memory API: an event log with resume. */
export function createFakeEventServer(getRejectionCode: (accessToken: string) => number | null) {
  const events: ServerEvent[] = [];
  const sockets = new Set<SocketOptions>();
  const connectionUrls: string[] = [];

  function acceptSocket(socket: SocketOptions) {
    const rejectionCode = getRejectionCode(socket.accessToken);
    if (rejectionCode !== null) return socket.onClose(rejectionCode);

    const after = new URL(socket.url).searchParams.get('after');
    const lastEventId = after === null ? events.length : Number(after);
    const frames: ServerFrame[] = [
      { type: 'sync.ready', lastEventId, isResumed: after !== null },
      ...events.slice(lastEventId),
    ];
    sockets.add(socket);
    frames.forEach((frame) => socket.onMessage(JSON.stringify(frame)));
  }

  function sendFrame(frame: ServerFrame) {
    sockets.forEach((socket) => socket.onMessage(JSON.stringify(frame)));
  }

  return {
    connectionUrls,
    sendFrame,
    openSocket(socket: SocketOptions) {
      connectionUrls.push(socket.url);
      void Promise.resolve().then(() => acceptSocket(socket));
      return { close: () => void sockets.delete(socket) };
    },
    /** Appends to the log and delivers to the open sockets. It changes no record. */
    emitEvent(eventData: WithoutId<ServerEvent>) {
      const event = { ...eventData, id: events.length + 1 };
      events.push(event);
      sendFrame(event);
    },
    closeSockets(closeCode = 1006) {
      [...sockets].forEach((socket) => socket.onClose(closeCode));
      sockets.clear();
    },
  };
}
