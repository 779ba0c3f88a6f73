import type { Call, Message } from '../api/generated';

/** Selects the newest messages of a conversation or, with `messageId`, an excerpt around that message. */
export interface TimelineTarget {
  conversationId: string;
  messageId?: string;
}

export interface Timeline extends TimelineTarget {
  /** Ascending by `sequence`. */
  messages: Message[];
}

export const MESSAGE_PAGE_SIZE = 30;

export function getTimelineKey({ conversationId, messageId }: TimelineTarget): string {
  return messageId ?? conversationId;
}

function selectNewer<Versioned extends { version: number }>(
  stored: Versioned,
  received: Versioned,
): Versioned {
  return received.version >= stored.version ? received : stored;
}

/** A message and its embedded call have separate versions. */
function mergeMessage(stored: Message, received: Message): Message {
  const message = selectNewer(stored, received);
  return stored.call && received.call
    ? { ...message, call: selectNewer(stored.call, received.call) }
    : message;
}

export function mergeMessages(storedMessages: Message[], receivedMessages: Message[]): Message[] {
  const messagesById = new Map(storedMessages.map((message) => [message.id, message]));
  for (const received of receivedMessages) {
    const stored = messagesById.get(received.id);
    messagesById.set(received.id, stored ? mergeMessage(stored, received) : received);
  }
  return [...messagesById.values()].sort((first, second) => first.sequence - second.sequence);
}

/** Drops the messages before `page`, and keeps those that arrived while it was being fetched. */
export function restartFromPage(messages: Message[], page: Message[]): Message[] {
  const firstSequence = page[0]?.sequence ?? 1;
  return mergeMessages(messages, page).filter(({ sequence }) => sequence >= firstSequence);
}

/** Keeps the older messages only if no gap separates them from `page`. */
export function mergeNewestPage(messages: Message[], page: Message[]): Message[] {
  const isAdjacent = messages.some(({ sequence }) => sequence + 1 === page[0]?.sequence);
  return isAdjacent ? mergeMessages(messages, page) : restartFromPage(messages, page);
}

/** Whether `message` is inside or next to the loaded range. Paging fetches any other. */
export function isInLoadedRange({ messages, messageId }: Timeline, { sequence }: Message): boolean {
  const firstSequence = messages[0]?.sequence ?? 1;
  const lastSequence = messageId ? (messages.at(-1)?.sequence ?? 0) : Infinity;
  return sequence >= firstSequence - 1 && sequence <= lastSequence + 1;
}

export function applyCall(messages: Message[], call: Call): Message[] {
  return messages.map((message) =>
    message.id === call.messageId ? { ...message, call: selectNewer(message.call ?? call, call) } : message,
  );
}

/** Offline, the newest cached messages stand in for an excerpt that has not been fetched. */
export function selectTimeline(
  timelinesByKey: ReadonlyMap<string, Timeline>,
  target: TimelineTarget,
  isOffline: boolean,
): Timeline | undefined {
  const fallbackTimeline = isOffline ? timelinesByKey.get(target.conversationId) : undefined;
  return timelinesByKey.get(getTimelineKey(target)) ?? fallbackTimeline;
}
