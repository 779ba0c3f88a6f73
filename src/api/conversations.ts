import type { Conversation, ConversationChanges, ConversationInput } from './generated';
import { zConversation } from './generated/zod.gen';
import type { HttpClient } from './httpClient';

export function getConversation(http: HttpClient, conversationId: string): Promise<Conversation> {
  return http.get(`/conversations/${conversationId}`, zConversation);
}

/** Returns the recipient's existing text conversation, or a new one. */
export function postConversation(http: HttpClient, recipient: ConversationInput): Promise<Conversation> {
  return http.post('/conversations', zConversation, recipient);
}

export function patchConversation(
  http: HttpClient,
  conversationId: string,
  changes: ConversationChanges,
): Promise<Conversation> {
  return http.patch(`/conversations/${conversationId}`, zConversation, changes);
}

export function postConversationRead(
  http: HttpClient,
  conversationId: string,
  sequence: number,
): Promise<Conversation> {
  return http.post(`/conversations/${conversationId}/read`, zConversation, { sequence });
}

export function postConversationUnread(http: HttpClient, conversationId: string): Promise<Conversation> {
  return http.post(`/conversations/${conversationId}/unread`, zConversation);
}
