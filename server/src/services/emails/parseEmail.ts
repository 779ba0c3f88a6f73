import { createHash } from 'node:crypto';
import type { AddressObject, ParsedMail } from 'mailparser';
import type { Attachment, DeliveryFailureReason } from '../../channels/gateway.ts';
import { convertAttachment, getHeaderText, parseMime } from '../../channels/smtp/mime.ts';
import { EmailInputSchema } from '../../schemas/common.ts';
import { parseAdfLeads, type SalesLead } from './parseAdfLeads.ts';

interface Mailbox {
  name: string | null;
  address: string;
}

interface DeliveryReport {
  /** The Message-IDs that the report names, among them that of the message it is about. */
  reportedMessageIds: string[];
  /** Null for a delay or success notice. */
  failureReason: DeliveryFailureReason | null;
}

export interface ParsedEmail {
  /** A digest of the source stands in for a missing header, so that a redelivery is still recognized. */
  messageId: string;
  /** Message-IDs of the earlier messages in the thread, oldest first. */
  references: string[];
  /** Where a reply goes: Reply-To, else From. */
  sender: Mailbox | null;
  subject: string;
  text: string;
  attachments: Attachment[];
  leads: SalesLead[];
  deliveryReport: DeliveryReport | null;
  isAutomaticReply: boolean;
  isMalformed: boolean;
}

const MESSAGE_ID_PATTERN = /<[!-;=?-~]{1,500}>/g;
const MAX_REFERENCE_COUNT = 50;
const AUTOMATIC_REPLY_SUBJECT =
  /^(?:automatic reply|auto-?reply|out of office|respuesta automática|réponse automatique) ?:/i;

/** Never rejects. When `source` cannot be parsed, it becomes the text of a malformed email. */
export async function parseEmail(source: Buffer): Promise<ParsedEmail> {
  const parsedMail = await parseMime(source).catch(() => null);
  const mail: ParsedMail = parsedMail?.headers
    ? parsedMail
    : { headers: new Map(), headerLines: [], attachments: [] };
  const sender = readMailbox(mail.replyTo) ?? readMailbox(mail.from);
  const text = readText(mail, source);

  return {
    messageId:
      findMessageIds(mail.messageId)[0] ?? `<${createHash('sha256').update(source).digest('hex')}@invalid>`,
    references: findMessageIds([mail.references, mail.inReplyTo].flat().join(' ')),
    sender,
    subject: mail.subject?.trim() ?? '',
    text: text ?? source.toString(),
    attachments: mail.attachments.map(convertAttachment),
    leads: findLeads(mail, text ?? ''),
    deliveryReport: readDeliveryReport(mail),
    isAutomaticReply: isAutomaticReply(mail),
    isMalformed: sender === null || text === null,
  };
}

function readMailbox(header: AddressObject | undefined): Mailbox | null {
  const mailbox = header?.value[0];
  const address = EmailInputSchema.safeParse(mailbox?.address).data;
  return address ? { name: mailbox?.name.trim() || null, address } : null;
}

/** Returns null when the source has content that the parser could not reach, such as after a broken boundary. */
function readText(mail: ParsedMail, source: Buffer): string | null {
  if (mail.text?.trim()) return mail.text;
  if (mail.html) return mail.text ?? null;
  if (mail.attachments.length > 0) return '';
  const hasUnreadBody = mail.text === undefined && /\n\r?\n[^\r\n]/.test(source.toString());
  return hasUnreadBody || !mail.from ? null : '';
}

function findMessageIds(text = ''): string[] {
  return [...new Set(text.match(MESSAGE_ID_PATTERN))].slice(-MAX_REFERENCE_COUNT);
}

/** Providers send ADF as the text, as a body labeled HTML, or as one XML attachment. */
function findLeads(mail: ParsedMail, text: string): SalesLead[] {
  const xmlPart = mail.attachments.find((part) => /(?:\/|adf\+)xml$/.test(part.contentType));
  for (const candidate of [text, mail.html || '', xmlPart?.content.toString() ?? '']) {
    const leads = parseAdfLeads(candidate);
    if (leads.length > 0) return leads;
  }
  return [];
}

/** Reads an RFC 3464 delivery status notification, or the plain-text bounce that Exim and Gmail mark by header. */
function readDeliveryReport(mail: ParsedMail): DeliveryReport | null {
  const status = mail.attachments
    .find((part) => part.contentType.endsWith('delivery-status'))
    ?.content.toString();
  if (status === undefined && !mail.headers.has('x-failed-recipients')) return null;

  const returnedContent = [mail.text, ...mail.attachments.map((part) => part.content.toString())].join('\n');
  const returnedHeaders = returnedContent.match(/^message-id:\s{0,5}\S+/gim) ?? [];
  const hasFailed = status === undefined || /^action: ?failed/im.test(status);
  return {
    reportedMessageIds: findMessageIds([mail.inReplyTo, ...returnedHeaders].join(' ')),
    failureReason: hasFailed
      ? getBounceReason(/^status: ?\d\.(\d+\.\d+)/im.exec(status ?? '')?.[1] ?? '')
      : null,
  };
}

/** `statusDetail` is the subject and detail of an RFC 3463 status code: "1.1" of "5.1.1". */
function getBounceReason(statusDetail: string): DeliveryFailureReason {
  if (statusDetail.startsWith('1.')) return 'invalid_destination';
  if (statusDetail === '2.3' || statusDetail === '3.4') return 'too_large';
  return statusDetail.startsWith('2.') || statusDetail.startsWith('4.')
    ? 'destination_unreachable'
    : 'rejected';
}

/** `auto-generated` alone is not enough, because website forms use it for messages that a person wrote. */
function isAutomaticReply(mail: ParsedMail): boolean {
  const autoSubmitted = getHeaderText(mail, 'auto-submitted').toLowerCase();
  return (
    autoSubmitted.startsWith('auto-replied') ||
    (autoSubmitted.startsWith('auto-generated') && mail.inReplyTo !== undefined) ||
    getHeaderText(mail, 'precedence').toLowerCase() === 'auto_reply' ||
    mail.headers.has('x-autoreply') ||
    mail.headers.has('x-autorespond') ||
    AUTOMATIC_REPLY_SUBJECT.test(mail.subject ?? '')
  );
}
