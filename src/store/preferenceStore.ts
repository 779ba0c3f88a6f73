import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { getSystemLanguage, i18n, type AppLanguage } from '../i18n';
import type { KeyValueStorage } from '../platform/storage';

/** Choices that belong to the device and outlast a sign-out. */
export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  language: 'system' | AppLanguage;
}

export function createPreferenceStore(storage: KeyValueStorage): StoreApi<Preferences> {
  const store = createStore<Preferences>()(
    persist((): Preferences => ({ appearance: 'system', language: 'system' }), {
      name: 'preferences',
      storage: createJSONStorage(() => storage),
    }),
  );
  store.subscribe(({ language }, previous) => {
    if (language === previous.language) return;
    void i18n.changeLanguage(language === 'system' ? getSystemLanguage() : language);
  });
  return store;
}
