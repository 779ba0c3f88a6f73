import { createStore, type StoreApi } from 'zustand';
import type { Profile, ProfileChanges } from '../api/generated';
import { zProfile } from '../api/generated/zod.gen';
import { getProfile, updateProfile } from '../api/profile';
import { ignoreError } from '../utils/ignoreError';
import type { StoreContext, SyncedState } from './storeContext';

interface ProfileState extends SyncedState {
  profile: Profile | null;
  resync: () => Promise<void>;
  updateProfile: (changes: ProfileChanges) => Promise<void>;
}

export function createProfileStore({ http, cache, userId }: StoreContext): StoreApi<ProfileState> {
  const store = createStore<ProfileState>((set, get) => ({
    profile: cache.read('profile', zProfile) ?? null,
    resync: async () => set({ profile: await getProfile(http) }),
    updateProfile: async (changes) => set({ profile: await updateProfile(http, changes) }),
    applyEvent(event) {
      if (event.type === 'staff.updated' && event.staffMember.id === userId)
        get().resync().catch(ignoreError);
    },
  }));
  cache.persist('profile', store, (state) => state.profile);
  return store;
}
