import type { Transaction } from '../../db/database.ts';
import type { ConversationRow } from '../../db/schema/conversations.ts';
import type { MessageRow } from '../../db/schema/messages.ts';
import { NotFoundError } from '../../errors.ts';
import type { Message, MessageInput } from '../../schemas/messages.ts';
import type { Actor, ServiceContext } from '../context.ts';
import { lockConversation, type ConversationUpdate } from '../conversations/conversationRecords.ts';
import { enqueueDelivery } from '../delivery/enqueueDelivery.ts';
import { consumeRateLimit, type RateLimit } from '../rateLimits.ts';
import { appendMessage, updateMessage } from './appendMessage.ts';
import { findRepeatedMessage } from './findRepeatedMessage.ts';
import { getMessage } from './loadMessages.ts';
import { validateReply } from './validateReply.ts';

const STAFF_MESSAGE_LIMIT: RateLimit = { name: 'staffMessage', maxCount: 120, windowSec: 60 };
export const AFTER_STAFF_REPLY: ConversationUpdate = { status: 'waiting', attentionSince: null };

/** Idempotent on `clientMessageId`: a repeated request returns the first message and delivers nothing. */
export async function sendStaffMessage(
  context: ServiceContext,
  actor: Actor,
  conversationId: string,
  input: MessageInput,
): Promise<Message> {
  await consumeRateLimit(context.db, STAFF_MESSAGE_LIMIT, actor.userId);

  const { id } = await context.db.transaction(async (tx) => {
    const conversation = await lockConversation(tx, actor.dealershipId, conversationId);
    const existingMessage = await findRepeatedMessage(tx, conversationId, input.clientMessageId);
    return existingMessage ?? appendStaffMessage(context, tx, actor, conversation, input);
  });
  return getMessage(context.db, actor.dealershipId, id);
}

/** Queues a message again after its delivery failed. Any other message is returned unchanged. */
export async function retryMessage(
  context: ServiceContext,
  actor: Actor,
  conversationId: string,
  messageId: string,
): Promise<Message> {
  await consumeRateLimit(context.db, STAFF_MESSAGE_LIMIT, actor.userId);

  await context.db.transaction(async (tx) => {
    const conversation = await lockConversation(tx, actor.dealershipId, conversationId);
    const message = await getMessage(tx, actor.dealershipId, messageId);
    if (message.conversationId !== conversation.id) throw new NotFoundError('Message');
    if (message.sendState !== 'failed') return;

    await validateReply(context, tx, conversation, {
      body: message.body,
      hasPhotos: message.photoUrls.length > 0,
    });
    const conversationUpdate = message.authorType === 'staff' ? AFTER_STAFF_REPLY : {};
    const update = { sendState: 'queued', attempts: 0, failureReason: null } as const;
    await enqueueDelivery(tx, await updateMessage(tx, conversation, messageId, update, conversationUpdate));
  });
  return getMessage(context.db, actor.dealershipId, messageId);
}

async function appendStaffMessage(
  context: ServiceContext,
  tx: Transaction,
  actor: Actor,
  conversation: ConversationRow,
  { isNote, ...content }: MessageInput,
): Promise<MessageRow> {
  const message = {
    ...content,
    direction: 'out',
    authorType: 'staff',
    authorId: actor.userId,
    createdAt: context.clock.now(),
  } as const;
  if (isNote) return appendMessage(tx, conversation, { ...message, kind: 'note' }, { isActivity: false });

  const kind = await validateReply(context, tx, conversation, {
    body: content.body,
    hasPhotos: content.mediaIds.length > 0,
  });
  return appendMessage(
    tx,
    conversation,
    {
      ...message,
      kind,
      sendState: 'queued',
      replyDelaySec: getReplyDelaySec(conversation, message.createdAt),
    },
    { isActivity: true, conversationUpdate: AFTER_STAFF_REPLY },
  );
}

export function getReplyDelaySec({ awaitingReplySince }: ConversationRow, repliedAt: Date): number | null {
  return awaitingReplySince && Math.round((repliedAt.getTime() - awaitingReplySince.getTime()) / 1000);
}
