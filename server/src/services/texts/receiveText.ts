import { hash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Mms } from '../../channels/mms/mmsGateway.ts';
import type { InboundSms } from '../../channels/sms/smsGateway.ts';
import { normalizePhoneNumber } from '../../utils/phoneNumbers.ts';
import type { ServiceContext } from '../context.ts';
import { findDealershipByNumber } from '../dealerships/getDealership.ts';
import { storeAttachments } from '../delivery/attachments.ts';
import { storeSegment } from './reassembleText.ts';
import { storeInboundText } from './storeInboundText.ts';
import { storeUnlessRedelivered } from './unconfirmedTexts.ts';

const CONFIRMATION_DELAY_MS = 1000;

export async function receiveSms(
  context: ServiceContext,
  sms: InboundSms,
  closeSignal?: AbortSignal,
): Promise<void> {
  const { from: sender, to, body, segment } = sms;
  const dealershipId = await findRecipientDealershipId(context, to);
  if (!dealershipId) return;

  if (segment) {
    await context.db.transaction((tx) =>
      storeSegment(context, tx, { dealershipId, sender, body, ...segment }),
    );
  } else if (!(await storeUnlessRedelivered(context, dealershipId, sms, closeSignal))) {
    // Another process may be about to confirm the first copy, which makes this one a genuine repeat.
    await sleep(CONFIRMATION_DELAY_MS);
    await storeUnlessRedelivered(context, dealershipId, sms, closeSignal);
  }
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
