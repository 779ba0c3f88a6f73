import { and, desc, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { conversations, type ConversationRow } from '../../db/schema/conversations.ts';
import { insertConversation, lockConversation } from '../conversations/conversationRecords.ts';
import { getConversationCustomer } from '../customers/customerRecords.ts';
import { findOrCreateCustomer, insertCustomer } from '../customers/matchCustomer.ts';
import { appendCustomerMessage } from '../messages/appendCustomerMessage.ts';
import { appendMessage } from '../messages/appendMessage.ts';
import { sanitizeLine } from '../messages/sanitizeText.ts';
import type { EmailContent } from './emailContent.ts';
import { findEmailsByMessageId, storeMessageId } from './emailThreads.ts';
import type { ParsedEmail } from './parseEmail.ts';

const MAX_SENDER_NAME_LENGTH = 100;
const REPLY_PREFIXES = /^(?:(?:re|aw|sv) ?: ?)+/i;

interface CustomerEmail {
  dealershipId: string;
  email: ParsedEmail;
  content: EmailContent;
  mediaIds: string[];
  now: Date;
}

/** Adds an email to the thread that its headers name, or starts a conversation for it. */
export async function storeCustomerEmail(tx: Transaction, input: CustomerEmail): Promise<void> {
  const { email, content, mediaIds, now } = input;
  const conversation = (await findThread(tx, input)) ?? (await findOrCreateSenderConversation(tx, input));
  const emailDetails = { ...content.emailDetails, sender: await describeSender(tx, conversation, email) };
  const values = { kind: 'email', body: content.body, emailDetails, mediaIds, createdAt: now } as const;

  // An automatic reply is kept for the record: it reopens nothing, is not unread and alerts nobody.
  const message =
    emailDetails.category === 'automaticReply'
      ? await appendMessage(
          tx,
          conversation,
          { ...values, direction: 'in', authorType: 'customer' },
          { isActivity: false },
        )
      : await appendCustomerMessage(
          tx,
          conversation,
          values,
          emailDetails.category === 'malformed' ? { attentionSince: now } : {},
        );
  await storeMessageId(tx, message, email.messageId);
}

async function findThread(
  tx: Transaction,
  { dealershipId, email }: CustomerEmail,
): Promise<ConversationRow | undefined> {
  const referencedEmails = await findEmailsByMessageId(tx, dealershipId, email.references);
  const parent = referencedEmails.find(({ isInThread }) => isInThread);
  const conversation = parent && (await lockConversation(tx, dealershipId, parent.message.conversationId));
  // A deleted customer's thread has no address to reply to, so their next email starts a new one.
  return conversation?.email ? conversation : undefined;
}

async function findOrCreateSenderConversation(
  tx: Transaction,
  { dealershipId, email, content, now }: CustomerEmail,
): Promise<ConversationRow> {
  const address = email.sender?.address;
  const customer = address
    ? await findOrCreateCustomer(tx, dealershipId, { email: address })
    : await insertCustomer(tx, { dealershipId });
  const { subject, category } = content.emailDetails;

  // Many mailboxes send automatic replies without threading headers.
  if (address && category === 'automaticReply') {
    const [latestConversation] = await tx
      .select()
      .from(conversations)
      .where(and(eq(conversations.customerId, customer.id), eq(conversations.email, address)))
      .orderBy(desc(conversations.lastActivityAt))
      .limit(1)
      .for('no key update');
    if (latestConversation) return latestConversation;
  }

  return insertConversation(tx, {
    dealershipId,
    customerId: customer.id,
    channel: 'email',
    status: category === 'automaticReply' ? 'waiting' : 'open',
    email: address,
    subject: subject.replace(REPLY_PREFIXES, '') || null,
    lastActivityAt: now,
  });
}

/** Returns undefined when the customer's name already says who wrote. */
async function describeSender(
  tx: Transaction,
  conversation: ConversationRow,
  { sender }: ParsedEmail,
): Promise<string | undefined> {
  if (!sender) return undefined;
  if (sender.address !== conversation.email) return sender.address;
  const customer = await getConversationCustomer(tx, conversation);
  return sender.name && !customer.name ? sanitizeLine(sender.name, MAX_SENDER_NAME_LENGTH) : undefined;
}
