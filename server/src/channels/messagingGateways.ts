import type { Logger } from 'pino';
import { z } from 'zod';
import type { EmailGateway } from './email/emailGateway.ts';
import { createSmtpEmailGateway, EmailEnvironmentSchema } from './email/smtpEmailGateway.ts';
import { createMm4Gateway, Mm4EnvironmentSchema } from './mms/mm4Gateway.ts';
import type { MmsGateway } from './mms/mmsGateway.ts';
import { SmppEnvironmentSchema, SmppGateway } from './sms/smppGateway.ts';
import type { SmsGateway } from './sms/smsGateway.ts';

/** A gateway is null when its channel is not configured. */
export interface MessagingGateways {
  sms: SmsGateway | null;
  mms: MmsGateway | null;
  email: EmailGateway | null;
}

/** Parses the whole environment. A channel is configured by its URL, which makes its other variables required. */
export const MessagingEnvironmentSchema = z.looseObject({}).transform((environment, context) => {
  function parseChannel<Config>(urlVariable: string, schema: z.ZodType<Config>): Config | null {
    if (!environment[urlVariable]) return null;
    const { data, error } = schema.safeParse(environment);
    for (const { path, message } of error?.issues ?? []) context.addIssue({ code: 'custom', path, message });
    return data ?? null;
  }

  return {
    sms: parseChannel('SMPP_URL', SmppEnvironmentSchema),
    mms: parseChannel('MM4_URL', Mm4EnvironmentSchema),
    email: parseChannel('SMTP_URL', EmailEnvironmentSchema),
  };
});

export function createMessagingGateways(
  config: z.output<typeof MessagingEnvironmentSchema>,
  logger: Logger,
): MessagingGateways {
  return {
    sms: config.sms && new SmppGateway(config.sms, logger.child({ channel: 'sms' })),
    mms: config.mms && createMm4Gateway(config.mms, logger.child({ channel: 'mms' })),
    email: config.email && createSmtpEmailGateway(config.email, logger.child({ channel: 'email' })),
  };
}
