import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** "+13125550117" gives "(312) 555-0117". Numbers outside North America keep their country code. */
export function formatPhoneNumber(phoneNumber: string): string {
  const parsedNumber = parsePhoneNumberFromString(phoneNumber);
  if (!parsedNumber) return phoneNumber;
  return parsedNumber.countryCallingCode === '1'
    ? parsedNumber.formatNational()
    : parsedNumber.formatInternational();
}

/** Converts typed or pasted text to E.164, or returns null if it is not a possible number. */
export function normalizePhoneNumber(text: string): string | null {
  const parsedNumber = parsePhoneNumberFromString(text, 'US');
  return parsedNumber?.isPossible() ? parsedNumber.number : null;
}
