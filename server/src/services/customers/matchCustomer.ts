import { and, arrayContains, asc, desc, eq, exists, max, sql, type SQL } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/database.ts';
import { acquireAdvisoryLock, getOnlyRow } from '../../db/queries.ts';
import { conversations } from '../../db/schema/conversations.ts';
import { customers, type CustomerRow } from '../../db/schema/customers.ts';
import { repairOrders } from '../../db/schema/repairOrders.ts';
import { buildCustomerTerms, storeCustomerTerms } from '../search/searchIndex.ts';

/** An E.164 number or a lowercase email address. */
export type Contact = { phone: string } | { email: string };

/** ORDER BY terms for customers who share a contact: an open repair order first, then the latest activity. */
export function buildCustomerPriority(db: Queryable): SQL[] {
  const openRepairOrders = db
    .select({ id: repairOrders.id })
    .from(repairOrders)
    .where(and(eq(repairOrders.customerId, customers.id), eq(repairOrders.status, 'open')));
  const lastActivityAt = db
    .select({ value: max(conversations.lastActivityAt) })
    .from(conversations)
    .where(eq(conversations.customerId, customers.id));
  return [
    desc(exists(openRepairOrders)),
    sql`${lastActivityAt} desc nulls last`,
    desc(customers.updatedAt),
    asc(customers.id),
  ];
}

function hasContact(dealershipId: string, contact: Contact): SQL | undefined {
  return and(
    eq(customers.dealershipId, dealershipId),
    'phone' in contact
      ? arrayContains(customers.phones, [contact.phone])
      : arrayContains(customers.emails, [contact.email]),
  );
}

/** Best match first. */
export async function findCustomersByContact(
  db: Queryable,
  dealershipId: string,
  contact: Contact,
): Promise<CustomerRow[]> {
  return db
    .select()
    .from(customers)
    .where(hasContact(dealershipId, contact))
    .orderBy(...buildCustomerPriority(db));
}

/** Returns the best match, who cannot be deleted until commit. A deletion in progress is awaited. */
export async function lockCustomerByContact(
  tx: Transaction,
  dealershipId: string,
  contact: Contact,
): Promise<CustomerRow | undefined> {
  // Contacts are not unique, so no constraint stops concurrent first messages from creating two customers.
  await acquireAdvisoryLock(
    tx,
    `contact:${dealershipId}:${'phone' in contact ? contact.phone : contact.email}`,
  );
  const [customer] = await tx
    .select()
    .from(customers)
    .where(hasContact(dealershipId, contact))
    .orderBy(...buildCustomerPriority(tx))
    .for('share');
  return customer;
}

export async function findOrCreateCustomer(
  tx: Transaction,
  dealershipId: string,
  contact: Contact,
): Promise<CustomerRow> {
  const customer = await lockCustomerByContact(tx, dealershipId, contact);
  if (customer) return customer;

  const contactColumns = 'phone' in contact ? { phones: [contact.phone] } : { emails: [contact.email] };
  return insertCustomer(tx, { dealershipId, ...contactColumns });
}

export async function insertCustomer(
  tx: Transaction,
  values: typeof customers.$inferInsert,
): Promise<CustomerRow> {
  const customer = await tx.insert(customers).values(values).returning().then(getOnlyRow);
  await storeCustomerTerms(tx, [buildCustomerTerms(customer)]);
  return customer;
}
