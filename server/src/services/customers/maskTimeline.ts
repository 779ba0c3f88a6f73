import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { calls, transcriptTurns, type CallRow } from '../../db/schema/calls.ts';
import type { ConversationRow } from '../../db/schema/conversations.ts';
import { messages, type MessageRow } from '../../db/schema/messages.ts';
import { updateConversation } from '../conversations/conversationRecords.ts';
import { appendEvent } from '../events/eventLog.ts';
import type { TextMask } from './identifierMask.ts';

/**
 * Masks the subject, messages and calls of a locked conversation. Each is published, changed or not, so that
 * phones also drop their cached attachments and appointments.
 */
export async function maskTimeline(
  tx: Transaction,
  conversation: ConversationRow,
  maskText: TextMask,
): Promise<void> {
  const messageRows = await tx.select().from(messages).where(eq(messages.conversationId, conversation.id));
  for (const message of messageRows) await maskMessage(tx, message, maskText);

  const callRows = await tx.select().from(calls).where(eq(calls.conversationId, conversation.id));
  for (const call of callRows) await maskCall(tx, call, maskText);

  await updateConversation(tx, conversation, {
    subject: conversation.subject && maskText(conversation.subject),
  });
}

async function maskMessage(tx: Transaction, message: MessageRow, maskText: TextMask): Promise<void> {
  const details = message.emailDetails;
  const emailDetails = details && {
    ...details,
    subject: maskText(details.subject),
    quotedText: details.quotedText && maskText(details.quotedText),
    sender: details.sender && maskText(details.sender),
  };
  await tx
    .update(messages)
    .set({ body: maskText(message.body), emailDetails })
    .where(eq(messages.id, message.id));
  await appendEvent(tx, message.dealershipId, 'message.updated', message.id);
}

async function maskCall(tx: Transaction, call: CallRow, maskText: TextMask): Promise<void> {
  const isCallTurn = eq(transcriptTurns.callId, call.id);
  for (const { sequence, text } of await tx.select().from(transcriptTurns).where(isCallTurn)) {
    await tx
      .update(transcriptTurns)
      .set({ text: maskText(text) })
      .where(and(isCallTurn, eq(transcriptTurns.sequence, sequence)));
  }
  await tx
    .update(calls)
    .set({ summary: call.summary && maskText(call.summary) })
    .where(eq(calls.id, call.id));
  await appendEvent(tx, call.dealershipId, 'call.updated', call.id);
}
