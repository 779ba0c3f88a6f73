import type { KeyValueStorage } from '../../src/platform/storage';
import { createTokenStorage } from '../../src/platform/tokenStorage';

export const keyValueStorage: KeyValueStorage = {
  getItem: (key) => Promise.resolve(localStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
  removeItem: (key) => Promise.resolve(localStorage.removeItem(key)),
  getAllKeys: () => Promise.resolve(Object.keys(localStorage)),
};

export const tokenStorage = createTokenStorage(keyValueStorage);
