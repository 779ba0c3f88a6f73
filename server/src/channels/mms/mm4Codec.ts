import { randomUUID } from 'node:crypto';
import type { ParsedMail } from 'mailparser';
import type { DeliveryFailureReason, DeliveryReceipt } from '../gateway.ts';
import { convertAttachment, getHeaderText, parseMime } from '../smtp/mime.ts';
import type { SmtpMessage } from '../smtp/smtpSender.ts';
import type { Mms } from './mmsGateway.ts';

interface Mm4Domains {
  domain: string;
  carrierDomain: string;
}

/** What one inbound MM4 message carries. All fields are absent for a type that needs no action. */
interface DecodedMm4Message {
  mms?: Omit<Mms, 'to'>;
  receipt?: DeliveryReceipt;
  /** The `.RES` message that the carrier asked for. */
  response?: SmtpMessage;
}

const MMS_VERSION = '6.10.0';

/** Final values of X-Mms-MM-Status-Code. Deferred and Indeterminate leave the outcome open. */
const REPORT_FAILURE_REASONS = new Map<string, DeliveryFailureReason | null>([
  ['retrieved', null],
  ['forwarded', null],
  ['expired', 'destination_unreachable'],
  ['unreachable', 'destination_unreachable'],
  ['rejected', 'rejected'],
  ['unrecognised', 'rejected'],
]);

export function encodeForwardRequest(mms: Mms, { domain, carrierDomain }: Mm4Domains): SmtpMessage {
  return {
    from: `${mms.from}/TYPE=PLMN@${domain}`,
    to: `${mms.to}/TYPE=PLMN@${carrierDomain}`,
    text: mms.body,
    attachments: mms.attachments,
    ...encodeHeaders({
      'X-Mms-Message-Type': 'MM4_forward.REQ',
      'X-Mms-Transaction-ID': `"${randomUUID()}"`,
      'X-Mms-Message-ID': `"${mms.messageId}"`,
      'X-Mms-Message-Class': 'Personal',
      'X-Mms-Ack-Request': 'Yes',
      'X-Mms-Delivery-Report': 'Yes',
      'X-Mms-Originator-System': getSystemAddress(domain),
    }),
  };
}

export async function decodeMm4Message(source: Buffer, domains: Mm4Domains): Promise<DecodedMm4Message> {
  const mail = await parseMime(source);
  switch (getMmsHeader(mail, 'message-type').toLowerCase()) {
    case 'mm4_forward.req':
      return { mms: decodeMms(mail), response: encodeResponse(mail, 'MM4_forward.RES', domains) };
    case 'mm4_forward.res':
      return { receipt: decodeForwardResponse(mail) };
    case 'mm4_delivery_report.req':
      return {
        receipt: decodeDeliveryReport(mail),
        response: encodeResponse(mail, 'MM4_delivery_report.RES', domains),
      };
    default:
      return {};
  }
}

/** Returns the number in an address such as `+13125550117/TYPE=PLMN@mms.example`. */
export function decodePhoneNumber(address: string): string {
  return address.replace(/[/@].*/s, '').trim();
}

function decodeMms(mail: ParsedMail): Omit<Mms, 'to'> {
  const sender = mail.from?.value[0];
  // Handsets send their text as a named part, and add a SMIL part that only describes the layout.
  const parts = mail.attachments.filter((part) => part.contentType !== 'application/smil');
  const texts = parts
    .filter((part) => part.contentType === 'text/plain')
    .map((part) => part.content.toString());
  return {
    messageId: getMmsHeader(mail, 'message-id') || randomUUID(),
    // mailparser reports a From that has no domain as a display name.
    from: decodePhoneNumber(sender?.address || sender?.name || ''),
    body: [mail.text ?? '', ...texts].join('\n').trim(),
    attachments: parts.filter((part) => part.contentType !== 'text/plain').map(convertAttachment),
  };
}

function decodeForwardResponse(mail: ParsedMail): DeliveryReceipt | undefined {
  const statusCode = getMmsHeader(mail, 'request-status-code').toLowerCase();
  if (!statusCode.startsWith('error')) return undefined;
  return {
    carrierMessageId: getMmsHeader(mail, 'message-id'),
    failureReason: statusCode.endsWith('address-unresolved') ? 'invalid_destination' : 'rejected',
  };
}

function decodeDeliveryReport(mail: ParsedMail): DeliveryReceipt | undefined {
  const failureReason = REPORT_FAILURE_REASONS.get(getMmsHeader(mail, 'mm-status-code').toLowerCase());
  if (failureReason === undefined) return undefined;
  return { carrierMessageId: getMmsHeader(mail, 'message-id'), failureReason };
}

function encodeResponse(
  request: ParsedMail,
  messageType: string,
  domains: Mm4Domains,
): SmtpMessage | undefined {
  if (getMmsHeader(request, 'ack-request').toLowerCase() !== 'yes') return undefined;
  return {
    from: getSystemAddress(domains.domain),
    to: getMmsHeader(request, 'originator-system') || getSystemAddress(domains.carrierDomain),
    ...encodeHeaders({
      'X-Mms-Message-Type': messageType,
      'X-Mms-Transaction-ID': `"${getMmsHeader(request, 'transaction-id')}"`,
      'X-Mms-Message-ID': `"${getMmsHeader(request, 'message-id')}"`,
      'X-Mms-Request-Status-Code': 'Ok',
    }),
  };
}

/**
 * Some MMSCs compare headers byte for byte, so nodemailer must neither recapitalize a name nor encode a quoted
 * value. Only quoted values are `prepared`, because a prepared header skips `normalizeHeaderKey`.
 */
function encodeHeaders(values: Record<string, string>): Pick<SmtpMessage, 'headers' | 'normalizeHeaderKey'> {
  const entries = Object.entries({ 'X-Mms-3GPP-MMS-Version': MMS_VERSION, ...values });
  return {
    headers: Object.fromEntries(
      entries.map(([name, value]) => [name, { prepared: value.startsWith('"'), value }]),
    ),
    normalizeHeaderKey: (key) =>
      entries.find(([name]) => name.toLowerCase() === key.toLowerCase())?.[0] ?? key,
  };
}

/** Strips quotes and control characters, because responses repeat these values without encoding them. */
function getMmsHeader(mail: ParsedMail, name: string): string {
  return getHeaderText(mail, `x-mms-${name}`).replace(/["\p{Cc}]/gu, '');
}

function getSystemAddress(domain: string): string {
  return `system-user@${domain}`;
}
