import { useMemo } from 'react';
import { compareByActivity } from '../store/conversationStore';
import { selectCachedEntries, selectLoadedEntries, type InboxEntry } from '../store/inboxEntries';
import { matchesFilters } from '../store/inboxFilters';
import { useSession, useSessionStore } from './useSession';

/** The inbox's rows for the current search and filters, newest first. */
export function useInboxEntries(): InboxEntry[] {
  const { userId, stores } = useSession();
  const conversationsById = useSessionStore('conversations', (state) => state.conversationsById);
  const { queryText, filters, result, updatedIds } = useSessionStore('inbox', (state) => state);

  return useMemo(() => {
    const conversations = Object.values(conversationsById)
      .filter((conversation) => matchesFilters(conversation, filters, userId))
      .sort(compareByActivity);
    return result
      ? selectLoadedEntries(conversations, result, updatedIds)
      : selectCachedEntries(conversations, queryText.trim(), stores);
  }, [conversationsById, queryText, filters, result, updatedIds, userId, stores]);
}
