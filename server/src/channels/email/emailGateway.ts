import type { Attachment, Gateway } from '../gateway.ts';

export interface OutboundEmail {
  /** The Message-ID header, with its angle brackets. */
  messageId: string;
  from: { name: string; address: string };
  to: string;
  subject: string;
  text: string;
  html?: string;
  /** Message-IDs of the thread, oldest first. The last one also becomes In-Reply-To. */
  references?: string[];
  attachments?: Attachment[];
  /** Adds the RFC 3834 header that tells the recipient's mailbox not to answer automatically. */
  isAutomatic?: boolean;
}

export interface InboundEmail {
  /** The envelope recipient, in lowercase. */
  recipient: string;
  /** The unparsed RFC 5322 message. */
  source: Buffer;
}

export interface EmailHandlers {
  isKnownRecipient(address: string): Promise<boolean>;
  /** The gateway accepts the message only after this resolves. A rejection requests redelivery. */
  onEmail(email: InboundEmail): Promise<void>;
}

export interface EmailGateway extends Gateway<EmailHandlers> {
  /** The domain whose MX record points at this server. Inbound addresses and Message-IDs end in it. */
  readonly domain: string;
  /** Rejects with a `DeliveryError`. */
  sendEmail(email: OutboundEmail): Promise<void>;
}
