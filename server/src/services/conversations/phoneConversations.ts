import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { acquireAdvisoryLock } from '../../db/queries.ts';
import { conversations, type ConversationRow } from '../../db/schema/conversations.ts';
import { ValidationError } from '../../errors.ts';
import type { Conversation, ConversationInput } from '../../schemas/conversations.ts';
import type { Actor, ServiceContext } from '../context.ts';
import { getCustomerRow } from '../customers/customerRecords.ts';
import { findOrCreateCustomer, insertCustomer } from '../customers/matchCustomer.ts';
import { insertConversation, updateConversation } from './conversationRecords.ts';
import { getConversation } from './loadConversations.ts';

interface PhoneConversationInput {
  dealershipId: string;
  phone: string;
  /** The channel of a new conversation. */
  channel: 'call' | 'sms';
  now: Date;
  /** Overrides customer matching when it is known who uses `phone`. */
  customerId?: string;
}

/** The SQL condition for the conversations that calls and texts share. A number has at most one. */
export function isPhoneConversation(dealershipId: string): SQL | undefined {
  return and(eq(conversations.dealershipId, dealershipId), inArray(conversations.channel, ['call', 'sms']));
}

export async function lockPhoneNumber(tx: Transaction, dealershipId: string, phone: string): Promise<void> {
  await acquireAdvisoryLock(tx, `phoneConversation:${dealershipId}:${phone}`);
}

/**
 * Returns the one conversation that calls and texts with `phone` share, locked. It follows the customer
 * who matches the number now, since a number can be shared or change owners.
 */
export async function findOrCreatePhoneConversation(
  tx: Transaction,
  input: PhoneConversationInput,
): Promise<ConversationRow> {
  const { dealershipId, phone, channel, now } = input;
  await lockPhoneNumber(tx, dealershipId, phone);
  const customerId = input.customerId ?? (await findOrCreateCustomer(tx, dealershipId, { phone })).id;

  const [conversation] = await tx
    .select()
    .from(conversations)
    .where(and(isPhoneConversation(dealershipId), eq(conversations.phone, phone)))
    .for('no key update');
  if (!conversation)
    return insertConversation(tx, { dealershipId, customerId, phone, channel, lastActivityAt: now });
  return conversation.customerId === customerId
    ? conversation
    : updateConversation(tx, conversation, { customerId });
}

/** For a caller or a sender with no usable number, who matches nobody and cannot be answered. */
export async function createNumberlessConversation(
  tx: Transaction,
  { dealershipId, channel, now }: Pick<PhoneConversationInput, 'dealershipId' | 'channel' | 'now'>,
  customerName?: string,
): Promise<ConversationRow> {
  const customer = await insertCustomer(tx, { dealershipId, name: customerName });
  return insertConversation(tx, { dealershipId, customerId: customer.id, channel, lastActivityAt: now });
}

/** Opens a text thread for "New message". The inbox lists it once it has a message. */
export async function startConversation(
  context: ServiceContext,
  actor: Actor,
  input: ConversationInput,
): Promise<Conversation> {
  const { dealershipId } = actor;
  const { id } = await context.db.transaction(async (tx) => {
    const phone = input.customerId
      ? await findCustomerPhone(tx, dealershipId, input.customerId, input.phone)
      : input.phone;
    if (!phone) throw new ValidationError('phone_required', 'Add this phone number to the customer first.');

    return findOrCreatePhoneConversation(tx, {
      dealershipId,
      phone,
      customerId: input.customerId,
      channel: 'sms',
      now: context.clock.now(),
    });
  });
  return getConversation(context, actor, id);
}

async function findCustomerPhone(
  tx: Transaction,
  dealershipId: string,
  customerId: string,
  requestedPhone: string | undefined,
): Promise<string | undefined> {
  const customer = await getCustomerRow(tx, dealershipId, customerId);
  return requestedPhone ? customer.phones.find((phone) => phone === requestedPhone) : customer.phones[0];
}
