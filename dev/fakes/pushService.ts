import axios from 'axios';
import type { Alert, InboxPage } from '../../src/api/generated';
import type { PushService } from '../../src/platform/pushService';
import { createEmitter } from '../../src/utils/emitter';
import { tokenStorage } from './storage';

const SCRIPT_INTERVAL_MS = 4000;
const SCRIPT: Pick<Alert, 'type' | 'isSilent'>[] = [
  { type: 'newConversation', isSilent: false },
  { type: 'customerReply', isSilent: true },
  { type: 'needsAttention', isSilent: false },
];

/** Pairs the script with the newest conversations, so that a tap has one to open. */
async function buildScriptedAlerts(): Promise<Alert[]> {
  const headers = { Authorization: `Bearer ${(await tokenStorage.loadTokens())?.accessToken}` };
  const { data: page } = await axios.get<InboxPage>('/api/conversations', { headers });
  return SCRIPT.flatMap((step, index) => {
    const conversation = page.items[index];
    const createdAt = new Date().toISOString();
    return conversation
      ? { ...step, id: crypto.randomUUID(), conversation, appointment: null, createdAt }
      : [];
  });
}

/** Wraps `pushService`, and also emits the script's alerts once the device has registered. */
export function createScriptedPushService(pushService: PushService): PushService {
  const scriptedAlerts = createEmitter<Alert>();

  return {
    async register(token) {
      await pushService.register(token);
      for (const [index, alert] of (await buildScriptedAlerts()).entries()) {
        setTimeout(() => scriptedAlerts.emit(alert), index * SCRIPT_INTERVAL_MS);
      }
    },
    onNotification(handler) {
      const subscriptions = [pushService.onNotification(handler), scriptedAlerts.subscribe(handler)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    onOpen: pushService.onOpen,
  };
}
