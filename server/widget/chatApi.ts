import type { ErrorResponse } from '../src/schemas/errors.ts';
import type { ChatInput, ChatMessageInput, ChatMessageList, ChatProfile } from '../src/schemas/webChat.ts';
import type { VisitorStore } from './visitorStore.ts';

/** Longer than the server holds a long poll. */
const REQUEST_TIMEOUT_MS = 40_000;

export class ChatApiError extends Error {
  readonly status: number;
  readonly invalidFields: string[];

  constructor(status: number, { error }: ErrorResponse) {
    super(error.code);
    this.status = status;
    this.invalidFields = Object.keys(error.details.fields ?? {});
  }
}

export interface ChatApi {
  getProfile(): Promise<ChatProfile>;
  startChat(input: ChatInput): Promise<void>;
  sendMessage(input: ChatMessageInput): Promise<void>;
  /** Resolves when there are messages after `sequence`, or with none when the server's wait ends. */
  waitForMessages(sequence: number): Promise<ChatMessageList>;
}

/** `chatUrl` is the dealership's `/chat/:id` resource. */
export function createChatApi(chatUrl: string, store: VisitorStore): ChatApi {
  async function sendRequest<Result>(path: string, body?: object): Promise<Result> {
    const response = await fetch(chatUrl + path, {
      method: body ? 'POST' : 'GET',
      // The profile loads on every page view; without custom headers it needs no preflight request.
      headers: path ? { 'Content-Type': 'application/json', 'X-Visitor-Token': store.state.token } : {},
      body: JSON.stringify(body),
      credentials: 'omit',
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const payload: unknown = response.status === 204 ? undefined : await response.json();
    if (!response.ok) throw new ChatApiError(response.status, payload as ErrorResponse);
    return payload as Result;
  }

  return {
    getProfile: () => sendRequest(''),
    startChat: (input) => sendRequest('/visitors', input),
    sendMessage: (input) => sendRequest('/messages', input),
    waitForMessages: (sequence) => sendRequest(`/messages?after=${sequence}`),
  };
}
