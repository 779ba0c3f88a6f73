import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { StoreContext } from './storeContext';

const SetupStateSchema = z.object({ hasRehearsed: z.boolean(), isChecklistDismissed: z.boolean() });

type SetupState = z.infer<typeof SetupStateSchema>;

/** The personal part of the set-up checklist. The server reports the dealership's part. */
export function createSetupStore({ localSettings }: StoreContext): StoreApi<SetupState> {
  const store = createStore<SetupState>(
    () =>
      localSettings.read('setup', SetupStateSchema) ?? { hasRehearsed: false, isChecklistDismissed: false },
  );
  localSettings.persist('setup', store, (state) => state);
  return store;
}
