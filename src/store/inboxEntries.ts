import type { Stores } from '.';
import type { Conversation, SearchMatch } from '../api/generated';
import type { InboxResult } from './inboxStore';
import { buildQueryPatterns, findLocalMatch } from './localSearch';
import { listSearchableTexts, type CachedRecords } from './searchableTexts';

export interface InboxEntry {
  conversation: Conversation;
  match: SearchMatch | null;
}

/** Selects the server's results and, unless they are search results, the live updates within the loaded pages. */
export function selectLoadedEntries(
  conversations: Conversation[],
  result: InboxResult,
  updatedIds: string[],
): InboxEntry[] {
  const matchesById = new Map(result.items.map(({ id, match }) => [id, match]));
  const liveIds = new Set(result.query ? [] : updatedIds);
  const oldestActivityAt = (result.nextCursor && result.items.at(-1)?.lastActivityAt) ?? '';

  return conversations
    .filter(
      ({ id, lastActivityAt }) =>
        matchesById.has(id) || (liveIds.has(id) && lastActivityAt >= oldestActivityAt),
    )
    .map((conversation) => ({ conversation, match: matchesById.get(conversation.id) ?? null }));
}

function getCachedRecords(conversation: Conversation, stores: Stores): CachedRecords {
  // The details and messages of a deleted customer may have been cached before they were anonymized.
  if (conversation.customer.isDeleted) return { conversation };
  return {
    conversation,
    customer: stores.customers.getState().customers.find(({ id }) => id === conversation.customerId),
    messages: stores.messages.getState().timelinesByKey.get(conversation.id)?.messages,
  };
}

/** Stands in for the server's results while they load, and when there is no connection. */
export function selectCachedEntries(
  conversations: Conversation[],
  query: string,
  stores: Stores,
): InboxEntry[] {
  if (!query) return conversations.map((conversation) => ({ conversation, match: null }));

  const patterns = buildQueryPatterns(query);
  return conversations.flatMap((conversation) => {
    const match = findLocalMatch(listSearchableTexts(getCachedRecords(conversation, stores)), patterns);
    return match ? { conversation, match } : [];
  });
}
