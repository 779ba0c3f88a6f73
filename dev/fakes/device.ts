import type { AppLifecycle, Clipboard, NetworkMonitor } from '../../src/platform/device';
import { createObservable } from '../../src/utils/observable';

export function createNetworkMonitor(): NetworkMonitor {
  const isOnline = createObservable(navigator.onLine);
  window.addEventListener('online', () => isOnline.set(true));
  window.addEventListener('offline', () => isOnline.set(false));
  return { isOnline: isOnline.get, subscribe: isOnline.subscribe };
}

export function createAppLifecycle(): AppLifecycle {
  const isForeground = createObservable(!document.hidden);
  document.addEventListener('visibilitychange', () => isForeground.set(!document.hidden));
  return { isForeground: isForeground.get, subscribe: isForeground.subscribe };
}

export const clipboard: Clipboard = { copyText: (text) => void navigator.clipboard.writeText(text) };
