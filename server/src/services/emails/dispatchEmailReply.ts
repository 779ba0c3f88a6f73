import type { ServiceContext } from '../context.ts';
import { readAttachments } from '../delivery/attachments.ts';
import type { DispatchResult, OutboundMessage } from '../delivery/sendState.ts';
import { getInboundAddress } from './emailAddresses.ts';
import { listReferences, storeMessageId } from './emailThreads.ts';

export async function dispatchEmailReply(
  context: ServiceContext,
  { dealership, conversation, message }: OutboundMessage,
): Promise<DispatchResult> {
  const gateway = context.gateways.email;
  if (!gateway) return { failureReason: 'channel_unavailable' };
  if (!conversation.email) return { failureReason: 'invalid_destination' };

  // Stored first, because a bounce or an automatic reply can arrive before the send is recorded.
  const messageId = `<${message.id}@${gateway.domain}>`;
  await storeMessageId(context.db, message, messageId);

  const references = await listReferences(context.db, message);
  const subject = conversation.subject ?? dealership.name;
  await gateway.sendEmail({
    messageId,
    from: { name: dealership.name, address: getInboundAddress(gateway, dealership) },
    to: conversation.email,
    subject: references.length > 0 ? `Re: ${subject}` : subject,
    text: message.body,
    references,
    attachments: await readAttachments(context, message.id),
  });
  return { carrierMessageIds: [] };
}
