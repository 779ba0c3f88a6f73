import type { Conversation } from '../../../api/generated';
import { findRecord, type Handlers } from './types';

function updateRecord(conversation: Conversation, changes: Partial<Conversation>) {
  return Object.assign(conversation, changes, { version: conversation.version + 1 });
}

export const conversationHandlers: Handlers = {
  'GET /conversations': (_request, { conversations }) => ({
    items: conversations.map((conversation) => ({ ...conversation, match: null })),
    nextCursor: null,
  }),
  'GET /conversations/counts': (_request, { conversations }) => ({
    unread: conversations.filter(({ unreadCount }) => unreadCount > 0).length,
    needsAttention: conversations.filter(({ needsAttention }) => needsAttention).length,
  }),
  'GET /conversations/:id': ({ params }, { conversations }) => findRecord(conversations, params.id),
  'PATCH /conversations/:id': ({ params, body }, { conversations }) =>
    updateRecord(findRecord(conversations, params.id), body),
  'POST /conversations/:id/read': ({ params }, { conversations }) =>
    updateRecord(findRecord(conversations, params.id), { unreadCount: 0, unreadBy: [] }),
  'POST /conversations/:id/typing': () => null,
};
