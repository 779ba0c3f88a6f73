import type { z } from 'zod';
import type { StoreApi } from 'zustand';
import type { KeyValueStorage } from '../platform/storage';
import { ignoreError } from '../utils/ignoreError';
import { parseJson } from '../utils/json';

const PERSIST_DELAY_MS = 300;

/** JSON values under one key prefix. They are preloaded, so a store can start from them synchronously. */
export interface UserStorage {
  /** Returns undefined if the value is absent or was written by an app version with another schema. */
  read: <T>(key: string, schema: z.ZodType<T>) => T | undefined;
  write: (key: string, value: unknown) => Promise<void>;
  /** Writes `selectSnapshot(state)` shortly after `store` changes. */
  persist: <State>(key: string, store: StoreApi<State>, selectSnapshot: (state: State) => unknown) => void;
  /** Deletes every value and ignores later writes. */
  destroy: () => Promise<void>;
}

export async function loadUserStorage(storage: KeyValueStorage, prefix: string): Promise<UserStorage> {
  const storedKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  // An unreadable value counts as absent, so that it cannot block every sign-in.
  const jsonByKey = new Map(
    await Promise.all(
      storedKeys.map(async (key) => [key, await storage.getItem(key).catch(() => null)] as const),
    ),
  );
  let isDestroyed = false;

  async function write(key: string, value: unknown): Promise<void> {
    const json = JSON.stringify(value);
    if (isDestroyed || json === jsonByKey.get(prefix + key)) return;
    jsonByKey.set(prefix + key, json);
    await storage.setItem(prefix + key, json);
  }

  return {
    read: (key, schema) => schema.safeParse(parseJson(jsonByKey.get(prefix + key) ?? '')).data,
    write,
    persist(key, store, selectSnapshot) {
      let isWriteScheduled = false;
      store.subscribe(() => {
        if (isWriteScheduled) return;
        isWriteScheduled = true;
        setTimeout(() => {
          isWriteScheduled = false;
          write(key, selectSnapshot(store.getState())).catch(ignoreError);
        }, PERSIST_DELAY_MS);
      });
    },
    async destroy() {
      isDestroyed = true;
      await Promise.all([...jsonByKey.keys()].map((key) => storage.removeItem(key)));
    },
  };
}
