import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { InboxPage } from '../api/generated';
import type { HttpClient } from '../api/httpClient';
import { listConversations, type InboxCriteria, type InboxFilters } from '../api/inbox';
import { ignoreError } from '../utils/ignoreError';
import { NO_FILTERS } from './inboxFilters';
import type { StoreContext, SyncedState } from './storeContext';

/** The pages loaded so far, joined, and the criteria that they were requested with. */
export type InboxResult = InboxPage & InboxCriteria;

type InboxRequest = 'refresh' | 'nextPage';

interface InboxState extends SyncedState {
  /** The search field's text. */
  queryText: string;
  filters: InboxFilters;
  /** Null until a response arrives. While a query is being edited, it holds the previous query's results. */
  result: InboxResult | null;
  /** The conversations that events have changed since `result` was requested. */
  updatedIds: string[];
  /** Whether this device has ever loaded the inbox, which tells an empty inbox from an unknown one. */
  hasLoaded: boolean;
  pendingRequest: InboxRequest | null;
  /** The failure of the last request, or null. */
  error: unknown;
  /** The request that `error` belongs to. */
  failedRequest: InboxRequest | null;
  setQueryText: (queryText: string) => void;
  setFilters: (filters: InboxFilters) => void;
  /** Reloads every loaded page. Never rejects. */
  refreshInbox: () => Promise<void>;
  loadNextPage: () => void;
}

export const TYPING_DELAY_MS = 180;
const SEARCH_REFRESH_DELAY_MS = 1000;

/** Follows the cursor until at least `minItemCount` conversations are loaded, so a refresh keeps the scroll position. */
async function fetchPages(
  http: HttpClient,
  criteria: InboxCriteria,
  minItemCount: number,
): Promise<InboxResult> {
  let result = { ...criteria, ...(await listConversations(http, criteria)) };
  while (result.nextCursor && result.items.length < minItemCount) result = await appendNextPage(http, result);
  return result;
}

async function appendNextPage(http: HttpClient, result: InboxResult): Promise<InboxResult> {
  const { items, nextCursor } = await listConversations(http, result, result.nextCursor ?? undefined);
  return { ...result, items: [...result.items, ...items], nextCursor };
}

export function createInboxStore({ http, cache, getStores }: StoreContext): StoreApi<InboxState> {
  let latestRequestId = 0;
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;

  const store = createStore<InboxState>((set, get) => {
    /** Applies the outcome of `request` unless a later request or an edit has superseded it. */
    async function applyRequest(pendingRequest: InboxRequest, request: Promise<InboxResult>): Promise<void> {
      const requestId = ++latestRequestId;
      // A refresh reflects the events received so far, but not those that arrive while it is in flight.
      const reflectedEventCount = pendingRequest === 'refresh' ? get().updatedIds.length : 0;
      set({ pendingRequest });
      try {
        const result = await request;
        if (requestId !== latestRequestId) return;
        getStores().conversations.getState().upsertConversations(result.items);
        const updatedIds = get().updatedIds.slice(reflectedEventCount);
        set({ result, updatedIds, hasLoaded: true, pendingRequest: null, error: null, failedRequest: null });
      } catch (error) {
        if (requestId !== latestRequestId) return;
        const { result, queryText } = get();
        set({
          result: result?.query === queryText.trim() ? result : null,
          pendingRequest: null,
          error,
          failedRequest: pendingRequest,
        });
        throw error;
      }
    }

    function resync(): Promise<void> {
      clearTimeout(refreshTimer);
      refreshTimer = undefined;
      const { queryText, filters, result } = get();
      const query = queryText.trim();
      const loadedCount = result?.query === query ? result.items.length : 0;
      return applyRequest('refresh', fetchPages(http, { query, filters }, loadedCount));
    }

    function refreshInbox(): Promise<void> {
      return resync().catch(ignoreError);
    }

    function scheduleRefresh(delayMs: number): void {
      clearTimeout(refreshTimer);
      refreshTimer = setTimeout(() => void refreshInbox(), delayMs);
    }

    return {
      queryText: '',
      filters: NO_FILTERS,
      result: null,
      updatedIds: [],
      hasLoaded: cache.read('inboxHasLoaded', z.boolean()) ?? false,
      pendingRequest: null,
      error: null,
      failedRequest: null,
      resync,
      refreshInbox,
      setQueryText(queryText) {
        const { result, queryText: previousText } = get();
        if (queryText.trim() === previousText.trim()) return set({ queryText });

        const isRefiningSearch = queryText.trim() !== '' && Boolean(result?.query);
        latestRequestId += 1;
        set({ queryText, result: isRefiningSearch ? result : null, pendingRequest: 'refresh' });
        scheduleRefresh(TYPING_DELAY_MS);
      },
      setFilters(filters) {
        set({ filters, result: null });
        void refreshInbox();
      },
      loadNextPage() {
        const { result, pendingRequest } = get();
        if (result?.nextCursor && !pendingRequest)
          applyRequest('nextPage', appendNextPage(http, result)).catch(ignoreError);
      },
      applyEvent(event) {
        if (!('conversation' in event)) return;
        set({ updatedIds: [...get().updatedIds, event.conversation.id] });
        // Only the server can tell whether the changed conversation matches a search.
        if (get().queryText.trim() && !refreshTimer) scheduleRefresh(SEARCH_REFRESH_DELAY_MS);
      },
      dispose: () => clearTimeout(refreshTimer),
    };
  });
  cache.persist('inboxHasLoaded', store, (state) => state.hasLoaded);
  return store;
}
