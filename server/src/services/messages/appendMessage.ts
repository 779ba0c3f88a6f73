import { eq, sql } from 'drizzle-orm';
import { NEXT_VERSION } from '../../db/columns.ts';
import type { Transaction } from '../../db/database.ts';
import { getOnlyRow } from '../../db/queries.ts';
import type { ConversationRow } from '../../db/schema/conversations.ts';
import { messages, type MessageRow } from '../../db/schema/messages.ts';
import type { SystemEntry } from '../../schemas/messages.ts';
import { updateConversation, type ConversationUpdate } from '../conversations/conversationRecords.ts';
import { enqueueDelivery } from '../delivery/enqueueDelivery.ts';
import { appendEvent } from '../events/eventLog.ts';
import { attachMedia } from '../media/mediaFiles.ts';
import { indexConversationText } from '../search/searchIndex.ts';
import { sanitizeText } from './sanitizeText.ts';

export type NewMessage = Omit<
  typeof messages.$inferInsert,
  'dealershipId' | 'conversationId' | 'sequence'
> & {
  createdAt: Date;
  mediaIds?: string[];
};

interface AppendOptions {
  /** Makes the message the conversation's preview and moves the conversation to the top of the inbox. */
  isActivity: boolean;
  conversationUpdate?: ConversationUpdate;
}

/**
 * The only way a message is stored. `conversation` must be locked. A message whose `sendState` is
 * "queued" gets its delivery job.
 */
export async function appendMessage(
  tx: Transaction,
  conversation: ConversationRow,
  { mediaIds = [], ...values }: NewMessage,
  { isActivity, conversationUpdate }: AppendOptions,
): Promise<MessageRow> {
  const message = await tx
    .insert(messages)
    .values({
      ...values,
      dealershipId: conversation.dealershipId,
      conversationId: conversation.id,
      sequence: sql`(select message_count + 1 from conversations where id = ${conversation.id})`,
      body: sanitizeText(values.body),
    })
    .returning()
    .then(getOnlyRow);
  await attachMedia(tx, message, mediaIds);
  await appendEvent(tx, message.dealershipId, 'message.created', message.id);

  const activity =
    isActivity || message.sequence === 1
      ? { previewSequence: message.sequence, lastActivityAt: message.createdAt }
      : {};
  await updateConversation(tx, conversation, {
    messageCount: message.sequence,
    ...activity,
    ...conversationUpdate,
  });

  if (message.kind !== 'system') await indexConversationText(tx, conversation.id, message.body);
  if (message.sendState === 'queued') await enqueueDelivery(tx, message);
  return message;
}

export async function appendSystemEntry(
  tx: Transaction,
  conversation: ConversationRow,
  systemEntry: SystemEntry,
  author: { authorId: string | null; createdAt: Date },
): Promise<void> {
  const authorType = author.authorId ? 'staff' : 'system';
  await appendMessage(
    tx,
    conversation,
    { ...author, authorType, direction: 'out', kind: 'system', body: '', systemEntry },
    { isActivity: false },
  );
}

/** Updates a message of a locked conversation and publishes both, as the inbox row previews the message. */
export async function updateMessage(
  tx: Transaction,
  conversation: ConversationRow,
  messageId: string,
  update: Partial<Omit<MessageRow, 'id' | 'dealershipId' | 'conversationId' | 'sequence' | 'version'>>,
  conversationUpdate: ConversationUpdate = {},
): Promise<MessageRow> {
  const message = await tx
    .update(messages)
    .set({ ...update, body: update.body && sanitizeText(update.body), version: NEXT_VERSION })
    .where(eq(messages.id, messageId))
    .returning()
    .then(getOnlyRow);
  await appendEvent(tx, message.dealershipId, 'message.updated', message.id);
  await updateConversation(tx, conversation, conversationUpdate);
  if (update.body) await indexConversationText(tx, conversation.id, message.body);
  return message;
}
