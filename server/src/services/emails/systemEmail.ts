import { randomUUID } from 'node:crypto';
import type { EmailGateway, OutboundEmail } from '../../channels/email/emailGateway.ts';
import { DeliveryError } from '../../channels/gateway.ts';
import type { Queryable } from '../../db/database.ts';
import { ValidationError } from '../../errors.ts';
import { decryptValue, encryptValue } from '../../utils/encryption.ts';
import type { ServiceContext } from '../context.ts';
import { enqueueJob, type JobPayloads } from '../jobQueue.ts';
import { getSystemAddress } from './emailAddresses.ts';
import type { ParsedEmail } from './parseEmail.ts';

/** With the job queue's backoff, about half an hour of retries. */
const MAX_ATTEMPT_COUNT = 8;

type SystemEmail = Pick<OutboundEmail, 'to' | 'subject' | 'text' | 'html'>;

export function getEmailGateway(context: ServiceContext): EmailGateway {
  if (!context.gateways.email) throw new ValidationError('channel_not_connected', 'Email is not connected.');
  return context.gateways.email;
}

/**
 * Queues the server's own mail, such as an invite or a sign-in link. The job's payload is encrypted, because
 * such mail holds a token that the database otherwise stores only as a hash.
 */
export async function sendSystemEmail(
  context: ServiceContext,
  db: Queryable,
  content: SystemEmail,
): Promise<void> {
  const address = getSystemAddress(getEmailGateway(context));
  const email: OutboundEmail = {
    ...content,
    messageId: `<${randomUUID()}.${address}>`,
    from: { name: 'Lanebell', address },
    isAutomatic: true,
  };
  const encryptedEmail = await encryptValue(context.config.tokenSecret, email);
  await enqueueJob(db, 'deliverSystemEmail', { encryptedEmail }, { maxAttempts: MAX_ATTEMPT_COUNT });
}

export async function deliverSystemEmail(
  context: ServiceContext,
  job: JobPayloads['deliverSystemEmail'],
): Promise<void> {
  const email = await decryptValue<OutboundEmail>(context.config.tokenSecret, job.encryptedEmail);
  try {
    await getEmailGateway(context).sendEmail(email);
  } catch (error) {
    if (!(error instanceof DeliveryError && error.isPermanent)) throw error;
    context.logger.warn({ err: error }, 'System email was refused');
  }
}

/**
 * Whether `email` is, forwards, answers or bounces the server's own mail. Sent to a staff address that forwards
 * to the inbox, a sign-in link would otherwise be readable by the whole team.
 */
export function containsSystemEmail(gateway: EmailGateway, email: ParsedEmail, source: Buffer): boolean {
  const systemAddress = getSystemAddress(gateway);
  const parts = [source, email.text, ...email.attachments.map((attachment) => attachment.content)];
  return parts.some((part) => part.includes(systemAddress));
}
