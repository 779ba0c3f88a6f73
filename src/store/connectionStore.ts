import { createStore, type StoreApi } from 'zustand';
import type { NetworkMonitor } from '../platform/device';

export interface ConnectionState {
  isNetworkOnline: boolean;
  /** False from a request that got no response until the next response or socket frame. */
  isServerReachable: boolean;
  /** True from a failed refetch or a request with no response until the next refetch. */
  isStale: boolean;
}

export function createConnectionStore(network: NetworkMonitor): StoreApi<ConnectionState> {
  return createStore<ConnectionState>(() => ({
    isNetworkOnline: network.isOnline(),
    isServerReachable: true,
    isStale: false,
  }));
}

export function selectIsOffline(state: ConnectionState): boolean {
  return !state.isNetworkOnline || !state.isServerReachable;
}
