import { createContext, useContext } from 'react';
import { useStore, type ExtractState } from 'zustand';
import type { Dealership, Profile } from '../api/generated';
import type { Stores } from '../store';
import { selectIsOffline } from '../store/connectionStore';
import type { Session } from '../sync/session';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession requires a signed-in user');
  return session;
}

/** As with any zustand hook, a `selector` that builds an object or array needs `useShallow`. */
export function useSessionStore<Name extends keyof Stores, Selection>(
  name: Name,
  selector: (state: ExtractState<Stores[Name]>) => Selection,
): Selection {
  return useStore(useSession().stores[name], selector);
}

/** True without a network, and while the server does not respond. */
export function useIsOffline(): boolean {
  return useStore(useSession().connection, selectIsOffline);
}

/** Signed-in screens mount only after the profile and the dealership have loaded. */
export function useProfile(): Profile {
  const profile = useSessionStore('profile', (state) => state.profile);
  if (!profile) throw new Error('useProfile was called before the profile loaded');
  return profile;
}

export function useDealership(): Dealership {
  const dealership = useSessionStore('dealership', (state) => state.dealership);
  if (!dealership) throw new Error('useDealership was called before the dealership loaded');
  return dealership;
}

export function useIsManager(): boolean {
  return useProfile().role === 'manager';
}
