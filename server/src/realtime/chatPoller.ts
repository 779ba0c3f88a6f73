import { EventEmitter, on } from 'node:events';
import type { ChatMessage } from '../schemas/webChat.ts';
import type { ServiceContext } from '../services/context.ts';
import type { ChatClient } from '../services/webChat/chatVisitors.ts';
import { acknowledgeChatMessages, listChatMessages } from '../services/webChat/listChatMessages.ts';
import { listenForSignals } from './listenForSignals.ts';

/** Below the idle timeout of common proxies. It also bounds the delay after a lost signal. */
const POLL_TIMEOUT_MS = 25_000;

/** Holds the widget's long polls until their conversation has a new message, from whichever process. */
export class ChatPoller {
  /** Emits a dealership's id when it has new events. */
  private readonly signals = new EventEmitter().setMaxListeners(0);
  private readonly abortController = new AbortController();
  private readonly listenerTask: Promise<void>;

  constructor(private readonly context: ServiceContext) {
    this.listenerTask = listenForSignals(
      context,
      {
        onSignal: (signal) => this.signals.emit(signal.dealershipId),
        onListening: () => this.wakeAllPolls(),
      },
      this.abortController.signal,
    );
  }

  /** Resolves with the messages after `lastSequence` once there are any, or with none after the timeout. */
  async waitForMessages(client: ChatClient, lastSequence: number): Promise<ChatMessage[]> {
    const conversationId = await acknowledgeChatMessages(this.context, client, lastSequence);
    // Subscribing before the first query buffers a signal that arrives during it.
    const wakeups = on(this.signals, client.dealershipId);
    const timeout = setTimeout(() => void wakeups.return?.(), POLL_TIMEOUT_MS);
    try {
      for (;;) {
        const messages = await listChatMessages(this.context.db, conversationId, lastSequence);
        if (messages.length > 0 || this.abortController.signal.aborted) return messages;
        if ((await wakeups.next()).done) return [];
      }
    } finally {
      clearTimeout(timeout);
      await wakeups.return?.();
    }
  }

  /** Ends the open polls, which would otherwise keep the HTTP server from closing. */
  async stop(): Promise<void> {
    this.abortController.abort();
    this.wakeAllPolls();
    await this.listenerTask;
  }

  private wakeAllPolls(): void {
    for (const dealershipId of this.signals.eventNames()) {
      // `on` also subscribes to 'error'.
      if (dealershipId !== 'error') this.signals.emit(dealershipId);
    }
  }
}
