import type { Conversation, SearchMatch } from '../api/generated';
import type { InboxResult } from './inboxStore';
import { buildQueryPatterns, findLocalMatch } from './localSearch';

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

/** Stands in for the server's results while they load, and when there is no connection. */
export function selectCachedEntries(conversations: Conversation[], query: string): InboxEntry[] {
  if (!query) return conversations.map((conversation) => ({ conversation, match: null }));

  const patterns = buildQueryPatterns(query);
  return conversations
    .map((conversation) => ({ conversation, match: findLocalMatch(conversation, patterns) }))
    .filter(({ match }) => match !== null);
}
