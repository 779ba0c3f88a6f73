import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { StoreContext } from './storeContext';

const SetupStateSchema = z.object({
  // The server reports only values that differ from the defaults, which a manager may want to keep.
  hasSavedHours: z.boolean().default(false),
  hasSavedServices: z.boolean().default(false),
  hasRehearsed: z.boolean().default(false),
  isChecklistDismissed: z.boolean().default(false),
});

type SetupState = z.infer<typeof SetupStateSchema>;

/** The personal part of the set-up checklist. The server reports the dealership's part. */
export function createSetupStore({ localSettings }: StoreContext): StoreApi<SetupState> {
  const store = createStore<SetupState>(
    () => localSettings.read('setup', SetupStateSchema) ?? SetupStateSchema.parse({}),
  );
  localSettings.persist('setup', store, (state) => state);
  return store;
}
