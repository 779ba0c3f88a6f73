import type { Logger } from 'pino';
import { z } from 'zod';
import { createAddressFilter } from '../../utils/addressFilter.ts';
import { ListenPortSchema, startSmtpListener, type SmtpListener } from '../smtp/smtpListener.ts';
import { createSmtpSender, SmtpUrlSchema } from '../smtp/smtpSender.ts';
import { decodeMm4Message, decodePhoneNumber, encodeForwardRequest } from './mm4Codec.ts';
import type { MmsGateway, MmsHandlers } from './mmsGateway.ts';

export const Mm4EnvironmentSchema = z
  .object({
    MM4_URL: SmtpUrlSchema,
    MM4_DOMAIN: z.hostname(),
    MM4_CARRIER_DOMAIN: z.hostname(),
    MM4_ALLOWED_ADDRESSES: z
      .string()
      .transform((value) => value.split(',').map((entry) => entry.trim()))
      .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]))),
    MM4_LISTEN_HOST: z.string().default('0.0.0.0'),
    MM4_LISTEN_PORT: ListenPortSchema.default(2526),
    MM4_MAX_MESSAGE_BYTES: z.coerce.number().int().min(100_000).default(500_000),
  })
  .transform((environment) => ({
    url: environment.MM4_URL,
    domain: environment.MM4_DOMAIN,
    carrierDomain: environment.MM4_CARRIER_DOMAIN,
    allowedAddresses: environment.MM4_ALLOWED_ADDRESSES,
    listenHost: environment.MM4_LISTEN_HOST,
    listenPort: environment.MM4_LISTEN_PORT,
    maxMessageBytes: environment.MM4_MAX_MESSAGE_BYTES,
  }));

type Mm4Config = z.output<typeof Mm4EnvironmentSchema>;

/** Exchanges MMS with the carrier's MMSC over MM4, which is MIME over SMTP in both directions. */
export function createMm4Gateway(config: Mm4Config, logger: Logger): MmsGateway {
  const sender = createSmtpSender(config.url, logger);
  let listener: SmtpListener | undefined;

  async function handleMessage(handlers: MmsHandlers, source: Buffer, recipients: string[]): Promise<void> {
    const { mms, receipt, response } = await decodeMm4Message(source, config);
    if (mms) {
      for (const recipient of recipients) await handlers.onMms({ ...mms, to: decodePhoneNumber(recipient) });
    }
    if (receipt) await handlers.onReceipt(receipt);
    if (response) {
      // Not awaited: the MMSC may accept the response only after this SMTP transaction has ended.
      sender.sendMessage(response).catch((error) => logger.warn({ err: error }, 'MM4 response failed'));
    }
  }

  return {
    maxMessageBytes: config.maxMessageBytes,
    getStatus: sender.getStatus,
    async start(handlers) {
      listener = await startSmtpListener({
        ...config,
        logger,
        isAllowedClient: createAddressFilter(config.allowedAddresses),
        onMessage: (source, recipients) => handleMessage(handlers, source, recipients),
      });
      sender.start();
    },
    async stop() {
      await listener?.close();
      sender.stop();
    },
    sendMms: (mms) => sender.sendMessage(encodeForwardRequest(mms, config)),
  };
}
