import { createStore, type StoreApi } from 'zustand';
import { getDealership } from '../api/dealership';
import type { Dealership } from '../api/generated';
import { zDealership } from '../api/generated/zod.gen';
import type { StoreContext, SyncedState } from './storeContext';

interface DealershipState extends SyncedState {
  dealership: Dealership | null;
  /** Keeps the higher `version`, because responses and events can arrive in either order. */
  upsertDealership: (dealership: Dealership) => void;
}

export function createDealershipStore({ http, cache }: StoreContext): StoreApi<DealershipState> {
  const store = createStore<DealershipState>((set, get) => ({
    dealership: cache.read('dealership', zDealership) ?? null,
    upsertDealership(dealership) {
      if (dealership.version >= (get().dealership?.version ?? 0)) set({ dealership });
    },
    resync: async () => get().upsertDealership(await getDealership(http)),
    applyEvent(event) {
      if (event.type === 'dealership.updated') get().upsertDealership(event.dealership);
    },
  }));
  cache.persist('dealership', store, (state) => state.dealership);
  return store;
}
