import { createStore, type StoreApi } from 'zustand';
import type { InboxCounts } from '../api/generated';
import { zInboxCounts } from '../api/generated/zod.gen';
import { getInboxCounts } from '../api/inbox';
import { createQueryStore } from './queryStore';
import type { StoreContext, SyncedState } from './storeContext';

interface InboxCountsState extends SyncedState {
  counts: InboxCounts;
  /** Never rejects. A burst of calls results in at most two requests. */
  reloadCounts: () => Promise<void>;
}

/** The counts cover conversations that were never loaded, so they are refetched instead of derived. */
export function createInboxCountsStore({
  http,
  cache,
  connection,
}: StoreContext): StoreApi<InboxCountsState> {
  const countsQuery = createQueryStore(() => getInboxCounts(http));
  const reloadCounts = countsQuery.getState().reload;

  const store = createStore<InboxCountsState>(() => ({
    counts: cache.read('inboxCounts', zInboxCounts) ?? { unread: 0, needsAttention: 0 },
    reloadCounts,
    resync: reloadCounts,
    applyEvent(event) {
      if ('conversation' in event) void reloadCounts();
    },
  }));

  countsQuery.subscribe(({ data, error }) => {
    if (data) store.setState({ counts: data });
    if (error) connection.setState({ isStale: true });
  });
  cache.persist('inboxCounts', store, (state) => state.counts);
  return store;
}
