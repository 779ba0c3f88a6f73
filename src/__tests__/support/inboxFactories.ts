import type { Conversation, MessagePreview } from '../../api/generated';
import { buildConversation } from './factories';

const LAST_MESSAGE: MessagePreview = {
  kind: 'text',
  direction: 'in',
  snippet: 'Is my car ready?',
  authorType: 'customer',
  authorId: null,
  mediaCount: 0,
  hasFailed: false,
  isMissedCall: false,
};

/** A conversation with `name` that has one message, so the inbox lists it. */
export function buildInboxConversation(name: string, overrides: Partial<Conversation> = {}): Conversation {
  const conversation = buildConversation({
    messageCount: 1,
    lastMessage: LAST_MESSAGE,
    lastActivityAt: '2026-01-05T15:00:00.000Z',
    ...overrides,
  });
  return { ...conversation, customer: { ...conversation.customer, name } };
}

export function buildInboxPage(conversations: Conversation[], nextCursor: string | null = null) {
  return { items: conversations.map((conversation) => ({ match: null, ...conversation })), nextCursor };
}

export function buildUpdateEvent(conversation: Conversation, changes: Partial<Conversation> = {}) {
  return {
    type: 'conversation.updated' as const,
    conversation: { ...conversation, version: conversation.version + 1, ...changes },
  };
}
