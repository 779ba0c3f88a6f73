export type GatewayStatus = 'connected' | 'connecting' | 'disconnected';

/** The lifecycle that every messaging gateway shares. */
export interface Gateway<Handlers> {
  /** Resolves without waiting for the remote peer, so an outage does not prevent server start-up. */
  start(handlers: Handlers): Promise<void>;
  stop(): Promise<void>;
  getStatus(): GatewayStatus;
}

export interface Attachment {
  fileName: string;
  contentType: string;
  content: Buffer;
}

export type DeliveryFailureReason =
  'channel_unavailable' | 'invalid_destination' | 'destination_unreachable' | 'rejected' | 'too_large';

/** Thrown by a gateway's send function. A temporary failure may succeed when retried; a permanent one cannot. */
export class DeliveryError extends Error {
  override readonly name = 'DeliveryError';
  readonly reason: DeliveryFailureReason;

  constructor(reason: DeliveryFailureReason, message: string) {
    super(message);
    this.reason = reason;
  }

  get isPermanent(): boolean {
    return this.reason !== 'channel_unavailable';
  }
}

/** A carrier's final report on one SMS segment or one MMS. */
export interface DeliveryReceipt {
  carrierMessageId: string;
  /** Null when the message was delivered. */
  failureReason: DeliveryFailureReason | null;
}
