import { and, desc, eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { conversations } from '../../db/schema/conversations.ts';
import { customers } from '../../db/schema/customers.ts';
import type { ServiceContext } from '../context.ts';
import { findOrCreatePhoneConversation } from '../conversations/phoneConversations.ts';
import { appendMessage } from '../messages/appendMessage.ts';
import { findTextingError } from './findTextingError.ts';

interface AutomaticText {
  dealershipId: string;
  customerId: string;
  body: string;
  /** Defaults to the customer's most recently used number. */
  phoneNumber?: string;
  /** Defaults to "system". */
  authorType?: 'ai' | 'system';
}

/**
 * Queues a text that no staff member wrote, and returns its message id. Returns null when the customer cannot
 * be texted. The conversation keeps its status, its attention flag and its position in the inbox.
 */
export async function sendAutomaticText(
  context: ServiceContext,
  tx: Transaction,
  text: AutomaticText,
): Promise<string | null> {
  const { dealershipId, customerId, body, authorType = 'system' } = text;
  const phone = text.phoneNumber ?? (await findPreferredPhone(tx, dealershipId, customerId));
  if (!phone || (await findTextingError(context, tx, dealershipId, phone))) return null;

  const now = context.clock.now();
  const conversation = await findOrCreatePhoneConversation(tx, {
    dealershipId,
    phone,
    customerId,
    channel: 'sms',
    now,
  });
  const message = await appendMessage(
    tx,
    conversation,
    { kind: 'text', direction: 'out', authorType, body, sendState: 'queued', createdAt: now },
    { isActivity: false },
  );
  return message.id;
}

async function findPreferredPhone(
  tx: Transaction,
  dealershipId: string,
  customerId: string,
): Promise<string | undefined> {
  const [customer] = await tx
    .select()
    .from(customers)
    .where(and(eq(customers.id, customerId), eq(customers.dealershipId, dealershipId)));
  const phones = customer?.phones ?? [];
  const [latestConversation] = await tx
    .select()
    .from(conversations)
    .where(and(eq(conversations.customerId, customerId), inArray(conversations.phone, phones)))
    .orderBy(desc(conversations.lastActivityAt))
    .limit(1);
  return latestConversation?.phone ?? phones[0];
}
