import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import type { ConversationRow } from '../../db/schema/conversations.ts';
import { textConsents } from '../../db/schema/textConsents.ts';
import { ValidationError } from '../../errors.ts';
import type { ReplyKind } from '../../schemas/conversations.ts';
import { MAX_TEXT_LENGTH } from '../../schemas/messages.ts';
import type { ServiceContext } from '../context.ts';
import { getReplyKind } from '../conversations/conversationRecords.ts';

/** Returns how the reply will be sent, or throws a `ValidationError` that says why it cannot be. */
export async function validateReply(
  context: ServiceContext,
  tx: Transaction,
  conversation: ConversationRow,
  reply: { body: string; hasPhotos: boolean },
): Promise<ReplyKind> {
  const kind = getReplyKind(conversation);
  if (!kind)
    throw new ValidationError('no_reply_address', 'This conversation has no number or email to reply to.');
  if (reply.hasPhotos && conversation.channel === 'webchat') {
    throw new ValidationError('photos_not_supported', "Photos can't be sent on this channel");
  }
  if (kind !== 'email' && reply.body.length > MAX_TEXT_LENGTH) {
    throw new ValidationError('text_too_long', 'A text can have up to 1,600 characters.');
  }
  if (kind === 'text' && conversation.phone) {
    if (!context.gateways.sms)
      throw new ValidationError('channel_not_connected', 'Texting is not connected.');
    const [consent] = await tx
      .select()
      .from(textConsents)
      .where(
        and(
          eq(textConsents.dealershipId, conversation.dealershipId),
          eq(textConsents.phone, conversation.phone),
        ),
      );
    if (consent?.isOptedOut) throw new ValidationError('opted_out', 'This number has opted out of texts.');
  }
  return kind;
}
