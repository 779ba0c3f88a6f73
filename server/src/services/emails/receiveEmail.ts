import type { InboundEmail } from '../../channels/email/emailGateway.ts';
import { acquireAdvisoryLock } from '../../db/queries.ts';
import type { DealershipRow } from '../../db/schema/dealerships.ts';
import type { ServiceContext } from '../context.ts';
import { storeAttachments } from '../delivery/attachments.ts';
import { lockMessage, markMessageFailed } from '../delivery/sendState.ts';
import { findDealershipByInboundAddress, getInboundAddress } from './emailAddresses.ts';
import { prepareEmailContent } from './emailContent.ts';
import { findEmailsByMessageId } from './emailThreads.ts';
import { parseEmail, type ParsedEmail } from './parseEmail.ts';
import { storeCustomerEmail } from './storeCustomerEmail.ts';
import { storeSalesLead } from './storeSalesLead.ts';
import { containsSystemEmail, getEmailGateway } from './systemEmail.ts';

/** Stores an inbound email once, however often it is delivered. */
export async function receiveEmail(
  context: ServiceContext,
  { recipient, source }: InboundEmail,
): Promise<void> {
  const dealership = await findDealershipByInboundAddress(context, recipient);
  if (!dealership) return;

  const gateway = getEmailGateway(context);
  const email = await parseEmail(source);
  const isOwnReply = email.sender?.address === getInboundAddress(gateway, dealership);
  if (isOwnReply || containsSystemEmail(gateway, email, source)) {
    context.logger.info({ dealershipId: dealership.id }, "Dropped an inbound copy of the server's own mail");
    return;
  }

  const isReportOnReply = await applyDeliveryReport(context, dealership, email);
  if (!isReportOnReply) await storeEmail(context, dealership, email);
}

/** Returns false unless `email` reports on one of the dealership's replies. A delay notice changes nothing. */
async function applyDeliveryReport(
  context: ServiceContext,
  dealership: DealershipRow,
  email: ParsedEmail,
): Promise<boolean> {
  if (!email.deliveryReport) return false;
  const { reportedMessageIds, failureReason } = email.deliveryReport;
  const reportedEmails = await findEmailsByMessageId(context.db, dealership.id, reportedMessageIds);
  const reply = reportedEmails.find(({ message }) => message.direction === 'out')?.message;

  if (reply && failureReason) {
    await context.db.transaction(async (tx) => {
      await markMessageFailed(tx, await lockMessage(tx, reply.id), { failureReason }, context.clock.now());
    });
  }
  return reply !== undefined;
}

async function storeEmail(
  context: ServiceContext,
  dealership: DealershipRow,
  email: ParsedEmail,
): Promise<void> {
  const content = prepareEmailContent(email);
  const mediaIds = await storeAttachments(context, dealership.id, content.attachments);

  await context.db.transaction(async (tx) => {
    await acquireAdvisoryLock(tx, `email:${dealership.id}:${email.messageId}`);
    const [storedEmail] = await findEmailsByMessageId(tx, dealership.id, [email.messageId]);
    if (storedEmail) return;

    const now = context.clock.now();
    if (email.leads.length === 0) {
      await storeCustomerEmail(tx, { dealershipId: dealership.id, email, content, mediaIds, now });
    }
    for (const [index, lead] of email.leads.entries()) {
      // A file belongs to one message, so attachments such as trade-in photos go to the first lead.
      await storeSalesLead(tx, {
        dealership,
        lead,
        messageId: email.messageId,
        mediaIds: index === 0 ? mediaIds : [],
        now,
      });
    }
  });
}
