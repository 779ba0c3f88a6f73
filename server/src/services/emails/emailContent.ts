import type { Attachment } from '../../channels/gateway.ts';
import type { EmailDetails } from '../../schemas/delivery.ts';
import { sanitizeLine, sanitizeText } from '../messages/sanitizeText.ts';
import type { ParsedEmail } from './parseEmail.ts';
import { splitQuotedText } from './splitQuotedText.ts';

const MAX_TEXT_LENGTH = 100_000;
const MAX_SUBJECT_LENGTH = 300;
const MAX_ATTACHMENT_COUNT = 30;
const FORWARD_PREFIX = /^(?:fwd?|rv|tr) ?:/i;

/** What the timeline shows of an email: masked, and within the size limits. */
export interface EmailContent {
  body: string;
  emailDetails: EmailDetails;
  attachments: Attachment[];
}

export function prepareEmailContent(email: ParsedEmail): EmailContent {
  const text = sanitizeText(email.text.slice(0, MAX_TEXT_LENGTH)).trim();
  // In a forwarded email, the earlier message is what the sender wants read.
  const { body, quotedText } = FORWARD_PREFIX.test(email.subject)
    ? { body: text, quotedText: null }
    : splitQuotedText(text);
  // Losing the end of a quoted history is harmless. Losing anything else flags the email for staff.
  const isTruncated =
    (email.text.length > MAX_TEXT_LENGTH && quotedText === null) ||
    email.attachments.length > MAX_ATTACHMENT_COUNT;

  const subject = sanitizeLine(email.subject, MAX_SUBJECT_LENGTH);

  return {
    // Some people write their whole message in the subject line.
    body: body || subject,
    emailDetails: {
      subject,
      quotedText,
      category: getCategory(email, isTruncated),
    },
    attachments: email.attachments.slice(0, MAX_ATTACHMENT_COUNT),
  };
}

function getCategory(email: ParsedEmail, isTruncated: boolean): EmailDetails['category'] {
  if (email.isAutomaticReply || email.deliveryReport) return 'automaticReply';
  return email.isMalformed || isTruncated ? 'malformed' : undefined;
}
