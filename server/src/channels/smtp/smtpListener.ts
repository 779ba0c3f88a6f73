import { once } from 'node:events';
import type { Logger } from 'pino';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerError } from 'smtp-server';
import { z } from 'zod';

export const ListenPortSchema = z.coerce.number().int().min(1).max(65_535);

interface SmtpListenerOptions {
  domain: string;
  listenHost: string;
  listenPort: number;
  /** STARTTLS is offered only with a certificate. */
  tls?: { key: Buffer; cert: Buffer };
  logger: Logger;
  isAllowedClient?: (ipAddress: string) => boolean;
  isKnownRecipient?: (address: string) => Promise<boolean>;
  onMessage: (source: Buffer, recipients: string[]) => Promise<void>;
}

export interface SmtpListener {
  close(): Promise<void>;
}

const MAX_MESSAGE_BYTES = 25 * 1024 * 1024;
const MAX_CLIENT_COUNT = 50;
const MAX_RECIPIENT_COUNT = 100;
const CLOSE_TIMEOUT_MS = 5_000;

/** The inbound half of email and MM4. It relays nothing, and replies 250 only after `onMessage` resolves. */
export async function startSmtpListener(options: SmtpListenerOptions): Promise<SmtpListener> {
  const { logger, isAllowedClient = () => true, isKnownRecipient = () => Promise.resolve(true) } = options;

  function reportHandlerFailure(error: unknown): SMTPServerError {
    logger.error({ err: error }, 'SMTP handler failed; requesting redelivery');
    return createReply(451, 'Temporary local error');
  }

  const server = new SMTPServer({
    ...options.tls,
    name: options.domain,
    disabledCommands: options.tls ? ['AUTH'] : ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    size: MAX_MESSAGE_BYTES,
    rejectOversized: true,
    maxClients: MAX_CLIENT_COUNT,
    maxRecipients: MAX_RECIPIENT_COUNT,
    closeTimeout: CLOSE_TIMEOUT_MS,
    onConnect(session, callback) {
      callback(
        isAllowedClient(session.remoteAddress) ? null : createReply(554, 'Client address not allowed'),
      );
    },
    onRcptTo({ address }, _session, callback) {
      isKnownRecipient(address.toLowerCase()).then(
        (isKnown) => callback(isKnown ? null : createReply(550, 'Unknown recipient')),
        (error) => callback(reportHandlerFailure(error)),
      );
    },
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address.toLowerCase());
      readSource(stream)
        .then((source) => (stream.sizeExceeded ? undefined : options.onMessage(source, recipients)))
        .then(
          () => callback(),
          (error) => callback(reportHandlerFailure(error)),
        );
    },
  });

  server.on('error', (error) => logger.warn({ cause: error.message }, 'SMTP listener error'));
  await once(server.listen(options.listenPort, options.listenHost), 'listening');
  return { close: () => new Promise((resolve) => server.close(resolve)) };
}

/** Drains `stream`, discarding whatever exceeds the size limit. */
async function readSource(stream: SMTPServerDataStream): Promise<Buffer> {
  const chunks: Buffer[] = [];
  for await (const chunk of stream as AsyncIterable<Buffer>) {
    if (!stream.sizeExceeded) chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

function createReply(responseCode: number, text: string): SMTPServerError {
  return Object.assign(new Error(text), { responseCode });
}
