import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { Preferences } from '../store/preferenceStore';
import type { SessionManagerState } from '../sync/sessionManager';

/** The stores that exist while nobody is signed in too. */
export interface AppStores {
  sessionManager: StoreApi<SessionManagerState>;
  preferences: StoreApi<Preferences>;
}

export const AppStoresContext = createContext<AppStores | null>(null);

function useAppStores(): AppStores {
  const appStores = useContext(AppStoresContext);
  if (!appStores) throw new Error('useAppStores requires an AppStoresContext provider');
  return appStores;
}

export function useSessionManager(): SessionManagerState {
  return useStore(useAppStores().sessionManager);
}

export function usePreferences(): [Preferences, (changes: Partial<Preferences>) => void] {
  const { preferences } = useAppStores();
  return [useStore(preferences), preferences.setState];
}
