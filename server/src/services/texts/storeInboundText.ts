import { and, desc, eq, inArray, isNull } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { acquireAdvisoryLock } from '../../db/queries.ts';
import { conversations, type ConversationRow } from '../../db/schema/conversations.ts';
import { messages, type MessageRow } from '../../db/schema/messages.ts';
import type { ServiceContext } from '../context.ts';
import { lockConversation } from '../conversations/conversationRecords.ts';
import {
  createNumberlessConversation,
  findOrCreatePhoneConversation,
  isPhoneConversation,
  lockPhoneNumber,
} from '../conversations/phoneConversations.ts';
import { appendCustomerMessage } from '../messages/appendCustomerMessage.ts';
import { findRepeatedMessage } from '../messages/findRepeatedMessage.ts';
import { handleTextIntent } from './handleTextIntent.ts';
import { identifySender } from './identifySender.ts';

interface InboundText {
  dealershipId: string;
  /** As the carrier gave it. */
  sender: string;
  body: string;
  mediaIds?: string[];
  /** Makes a redelivery store nothing. Only MMS has an id that the carrier repeats. */
  clientMessageId?: string;
}

type NumberlessText = Omit<InboundText, 'sender'> & { staffName?: string };

/** Adds a whole SMS or MMS to the sender's conversation and acts on its keyword, if it has one. */
export async function storeInboundText(
  context: ServiceContext,
  tx: Transaction,
  { dealershipId, sender, ...content }: InboundText,
): Promise<MessageRow> {
  const now = context.clock.now();
  const { phone, staffName } = await identifySender(tx, dealershipId, sender);
  const conversation = phone
    ? await findOrCreateTextConversation(tx, dealershipId, phone, now)
    : await findOrCreateNumberlessConversation(tx, { ...content, dealershipId, staffName }, now);
  const repeatedMessage =
    content.clientMessageId && (await findRepeatedMessage(tx, conversation.id, content.clientMessageId));
  if (repeatedMessage) return repeatedMessage;

  const message = await appendCustomerMessage(tx, conversation, { ...content, kind: 'text', createdAt: now });
  await handleTextIntent(context, tx, { conversation, message });
  return message;
}

/** Each text without a number gets a conversation of its own, so a redelivery is found by its message. */
async function findOrCreateNumberlessConversation(
  tx: Transaction,
  { dealershipId, clientMessageId, staffName }: NumberlessText,
  now: Date,
): Promise<ConversationRow> {
  if (clientMessageId) {
    await acquireAdvisoryLock(tx, `numberlessText:${dealershipId}:${clientMessageId}`);
    const [row] = await tx
      .select({ conversation: conversations })
      .from(conversations)
      .innerJoin(messages, eq(messages.conversationId, conversations.id))
      .where(
        and(
          isPhoneConversation(dealershipId),
          isNull(conversations.phone),
          eq(messages.clientMessageId, clientMessageId),
        ),
      );
    if (row) return row.conversation;
  }
  return createNumberlessConversation(tx, { dealershipId, channel: 'sms', now }, staffName);
}

async function findOrCreateTextConversation(
  tx: Transaction,
  dealershipId: string,
  phone: string,
  now: Date,
): Promise<ConversationRow> {
  await lockPhoneNumber(tx, dealershipId, phone);
  const answeredConversationId = await findConversationAnsweredByText(tx, dealershipId, phone);
  return answeredConversationId
    ? lockConversation(tx, dealershipId, answeredConversationId)
    : findOrCreatePhoneConversation(tx, { dealershipId, phone, channel: 'sms', now });
}

/**
 * Staff answer a "Text me" chat or a phone-only lead by text. When the number has no phone conversation yet,
 * the customer's reply continues that thread, which then becomes it.
 */
async function findConversationAnsweredByText(
  tx: Transaction,
  dealershipId: string,
  phone: string,
): Promise<string | undefined> {
  const candidates = await tx
    .select({ id: conversations.id, channel: conversations.channel })
    .from(conversations)
    .where(and(eq(conversations.dealershipId, dealershipId), eq(conversations.phone, phone)));
  const hasPhoneConversation = candidates.some(({ channel }) => channel === 'call' || channel === 'sms');
  if (candidates.length === 0 || hasPhoneConversation) return undefined;

  const candidateIds = candidates.map(({ id }) => id);
  const [latestText] = await tx
    .select({ conversationId: messages.conversationId })
    .from(messages)
    .where(and(inArray(messages.conversationId, candidateIds), eq(messages.kind, 'text')))
    .orderBy(desc(messages.createdAt))
    .limit(1);
  return latestText?.conversationId;
}
