import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/database.ts';
import { getOnlyRow } from '../../db/queries.ts';
import type { ConversationRow } from '../../db/schema/conversations.ts';
import { customers, type CustomerRow } from '../../db/schema/customers.ts';
import { NotFoundError } from '../../errors.ts';
import { publishCustomerConversations } from '../conversations/conversationRecords.ts';
import { lockDealership } from '../dealerships/getDealership.ts';
import { appendEvent } from '../events/eventLog.ts';
import { reindexCustomers } from '../search/searchIndex.ts';

export async function getCustomerRow(
  db: Queryable,
  dealershipId: string,
  customerId: string,
): Promise<CustomerRow> {
  const [customer] = await db.select().from(customers).where(matchesCustomer(dealershipId, customerId));
  if (!customer) throw new NotFoundError('Customer');
  return customer;
}

/** Unlike `getCustomerRow`, this also returns the empty row of a deleted customer. */
export async function getConversationCustomer(
  db: Queryable,
  { customerId }: Pick<ConversationRow, 'customerId'>,
): Promise<CustomerRow> {
  return db.select().from(customers).where(eq(customers.id, customerId)).then(getOnlyRow);
}

/**
 * Every change to a customer or their vehicles takes this lock, so that none outlives a deletion. It includes
 * the dealership's lock, because a concurrent booking locks the customer's conversations in another order.
 */
export async function lockCustomer(
  tx: Transaction,
  dealershipId: string,
  customerId: string,
): Promise<CustomerRow> {
  await lockDealership(tx, dealershipId);
  const [customer] = await tx
    .select()
    .from(customers)
    .where(matchesCustomer(dealershipId, customerId))
    .for('no key update');
  if (!customer) throw new NotFoundError('Customer');
  return customer;
}

/** Brings search and connected clients up to date after a change to a customer or their vehicles. */
export async function publishCustomerChange(tx: Transaction, customer: CustomerRow): Promise<void> {
  await appendEvent(tx, customer.dealershipId, 'customer.updated', customer.id);
  await publishCustomerConversations(tx, customer.dealershipId, [customer.id]);
  await reindexCustomers(tx, [customer.id]);
}

/** Neither search nor a conversation shows the language, so this needs no `publishCustomerChange`. */
export async function setPreferredLanguage(
  tx: Transaction,
  customerId: string,
  language: string,
): Promise<void> {
  const [customer] = await tx
    .update(customers)
    .set({ preferredLanguage: language })
    .where(
      and(
        eq(customers.id, customerId),
        isNull(customers.anonymizedAt),
        sql`${customers.preferredLanguage} is distinct from ${language}`,
      ),
    )
    .returning();
  if (customer) await appendEvent(tx, customer.dealershipId, 'customer.updated', customer.id);
}

/** A deleted customer keeps an empty row for their conversations to reference, and is not found. */
function matchesCustomer(dealershipId: string, customerId: string): SQL | undefined {
  return and(
    eq(customers.id, customerId),
    eq(customers.dealershipId, dealershipId),
    isNull(customers.anonymizedAt),
  );
}
