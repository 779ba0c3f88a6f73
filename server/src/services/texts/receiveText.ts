import { hash } from 'node:crypto';
import type { Mms } from '../../channels/mms/mmsGateway.ts';
import type { InboundSms } from '../../channels/sms/smsGateway.ts';
import { normalizePhoneNumber } from '../../utils/phoneNumbers.ts';
import type { ServiceContext } from '../context.ts';
import { findDealershipByNumber } from '../dealerships/getDealership.ts';
import { storeAttachments } from '../delivery/attachments.ts';
import { storeSegment } from './reassembleText.ts';
import { storeInboundText } from './storeInboundText.ts';

export async function receiveSms(
  context: ServiceContext,
  { from, to, body, segment }: InboundSms,
): Promise<void> {
  const dealershipId = await findRecipientDealershipId(context, to);
  if (!dealershipId) return;

  const text = { dealershipId, sender: from, body };
  await context.db.transaction(async (tx) => {
    if (segment) await storeSegment(context, tx, { ...text, ...segment });
    else await storeInboundText(context, tx, text);
  });
}

export async function receiveMms(context: ServiceContext, mms: Mms): Promise<void> {
  const dealershipId = await findRecipientDealershipId(context, mms.to);
  if (!dealershipId) return;

  const mediaIds = await storeAttachments(context, dealershipId, mms.attachments);
  const clientMessageId = `mms:${hash('sha256', mms.messageId, 'base64url')}`;
  await context.db.transaction((tx) =>
    storeInboundText(context, tx, {
      dealershipId,
      sender: mms.from,
      body: mms.body,
      mediaIds,
      clientMessageId,
    }),
  );
}

/** A text to an unknown number is dropped, not refused, because the carrier would redeliver it for days. */
async function findRecipientDealershipId(
  context: ServiceContext,
  recipient: string,
): Promise<string | undefined> {
  const dealershipNumber = normalizePhoneNumber(recipient);
  const dealership = dealershipNumber
    ? await findDealershipByNumber(context.db, dealershipNumber)
    : undefined;
  if (!dealership) context.logger.warn('Dropped a text whose recipient is not a dealership number');
  return dealership?.id;
}
