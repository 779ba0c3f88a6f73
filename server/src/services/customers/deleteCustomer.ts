import { and, asc, eq, inArray, isNotNull, ne } from 'drizzle-orm';
import { compact, union, uniq } from 'es-toolkit';
import type { Transaction } from '../../db/database.ts';
import { appointments } from '../../db/schema/appointments.ts';
import { calls } from '../../db/schema/calls.ts';
import { conversations, type ConversationRow } from '../../db/schema/conversations.ts';
import { customers, type CustomerRow } from '../../db/schema/customers.ts';
import { messages } from '../../db/schema/messages.ts';
import { repairOrders } from '../../db/schema/repairOrders.ts';
import { textConsents } from '../../db/schema/textConsents.ts';
import { vehicles } from '../../db/schema/vehicles.ts';
import { ValidationError } from '../../errors.ts';
import type { ServiceContext } from '../context.ts';
import { appendEvent } from '../events/eventLog.ts';
import { removeMediaContent } from '../media/mediaFiles.ts';
import { deleteRepairOrders, lockRepairOrders } from '../repairOrders/customerRepairOrders.ts';
import { reindexCustomers } from '../search/searchIndex.ts';
import { listVehicles } from '../vehicles/vehicles.ts';
import { anonymizeConversations } from './anonymizeConversations.ts';
import { lockCustomer } from './customerRecords.ts';
import type { CustomerIdentifiers } from './identifierMask.ts';
import { maskOtherConversations } from './maskOtherConversations.ts';

/** Staff also quote an order without its leading zeros. A shorter remainder would match years and prices. */
const MIN_NUMBER_KEY_LENGTH = 5;

/** Removes a customer's records and attachments. Their conversations are kept, with every identifier masked. */
export async function deleteCustomer(
  context: ServiceContext,
  dealershipId: string,
  customerId: string,
): Promise<void> {
  const deletedFiles = await context.db.transaction(async (tx) => {
    await lockRepairOrders(tx, dealershipId);
    const customer = await lockCustomer(tx, dealershipId, customerId);
    const ownConversations = await lockCustomerConversations(tx, customer.id);
    await assertNoActiveCall(tx, ownConversations);
    const identifiers = await collectIdentifiers(tx, customer, ownConversations);

    const files = await anonymizeConversations(tx, ownConversations, identifiers);
    await deleteCustomerRecords(tx, customer, identifiers.phones, context.clock.now());
    await maskOtherConversations(tx, customer, identifiers);
    await reindexCustomers(tx, [customer.id]);
    await appendEvent(tx, dealershipId, 'customer.deleted', customer.id);
    return files;
  });
  await removeMediaContent(context, deletedFiles);
}

async function lockCustomerConversations(tx: Transaction, customerId: string): Promise<ConversationRow[]> {
  return tx
    .select()
    .from(conversations)
    .where(eq(conversations.customerId, customerId))
    .orderBy(asc(conversations.id))
    .for('no key update');
}

/** The rest of the call would write the customer's name into its transcript and summary again. */
async function assertNoActiveCall(tx: Transaction, ownConversations: ConversationRow[]): Promise<void> {
  const conversationIds = ownConversations.map(({ id }) => id);
  const callCount = await tx.$count(
    calls,
    and(inArray(calls.conversationId, conversationIds), ne(calls.status, 'ended')),
  );
  if (callCount > 0) {
    throw new ValidationError('customer_on_call', 'This customer is on a call. Delete them after it ends.');
  }
}

/** A conversation or an order can hold a contact or a VIN that was since removed from the customer. */
async function collectIdentifiers(
  tx: Transaction,
  customer: CustomerRow,
  ownConversations: ConversationRow[],
): Promise<CustomerIdentifiers> {
  const ownVehicles = await listVehicles(tx, customer.id);
  const orders = await tx.select().from(repairOrders).where(eq(repairOrders.customerId, customer.id));
  return {
    name: customer.name ?? (await findEmailSenderName(tx, ownConversations)),
    phones: union(customer.phones, compact(ownConversations.map(({ phone }) => phone))),
    emails: union(customer.emails, compact(ownConversations.map(({ email }) => email))),
    vins: uniq(compact([...ownVehicles, ...orders].map(({ vin }) => vin))),
    roNumbers: union(
      orders.map(({ roNumber }) => roNumber),
      orders.map(({ numberKey }) => numberKey).filter((key) => key.length >= MIN_NUMBER_KEY_LENGTH),
    ),
  };
}

/** A customer who only ever emailed has no name on record, but signs with the one in their From header. */
async function findEmailSenderName(
  tx: Transaction,
  ownConversations: ConversationRow[],
): Promise<string | null> {
  const conversationIds = ownConversations.map(({ id }) => id);
  const rows = await tx
    .select({ emailDetails: messages.emailDetails })
    .from(messages)
    .where(and(inArray(messages.conversationId, conversationIds), isNotNull(messages.emailDetails)));
  // `sender` is an address when someone else wrote into the thread.
  const senders = compact(rows.map(({ emailDetails }) => emailDetails?.sender));
  return senders.find((sender) => !sender.includes('@')) ?? null;
}

async function deleteCustomerRecords(
  tx: Transaction,
  { id: customerId, dealershipId }: CustomerRow,
  phones: string[],
  now: Date,
): Promise<void> {
  await tx.delete(appointments).where(eq(appointments.customerId, customerId));
  await deleteRepairOrders(tx, dealershipId, customerId);
  await tx.delete(vehicles).where(eq(vehicles.customerId, customerId));
  // An opt-out is the only record that keeps the number, because it must still be honored.
  await tx
    .delete(textConsents)
    .where(
      and(
        eq(textConsents.dealershipId, dealershipId),
        inArray(textConsents.phone, phones),
        eq(textConsents.isOptedOut, false),
      ),
    );
  await tx
    .update(customers)
    .set({ name: null, phones: [], emails: [], preferredLanguage: null, anonymizedAt: now })
    .where(eq(customers.id, customerId));
}
