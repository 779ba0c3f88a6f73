import { IdParamsSchema } from '../schemas/common.ts';
import {
  ConversationChangesSchema,
  ConversationInputSchema,
  ConversationSchema,
  ReadPositionSchema,
} from '../schemas/conversations.ts';
import { announceTyping } from '../services/conversations/announceTyping.ts';
import { changeConversation } from '../services/conversations/changeConversation.ts';
import { getConversation } from '../services/conversations/loadConversations.ts';
import { startConversation } from '../services/conversations/phoneConversations.ts';
import { markConversationRead, markConversationUnread } from '../services/conversations/readState.ts';
import { defineRoute } from './defineRoute.ts';

export const conversationRoutes = [
  defineRoute({
    operationId: 'startConversation',
    summary: 'Returns the text conversation with a customer or number, creating it if there is none',
    method: 'post',
    path: '/conversations',
    access: 'staff',
    body: ConversationInputSchema,
    response: ConversationSchema,
    handler: ({ context, actor, body }) => startConversation(context, actor, body),
  }),
  defineRoute({
    operationId: 'getConversation',
    summary: 'Returns one conversation',
    method: 'get',
    path: '/conversations/:id',
    access: 'staff',
    params: IdParamsSchema,
    response: ConversationSchema,
    handler: ({ context, actor, params }) => getConversation(context, actor, params.id),
  }),
  defineRoute({
    operationId: 'updateConversation',
    summary: 'Assigns, closes, reopens or flags a conversation',
    method: 'patch',
    path: '/conversations/:id',
    access: 'staff',
    params: IdParamsSchema,
    body: ConversationChangesSchema,
    response: ConversationSchema,
    handler: ({ context, actor, params, body }) => changeConversation(context, actor, params.id, body),
  }),
  defineRoute({
    operationId: 'markConversationRead',
    summary: 'Marks a conversation as read up to a message',
    method: 'post',
    path: '/conversations/:id/read',
    access: 'staff',
    params: IdParamsSchema,
    body: ReadPositionSchema,
    response: ConversationSchema,
    handler: ({ context, actor, params, body }) =>
      markConversationRead(context, actor, params.id, body.sequence),
  }),
  defineRoute({
    operationId: 'markConversationUnread',
    summary: 'Marks a conversation as unread',
    method: 'post',
    path: '/conversations/:id/unread',
    access: 'staff',
    params: IdParamsSchema,
    response: ConversationSchema,
    handler: ({ context, actor, params }) => markConversationUnread(context, actor, params.id),
  }),
  defineRoute({
    operationId: 'announceTyping',
    summary: 'Tells connected colleagues that a reply is being typed',
    method: 'post',
    path: '/conversations/:id/typing',
    access: 'staff',
    params: IdParamsSchema,
    handler: ({ context, actor, params }) => announceTyping(context, actor, params.id),
  }),
];
