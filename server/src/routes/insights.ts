import { InboxPageSchema } from '../schemas/inbox.ts';
import { InsightConversationQuerySchema, InsightsQuerySchema, InsightsSchema } from '../schemas/insights.ts';
import { getInsights } from '../services/insights/getInsights.ts';
import { listInsightConversations } from '../services/insights/listInsightConversations.ts';
import { defineRoute } from './defineRoute.ts';

export const insightRoutes = [
  defineRoute({
    operationId: 'getInsights',
    summary: 'Returns call, booking and reply figures for a period',
    method: 'get',
    path: '/insights',
    access: 'staff',
    query: InsightsQuerySchema,
    response: InsightsSchema,
    handler: ({ context, actor, query }) => getInsights(context, actor, query.days),
  }),
  defineRoute({
    operationId: 'listInsightConversations',
    summary: 'Lists the conversations behind a figure',
    method: 'get',
    path: '/insights/conversations',
    access: 'staff',
    query: InsightConversationQuerySchema,
    response: InboxPageSchema,
    handler: ({ context, actor, query }) => listInsightConversations(context, actor, query),
  }),
];
