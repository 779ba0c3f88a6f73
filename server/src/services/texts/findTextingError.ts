import type { Queryable } from '../../db/database.ts';
import { ValidationError } from '../../errors.ts';
import { isDestinationAllowed } from '../calls/destinationPolicy.ts';
import type { ServiceContext } from '../context.ts';
import { getTextConsent } from './consentRecords.ts';

/** Returns the error that says why a text to `phone` cannot be queued, or null when it can. */
export async function findTextingError(
  context: ServiceContext,
  db: Queryable,
  dealershipId: string,
  phone: string,
): Promise<ValidationError | null> {
  if (!context.gateways.sms) return new ValidationError('channel_not_connected', 'Texting is not connected.');
  if (!isDestinationAllowed(context, phone))
    return new ValidationError('destination_not_allowed', 'This number can’t be texted.');
  const { isOptedOut } = await getTextConsent(db, dealershipId, phone);
  return isOptedOut ? new ValidationError('opted_out', 'This number has opted out of texts.') : null;
}
