import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { StaffMember, StaffRole } from '../api/generated';
import { zStaffMember } from '../api/generated/zod.gen';
import { changeStaffRole, listStaff, removeStaffMember } from '../api/staff';
import type { StoreContext, SyncedState } from './storeContext';

interface StaffState extends SyncedState {
  /** Sorted by name. A removed member has `active: false`. */
  staffMembers: StaffMember[];
  upsertStaffMember: (staffMember: StaffMember) => void;
  changeRole: (userId: string, role: StaffRole) => Promise<void>;
  removeStaffMember: (staffMember: StaffMember) => Promise<void>;
}

function sortByName(staffMembers: StaffMember[]): StaffMember[] {
  return [...staffMembers].sort((first, second) => first.name.localeCompare(second.name));
}

export function createStaffStore({ http, cache }: StoreContext): StoreApi<StaffState> {
  const store = createStore<StaffState>((set, get) => ({
    staffMembers: cache.read('staff', z.array(zStaffMember)) ?? [],
    upsertStaffMember(staffMember) {
      const otherMembers = get().staffMembers.filter(({ id }) => id !== staffMember.id);
      set({ staffMembers: sortByName([...otherMembers, staffMember]) });
    },
    changeRole: async (userId, role) => get().upsertStaffMember(await changeStaffRole(http, userId, role)),
    async removeStaffMember(staffMember) {
      await removeStaffMember(http, staffMember.id);
      get().upsertStaffMember({ ...staffMember, active: false });
    },
    resync: async () => set({ staffMembers: sortByName(await listStaff(http)) }),
    applyEvent(event) {
      if (event.type === 'staff.updated') get().upsertStaffMember(event.staffMember);
    },
  }));
  cache.persist('staff', store, (state) => state.staffMembers);
  return store;
}
