import type { Message, Profile } from '../../api/generated';
import type { OutboxMessage } from '../../store/outboxStore';

type DeliveryState = 'queued' | 'sending' | 'sent' | 'delivered' | 'failed';

interface TimelineEntry {
  message: Message;
  /** Set while the server has not confirmed the message. */
  outboxMessage?: OutboxMessage;
  /** Null for a message that is not on its way to anyone. */
  deliveryState: DeliveryState | null;
}

export interface TimelineItem extends TimelineEntry {
  /** Stays the same when the server confirms an outbox message. */
  key: string;
  isFirstOfDay: boolean;
  /** Only the last message of a group shows its author, time and delivery state. */
  isLastInGroup: boolean;
}

const MAX_GROUP_GAP_MS = 5 * 60_000;

function getDeliveryState({ direction, kind, sendState }: Message): DeliveryState | null {
  if (direction === 'in' || !['text', 'email', 'chat'].includes(kind)) return null;
  // "Queued" is reserved for messages that are still on the phone.
  return sendState === 'queued' ? 'sending' : sendState;
}

function createOutboxEntry(outboxMessage: OutboxMessage, author: Profile): TimelineEntry {
  const { clientMessageId, conversationId, body, isNote, photoUris, createdAt, status } = outboxMessage;
  const message: Message = {
    id: clientMessageId,
    version: 0,
    conversationId,
    sequence: 0,
    clientMessageId,
    direction: 'out',
    kind: isNote ? 'note' : 'text',
    body,
    photoUrls: photoUris,
    attachments: [],
    authorType: 'staff',
    authorId: author.id,
    authorName: author.name,
    sendState: 'queued',
    attempts: outboxMessage.failedAttemptCount,
    failureReason: null,
    call: null,
    emailDetails: null,
    systemEntry: null,
    createdAt,
  };
  return { message, outboxMessage, deliveryState: status };
}

function isSameDay(first: Message, second: Message): boolean {
  return new Date(first.createdAt).toDateString() === new Date(second.createdAt).toDateString();
}

function isSameGroup({ message, deliveryState }: TimelineEntry, next: TimelineEntry): boolean {
  return (
    message.kind === next.message.kind &&
    message.authorType === next.message.authorType &&
    message.authorId === next.message.authorId &&
    deliveryState === next.deliveryState &&
    deliveryState !== 'failed' &&
    isSameDay(message, next.message) &&
    Date.parse(next.message.createdAt) - Date.parse(message.createdAt) < MAX_GROUP_GAP_MS
  );
}

/** Appends the unsent messages to the server's, and derives day separators and groups. */
export function buildTimelineItems(
  messages: Message[],
  outboxMessages: OutboxMessage[],
  author: Profile,
): TimelineItem[] {
  const entries = [
    ...messages.map((message) => ({ message, deliveryState: getDeliveryState(message) })),
    ...outboxMessages.map((outboxMessage) => createOutboxEntry(outboxMessage, author)),
  ];
  return entries.map((entry, index) => {
    const previous = entries[index - 1];
    const next = entries[index + 1];
    return {
      ...entry,
      key: entry.message.clientMessageId ?? entry.message.id,
      // The first loaded message may continue the day of a page that has not been loaded.
      isFirstOfDay: previous ? !isSameDay(previous.message, entry.message) : entry.message.sequence <= 1,
      isLastInGroup: !next || !isSameGroup(entry, next),
    };
  });
}
