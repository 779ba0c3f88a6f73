import type { Transaction } from '../../db/database.ts';
import type { CustomerRow } from '../../db/schema/customers.ts';
import { insertCustomer, lockCustomerByContact, type Contact } from './matchCustomer.ts';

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
    const customer = await lockCustomerByContact(tx, dealershipId, contact);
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
