import type { DeliveryReceipt, Gateway } from '../gateway.ts';

export interface OutboundSms {
  /** Stable across retries, so that a handset can discard segments that it receives twice. */
  messageId: string;
  /** E.164. */
  from: string;
  /** E.164. */
  to: string;
  body: string;
}

/** The position of one segment within a concatenated SMS. */
export interface SmsSegment {
  reference: number;
  /** Starts at 1. */
  sequenceNumber: number;
  segmentCount: number;
}

export interface InboundSms {
  /** As the carrier gave it: E.164, a national number or a short code. */
  from: string;
  to: string;
  /** The body of a segment may begin or end inside a surrogate pair. */
  body: string;
  segment?: SmsSegment;
}

/** The gateway acknowledges to the carrier only after a handler resolves. A rejection requests redelivery. */
export interface SmsHandlers {
  /** `closeSignal` aborts when `sms` can no longer be acknowledged, so that the carrier will redeliver it. */
  onSms(sms: InboundSms, closeSignal?: AbortSignal): Promise<void>;
  /** Runs when the carrier is known to have the acknowledgement of a one-segment SMS. */
  onSmsConfirmed(sms: InboundSms): Promise<void>;
  onReceipt(receipt: DeliveryReceipt): Promise<void>;
}

export interface SmsGateway extends Gateway<SmsHandlers> {
  /** Resolves with the carrier's message id of each segment. Rejects with a `DeliveryError`. */
  sendSms(sms: OutboundSms): Promise<string[]>;
}
