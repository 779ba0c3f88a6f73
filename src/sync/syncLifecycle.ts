import type { StoreApi } from 'zustand';
import type { ServerFrame } from '../api/generated';
import type { PlatformServices } from '../platform';
import type { ConnectionState } from '../store/connectionStore';
import type { EventDispatcher } from './eventDispatcher';
import type { EventSocket } from './eventSocket';

const POLL_INTERVAL_MS = 30_000;

interface Dependencies {
  platform: PlatformServices;
  connection: StoreApi<ConnectionState>;
  socket: EventSocket;
  dispatcher: EventDispatcher;
}

/** Decides when to connect and when to refetch. Returns a function that stops synchronization. */
export function startSync({ platform, connection, socket, dispatcher }: Dependencies): () => void {
  const { network, lifecycle } = platform;

  function resync(): void {
    connection.setState({ isStale: false });
    dispatcher.resync().catch(() => connection.setState({ isStale: true }));
  }

  /** A socket can look open after a suspension or a network change and still deliver nothing. */
  function reconnect(): void {
    if (!network.isOnline()) return socket.disconnect();
    socket.connect();
    resync();
  }

  function handleFrame(frame: ServerFrame): void {
    connection.setState({ isServerReachable: true });
    if ('id' in frame) dispatcher.dispatchEvent(frame);
    if (frame.type === 'sync.ready' && (!frame.isResumed || connection.getState().isStale)) resync();
  }

  const pollTimer = setInterval(() => {
    const needsResync = connection.getState().isStale || !socket.isConnected();
    if (needsResync && network.isOnline() && lifecycle.isForeground()) resync();
  }, POLL_INTERVAL_MS);

  const subscriptions = [
    socket.subscribe(handleFrame),
    network.subscribe((isNetworkOnline) => {
      connection.setState({ isNetworkOnline });
      reconnect();
    }),
    lifecycle.subscribe((isForeground) => {
      if (isForeground) reconnect();
    }),
  ];
  reconnect();

  return () => {
    clearInterval(pollTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
    socket.disconnect();
  };
}
