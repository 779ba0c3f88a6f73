import { createTransport, type NodemailerError, type SendMailOptions } from 'nodemailer';
import type { Logger } from 'pino';
import { z } from 'zod';
import {
  DeliveryError,
  type Attachment,
  type DeliveryFailureReason,
  type GatewayStatus,
} from '../gateway.ts';

export const SmtpUrlSchema = z.url({ protocol: /^smtps?$/ });

export type SmtpMessage = Omit<SendMailOptions, 'attachments'> & { attachments?: Attachment[] };

interface SmtpSender {
  start(): void;
  stop(): void;
  /** Reflects the latest health check. */
  getStatus: () => GatewayStatus;
  /** Rejects with a `DeliveryError`. */
  sendMessage(message: SmtpMessage): Promise<void>;
}

const HEALTH_CHECK_INTERVAL_MS = 60_000;
const CONNECTION_TIMEOUT_MS = 15_000;
const SOCKET_TIMEOUT_MS = 60_000;
const MESSAGE_TOO_LARGE_CODE = 552;

/** The outbound half of email and MM4, which both hand MIME messages to one SMTP relay. */
export function createSmtpSender(url: string, logger: Logger): SmtpSender {
  const transport = createTransport({
    url,
    // Otherwise an smtp:// relay that omits STARTTLS from its reply gets the password in clear text.
    requireTLS: new URL(url).password !== '',
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  let status: GatewayStatus = 'connecting';
  let healthCheckInterval: NodeJS.Timeout | undefined;

  function checkHealth(): void {
    transport.verify((error) => {
      status = error ? 'disconnected' : 'connected';
      if (error) logger.warn({ cause: describeSmtpError(error) }, 'SMTP health check failed');
    });
  }

  return {
    start() {
      checkHealth();
      healthCheckInterval = setInterval(checkHealth, HEALTH_CHECK_INTERVAL_MS);
    },
    stop() {
      clearInterval(healthCheckInterval);
      transport.close();
    },
    getStatus: () => status,
    async sendMessage(message) {
      const attachments = message.attachments?.map(({ fileName, ...file }) => ({
        filename: fileName,
        ...file,
      }));
      await transport.sendMail({ ...message, attachments }).catch((error: NodemailerError) => {
        throw new DeliveryError(getFailureReason(error), describeSmtpError(error));
      });
    },
  };
}

/** A 5xx reply to the greeting or to AUTH concerns the relay's set-up, so the message itself stays retryable. */
function getFailureReason(error: NodemailerError): DeliveryFailureReason {
  const concernsMessage = error.code === 'EENVELOPE' || error.code === 'EMESSAGE';
  if (!concernsMessage || error.permanent === false) return 'channel_unavailable';
  if (error.command === 'RCPT TO') return 'invalid_destination';
  return error.responseCode === MESSAGE_TOO_LARGE_CODE ? 'too_large' : 'rejected';
}

/** Omits the reply text, which usually repeats the recipient's address and must stay out of the logs. */
function describeSmtpError({ command, code, responseCode }: NodemailerError): string {
  return `SMTP ${command ?? 'request'} failed with ${code ?? 'no code'} (reply code ${responseCode ?? 'none'})`;
}
