import { v4 as createUuid } from 'uuid';
import { postAlertReceipt, registerDevice } from '../api/alerts';
import type { Alert, AlertType, ServerFrame } from '../api/generated';
import type { HttpClient } from '../api/httpClient';
import type { PlatformServices } from '../platform';
import type { KeyValueStorage } from '../platform/storage';
import type { Stores } from '../store';
import { ignoreError } from '../utils/ignoreError';
import { getAlertContent } from './alertContent';
import type { EventSocket } from './eventSocket';

const PUSH_TOKEN_KEY = 'pushToken';
/** The server emails an alert of these types unless it gets a receipt. */
const URGENT_TYPES: AlertType[] = ['needsAttention', 'attentionOverdue'];

interface Dependencies {
  userId: string;
  http: HttpClient;
  platform: PlatformServices;
  socket: EventSocket;
  stores: Stores;
}

/** The token outlasts a sign-out, so that the next account's registration replaces the previous one. */
async function loadPushToken(storage: KeyValueStorage): Promise<string> {
  const pushToken = (await storage.getItem(PUSH_TOKEN_KEY)) ?? createUuid();
  await storage.setItem(PUSH_TOKEN_KEY, pushToken);
  return pushToken;
}

/** Registers the device and displays its alerts. The returned function stops that and removes them. */
export function startAlertDelivery({ userId, http, platform, socket, stores }: Dependencies): () => void {
  const { notificationCenter } = platform;
  const pushService = platform.createPushService({
    registerDevice: (device) => registerDevice(http, device),
    subscribeToFrames: socket.subscribe,
  });
  let isRegistered = false;
  let isStopped = false;

  async function ensureRegistration(): Promise<void> {
    if (isRegistered) return;
    await pushService.register(await loadPushToken(platform.keyValueStorage));
    isRegistered = true;
  }

  /** Resolves to whether the user can see the notification. */
  async function displayAlert(alert: Alert): Promise<boolean> {
    const permissionStatus = await stores.alerts.getState().checkPermission();
    if (permissionStatus !== 'granted' || isStopped) return false;

    const content = getAlertContent(alert, {
      timeZone: stores.dealership.getState().dealership?.timezone,
      isLocked: stores.lock.getState().isLocked,
    });
    return notificationCenter.displayNotification({ userId, conversationId: alert.conversation.id }, content);
  }

  async function handleAlert(alert: Alert): Promise<void> {
    const isOnScreen = stores.alerts.getState().visibleConversationId === alert.conversation.id;
    const hasReachedUser = isOnScreen || (await displayAlert(alert));
    if (hasReachedUser && URGENT_TYPES.includes(alert.type)) await postAlertReceipt(http, alert.id);
  }

  async function handleFrame(frame: ServerFrame): Promise<void> {
    // Each heartbeat retries a registration that has failed.
    if (frame.type === 'sync.ready' || frame.type === 'heartbeat') await ensureRegistration();
    if (frame.type === 'conversation.updated' && frame.conversation.customer.isDeleted) {
      await notificationCenter.cancelNotification(frame.conversation.id);
    }
  }

  const subscriptions = [
    socket.subscribe((frame) => void handleFrame(frame).catch(ignoreError)),
    pushService.onNotification((alert) => void handleAlert(alert).catch(ignoreError)),
    pushService.onOpen((target) => {
      if (target.userId === userId)
        stores.alerts.setState({ requestedConversationId: target.conversationId });
    }),
  ];

  return () => {
    isStopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    notificationCenter.cancelAllNotifications().catch(ignoreError);
  };
}
