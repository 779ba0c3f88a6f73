import { and, desc, eq, lt, ne, notInArray } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import type { ConversationRow } from '../../db/schema/conversations.ts';
import { messages, type MessageRow } from '../../db/schema/messages.ts';
import { confirmAppointmentByText } from '../appointments/confirmAppointmentByText.ts';
import type { ServiceContext } from '../context.ts';
import { updateConversation } from '../conversations/conversationRecords.ts';
import { getDealershipRow } from '../dealerships/getDealership.ts';
import type { LockedMessage } from '../delivery/sendState.ts';
import { appendMessage } from '../messages/appendMessage.ts';
import { changeConsent } from './changeConsent.ts';
import { classifyText, type TextIntent } from './classifyText.ts';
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
    const isChanged = await changeConsent(tx, conversation, { phone, isOptedOut: intent === 'optOut', now });
    // A repeated keyword changes nothing, so it is confirmed only once.
    if (isChanged) await queueConsentReply(tx, conversation, intent, now);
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
