import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';
import type { Core } from 'sip.js';
import type { GatewayStatus } from '../../channels/gateway.ts';
import type { SipEndpoint } from './sipEndpoint.ts';

const REGISTRATION_EXPIRES_SEC = 300;
const PING_INTERVAL_MS = 30_000;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
/** sip.js reports a transaction timeout as 408 and a transport error as 503. */
const UNREACHABLE_STATUS_CODES = [408, 503];

interface TrunkMonitorOptions {
  endpoint: SipEndpoint;
  shouldRegister: boolean;
  logger: Logger;
  onUnreachable: () => void;
}

/** Keeps the registration alive or, where the trunk needs none, pings it with OPTIONS to learn its status. */
export class TrunkMonitor {
  status: GatewayStatus = 'connecting';
  private readonly options: TrunkMonitorOptions;
  /** RFC 3261, section 10.2: refreshes keep the Call-ID and increment the CSeq. */
  private readonly callId = randomUUID();
  private cseq = 0;
  private expiresSec = REGISTRATION_EXPIRES_SEC;
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private timer: NodeJS.Timeout | undefined;
  private isStopped = false;

  constructor(options: TrunkMonitorOptions) {
    this.options = options;
  }

  start(): void {
    void this.checkTrunk();
  }

  /** Resolves when the registrar has answered the request to remove the registration. */
  async stop(): Promise<void> {
    const isRegistered = this.options.shouldRegister && this.status === 'connected';
    this.isStopped = true;
    this.status = 'disconnected';
    clearTimeout(this.timer);
    if (isRegistered) await this.sendRegister(0);
  }

  /** Marks the trunk as disconnected and checks it again with exponential backoff. */
  reportFailure(): void {
    this.scheduleCheck('disconnected', this.retryDelayMs);
    this.retryDelayMs = Math.min(2 * this.retryDelayMs, MAX_RETRY_DELAY_MS);
  }

  private async checkTrunk(): Promise<void> {
    const { shouldRegister, logger, onUnreachable } = this.options;
    const response = await (shouldRegister
      ? this.sendRegister(this.expiresSec)
      : this.sendRequest('OPTIONS'));
    const { statusCode = 503 } = response;
    const isReachable = !UNREACHABLE_STATUS_CODES.includes(statusCode);

    if (shouldRegister ? statusCode < 300 : isReachable) {
      this.retryDelayMs = MIN_RETRY_DELAY_MS;
      this.scheduleCheck('connected', shouldRegister ? this.getRefreshDelayMs(response) : PING_INTERVAL_MS);
      return;
    }
    logger.warn({ statusCode }, `SIP ${shouldRegister ? 'REGISTER' : 'OPTIONS'} to the trunk failed`);
    if (!isReachable) onUnreachable();
    // A 423 response names the shortest interval that the registrar accepts.
    this.expiresSec = Number(response.getHeader('Min-Expires')) || this.expiresSec;
    this.reportFailure();
  }

  private scheduleCheck(status: GatewayStatus, delayMs: number): void {
    if (this.isStopped) return;
    this.status = status;
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.checkTrunk(), delayMs);
  }

  /** Half of the interval that the registrar granted, which may be shorter than the requested one. */
  private getRefreshDelayMs(response: Core.IncomingResponseMessage): number {
    const contacts = response.getHeaders('Contact');
    const { host } = this.options.endpoint.core.configuration.contact.uri;
    const ownContact = contacts.find((contact) => contact.includes(host)) ?? contacts[0] ?? '';
    const grantedSec = Number(/;\s*expires=(\d+)/i.exec(ownContact)?.[1] ?? response.getHeader('Expires'));
    return (Math.min(grantedSec || this.expiresSec, this.expiresSec) * 1000) / 2;
  }

  private sendRegister(expiresSec: number): Promise<Core.IncomingResponseMessage> {
    return this.sendRequest('REGISTER', [this.options.endpoint.contactHeader, `Expires: ${expiresSec}`]);
  }

  /** Resolves with the final response, after any digest challenge has been answered. */
  private sendRequest(method: string, headers: string[] = []): Promise<Core.IncomingResponseMessage> {
    const { endpoint } = this.options;
    const { aor } = endpoint.core.configuration;
    const identifiers = { callId: this.callId, cseq: ++this.cseq };
    const request = endpoint.core.makeOutgoingRequestMessage(
      method,
      endpoint.createTrunkUri(),
      aor,
      aor,
      identifiers,
      headers,
    );

    return new Promise((resolve) => {
      const onResponse = ({ message }: Core.IncomingResponse): void => {
        // Answering a challenge increments the request's CSeq.
        this.cseq = Math.max(this.cseq, request.cseq);
        resolve(message);
      };
      endpoint.core.request(request, { onAccept: onResponse, onRedirect: onResponse, onReject: onResponse });
    });
  }
}
