import { Platform } from 'react-native';
import type { Alert, DeviceInput, ServerFrame } from '../api/generated';
import type { Unsubscribe } from './device';
import type { NotificationCenter, NotificationTarget } from './notifications';

export interface PushService {
  /** Makes the installation that `token` identifies receive the signed-in user's alerts. */
  register: (token: string) => Promise<void>;
  onNotification: (handler: (alert: Alert) => void) => Unsubscribe;
  /** Calls `handler` when the user taps a notification. */
  onOpen: (handler: (target: NotificationTarget) => void) => Unsubscribe;
}

/** The part of a session that a PushService uses to reach the server. */
export interface PushTransport {
  registerDevice: (device: DeviceInput) => Promise<void>;
  subscribeToFrames: (listener: (frame: ServerFrame) => void) => Unsubscribe;
}

/** Push without a vendor: alerts arrive on the app's own WebSocket. */
export function createSocketPushService(
  transport: PushTransport,
  notificationCenter: NotificationCenter,
): PushService {
  return {
    register: (pushToken) =>
      transport.registerDevice({ pushToken, platform: Platform.OS === 'ios' ? 'ios' : 'android' }),
    onNotification: (handler) =>
      transport.subscribeToFrames((frame) => {
        if (frame.type === 'alert.created') handler(frame.alert);
      }),
    onOpen: notificationCenter.subscribeToPresses,
  };
}
