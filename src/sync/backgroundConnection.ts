import type { Profile } from '../api/generated';
import type { PlatformServices } from '../platform';
import type { Stores } from '../store';

function needsBackgroundConnection(profile: Profile | null): boolean {
  return profile !== null && (profile.ringsForCalls || Object.values(profile.notifPrefs).includes(true));
}

/** Keeps the socket open in the background while calls or any alert are on. Returns a stop function. */
export function startBackgroundConnection(
  { lifecycle, notificationCenter }: PlatformServices,
  stores: Stores,
): () => void {
  let stopCurrentService: (() => void) | null = null;

  function stopService(): void {
    stopCurrentService?.();
    stopCurrentService = null;
  }

  function updateService(): void {
    if (!needsBackgroundConnection(stores.profile.getState().profile)) return stopService();
    // Android refuses to start the service from the background.
    if (lifecycle.isForeground()) stopCurrentService ??= notificationCenter.startBackgroundService();
  }

  const subscriptions = [stores.profile.subscribe(updateService), lifecycle.subscribe(updateService)];
  updateService();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    stopService();
  };
}
