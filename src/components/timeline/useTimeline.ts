import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Message } from '../../api/generated';
import { useConversation } from '../../hooks/useConversation';
import { useServerData } from '../../hooks/useServerData';
import { useIsOffline, useProfile, useSession, useSessionStore } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import type { Stores } from '../../store';
import { selectTimeline, type TimelineTarget } from '../../store/timelines';
import { buildTimelineItems, type TimelineItem } from './timelineItems';

/** The unloaded messages beyond one end of the timeline. */
export interface Paging {
  hasMore: boolean;
  hasFailed: boolean;
  loadMore: () => void;
}

export interface TimelineData {
  items: TimelineItem[];
  error: unknown;
  reload: () => void;
  older: Paging;
  newer: Paging;
}

const NO_MESSAGES: Message[] = [];

function createTimelineLoader(stores: Stores, target: TimelineTarget): () => Promise<boolean> {
  const { openTimeline, refreshTimeline } = stores.messages.getState();
  const { fetchConversation } = stores.conversations.getState();
  let isLoaded = false;
  return async () => {
    await Promise.all([
      fetchConversation(target.conversationId),
      isLoaded ? refreshTimeline(target) : openTimeline(target),
    ]);
    isLoaded = true;
    return isLoaded;
  };
}

export function useTimeline({ conversationId, messageId }: TimelineTarget): TimelineData {
  const { stores } = useSession();
  const profile = useProfile();
  const isOffline = useIsOffline();
  const messageCount = useConversation(conversationId)?.messageCount ?? 0;
  const target = useMemo(() => ({ conversationId, messageId }), [conversationId, messageId]);
  const loadTimeline = useMemo(() => createTimelineLoader(stores, target), [stores, target]);
  const {
    data: isLoaded = false,
    error,
    reload,
  } = useServerData(loadTimeline, {
    reloadOn: (event) => event.type === 'customer.deleted',
  });
  const olderPage = useSubmit(() => stores.messages.getState().fetchOlderMessages(target));
  const newerPage = useSubmit(() => stores.messages.getState().fetchNewerMessages(target));

  const messages = useSessionStore(
    'messages',
    (state) => selectTimeline(state.timelinesByKey, target, isOffline)?.messages ?? NO_MESSAGES,
  );
  const hasOlder = (messages[0]?.sequence ?? 1) > 1;
  const hasNewer = messageId !== undefined && (messages.at(-1)?.sequence ?? 0) < messageCount;
  const outboxMessages = useSessionStore(
    'outbox',
    useShallow((state) => state.messages.filter((message) => message.conversationId === conversationId)),
  );
  const items = useMemo(
    () => buildTimelineItems(messages, hasNewer ? [] : outboxMessages, profile),
    [messages, hasNewer, outboxMessages, profile],
  );

  return {
    items,
    error,
    reload: () => void reload(),
    older: { hasMore: isLoaded && hasOlder, hasFailed: olderPage.error !== null, loadMore: olderPage.submit },
    newer: { hasMore: isLoaded && hasNewer, hasFailed: newerPage.error !== null, loadMore: newerPage.submit },
  };
}
