import type { ListMessagesData, Message, MessageInput } from './generated';
import { zMessage, zMessagePage } from './generated/zod.gen';
import { NoContentSchema, type HttpClient } from './httpClient';

/** Returns a page, oldest message first. Without a position in `query`, it is the newest page. */
export async function listMessages(
  http: HttpClient,
  conversationId: string,
  query: ListMessagesData['query'],
): Promise<Message[]> {
  const { items } = await http.get(`/conversations/${conversationId}/messages`, zMessagePage, query);
  return items.reverse();
}

export function postMessage(http: HttpClient, conversationId: string, input: MessageInput): Promise<Message> {
  return http.post(`/conversations/${conversationId}/messages`, zMessage, input);
}

export function retryDelivery(http: HttpClient, { conversationId, id }: Message): Promise<Message> {
  return http.post(`/conversations/${conversationId}/messages/${id}/retry`, zMessage);
}

export function announceTyping(http: HttpClient, conversationId: string): Promise<void> {
  return http.post(`/conversations/${conversationId}/typing`, NoContentSchema);
}
