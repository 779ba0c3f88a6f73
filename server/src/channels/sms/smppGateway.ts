import { setTimeout as delay } from 'node:timers/promises';
import type { Logger } from 'pino';
import { RateLimiterMemory, RateLimiterQueue } from 'rate-limiter-flexible';
import smpp, { type Pdu } from 'smpp';
import { z } from 'zod';
import { DeliveryError, type DeliveryFailureReason, type GatewayStatus } from '../gateway.ts';
import { decodeInboundSms, decodeReceipt, encodeSubmitParameters, normalizeMessageId } from './smppCodec.ts';
import { openSmppConnection, type SmppConnection } from './smppConnection.ts';
import type { InboundSms, OutboundSms, SmsGateway, SmsHandlers } from './smsGateway.ts';

export const SmppEnvironmentSchema = z
  .object({
    SMPP_URL: z.url({ protocol: /^s?smpp$/ }),
    SMPP_SYSTEM_ID: z.string().min(1),
    SMPP_PASSWORD: z.string().min(1),
    SMPP_SYSTEM_TYPE: z.string().default(''),
    SMPP_SEGMENTS_PER_SECOND: z.coerce.number().int().positive().default(10),
    SMPP_DECIMAL_RECEIPT_IDS: z.stringbool().default(false),
  })
  .transform((environment) => ({
    url: environment.SMPP_URL,
    systemId: environment.SMPP_SYSTEM_ID,
    password: environment.SMPP_PASSWORD,
    systemType: environment.SMPP_SYSTEM_TYPE,
    segmentsPerSecond: environment.SMPP_SEGMENTS_PER_SECOND,
    hasDecimalReceiptIds: environment.SMPP_DECIMAL_RECEIPT_IDS,
  }));

type SmppConfig = z.output<typeof SmppEnvironmentSchema>;

const DEFAULT_TIMING = {
  responseTimeoutMs: 15_000,
  enquireLinkIntervalMs: 30_000,
  minReconnectDelayMs: 1_000,
  maxReconnectDelayMs: 60_000,
  throttleDelayMs: 1_000,
};

const SMPP_VERSION_3_4 = 0x34;
const MAX_THROTTLED_ATTEMPT_COUNT = 4;
const THROTTLE_STATUSES = [smpp.ESME_RTHROTTLED, smpp.ESME_RMSGQFUL];
const TEMPORARY_STATUSES = [
  ...THROTTLE_STATUSES,
  smpp.ESME_RSYSERR,
  smpp.ESME_RINVBNDSTS,
  smpp.ESME_RX_T_APPN,
];

/** Holds one SMPP 3.4 transceiver bind, and rebinds with exponential backoff whenever it is lost. */
export class SmppGateway implements SmsGateway {
  private readonly config: SmppConfig;
  private readonly logger: Logger;
  private readonly timing: typeof DEFAULT_TIMING;
  private readonly submitLimiter: RateLimiterQueue;
  /** The latest unacknowledged delivery of each source address. */
  private readonly pendingDeliveries = new Map<string | undefined, Promise<void>>();
  private status: GatewayStatus = 'disconnected';
  private connection?: SmppConnection;
  private reconnectTimeout?: NodeJS.Timeout;
  private failedBindCount = 0;
  private isStopping = false;

  constructor(config: SmppConfig, logger: Logger, timing: Partial<typeof DEFAULT_TIMING> = {}) {
    this.config = config;
    this.logger = logger;
    this.timing = { ...DEFAULT_TIMING, ...timing };
    this.submitLimiter = new RateLimiterQueue(
      new RateLimiterMemory({ points: config.segmentsPerSecond, duration: 1 }),
    );
  }

  start(handlers: SmsHandlers): Promise<void> {
    this.status = 'connecting';
    void this.runConnection(handlers);
    return Promise.resolve();
  }

  async stop(): Promise<void> {
    this.isStopping = true;
    clearTimeout(this.reconnectTimeout);
    // A stored message whose acknowledgement is lost would be delivered again.
    await Promise.all(this.pendingDeliveries.values());
    if (this.status === 'connected') await Promise.allSettled([this.connection?.sendRequest('unbind')]);
    this.connection?.close('SMPP gateway stopped');
    await this.connection?.closed;
  }

  getStatus(): GatewayStatus {
    return this.status;
  }

  async sendSms(sms: OutboundSms): Promise<string[]> {
    const carrierMessageIds: string[] = [];
    for (const parameters of encodeSubmitParameters(sms)) {
      carrierMessageIds.push(await this.submitSegment(parameters));
    }
    return carrierMessageIds;
  }

  private async runConnection(handlers: SmsHandlers): Promise<void> {
    const connection: SmppConnection = openSmppConnection({
      ...this.timing,
      url: this.config.url,
      onDeliver: (pdu) => this.enqueueDelivery(connection, pdu, handlers),
    });
    this.connection = connection;
    await this.bindTransceiver(connection).catch((error: Error) => connection.close(error.message));

    const cause = await connection.closed;
    this.status = 'disconnected';
    if (this.isStopping) return;

    const { minReconnectDelayMs, maxReconnectDelayMs } = this.timing;
    const reconnectDelayMs = Math.min(minReconnectDelayMs * 2 ** this.failedBindCount++, maxReconnectDelayMs);
    this.logger.warn({ cause, reconnectDelayMs }, 'SMPP connection closed');
    this.reconnectTimeout = setTimeout(() => void this.runConnection(handlers), reconnectDelayMs);
  }

  private async bindTransceiver(connection: SmppConnection): Promise<void> {
    const response = await connection.sendRequest('bind_transceiver', {
      system_id: this.config.systemId,
      password: this.config.password,
      system_type: this.config.systemType,
      interface_version: SMPP_VERSION_3_4,
    });
    if (response.command_status !== smpp.ESME_ROK) throw new Error(describeErrorResponse(response));
    this.status = 'connected';
    this.failedBindCount = 0;
    this.logger.info('SMPP bind succeeded');
  }

  private async submitSegment(parameters: object, attemptNumber = 1): Promise<string> {
    await this.submitLimiter.removeTokens(1);
    if (!this.connection || this.status !== 'connected') {
      throw new DeliveryError('channel_unavailable', `SMPP status is ${this.status}`);
    }
    const response = await this.connection.sendRequest('submit_sm', parameters);
    if (response.command_status === smpp.ESME_ROK) return normalizeMessageId(response.message_id ?? '');

    // Retrying here, not in the caller, avoids resending the segments that were already accepted.
    if (THROTTLE_STATUSES.includes(response.command_status) && attemptNumber < MAX_THROTTLED_ATTEMPT_COUNT) {
      await delay(this.timing.throttleDelayMs * attemptNumber);
      return this.submitSegment(parameters, attemptNumber + 1);
    }
    throw new DeliveryError(getFailureReason(response.command_status), describeErrorResponse(response));
  }

  /** Handles the PDUs of one source address one at a time, so that its texts are stored in arrival order. */
  private enqueueDelivery(connection: SmppConnection, pdu: Pdu, handlers: SmsHandlers): void {
    if (this.isStopping) return connection.sendResponse(pdu, smpp.ESME_RX_T_APPN);
    const delivery = Promise.resolve(this.pendingDeliveries.get(pdu.source_addr))
      .then(() => this.handleDelivery(connection, pdu, handlers))
      .finally(() => {
        if (this.pendingDeliveries.get(pdu.source_addr) === delivery)
          this.pendingDeliveries.delete(pdu.source_addr);
      });
    this.pendingDeliveries.set(pdu.source_addr, delivery);
  }

  private async handleDelivery(connection: SmppConnection, pdu: Pdu, handlers: SmsHandlers): Promise<void> {
    // The carrier redelivers a PDU that can no longer be acknowledged.
    if (connection.closeSignal.aborted) return;
    try {
      const sms = decodeInboundSms(pdu);
      if (sms) await handlers.onSms(sms, connection.closeSignal);
      const receipt = decodeReceipt(pdu, this.config.hasDecimalReceiptIds);
      if (receipt) await handlers.onReceipt(receipt);

      connection.sendResponse(pdu, smpp.ESME_ROK);
      if (sms && !sms.segment) await this.confirmAcknowledgement(connection, sms, handlers);
    } catch (error) {
      this.logger.error({ err: error }, 'SMPP delivery handler failed; requesting redelivery');
      connection.sendResponse(pdu, smpp.ESME_RX_T_APPN);
    }
  }

  /** TCP keeps order, so the response to a later request shows that the carrier has read the acknowledgement. */
  private async confirmAcknowledgement(
    connection: SmppConnection,
    sms: InboundSms,
    handlers: SmsHandlers,
  ): Promise<void> {
    try {
      await connection.sendRequest('enquire_link');
      await handlers.onSmsConfirmed(sms);
    } catch (error) {
      this.logger.warn({ err: error }, 'SMPP acknowledgement is unconfirmed');
    }
  }
}

function getFailureReason(commandStatus: number): DeliveryFailureReason {
  if (TEMPORARY_STATUSES.includes(commandStatus)) return 'channel_unavailable';
  if (commandStatus === smpp.ESME_RINVDSTADR) return 'invalid_destination';
  if (commandStatus === smpp.ESME_RINVMSGLEN) return 'too_large';
  return 'rejected';
}

function describeErrorResponse(response: Pdu): string {
  return `SMPP ${response.command} has command_status 0x${response.command_status.toString(16)}`;
}
