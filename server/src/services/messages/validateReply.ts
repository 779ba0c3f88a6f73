import type { Transaction } from '../../db/database.ts';
import type { ConversationRow } from '../../db/schema/conversations.ts';
import { ValidationError } from '../../errors.ts';
import type { ReplyKind } from '../../schemas/conversations.ts';
import { MAX_TEXT_LENGTH } from '../../schemas/messages.ts';
import type { ServiceContext } from '../context.ts';
import { getReplyKind } from '../conversations/conversationRecords.ts';
import { findTextingError } from '../texts/findTextingError.ts';

/** Returns how the reply will be sent, or throws a `ValidationError` that says why it cannot be. */
export async function validateReply(
  context: ServiceContext,
  tx: Transaction,
  conversation: ConversationRow,
  reply: { body: string; hasPhotos: boolean },
): Promise<ReplyKind> {
  const kind = getReplyKind(conversation);
  if (!kind) {
    throw new ValidationError('no_reply_address', 'This conversation has no number or email to reply to.');
  }
  if (kind === 'email') {
    if (!context.gateways.email)
      throw new ValidationError('channel_not_connected', 'Email is not connected.');
    return kind;
  }

  if (reply.hasPhotos && (conversation.channel === 'webchat' || !context.gateways.mms)) {
    throw new ValidationError('photos_not_supported', "Photos can't be sent on this channel");
  }
  if (reply.body.length > MAX_TEXT_LENGTH) {
    throw new ValidationError('text_too_long', 'A text can have up to 1,600 characters.');
  }
  if (conversation.phone) {
    const textingError = await findTextingError(context, tx, conversation.dealershipId, conversation.phone);
    if (textingError) throw textingError;
  }
  return kind;
}
