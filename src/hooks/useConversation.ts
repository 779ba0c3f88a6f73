import type { Conversation } from '../api/generated';
import { useSessionStore } from './useSession';

/** Subscribes to one conversation. It is undefined until it has been fetched or cached. */
export function useConversation(conversationId: string): Conversation | undefined {
  return useSessionStore('conversations', (state) => state.conversationsById[conversationId]);
}
