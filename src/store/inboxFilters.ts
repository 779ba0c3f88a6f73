import type { Conversation } from '../api/generated';
import type { InboxFilters } from '../api/inbox';

export const NO_FILTERS: InboxFilters = {
  channels: [],
  statuses: [],
  isMine: false,
  needsAttention: false,
  aiHandled: false,
};

export function countActiveFilters({ channels, statuses, ...flags }: InboxFilters): number {
  return channels.length + statuses.length + Object.values(flags).filter(Boolean).length;
}

/** The server's filter, applied here to live updates and to cached conversations. */
export function matchesFilters(conversation: Conversation, filters: InboxFilters, userId: string): boolean {
  return (
    conversation.messageCount > 0 &&
    (filters.channels.length === 0 || filters.channels.includes(conversation.channel)) &&
    (filters.statuses.length === 0 || filters.statuses.includes(conversation.status)) &&
    (!filters.isMine || conversation.assigneeId === userId) &&
    (!filters.needsAttention || conversation.needsAttention) &&
    (!filters.aiHandled || conversation.aiHandled)
  );
}
