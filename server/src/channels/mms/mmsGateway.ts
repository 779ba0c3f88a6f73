import type { Attachment, DeliveryReceipt, Gateway } from '../gateway.ts';

export interface Mms {
  /** Assigned by the sending side and stable across retries. Receipts name it as `carrierMessageId`. */
  messageId: string;
  from: string;
  to: string;
  body: string;
  attachments: Attachment[];
}

/** The gateway acknowledges to the carrier only after a handler resolves. A rejection requests redelivery. */
export interface MmsHandlers {
  onMms(mms: Mms): Promise<void>;
  onReceipt(receipt: DeliveryReceipt): Promise<void>;
}

export interface MmsGateway extends Gateway<MmsHandlers> {
  /** The carrier's limit for the body and all attachments of one outbound MMS. */
  readonly maxMessageBytes: number;
  /** Rejects with a `DeliveryError`. */
  sendMms(mms: Mms): Promise<void>;
}
