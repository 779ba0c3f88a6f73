import { getErrorMessage } from '../api/errorMessage';
import { checkServerHealth } from '../api/health';
import { uploadPhoto } from '../api/media';
import { postMessage } from '../api/messages';
import { hasErrorStatus, isClientError, isNetworkError } from '../api/requestError';
import type { Stores } from '../store';
import { selectIsOffline } from '../store/connectionStore';
import type { OutboxMessage } from '../store/outboxStore';
import type { StoreContext } from '../store/storeContext';

const MAX_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 2000;

type Dependencies = Pick<StoreContext, 'http' | 'platform' | 'connection'> & { stores: Stores };

function isPermanentFailure(error: unknown): boolean {
  return isClientError(error) && error.status !== 401 && error.status !== 429;
}

function getRetryDelayMs(error: unknown, previousFailureCount: number): number {
  const retryAfterSec = hasErrorStatus(error, 429) ? error.details.retryAfterSec : undefined;
  return retryAfterSec ? retryAfterSec * 1000 : RETRY_DELAY_MS * 2 ** previousFailureCount;
}

/** Sends queued messages, one at a time per conversation. Returns a function that stops sending. */
export function startOutboxSender({ http, platform, connection, stores }: Dependencies): () => void {
  const { updateMessage, setUploadProgress } = stores.outbox.getState();
  /** The conversations with a request or a retry delay in progress. */
  const busyConversationIds = new Set<string>();
  const retryTimersByConversationId = new Map<string, ReturnType<typeof setTimeout>>();
  let isStopped = false;

  function sendQueuedMessages(): void {
    if (isStopped || selectIsOffline(connection.getState())) return;
    for (const message of stores.outbox.getState().messages) {
      if (message.status === 'queued' && !busyConversationIds.has(message.conversationId))
        void sendMessage(message);
    }
  }

  function releaseConversation(conversationId: string): void {
    busyConversationIds.delete(conversationId);
    sendQueuedMessages();
  }

  async function sendMessage(message: OutboxMessage): Promise<void> {
    const { clientMessageId, conversationId, body, isNote } = message;
    busyConversationIds.add(conversationId);
    try {
      // Awaited, so that the message is in storage before its first request.
      await updateMessage(clientMessageId, { status: 'sending' });
      const mediaIds = await uploadRemainingPhotos(message);
      // The user may have deleted the message during the upload.
      if (stores.outbox.getState().messages.some((unsent) => unsent.clientMessageId === clientMessageId)) {
        const sentMessage = await postMessage(http, conversationId, {
          clientMessageId,
          body,
          isNote,
          mediaIds,
        });
        stores.messages.getState().upsertMessage(sentMessage);
      }
      releaseConversation(conversationId);
    } catch (error) {
      await handleFailure(message, error);
    }
  }

  async function uploadRemainingPhotos({
    clientMessageId,
    photoUris,
    mediaIds: uploadedIds,
  }: OutboxMessage): Promise<string[]> {
    let mediaIds = uploadedIds;
    for (const photoUri of photoUris.slice(uploadedIds.length)) {
      const file = await uploadPhoto(http, platform, photoUri, (fraction) =>
        setUploadProgress(clientMessageId, (mediaIds.length + fraction) / photoUris.length),
      );
      mediaIds = [...mediaIds, file.id];
      if (!isStopped) await updateMessage(clientMessageId, { mediaIds });
    }
    return mediaIds;
  }

  async function getFailureChanges(message: OutboxMessage, error: unknown): Promise<Partial<OutboxMessage>> {
    if (isPermanentFailure(error)) return { status: 'failed', errorMessage: getErrorMessage(error) };
    // Time offline uses no attempt, also on a network that the phone reports as connected.
    if (isNetworkError(error) && !(await checkServerHealth(http))) return { status: 'queued' };

    const failedAttemptCount = message.failedAttemptCount + 1;
    return { status: failedAttemptCount < MAX_ATTEMPT_COUNT ? 'queued' : 'failed', failedAttemptCount };
  }

  async function handleFailure(message: OutboxMessage, error: unknown): Promise<void> {
    const { clientMessageId, conversationId, failedAttemptCount } = message;
    const changes = await getFailureChanges(message, error);
    if (isStopped) return;

    const delayMs = changes.status === 'queued' ? getRetryDelayMs(error, failedAttemptCount) : 0;
    retryTimersByConversationId.set(
      conversationId,
      setTimeout(() => releaseConversation(conversationId), delayMs),
    );
    await updateMessage(clientMessageId, changes);
  }

  const subscriptions = [
    stores.outbox.subscribe(sendQueuedMessages),
    connection.subscribe(sendQueuedMessages),
  ];
  sendQueuedMessages();

  return () => {
    isStopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    retryTimersByConversationId.forEach((timer) => clearTimeout(timer));
  };
}
