import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { Message } from '../api/generated';
import { ignoreError } from '../utils/ignoreError';
import type { StoreContext } from './storeContext';

const OutboxMessageSchema = z.object({
  /** Reused on every attempt, so that the server stores and delivers the message once. */
  clientMessageId: z.string(),
  conversationId: z.string(),
  body: z.string(),
  isNote: z.boolean(),
  photoUris: z.array(z.string()),
  /** The ids of the photos uploaded so far, in the order of `photoUris`. */
  mediaIds: z.array(z.string()),
  createdAt: z.string(),
  status: z.enum(['queued', 'sending', 'failed']),
  failedAttemptCount: z.number(),
  /** Why the server refused the message, in the user's words. */
  errorMessage: z.string().nullable(),
});

export type OutboxMessage = z.infer<typeof OutboxMessageSchema>;

interface OutboxState {
  /** Oldest first. */
  messages: OutboxMessage[];
  /** From 0 to 1, by `clientMessageId`. */
  uploadProgressById: Record<string, number>;
  enqueueMessage: (content: Pick<OutboxMessage, 'conversationId' | 'body' | 'isNote' | 'photoUris'>) => void;
  /** Resolves after the outbox has been written to storage. */
  updateMessage: (clientMessageId: string, changes: Partial<OutboxMessage>) => Promise<void>;
  retryMessage: (clientMessageId: string) => void;
  removeMessage: (clientMessageId: string) => void;
  removeConfirmedMessages: (serverMessages: Message[]) => void;
  setUploadProgress: (clientMessageId: string, progress: number) => void;
}

/** Holds unsent messages across restarts. sync/outboxSender.ts sends them. */
export function createOutboxStore({ unsentStorage, platform }: StoreContext): StoreApi<OutboxState> {
  const storedMessages = unsentStorage.read('outbox', z.array(OutboxMessageSchema)) ?? [];

  return createStore<OutboxState>((set, get) => {
    async function saveMessages(messages: OutboxMessage[]): Promise<void> {
      // Started before `set`, whose subscribers may save a newer state.
      const write = unsentStorage.write('outbox', messages);
      set({ messages });
      // A full disk must not stop a message from being sent.
      await write.catch(ignoreError);
    }

    return {
      messages: storedMessages.map((message) =>
        message.status === 'sending' ? { ...message, status: 'queued' } : message,
      ),
      uploadProgressById: {},

      enqueueMessage(content) {
        const message: OutboxMessage = {
          ...content,
          clientMessageId: createUuid(),
          mediaIds: [],
          createdAt: new Date().toISOString(),
          status: 'queued',
          failedAttemptCount: 0,
          errorMessage: null,
        };
        void saveMessages([...get().messages, message]);
      },

      updateMessage: (id, changes) =>
        saveMessages(
          get().messages.map((message) =>
            message.clientMessageId === id ? { ...message, ...changes } : message,
          ),
        ),

      // The photos are uploaded again, because the server may have discarded unused uploads.
      retryMessage: (id) =>
        void get().updateMessage(id, {
          status: 'queued',
          failedAttemptCount: 0,
          errorMessage: null,
          mediaIds: [],
        }),

      removeMessage(id) {
        const removedMessage = get().messages.find((message) => message.clientMessageId === id);
        if (!removedMessage) return;
        void saveMessages(get().messages.filter((message) => message !== removedMessage));
        removedMessage.photoUris.forEach(
          (uri) => void platform.photoPicker.deletePhoto(uri).catch(ignoreError),
        );
      },

      removeConfirmedMessages(serverMessages) {
        for (const { clientMessageId } of serverMessages) {
          if (clientMessageId) get().removeMessage(clientMessageId);
        }
      },

      setUploadProgress: (id, progress) =>
        set({ uploadProgressById: { ...get().uploadProgressById, [id]: progress } }),
    };
  });
}
