import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  EventType,
  type AndroidChannel,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { z } from 'zod';
import { i18n } from '../../i18n';
import { createBufferedEmitter } from '../../utils/bufferedEmitter';
import { ignoreError } from '../../utils/ignoreError';
import type { NotificationCenter, NotificationContent, NotificationTarget } from '../notifications';
import { startForegroundTask } from './foregroundService';
import { ANDROID_DEFAULTS, escapeNotificationText } from './notificationOptions';

const NotificationTargetSchema = z.object({ userId: z.string(), conversationId: z.string() });

/** Android fixes the sound per channel, so silent alerts need a channel of their own. */
function getChannel(isSilent: boolean): AndroidChannel {
  if (isSilent) {
    return { id: 'silent-alerts', name: i18n.t('alerts:channels.silent'), importance: AndroidImportance.LOW };
  }
  const name = i18n.t('alerts:channels.audible');
  return { id: 'alerts', name, importance: AndroidImportance.HIGH, sound: 'default' };
}

async function displayNotification(
  target: NotificationTarget,
  { title, body, isSilent }: NotificationContent,
): Promise<boolean> {
  const channel = getChannel(isSilent);
  await notifee.createChannel(channel);
  await notifee.displayNotification({
    id: target.conversationId,
    title: escapeNotificationText(title),
    body: escapeNotificationText(body),
    data: { ...target },
    android: {
      ...ANDROID_DEFAULTS,
      channelId: channel.id,
      category: AndroidCategory.MESSAGE,
      showTimestamp: true,
    },
    ios: isSilent ? { interruptionLevel: 'passive' } : { sound: 'default' },
  });
  return !(await notifee.isChannelBlocked(channel.id));
}

/** Call it while the bundle loads: Android delivers a background press before any component mounts. */
export function createNotificationCenter(): NotificationCenter {
  const presses = createBufferedEmitter<NotificationTarget>();

  function emitPress(notification: Notification | undefined): void {
    // The notifications of calls and of the foreground service have no target.
    const target = NotificationTargetSchema.safeParse(notification?.data).data;
    if (target) presses.emit(target);
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) emitPress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(handleEvent(event)));
  // iOS reports the press that launched the app as a foreground event.
  if (Platform.OS === 'android') {
    notifee.getInitialNotification().then((initial) => emitPress(initial?.notification), ignoreError);
  }

  return {
    displayNotification,
    cancelNotification: (conversationId) => notifee.cancelNotification(conversationId),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    subscribeToPresses: presses.subscribe,
    startBackgroundService: () =>
      startForegroundTask({
        title: i18n.t('alerts:backgroundService'),
        serviceType: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_REMOTE_MESSAGING,
      }),
  };
}
