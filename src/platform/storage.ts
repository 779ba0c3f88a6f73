export interface AuthTokens {
  accessToken: string;
  refreshToken: string;
}

/** Encrypted storage for the signed-in user's tokens. */
export interface TokenStorage {
  loadTokens: () => Promise<AuthTokens | null>;
  saveTokens: (tokens: AuthTokens) => Promise<void>;
  clearTokens: () => Promise<void>;
}

/** Storage for the cache, the outbox and preferences. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<string[]>;
}
