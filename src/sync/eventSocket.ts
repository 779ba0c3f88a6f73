import type { ServerFrame } from '../api/generated';
import { zServerFrame } from '../api/generated/zod.gen';
import type { TokenManager } from '../api/tokenManager';
import type { PlatformServices } from '../platform';
import type { Socket } from '../platform/socket';
import { createEmitter, type Emitter } from '../utils/emitter';
import { ignoreError } from '../utils/ignoreError';
import { parseJson } from '../utils/json';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const CONNECT_TIMEOUT_MS = 15_000;
/** The server sends a heartbeat every 25 s. */
const IDLE_TIMEOUT_MS = 60_000;
const INITIAL_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** The WebSocket transport. It reconnects with backoff and resumes after the last event received. */
export interface EventSocket {
  /** Connects at once, replacing the current connection if there is one. */
  connect: () => void;
  disconnect: () => void;
  isConnected: () => boolean;
  subscribe: Emitter<ServerFrame>['subscribe'];
}

/** Jitter spreads the reconnections that follow a server restart. */
function getReconnectDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return (maxDelayMs * (1 + Math.random())) / 2;
}

export function createEventSocket(platform: PlatformServices, tokenManager: TokenManager): EventSocket {
  const eventsUrl = `${platform.serverUrl.replace(/^http/, 'ws')}/events`;
  const frames = createEmitter<ServerFrame>();
  let currentSocket: Socket | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastEventId: number | null = null;
  let failureCount = 0;
  let isConnected = false;

  function connect(): void {
    disconnect();
    const accessToken = tokenManager.getAccessToken();
    const socket = platform.openSocket({
      url: lastEventId === null ? eventsUrl : `${eventsUrl}?after=${lastEventId}`,
      accessToken,
      onMessage(data) {
        if (socket === currentSocket) handleMessage(data);
      },
      onClose(closeCode) {
        if (socket !== currentSocket) return;
        scheduleReconnect();
        if (closeCode === UNAUTHORIZED_CLOSE_CODE)
          tokenManager.refreshAccessToken(accessToken).catch(ignoreError);
      },
    });
    currentSocket = socket;
    timer = setTimeout(scheduleReconnect, CONNECT_TIMEOUT_MS);
  }

  function disconnect(): void {
    const socket = currentSocket;
    currentSocket = null;
    isConnected = false;
    clearTimeout(timer);
    socket?.close();
  }

  function scheduleReconnect(): void {
    disconnect();
    timer = setTimeout(connect, getReconnectDelayMs(failureCount));
    failureCount += 1;
  }

  function handleMessage(data: string): void {
    clearTimeout(timer);
    timer = setTimeout(scheduleReconnect, IDLE_TIMEOUT_MS);

    // A newer server may send frame types that this version of the app does not know.
    const frame = zServerFrame.safeParse(parseJson(data)).data;
    if (!frame) return;

    if ('id' in frame) lastEventId = frame.id;
    if (frame.type === 'sync.ready') {
      lastEventId = frame.lastEventId;
      failureCount = 0;
      isConnected = true;
    }
    frames.emit(frame);
  }

  return { connect, disconnect, isConnected: () => isConnected, subscribe: frames.subscribe };
}
