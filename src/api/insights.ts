import type { InboxPage, Insights, ListInsightConversationsData } from './generated';
import { zInboxPage, zInsights } from './generated/zod.gen';
import type { HttpClient } from './httpClient';

export type FigureQuery = ListInsightConversationsData['query'];

export function getInsights(http: HttpClient, dayCount: number): Promise<Insights> {
  return http.get('/insights', zInsights, { days: dayCount });
}

export function getFigureConversations(http: HttpClient, query: FigureQuery): Promise<InboxPage> {
  return http.get('/insights/conversations', zInboxPage, query);
}
