import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { confirmPassword } from '../api/passwords';
import { i18n } from '../i18n';
import type { StoreContext, SyncedState } from './storeContext';

/** A shorter absence, such as taking a photo or copying a VIN from another app, needs no unlock. */
const GRACE_PERIOD_MS = 60_000;

interface LockState extends SyncedState {
  isEnabled: boolean;
  isLocked: boolean;
  /** Turning the lock on takes a successful biometric check, which proves that the sensor works. */
  setEnabled: (isEnabled: boolean) => Promise<void>;
  unlockWithBiometrics: () => Promise<void>;
  unlockWithPassword: (password: string) => Promise<void>;
}

export function createLockStore({ http, platform, localSettings }: StoreContext): StoreApi<LockState> {
  const isInitiallyEnabled = localSettings.read('isLockEnabled', z.boolean()) ?? false;
  let gracePeriodStartMs: number | null = null;

  function authenticateUser(): Promise<boolean> {
    return platform.biometrics.authenticate(i18n.t('account:lock.prompt'));
  }

  function isInGracePeriod(): boolean {
    if (gracePeriodStartMs === null) return false;
    const elapsedMs = Date.now() - gracePeriodStartMs;
    // A negative value means that the clock was set back.
    return elapsedMs >= 0 && elapsedMs < GRACE_PERIOD_MS;
  }

  return createStore<LockState>((set, get) => {
    /** Locks on leaving rather than on returning, so that no content shows while the app resumes. */
    function handleLifecycleChange(isForeground: boolean): void {
      if (isForeground) {
        if (isInGracePeriod()) set({ isLocked: false });
        gracePeriodStartMs = null;
      } else if (get().isEnabled && !get().isLocked) {
        gracePeriodStartMs = Date.now();
        set({ isLocked: true });
      }
    }

    function unlockApp(): void {
      // A check that succeeds after the user has left the app starts the grace period instead.
      if (platform.lifecycle.isForeground()) set({ isLocked: false });
      else gracePeriodStartMs = Date.now();
    }

    return {
      isEnabled: isInitiallyEnabled,
      isLocked: isInitiallyEnabled,
      async setEnabled(isEnabled) {
        if (isEnabled && !(await authenticateUser())) return;
        await localSettings.write('isLockEnabled', isEnabled);
        set({ isEnabled });
      },
      async unlockWithBiometrics() {
        if (await authenticateUser()) unlockApp();
      },
      async unlockWithPassword(password) {
        await confirmPassword(http, password);
        unlockApp();
      },
      dispose: platform.lifecycle.subscribe(handleLifecycleChange),
    };
  });
}
