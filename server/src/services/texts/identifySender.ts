import type { Queryable } from '../../db/database.ts';
import { normalizePhoneNumber } from '../../utils/phoneNumbers.ts';
import { isUnassignableNumber } from '../calls/destinationPolicy.ts';
import { findCustomersByContact } from '../customers/matchCustomer.ts';
import { findActiveStaffByMobile } from '../staff/staffMembers.ts';

interface TextSender {
  /** E.164, or null for a short code, an alphanumeric sender, a placeholder number and a staff mobile. */
  phone: string | null;
  /** Shown in place of a staff member's mobile number, which only its owner may read. */
  staffName?: string;
}

/** `address` is as the carrier gave it. */
export async function identifySender(
  db: Queryable,
  dealershipId: string,
  address: string,
): Promise<TextSender> {
  const phone = normalizePhoneNumber(address);
  if (!phone || isUnassignableNumber(phone)) return { phone: null };

  const staffUser = await findActiveStaffByMobile(db, dealershipId, phone);
  if (!staffUser) return { phone };

  // A customer record already shows the number, and its STOP or YES must reach that customer's conversation.
  const customers = await findCustomersByContact(db, dealershipId, { phone });
  return customers.length > 0 ? { phone } : { phone: null, staffName: staffUser.name };
}
