import type { ServerEvent } from '../api/events';
import type { Stores } from '../store';
import type { SyncedState } from '../store/storeContext';
import { createEmitter, type Emitter } from '../utils/emitter';

/** Calls the SyncedState actions of every store. */
export interface EventDispatcher {
  dispatchEvent: (event: ServerEvent) => void;
  /** Refetches every store and the data of every mounted screen. Rejects if a store's refetch fails. */
  resync: () => Promise<void>;
  subscribeToResync: Emitter<void>['subscribe'];
  dispose: () => void;
}

export function createEventDispatcher(stores: Stores): EventDispatcher {
  const resyncs = createEmitter();

  function getStates(): (object & SyncedState)[] {
    return Object.values(stores).map((store) => store.getState());
  }

  return {
    dispatchEvent: (event) => getStates().forEach((state) => state.applyEvent?.(event)),
    async resync() {
      resyncs.emit();
      await Promise.all(getStates().map(async (state) => state.resync?.()));
    },
    subscribeToResync: resyncs.subscribe,
    dispose: () => getStates().forEach((state) => state.dispose?.()),
  };
}
