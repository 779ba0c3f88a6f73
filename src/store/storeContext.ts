import type { StoreApi } from 'zustand';
import type { Stores } from '.';
import type { ServerEvent } from '../api/events';
import type { HttpClient } from '../api/httpClient';
import type { PlatformServices } from '../platform';
import type { ConnectionState } from './connectionStore';
import type { UserStorage } from './userStorage';

/** The dependencies of a store. Stores are created at sign-in and discarded at sign-out. */
export interface StoreContext {
  userId: string;
  http: HttpClient;
  platform: PlatformServices;
  connection: StoreApi<ConnectionState>;
  /** Server data for offline reading. Deleted whenever the session ends. */
  cache: UserStorage;
  /** Text that the user typed and has not sent. Survives an expired session; signing out deletes it. */
  unsentStorage: UserStorage;
  /** The user's choices on this phone, such as the app lock. They outlast a sign-out. */
  localSettings: UserStorage;
  /** Returns the other stores. Call it in actions, not while the store is being created. */
  getStores: () => Stores;
}

/** The actions through which src/sync keeps a store current. A store implements those that it needs. */
export interface SyncedState {
  applyEvent?: (event: ServerEvent) => void;
  /**
   * Fetches the store's data. Called when the session starts, when events were missed, on returning to the
   * foreground, and every 30 s while the socket is down. A rejection is retried.
   */
  resync?: () => Promise<void>;
  /** Releases timers and device resources when the session ends. */
  dispose?: () => void;
}
