import type { Transaction } from '../../db/database.ts';
import type { CustomerRow } from '../../db/schema/customers.ts';
import { findCustomersByContact, insertCustomer, lockContact, type Contact } from './matchCustomer.ts';

interface UnverifiedPerson {
  name: string | null;
  email?: string | null;
  phone?: string | null;
  preferredLanguage?: string;
}

/** For a sales lead or a chat visitor. Matches by email, then by phone, and leaves a matched customer unchanged. */
export async function findOrCreateNamedCustomer(
  tx: Transaction,
  dealershipId: string,
  { name, email, phone, preferredLanguage }: UnverifiedPerson,
): Promise<CustomerRow> {
  const contacts: Contact[] = [...(email ? [{ email }] : []), ...(phone ? [{ phone }] : [])];
  for (const contact of contacts) {
    await lockContact(tx, dealershipId, contact);
    const [customer] = await findCustomersByContact(tx, dealershipId, contact);
    if (customer) return customer;
  }
  return insertCustomer(tx, {
    dealershipId,
    name,
    preferredLanguage,
    emails: email ? [email] : [],
    phones: phone ? [phone] : [],
  });
}
