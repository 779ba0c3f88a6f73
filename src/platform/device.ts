export type Unsubscribe = () => void;

export interface NetworkMonitor {
  isOnline: () => boolean;
  /** Also reports a switch between Wi-Fi and cellular, which silently breaks open connections. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface AppLifecycle {
  isForeground: () => boolean;
  subscribe: (listener: (isForeground: boolean) => void) => Unsubscribe;
}

export type HapticType = 'selection' | 'impact' | 'success' | 'error';

export interface Haptics {
  trigger: (type: HapticType) => void;
}

export interface Clipboard {
  copyText: (text: string) => void;
}
