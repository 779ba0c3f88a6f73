import { Core } from 'sip.js';
import { parseEnvelope, type SipEnvelope } from './sipFraming.ts';
import type { SendMessage } from './sipTransport.ts';

const { T1, T2, TIMER_B: TRANSACTION_TIMEOUT_MS } = Core.Timers;

interface SentMessage {
  resend: () => void;
  /** True for a response and for an ACK, which are repeated when the peer repeats its own message. */
  isReply: boolean;
  retransmissionTimer?: NodeJS.Timeout;
  expiryTimer: NodeJS.Timeout;
}

/**
 * The timers of RFC 3261, section 17, that sip.js omits because it assumes a reliable transport: A, E and G
 * repeat a message until it is answered, and D and J answer the peer's own retransmissions. sip.js itself
 * repeats a 2xx response to an INVITE.
 */
export class UdpRetransmitter {
  private readonly sentMessages = new Map<string, SentMessage>();

  sendMessage(message: string, send: SendMessage): void {
    send(message);
    const envelope = parseEnvelope(message);
    if (!envelope) return;

    const { method, statusCode, transactionKey } = envelope;
    this.deleteMessage(transactionKey);
    const sentMessage: SentMessage = {
      resend: () => send(message),
      isReply: statusCode !== null || method === 'ACK',
      expiryTimer: setTimeout(() => this.deleteMessage(transactionKey), TRANSACTION_TIMEOUT_MS),
    };
    this.sentMessages.set(transactionKey, sentMessage);

    const isInviteFailure = method === 'INVITE' && statusCode !== null && statusCode >= 300;
    if (!sentMessage.isReply || isInviteFailure) scheduleRetransmission(sentMessage, T1);
  }

  /** Returns false when `message` is a retransmission, which has then been answered again. */
  acceptMessage(message: string): boolean {
    const envelope = parseEnvelope(message);
    const sentMessage = envelope && this.sentMessages.get(envelope.transactionKey);
    if (!sentMessage) return true;

    if (sentMessage.isReply && envelope.method !== 'ACK') {
      sentMessage.resend();
      return false;
    }
    if (envelope.method === 'INVITE' || !isProvisional(envelope))
      clearTimeout(sentMessage.retransmissionTimer);
    return true;
  }

  clear(): void {
    for (const transactionKey of this.sentMessages.keys()) this.deleteMessage(transactionKey);
  }

  private deleteMessage(transactionKey: string): void {
    const sentMessage = this.sentMessages.get(transactionKey);
    clearTimeout(sentMessage?.retransmissionTimer);
    clearTimeout(sentMessage?.expiryTimer);
    this.sentMessages.delete(transactionKey);
  }
}

function scheduleRetransmission(sentMessage: SentMessage, delayMs: number): void {
  sentMessage.retransmissionTimer = setTimeout(() => {
    sentMessage.resend();
    scheduleRetransmission(sentMessage, Math.min(2 * delayMs, T2));
  }, delayMs);
}

function isProvisional({ statusCode }: SipEnvelope): boolean {
  return statusCode !== null && statusCode < 200;
}
