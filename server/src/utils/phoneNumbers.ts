import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** Returns `input` in E.164, or null if it cannot be a phone number. No country code means +1. */
export function normalizePhoneNumber(input: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(input, 'US');
  return phoneNumber?.isPossible() && /^\+\d{7,15}$/.test(phoneNumber.number) ? phoneNumber.number : null;
}

/** Formats an E.164 number for people: "(312) 555-0117" within +1, international otherwise. */
export function formatPhoneNumber(e164Number: string): string {
  const phoneNumber = parsePhoneNumberFromString(e164Number);
  if (!phoneNumber) return e164Number;
  return phoneNumber.countryCallingCode === '1'
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}
