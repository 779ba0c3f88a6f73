import notifee, { AndroidImportance, type AndroidForegroundServiceType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { i18n } from '../../i18n';
import { ignoreError } from '../../utils/ignoreError';
import { ANDROID_DEFAULTS } from './notificationOptions';

interface ForegroundTask {
  /** Shown in the service's notification. */
  title: string;
  /** Must also be declared for the service in AndroidManifest.xml. */
  serviceType: AndroidForegroundServiceType;
}

const NOTIFICATION_ID = 'foreground-service';

const activeTasks = new Set<ForegroundTask>();
let lastUpdate = Promise.resolve();

// The runner never resolves; `stopForegroundService` ends the service.
if (Platform.OS === 'android') notifee.registerForegroundService(() => new Promise(() => undefined));

/**
 * Keeps the app running on Android while it is in the background, until the returned function is called.
 * An app has one notifee service, so all tasks share it, and the newest one supplies the title.
 */
export function startForegroundTask(task: ForegroundTask): () => void {
  activeTasks.add(task);
  scheduleUpdate();
  return () => {
    activeTasks.delete(task);
    scheduleUpdate();
  };
}

function scheduleUpdate(): void {
  // Android refuses to start the service from the background. The next update tries again.
  if (Platform.OS === 'android') lastUpdate = lastUpdate.then(updateService).catch(ignoreError);
}

async function updateService(): Promise<void> {
  const tasks = [...activeTasks];
  if (tasks.length === 0) return notifee.stopForegroundService();

  const channelId = await notifee.createChannel({
    id: NOTIFICATION_ID,
    name: i18n.t('calls:notifications.backgroundChannel'),
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    title: tasks.at(-1)?.title,
    android: {
      ...ANDROID_DEFAULTS,
      channelId,
      asForegroundService: true,
      foregroundServiceTypes: tasks.map((task) => task.serviceType),
      ongoing: true,
    },
  });
}
