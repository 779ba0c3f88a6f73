import { and, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { appointments } from '../../db/schema/appointments.ts';
import { conversations, type ConversationRow } from '../../db/schema/conversations.ts';
import { isUpcoming } from '../appointments/appointmentStatus.ts';
import { updateConversation, updateConversations } from '../conversations/conversationRecords.ts';
import { appendSystemEntry } from '../messages/appendMessage.ts';
import { getTextConsent, updateTextConsent } from './consentRecords.ts';

async function hasUpcomingAppointment(tx: Transaction, customerId: string, now: Date): Promise<boolean> {
  return (await tx.$count(appointments, and(eq(appointments.customerId, customerId), isUpcoming(now)))) > 0;
}

/** Opts `phone` in or out and records that in the locked `conversation`. Returns false when nothing changed. */
export async function changeConsent(
  tx: Transaction,
  conversation: ConversationRow,
  { phone, isOptedOut, now }: { phone: string; isOptedOut: boolean; now: Date },
): Promise<boolean> {
  const { dealershipId } = conversation;
  const consent = await getTextConsent(tx, dealershipId, phone);
  if (consent.isOptedOut === isOptedOut) return false;

  await updateTextConsent(tx, dealershipId, phone, { isOptedOut });
  await appendSystemEntry(
    tx,
    conversation,
    { type: isOptedOut ? 'optedOut' : 'optedIn' },
    { authorId: null, createdAt: now },
  );
  // Web chats and sales leads with the same number show its consent too.
  await updateConversations(
    tx,
    dealershipId,
    sql`${conversations.dealershipId} = ${dealershipId} and ${conversations.phone} = ${phone}`,
    {},
  );

  // The reminder will no longer arrive, and a text of CANCEL may have been meant for the appointment.
  if (isOptedOut && (await hasUpcomingAppointment(tx, conversation.customerId, now))) {
    await updateConversation(tx, conversation, { attentionSince: now });
  }
  return true;
}
