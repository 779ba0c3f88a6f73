/** Storage for the cache, the outbox and preferences. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<string[]>;
}

/** Encrypted storage. */
export type SecureStorage = Omit<KeyValueStorage, 'getAllKeys'>;
