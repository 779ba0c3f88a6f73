import type { AuthTokens, KeyValueStorage, TokenStorage } from '../../src/platform/storage';

const TOKENS_KEY = 'tokens';

export const keyValueStorage: KeyValueStorage = {
  getItem: (key) => Promise.resolve(localStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
  removeItem: (key) => Promise.resolve(localStorage.removeItem(key)),
  getAllKeys: () => Promise.resolve(Object.keys(localStorage)),
};

export const tokenStorage: TokenStorage = {
  loadTokens: async () =>
    JSON.parse((await keyValueStorage.getItem(TOKENS_KEY)) ?? 'null') as AuthTokens | null,
  saveTokens: (tokens) => keyValueStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  clearTokens: () => keyValueStorage.removeItem(TOKENS_KEY),
};
