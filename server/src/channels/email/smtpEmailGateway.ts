import { readFile } from 'node:fs/promises';
import type { Logger } from 'pino';
import { z } from 'zod';
import { ListenPortSchema, startSmtpListener, type SmtpListener } from '../smtp/smtpListener.ts';
import { createSmtpSender, SmtpUrlSchema } from '../smtp/smtpSender.ts';
import type { EmailGateway } from './emailGateway.ts';

export const EmailEnvironmentSchema = z
  .object({
    SMTP_URL: SmtpUrlSchema,
    SMTP_DOMAIN: z.hostname().toLowerCase(),
    SMTP_LISTEN_HOST: z.string().default('0.0.0.0'),
    SMTP_LISTEN_PORT: ListenPortSchema.default(2525),
    SMTP_TLS_KEY_FILE: z.string().optional(),
    SMTP_TLS_CERT_FILE: z.string().optional(),
  })
  .refine((environment) => !environment.SMTP_TLS_KEY_FILE === !environment.SMTP_TLS_CERT_FILE, {
    path: ['SMTP_TLS_CERT_FILE'],
    error: 'SMTP_TLS_KEY_FILE and SMTP_TLS_CERT_FILE must be set together',
  })
  .transform((environment) => ({
    url: environment.SMTP_URL,
    domain: environment.SMTP_DOMAIN,
    listenHost: environment.SMTP_LISTEN_HOST,
    listenPort: environment.SMTP_LISTEN_PORT,
    tlsKeyFile: environment.SMTP_TLS_KEY_FILE,
    tlsCertFile: environment.SMTP_TLS_CERT_FILE,
  }));

type EmailConfig = z.output<typeof EmailEnvironmentSchema>;

/** Sends through the operator's SMTP relay, and receives as the MX host of `config.domain`. */
export function createSmtpEmailGateway(config: EmailConfig, logger: Logger): EmailGateway {
  const sender = createSmtpSender(config.url, logger);
  let listener: SmtpListener | undefined;

  return {
    domain: config.domain,
    getStatus: sender.getStatus,
    async start(handlers) {
      listener = await startSmtpListener({
        ...config,
        tls: await readTlsFiles(config),
        logger,
        isKnownRecipient: (address) => handlers.isKnownRecipient(address),
        async onMessage(source, recipients) {
          for (const recipient of recipients) await handlers.onEmail({ recipient, source });
        },
      });
      sender.start();
    },
    async stop() {
      await listener?.close();
      sender.stop();
    },
    sendEmail: ({ isAutomatic, to, ...email }) =>
      sender.sendMessage({
        ...email,
        // An address object, unlike a string, is never parsed as a list of recipients.
        to: { name: '', address: to },
        inReplyTo: email.references?.at(-1),
        headers: isAutomatic ? { 'Auto-Submitted': 'auto-generated' } : {},
      }),
  };
}

async function readTlsFiles(config: EmailConfig): Promise<{ key: Buffer; cert: Buffer } | undefined> {
  if (!config.tlsKeyFile || !config.tlsCertFile) return undefined;
  return { key: await readFile(config.tlsKeyFile), cert: await readFile(config.tlsCertFile) };
}
