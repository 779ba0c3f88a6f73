import { parsePhoneNumberFromString, type NumberType } from 'libphonenumber-js/max';
import type { ServiceContext } from '../context.ts';
import { consumeRateLimit } from '../rateLimits.ts';

const SURCHARGED_NUMBER_TYPES: NumberType[] = ['PREMIUM_RATE', 'SHARED_COST', 'PERSONAL_NUMBER'];
/** The 700 and 900 service codes and the 976 exchange, which libphonenumber does not always classify. */
const NORTH_AMERICAN_PREMIUM_PATTERN = /^\+1([79]00|\d{3}976)/;
/** An area code starts with 2 to 9, has no 9 in the middle, and is not a service code such as 911. */
const NORTH_AMERICAN_NUMBER_PATTERN = /^\+1[2-9](?!11)[0-8]\d{8}$/;

const QUOTA_WINDOW_SEC = 3600;
const HOURLY_QUOTAS = {
  call: { perDestination: 20, perDealership: 500 },
  deskCall: { perDestination: 1000, perDealership: 1000 },
  text: { perDestination: 200, perDealership: 10_000 },
};

interface OutboundContact {
  dealershipId: string;
  /** E.164. */
  to: string;
  kind: keyof typeof HOURLY_QUOTAS;
}

/**
 * True for a +1 number that no subscriber can have. A carrier sends such numbers as placeholder caller IDs,
 * and a switch may read a dialed one as a service code (911) or as an international prefix (011).
 */
export function isUnassignableNumber(e164Number: string): boolean {
  return e164Number.startsWith('+1') && !NORTH_AMERICAN_NUMBER_PATTERN.test(e164Number);
}

/** False for a premium-rate number and for a region outside ALLOWED_REGIONS. Applies to calls and texts. */
export function isDestinationAllowed(
  { config }: Pick<ServiceContext, 'config'>,
  e164Number: string,
): boolean {
  const phoneNumber = parsePhoneNumberFromString(e164Number);
  if (!phoneNumber || SURCHARGED_NUMBER_TYPES.includes(phoneNumber.getType())) return false;
  if (isUnassignableNumber(e164Number) || NORTH_AMERICAN_PREMIUM_PATTERN.test(e164Number)) return false;

  // The Caribbean regions of +1 are recognized by area code, so an unknown one is taken for a new US area code.
  const region = phoneNumber.country ?? (phoneNumber.countryCallingCode === '1' ? 'US' : '');
  return config.allowedRegions.includes(region);
}

/** Counts one call or text, and throws a `RateLimitError` past a quota. Call it outside a transaction. */
export async function consumeOutboundQuota(
  { db }: ServiceContext,
  { dealershipId, to, kind }: OutboundContact,
): Promise<void> {
  const { perDestination, perDealership } = HOURLY_QUOTAS[kind];
  const limit = { name: `outbound:${kind}`, windowSec: QUOTA_WINDOW_SEC };
  await consumeRateLimit(db, { ...limit, maxCount: perDestination }, `${dealershipId}:${to}`);
  await consumeRateLimit(db, { ...limit, maxCount: perDealership }, dealershipId);
}
