import { InboxCountsSchema, InboxPageSchema, InboxQuerySchema } from '../schemas/inbox.ts';
import { CustomerQuerySchema, CustomerSearchPageSchema } from '../schemas/search.ts';
import { countConversations, listConversations } from '../services/conversations/listConversations.ts';
import { searchCustomers } from '../services/search/searchCustomers.ts';
import { defineRoute } from './defineRoute.ts';

export const inboxRoutes = [
  defineRoute({
    operationId: 'listConversations',
    summary: 'Lists, filters and searches conversations by last activity, newest first',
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
  defineRoute({
    operationId: 'searchCustomers',
    summary: 'Finds up to 30 customers by name, phone or email, recently active ones first',
    method: 'get',
    path: '/customers',
    access: 'staff',
    query: CustomerQuerySchema,
    response: CustomerSearchPageSchema,
    handler: ({ context, actor, query }) => searchCustomers(context, actor, query.query),
  }),
];
