import type { Unsubscribe } from './device';

export interface NotificationTarget {
  /** The recipient. No other account can open the notification. */
  userId: string;
  conversationId: string;
}

export interface NotificationContent {
  title: string;
  body: string;
  isSilent: boolean;
}

/** The system's notifications. A conversation has at most one; a newer one replaces it. */
export interface NotificationCenter {
  /** Resolves to false if the user has blocked this category of notification in the system settings. */
  displayNotification: (target: NotificationTarget, content: NotificationContent) => Promise<boolean>;
  cancelNotification: (conversationId: string) => Promise<void>;
  cancelAllNotifications: () => Promise<void>;
  /** Also delivers a press from before the subscription, such as the one that launched the app. */
  subscribeToPresses: (listener: (target: NotificationTarget) => void) => Unsubscribe;
  /** Keeps the app running in the background, on Android only, until the returned function is called. */
  startBackgroundService: () => () => void;
}
