import { capitalize, compact, uniq } from 'es-toolkit';
import { EmailInputSchema } from '../../../schemas/common.ts';
import { normalizePhoneNumber } from '../../../utils/phoneNumbers.ts';
import type { CustomerDetails } from '../importedOrder.ts';
import type { CellReader } from './cellReader.ts';
import { RowError } from './errors.ts';

/** What advisors type when the dealer system requires a value that the customer did not give. */
const PLACEHOLDER_EMAIL =
  /^(no|none|na|n\/a|no[-_. ]?e?mail|declined?|refused|unknown|test)(@|$)|@(no|none|na|noemail|nomail)\./i;
const PLACEHOLDER_PHONE = /^1?(\d{3})?(\d)\2{6}$|^0*$|^1?1234567890$/;
const PLACEHOLDER_NAME = /^(cash|cash (customer|sale)|walk[- ]?in|customer|no name)$/i;
/** The usual spellings, which skip the general parser because it is the slowest step of reading a large file. */
const NORTH_AMERICAN_PHONE = /^\(?([2-9]\d\d)\)?[-. ]?(\d{3})[-. ]?(\d{4})$/;
const NAME_SUFFIX = /^(inc|llc|ltd|corp|co|jr|sr|ii|iii|md)\.?$/i;

export function parsePhone(text: string): string | null {
  if (/\dE\+?\d/i.test(text))
    throw new RowError('A spreadsheet rounded the number. Format the column as text.');
  const phoneText = text.replace(/\.00?$/, '');
  if (PLACEHOLDER_PHONE.test(phoneText.replace(/\D/g, ''))) return null;
  const phone = NORTH_AMERICAN_PHONE.test(phoneText)
    ? phoneText.replace(NORTH_AMERICAN_PHONE, '+1$1$2$3')
    : normalizePhoneNumber(phoneText);
  if (!phone) throw new RowError('Expected a phone number with its area code.');
  return phone;
}

export function parseEmail(text: string): string | null {
  return PLACEHOLDER_EMAIL.test(text) ? null : EmailInputSchema.parse(text);
}

function isMixedCase(text: string): boolean {
  return text !== text.toUpperCase() && text !== text.toLowerCase();
}

/** Turns a dealer system's "BELL,MARCUS" into "Marcus Bell". A name in mixed case keeps its capitals. */
export function parseCustomerName(text: string): string | null {
  if (PLACEHOLDER_NAME.test(text) || !/\p{L}/u.test(text)) return null;
  const [lastName, firstName, ...otherParts] = text.split(',').map((part) => part.trim());
  const isInverted = firstName !== undefined && otherParts.length === 0 && !NAME_SUFFIX.test(firstName);
  const name = isInverted ? `${firstName} ${lastName}`.trim() : text;
  if (isMixedCase(name)) return name;
  return name.replace(/mc(?=\p{L}{3})|\p{L}+/giu, (word) =>
    /^(ii|iii|llc)$/i.test(word) ? word.toUpperCase() : capitalize(word),
  );
}

/** Turns "HONDA" or "honda" into "Honda", and writes abbreviations in capitals: "GMC", "CR-V", "RAV4". */
export function parseVehicleName(text: string): string {
  return isMixedCase(text)
    ? text
    : text.toUpperCase().replace(/\b([A-Z]{4,}|KIA|RAM|FIT|RIO)\b/g, capitalize);
}

/** Every field that `readCustomer` reads. */
export const CUSTOMER_FIELDS = [
  'customerName',
  'firstName',
  'lastName',
  'phone',
  'otherPhone',
  'email',
] as const;

/** Reads an order's customer, without the phones and emails in `excludedContacts`. */
export function readCustomer(reader: CellReader, excludedContacts: ReadonlySet<string>): CustomerDetails {
  const nameParts = [reader.read('firstName', parseCustomerName), reader.read('lastName', parseCustomerName)];
  const phones = [reader.readOptional('phone', parsePhone), reader.readOptional('otherPhone', parsePhone)];
  const emails = [reader.readOptional('email', parseEmail)];
  const isPersonal = (contact: string | null): contact is string =>
    contact !== null && !excludedContacts.has(contact);
  return {
    name: reader.read('customerName', parseCustomerName) ?? (compact(nameParts).join(' ') || null),
    phones: uniq(phones.filter(isPersonal)),
    emails: emails.filter(isPersonal),
  };
}
