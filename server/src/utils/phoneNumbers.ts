import { parsePhoneNumberFromString } from 'libphonenumber-js';

const NORTH_AMERICAN_NUMBER = /^\+1(\d{3})(\d{3})(\d{4})$/;

/** Returns `input` in E.164, or null if it cannot be a phone number. No country code means +1. */
export function normalizePhoneNumber(input: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(input, 'US');
  return phoneNumber?.isPossible() && /^\+\d{7,15}$/.test(phoneNumber.number) ? phoneNumber.number : null;
}

/** Formats an E.164 number for people: "(312) 555-0117" within +1, international otherwise. */
export function formatPhoneNumber(e164Number: string): string {
  if (NORTH_AMERICAN_NUMBER.test(e164Number)) return e164Number.replace(NORTH_AMERICAN_NUMBER, '($1) $2-$3');
  return parsePhoneNumberFromString(e164Number)?.formatInternational() ?? e164Number;
}
