import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import { compact, uniq } from 'es-toolkit';
import type { Transaction } from '../../db/database.ts';
import { calls } from '../../db/schema/calls.ts';
import { concatenatedTexts } from '../../db/schema/concatenatedTexts.ts';
import type { ConversationRow } from '../../db/schema/conversations.ts';
import { emailMessageIds } from '../../db/schema/emailMessageIds.ts';
import { media, type MediaRow } from '../../db/schema/media.ts';
import { messages } from '../../db/schema/messages.ts';
import { chatVisitors } from '../../db/schema/webChat.ts';
import { updateConversation } from '../conversations/conversationRecords.ts';
import { findSignatureName } from '../webChat/chatSignature.ts';
import {
  buildIdentifierPatterns,
  buildNamePatterns,
  createMask,
  type CustomerIdentifiers,
} from './identifierMask.ts';
import { maskTimeline } from './maskTimeline.ts';

/** Masks a deleted customer's locked conversations and disconnects them. Returns the deleted media rows. */
export async function anonymizeConversations(
  tx: Transaction,
  ownConversations: ConversationRow[],
  identifiers: CustomerIdentifiers,
): Promise<MediaRow[]> {
  const conversationIds = ownConversations.map(({ id }) => id);
  const visitorNames = await listVisitorNames(tx, conversationIds);
  const maskText = createMask([
    ...buildIdentifierPatterns(identifiers),
    ...visitorNames.flatMap(buildNamePatterns),
  ]);
  for (const conversation of ownConversations) {
    await maskTimeline(tx, conversation, maskText);
    // Nobody can be answered here any more, so the conversation stops asking for attention.
    await updateConversation(tx, conversation, { phone: null, email: null, attentionSince: null });
  }

  const isOwnMessage = inArray(messages.conversationId, conversationIds);
  const messageIds = tx.select({ id: messages.id }).from(messages).where(isOwnMessage);
  await tx
    .update(messages)
    .set({ sendState: 'failed', failureReason: 'invalid_destination' })
    .where(and(isOwnMessage, eq(messages.sendState, 'queued')));
  // A From header can have a name that the customer record never had.
  await tx
    .update(messages)
    .set({ emailDetails: sql`${messages.emailDetails} - 'sender'` })
    .where(and(isOwnMessage, isNotNull(messages.emailDetails)));
  await tx.update(calls).set({ progress: null }).where(inArray(calls.conversationId, conversationIds));
  // Without these rows, a later email reply or chat message starts a new conversation.
  await tx.delete(emailMessageIds).where(inArray(emailMessageIds.messageId, messageIds));
  await tx.delete(chatVisitors).where(inArray(chatVisitors.conversationId, conversationIds));
  await tx.delete(concatenatedTexts).where(inArray(concatenatedTexts.messageId, messageIds));
  return tx.delete(media).where(inArray(media.messageId, messageIds)).returning();
}

/** Lists the names typed into the chat form that differ from the customer record. */
async function listVisitorNames(tx: Transaction, conversationIds: string[]): Promise<string[]> {
  const chatMessages = await tx
    .select({ body: messages.body })
    .from(messages)
    .where(
      and(
        inArray(messages.conversationId, conversationIds),
        eq(messages.kind, 'chat'),
        eq(messages.direction, 'in'),
      ),
    );
  return uniq(compact(chatMessages.map(({ body }) => findSignatureName(body))));
}
