import { v4 as createUuid } from 'uuid';
import type { StoreApi } from 'zustand';
import { refreshTokens } from '../api/auth';
import { createHttpClient, type HttpClient } from '../api/httpClient';
import { createTokenManager } from '../api/tokenManager';
import type { PlatformServices } from '../platform';
import type { AuthTokens } from '../platform/tokenStorage';
import { createStores, type Stores } from '../store';
import { createConnectionStore, type ConnectionState } from '../store/connectionStore';
import { loadUserStorage, type UserStorage } from '../store/userStorage';
import { ignoreError } from '../utils/ignoreError';
import { startAlertDelivery } from './alertDelivery';
import { startBackgroundConnection } from './backgroundConnection';
import { startCallRinging } from './callRinging';
import { createEventDispatcher, type EventDispatcher } from './eventDispatcher';
import { createEventSocket, type EventSocket } from './eventSocket';
import { startOutboxSender } from './outboxSender';
import { startSync } from './syncLifecycle';
import { startTimelinePrefetch } from './timelinePrefetch';

/** Everything that belongs to one sign-in. None of it is shared with the next user of the phone. */
export interface Session {
  /** Differs between two sign-ins of the same user. */
  id: string;
  userId: string;
  http: HttpClient;
  stores: Stores;
  connection: StoreApi<ConnectionState>;
  cache: UserStorage;
  unsentStorage: UserStorage;
  socket: EventSocket;
  dispatcher: EventDispatcher;
  /** Closes the socket, stops all timers and makes later requests fail. */
  stop: () => void;
}

interface Options {
  platform: PlatformServices;
  userId: string;
  tokens: AuthTokens;
  onSessionExpired: () => void;
}

export async function startSession({
  platform,
  userId,
  tokens,
  onSessionExpired,
}: Options): Promise<Session> {
  const [cache, unsentStorage, localSettings] = await Promise.all([
    loadUserStorage(platform.keyValueStorage, `cache:${userId}:`),
    loadUserStorage(platform.keyValueStorage, `unsent:${userId}:`),
    loadUserStorage(platform.keyValueStorage, `settings:${userId}:`),
  ]);
  const connection = createConnectionStore(platform.network);
  const tokenManager = createTokenManager({
    initialTokens: tokens,
    tokenStorage: platform.tokenStorage,
    requestTokens: (refreshToken) => refreshTokens(createHttpClient(platform), refreshToken),
    onSessionExpired,
  });
  const http = createHttpClient(platform, {
    tokenManager,
    // A 403 means that the stored role is out of date; the current profile hides the action.
    onForbidden: () => void stores.profile.getState().resync().catch(ignoreError),
    onResponse: () => connection.setState({ isServerReachable: true }),
    onNetworkError: () => connection.setState({ isServerReachable: false, isStale: true }),
  });
  const stores: Stores = createStores({
    userId,
    http,
    platform,
    connection,
    cache,
    unsentStorage,
    localSettings,
  });
  const socket = createEventSocket(platform, tokenManager);
  const dispatcher = createEventDispatcher(stores);
  const stopFunctions = [
    startSync({ platform, connection, socket, dispatcher }),
    startOutboxSender({ http, platform, connection, stores }),
    startTimelinePrefetch(stores),
    startAlertDelivery({ userId, http, platform, socket, stores }),
    startCallRinging({ userId, connection, stores }),
    startBackgroundConnection(platform, stores),
  ];

  function stop(): void {
    stopFunctions.forEach((stopFunction) => stopFunction());
    dispatcher.dispose();
    tokenManager.dispose();
  }

  return {
    id: createUuid(),
    userId,
    http,
    stores,
    connection,
    cache,
    unsentStorage,
    socket,
    dispatcher,
    stop,
  };
}
