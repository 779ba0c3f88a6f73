import type { Conversation } from '../api/generated';
import type { Stores } from '../store';
import { compareByActivity } from '../store/conversationStore';
import { MESSAGE_PAGE_SIZE } from '../store/timelines';
import { ignoreError } from '../utils/ignoreError';

const PREFETCHED_CONVERSATION_COUNT = 15;
/** Lets the visible screen's requests go first. */
const PREFETCH_DELAY_MS = 2000;

/**
 * Keeps the newest page of the most recent conversations cached, so that they open at once and are readable
 * offline. Returns a function that stops prefetching.
 */
export function startTimelinePrefetch({ conversations, messages }: Stores): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function hasNewestPage({ id, messageCount }: Conversation): boolean {
    const cachedMessages = messages.getState().timelinesByKey.get(id)?.messages ?? [];
    const pageSize = Math.min(messageCount, MESSAGE_PAGE_SIZE);
    return cachedMessages.filter(({ sequence }) => sequence > messageCount - pageSize).length >= pageSize;
  }

  async function prefetchTimelines(): Promise<void> {
    const recentConversations = Object.values(conversations.getState().conversationsById)
      .sort(compareByActivity)
      .slice(0, PREFETCHED_CONVERSATION_COUNT);
    try {
      for (const conversation of recentConversations) {
        if (!hasNewestPage(conversation))
          await messages.getState().refreshTimeline({ conversationId: conversation.id });
      }
    } finally {
      timer = undefined;
    }
  }

  function schedulePrefetch(): void {
    timer ??= setTimeout(() => void prefetchTimelines().catch(ignoreError), PREFETCH_DELAY_MS);
  }

  const unsubscribe = conversations.subscribe(schedulePrefetch);
  schedulePrefetch();

  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
