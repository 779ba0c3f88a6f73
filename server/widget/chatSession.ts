import type { ChatMessage, ChatMessageInput } from '../src/schemas/webChat.ts';
import { ChatApiError, type ChatApi } from './chatApi.ts';
import { createRandomId, type VisitorStore } from './visitorStore.ts';

const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/** A live chat's state. Emits `change` after every update, and `expire` when the server no longer has the chat. */
export class ChatSession extends EventTarget {
  readonly messages: ChatMessage[] = [];
  hasSendFailed = false;
  private failedPollCount = 0;
  private isSending = false;
  private isStopped = false;
  /** Ids that the server accepted but that no poll has returned yet. */
  private readonly acceptedIds = new Set<string>();

  constructor(
    private readonly api: ChatApi,
    private readonly store: VisitorStore,
  ) {
    super();
  }

  get isReconnecting(): boolean {
    return this.failedPollCount > 0;
  }

  start(): void {
    void this.pollMessages();
    void this.flushUnsentMessages();
  }

  stop(): void {
    this.isStopped = true;
  }

  sendMessage(body: string): void {
    const message = { clientMessageId: createRandomId(), body };
    this.store.updateState({ unsentMessages: [...this.store.state.unsentMessages, message], draft: '' });
    this.emitChange();
    void this.flushUnsentMessages();
  }

  /** Sends one message at a time and stops at the first failure, so that messages arrive in order. */
  async flushUnsentMessages(): Promise<void> {
    if (this.isSending) return;
    this.isSending = true;
    this.hasSendFailed = false;
    this.emitChange();
    try {
      for (let message = this.findNextMessage(); message; message = this.findNextMessage()) {
        await this.api.sendMessage(message);
        this.acceptedIds.add(message.clientMessageId);
      }
    } catch {
      this.hasSendFailed = true;
    }
    this.isSending = false;
    this.emitChange();
  }

  private findNextMessage(): ChatMessageInput | undefined {
    return this.store.state.unsentMessages.find((message) => !this.acceptedIds.has(message.clientMessageId));
  }

  private async pollMessages(): Promise<void> {
    while (!this.isStopped) {
      try {
        const lastSequence = this.messages.at(-1)?.sequence ?? 0;
        // A poll from sequence 0 returns at once, which shows that the connection is back.
        const { items } = await this.api.waitForMessages(this.isReconnecting ? 0 : lastSequence);
        this.appendMessages(items.filter((message) => message.sequence > lastSequence));
      } catch (error) {
        await this.handlePollFailure(error);
      }
    }
  }

  private appendMessages(messages: ChatMessage[]): void {
    const storedIds = new Set(messages.map((message) => message.clientMessageId));
    const unsentMessages = this.store.state.unsentMessages.filter(
      (message) => !storedIds.has(message.clientMessageId),
    );
    if (messages.length > 0) this.store.updateState({ unsentMessages });
    this.messages.push(...messages);

    if (this.isReconnecting) void this.flushUnsentMessages();
    this.failedPollCount = 0;
    this.emitChange();
  }

  private async handlePollFailure(error: unknown): Promise<void> {
    if (error instanceof ChatApiError && error.status === 404 && !this.isStopped) {
      this.dispatchEvent(new Event('expire'));
    }
    const retryDelayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** this.failedPollCount++, MAX_RETRY_DELAY_MS);
    this.emitChange();
    await new Promise((resolve) => setTimeout(resolve, retryDelayMs));
  }

  private emitChange(): void {
    this.dispatchEvent(new Event('change'));
  }
}
