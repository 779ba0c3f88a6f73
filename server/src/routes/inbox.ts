import { InboxCountsSchema, InboxPageSchema, InboxQuerySchema } from '../schemas/inbox.ts';
import { countConversations, listConversations } from '../services/conversations/listConversations.ts';
import { defineRoute } from './defineRoute.ts';

export const inboxRoutes = [
  defineRoute({
    operationId: 'listConversations',
    summary: 'Lists conversations by last activity, newest first',
    method: 'get',
    path: '/conversations',
    access: 'staff',
    query: InboxQuerySchema,
    response: InboxPageSchema,
    handler: ({ context, actor, query }) => listConversations(context, actor, query),
  }),
  defineRoute({
    operationId: 'countConversations',
    summary: 'Counts the conversations that are unread and those that need attention',
    method: 'get',
    path: '/conversations/counts',
    access: 'staff',
    response: InboxCountsSchema,
    handler: ({ context, actor }) => countConversations(context, actor),
  }),
];
