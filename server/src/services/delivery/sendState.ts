import { eq } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/database.ts';
import { getOnlyRow } from '../../db/queries.ts';
import type { ConversationRow } from '../../db/schema/conversations.ts';
import type { DealershipRow } from '../../db/schema/dealerships.ts';
import { messages, type MessageRow } from '../../db/schema/messages.ts';
import type { FailureReason } from '../../schemas/delivery.ts';
import { lockConversation } from '../conversations/conversationRecords.ts';
import { updateMessage } from '../messages/appendMessage.ts';

export interface OutboundMessage {
  dealership: DealershipRow;
  conversation: ConversationRow;
  message: MessageRow;
}

/** The outcome of one attempt. Only SMS and MMS have carrier ids, and so only they get receipts. */
export type DispatchResult = { carrierMessageIds: string[] } | { failureReason: FailureReason };

export interface LockedMessage {
  conversation: ConversationRow;
  message: MessageRow;
}

/** Locks the message's conversation, and reads the message under that lock. */
export async function lockMessage(tx: Transaction, messageId: string): Promise<LockedMessage> {
  const { dealershipId, conversationId } = await getMessageRow(tx, messageId);
  const conversation = await lockConversation(tx, dealershipId, conversationId);
  return { conversation, message: await getMessageRow(tx, messageId) };
}

/** A failed delivery needs attention, because the customer is still waiting for an answer. */
export async function markMessageFailed(
  tx: Transaction,
  { conversation, message }: LockedMessage,
  failure: { failureReason: FailureReason; attempts?: number },
  now: Date,
): Promise<void> {
  if (message.sendState === 'failed') return;
  await updateMessage(
    tx,
    conversation,
    message.id,
    { ...failure, sendState: 'failed' },
    { attentionSince: now },
  );
}

async function getMessageRow(db: Queryable, messageId: string): Promise<MessageRow> {
  return db.select().from(messages).where(eq(messages.id, messageId)).then(getOnlyRow);
}
