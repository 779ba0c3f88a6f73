import NativeClipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { createObservable } from '../../utils/observable';
import type { AppLifecycle, Clipboard, Haptics, NetworkMonitor } from '../device';

export function createNetworkMonitor(): NetworkMonitor {
  const networkType = createObservable<string | null>('unknown');
  // `isInternetReachable` is not used: the server may be on a network without internet access.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected, type }) => networkType.set(isConnected === false ? null : type));
  return {
    isOnline: () => networkType.get() !== null,
    subscribe: (listener) => networkType.subscribe((type) => listener(type !== null)),
  };
}

export function createAppLifecycle(): AppLifecycle {
  // iOS reports `inactive` under system prompts, while the app is still visible.
  const isForeground = createObservable(AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => isForeground.set(state !== 'background'));
  return { isForeground: isForeground.get, subscribe: isForeground.subscribe };
}

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactLight',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const haptics: Haptics = { trigger: (type) => trigger(FEEDBACK_TYPES[type]) };

export const clipboard: Clipboard = { copyText: (text) => NativeClipboard.setString(text) };
