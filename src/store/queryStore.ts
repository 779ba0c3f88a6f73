import { createStore, type StoreApi } from 'zustand';

export interface QueryState<Data> {
  /** Stays available during a reload and after a failed one. */
  data: Data | undefined;
  /** The failure of the last load, or null. */
  error: unknown;
  isLoading: boolean;
  /** Never rejects. Calls made during a load share one further load. */
  reload: () => Promise<void>;
  setData: (data: Data) => void;
}

/** Holds the result of one request. */
export function createQueryStore<Data>(
  load: () => Promise<Data>,
  initialData?: Data,
): StoreApi<QueryState<Data>> {
  let pendingLoad: Promise<void> | null = null;
  let isStale = false;

  return createStore<QueryState<Data>>((set) => {
    async function loadUntilCurrent(): Promise<void> {
      set({ isLoading: true, error: null });
      while (isStale) {
        isStale = false;
        try {
          set({ data: await load(), error: null });
        } catch (error) {
          set({ error });
        }
      }
      pendingLoad = null;
      set({ isLoading: false });
    }

    return {
      data: initialData,
      error: null,
      isLoading: true,
      reload() {
        isStale = true;
        pendingLoad ??= loadUntilCurrent();
        return pendingLoad;
      },
      setData(data) {
        // A load in progress may return data from before this change.
        isStale = pendingLoad !== null;
        set({ data });
      },
    };
  });
}
