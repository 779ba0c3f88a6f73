import { and, eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { acquireAdvisoryLock } from '../../db/queries.ts';
import { conversations, type ConversationRow } from '../../db/schema/conversations.ts';
import { customers } from '../../db/schema/customers.ts';
import { NotFoundError, ValidationError } from '../../errors.ts';
import type { Conversation, ConversationInput } from '../../schemas/conversations.ts';
import type { Actor, ServiceContext } from '../context.ts';
import { findOrCreateCustomer } from '../customers/matchCustomer.ts';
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
    .where(
      and(
        eq(conversations.dealershipId, dealershipId),
        eq(conversations.phone, phone),
        inArray(conversations.channel, ['call', 'sms']),
      ),
    )
    .for('no key update');
  if (!conversation)
    return insertConversation(tx, { dealershipId, customerId, phone, channel, lastActivityAt: now });
  return conversation.customerId === customerId
    ? conversation
    : updateConversation(tx, conversation, { customerId });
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
  const [customer] = await tx
    .select()
    .from(customers)
    .where(and(eq(customers.id, customerId), eq(customers.dealershipId, dealershipId)));
  if (!customer) throw new NotFoundError('Customer');
  return requestedPhone ? customer.phones.find((phone) => phone === requestedPhone) : customer.phones[0];
}
