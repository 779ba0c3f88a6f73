import { and, asc, desc, eq, lt, ne, notInArray } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { appointments } from '../../db/schema/appointments.ts';
import { conversations, type ConversationRow } from '../../db/schema/conversations.ts';
import { messages, type MessageRow } from '../../db/schema/messages.ts';
import { isUpcoming } from '../appointments/appointmentStatus.ts';
import { confirmAppointmentByText } from '../appointments/confirmAppointmentByText.ts';
import type { ServiceContext } from '../context.ts';
import { updateConversation } from '../conversations/conversationRecords.ts';
import { getDealershipRow } from '../dealerships/getDealership.ts';
import type { LockedMessage } from '../delivery/sendState.ts';
import { appendMessage, appendSystemEntry } from '../messages/appendMessage.ts';
import { classifyText, type TextIntent } from './classifyText.ts';
import { getTextConsent, updateTextConsent } from './consentRecords.ts';
import { getConsentTexts } from './consentTexts.ts';

/**
 * Acts on a stored inbound text that opts out, opts in, asks for help or says yes to an automatic text.
 * `conversation` is as it was before that text.
 */
export async function handleTextIntent(
  context: ServiceContext,
  tx: Transaction,
  { conversation, message }: LockedMessage,
): Promise<void> {
  const { dealershipId, phone, awaitingReplySince } = conversation;
  const intent = classifyText(message.body);
  if (!intent || !phone) return;

  const now = context.clock.now();
  if (intent === 'affirmative') {
    const promptMessageId = await findAnsweredMessageId(tx, message);
    const isConfirmation =
      promptMessageId && (await confirmAppointmentByText(context, tx, { dealershipId, promptMessageId }));
    if (!isConfirmation) return;
  } else if (intent === 'help') {
    await queueConsentReply(tx, conversation, intent, now);
  } else {
    const isOptedOut = intent === 'optOut';
    const consent = await getTextConsent(tx, dealershipId, phone);
    // A repeated keyword changes nothing, so it is confirmed only once.
    if (consent.isOptedOut !== isOptedOut) {
      await changeConsent(tx, conversation, { phone, isOptedOut, now });
      await queueConsentReply(tx, conversation, intent, now);
    }
  }

  // Such a text needs no answer from staff, so it does not count as a customer waiting.
  await updateConversation(tx, conversation, { awaitingReplySince });
}

async function queueConsentReply(
  tx: Transaction,
  conversation: ConversationRow,
  intent: Exclude<TextIntent, 'affirmative'>,
  createdAt: Date,
): Promise<void> {
  const dealership = await getDealershipRow(tx, conversation.dealershipId);
  const body = (await getConsentTexts(tx, dealership, conversation.customerId))[intent];
  await appendMessage(
    tx,
    conversation,
    {
      kind: 'text',
      direction: 'out',
      authorType: 'system',
      body,
      sendState: 'queued',
      isConsentReply: true,
      createdAt,
    },
    { isActivity: false },
  );
}

async function changeConsent(
  tx: Transaction,
  conversation: ConversationRow,
  { phone, isOptedOut, now }: { phone: string; isOptedOut: boolean; now: Date },
): Promise<void> {
  await updateTextConsent(tx, conversation.dealershipId, phone, { isOptedOut });
  await appendSystemEntry(
    tx,
    conversation,
    { type: isOptedOut ? 'optedOut' : 'optedIn' },
    { authorId: null, createdAt: now },
  );
  await publishPhoneConversations(tx, conversation.dealershipId, phone);

  // CANCEL may have been meant for the appointment, and its reminder will no longer arrive.
  if (isOptedOut && (await hasUpcomingAppointment(tx, conversation.customerId, now))) {
    await updateConversation(tx, conversation, { attentionSince: now });
  }
}

/** Web chats and sales leads with the same number show its consent too. */
async function publishPhoneConversations(
  tx: Transaction,
  dealershipId: string,
  phone: string,
): Promise<void> {
  const rows = await tx
    .select()
    .from(conversations)
    .where(and(eq(conversations.dealershipId, dealershipId), eq(conversations.phone, phone)))
    .orderBy(asc(conversations.id))
    .for('no key update');
  for (const conversation of rows) await updateConversation(tx, conversation, {});
}

async function hasUpcomingAppointment(tx: Transaction, customerId: string, now: Date): Promise<boolean> {
  return (await tx.$count(appointments, and(eq(appointments.customerId, customerId), isUpcoming(now)))) > 0;
}

/** Returns the id of the message that directly precedes `reply`, ignoring those that the customer never saw. */
async function findAnsweredMessageId(tx: Transaction, reply: MessageRow): Promise<string | undefined> {
  const [previous] = await tx
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.conversationId, reply.conversationId),
        lt(messages.sequence, reply.sequence),
        notInArray(messages.kind, ['note', 'system']),
        ne(messages.sendState, 'failed'),
      ),
    )
    .orderBy(desc(messages.sequence))
    .limit(1);
  return previous?.id;
}
