import { DeliveryError, type Attachment } from '../../channels/gateway.ts';
import type { OutboundSms } from '../../channels/sms/smsGateway.ts';
import { RateLimitError } from '../../errors.ts';
import { consumeOutboundQuota, isDestinationAllowed } from '../calls/destinationPolicy.ts';
import type { ServiceContext } from '../context.ts';
import { readAttachments } from '../delivery/attachments.ts';
import type { DispatchResult, OutboundMessage } from '../delivery/sendState.ts';
import { compressPhotos } from './compressPhotos.ts';
import { getTextConsent, updateTextConsent } from './consentRecords.ts';
import { getConsentTexts } from './consentTexts.ts';

/** Sends a text as an SMS, or as one MMS when it has photos. Consent is checked again, as it may have changed. */
export async function dispatchText(
  context: ServiceContext,
  { dealership, conversation, message }: OutboundMessage,
): Promise<DispatchResult> {
  const { db } = context;
  const to = conversation.phone;
  if (!to) return { failureReason: 'invalid_destination' };

  const consent = await getTextConsent(db, dealership.id, to);
  if (consent.isOptedOut && !message.isConsentReply) return { failureReason: 'opted_out' };
  if (!isDestinationAllowed(context, to)) return { failureReason: 'destination_not_allowed' };
  if (message.attempts === 0 && !(await tryConsumeQuota(context, dealership.id, to)))
    return { failureReason: 'rate_limited' };

  let { body } = message;
  if (!consent.hasDisclosure && !message.isConsentReply) {
    const { disclosure } = await getConsentTexts(db, dealership, conversation.customerId);
    body = `${body}\n\n${disclosure}`.trim();
    await updateTextConsent(db, dealership.id, to, { disclosureMessageId: message.id });
  }

  const text = { messageId: message.id, from: dealership.dealershipNumber, to, body };
  const photos = await readAttachments(context, message.id);
  // An MMSC discards a repeated id. The version is the same after a crash, and new when staff retry.
  return photos.length > 0
    ? sendMms(context, { ...text, messageId: `${message.id}.${message.version}` }, photos)
    : sendSms(context, text);
}

async function tryConsumeQuota(context: ServiceContext, dealershipId: string, to: string): Promise<boolean> {
  try {
    await consumeOutboundQuota(context, { dealershipId, to, kind: 'text' });
    return true;
  } catch (error) {
    if (error instanceof RateLimitError) return false;
    throw error;
  }
}

async function sendSms({ gateways }: ServiceContext, text: OutboundSms): Promise<DispatchResult> {
  if (!gateways.sms) throw new DeliveryError('channel_unavailable', 'No SMS gateway is configured');
  return { carrierMessageIds: await gateways.sms.sendSms(text) };
}

async function sendMms(
  { gateways }: ServiceContext,
  text: OutboundSms,
  photos: Attachment[],
): Promise<DispatchResult> {
  if (!gateways.mms) throw new DeliveryError('channel_unavailable', 'No MMS gateway is configured');
  const attachments = await compressPhotos(
    photos,
    gateways.mms.maxMessageBytes - Buffer.byteLength(text.body),
  );
  await gateways.mms.sendMms({ ...text, attachments });
  return { carrierMessageIds: [text.messageId] };
}
