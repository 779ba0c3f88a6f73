import type { Channel, ConversationStatus, CustomerSearchResult, InboxCounts, InboxPage } from './generated';
import { zCustomerSearchPage, zInboxCounts, zInboxPage } from './generated/zod.gen';
import type { HttpClient } from './httpClient';

export const MAX_QUERY_LENGTH = 200;

/** An empty list or a false flag does not restrict the inbox. */
export interface InboxFilters {
  channels: Channel[];
  statuses: ConversationStatus[];
  isMine: boolean;
  needsAttention: boolean;
  aiHandled: boolean;
}

export interface InboxCriteria {
  query: string;
  filters: InboxFilters;
}

export function listConversations(
  http: HttpClient,
  { query, filters }: InboxCriteria,
  cursor?: string,
): Promise<InboxPage> {
  return http.get('/conversations', zInboxPage, {
    query: query || undefined,
    channel: filters.channels.join(',') || undefined,
    status: filters.statuses.join(',') || undefined,
    mine: filters.isMine || undefined,
    attention: filters.needsAttention || undefined,
    ai: filters.aiHandled || undefined,
    cursor,
  });
}

export function getInboxCounts(http: HttpClient): Promise<InboxCounts> {
  return http.get('/conversations/counts', zInboxCounts);
}

export async function searchCustomers(http: HttpClient, query: string): Promise<CustomerSearchResult[]> {
  const { items } = await http.get('/customers', zCustomerSearchPage, { query });
  return items;
}
