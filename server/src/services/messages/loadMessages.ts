import { and, between, desc, eq, inArray, type SQL } from 'drizzle-orm';
import { partition } from 'es-toolkit';
import type { Queryable } from '../../db/database.ts';
import type { ConversationRow } from '../../db/schema/conversations.ts';
import type { MediaRow } from '../../db/schema/media.ts';
import { messages, type MessageRow } from '../../db/schema/messages.ts';
import { staffUsers } from '../../db/schema/staff.ts';
import { NotFoundError } from '../../errors.ts';
import type { Call } from '../../schemas/calls.ts';
import type { Page } from '../../schemas/common.ts';
import type { Message, MessageQuery } from '../../schemas/messages.ts';
import { loadCallsByMessageId } from '../calls/loadCalls.ts';
import type { Actor, ServiceContext } from '../context.ts';
import { getConversationRow } from '../conversations/conversationRecords.ts';
import { isPhoto, listMessageMedia, serializeMedia } from '../media/mediaFiles.ts';

export async function loadMessages(
  db: Queryable,
  dealershipId: string,
  messageIds: string[],
): Promise<Message[]> {
  return selectMessages(db, dealershipId, inArray(messages.id, messageIds));
}

export async function getMessage(db: Queryable, dealershipId: string, messageId: string): Promise<Message> {
  const [message] = await loadMessages(db, dealershipId, [messageId]);
  if (!message) throw new NotFoundError('Message');
  return message;
}

export async function listMessages(
  { db }: ServiceContext,
  actor: Actor,
  conversationId: string,
  query: MessageQuery,
): Promise<Page<Message>> {
  const conversation = await getConversationRow(db, actor.dealershipId, conversationId);
  const { oldest, newest } = await findSequenceRange(db, conversation, query);

  const isInPage = and(
    eq(messages.conversationId, conversation.id),
    between(messages.sequence, oldest, newest),
  );
  return {
    items: await selectMessages(db, actor.dealershipId, isInPage),
    nextCursor: oldest > 1 ? String(oldest) : null,
  };
}

/** Sequences have no gaps, so a page is an inclusive range of them. */
async function findSequenceRange(
  db: Queryable,
  conversation: ConversationRow,
  query: MessageQuery,
): Promise<{ oldest: number; newest: number }> {
  const { messageCount } = conversation;
  if (query.after !== undefined) {
    return {
      oldest: Math.min(query.after, messageCount) + 1,
      newest: Math.min(query.after + query.limit, messageCount),
    };
  }

  let newest = messageCount;
  if (query.cursor !== undefined) {
    newest = Math.min(query.cursor - 1, messageCount);
  } else if (query.around) {
    const target = await getMessage(db, conversation.dealershipId, query.around);
    if (target.conversationId !== conversation.id) throw new NotFoundError('Message');
    newest = Math.min(target.sequence + Math.floor(query.limit / 2), messageCount);
  }
  return { oldest: Math.max(newest - query.limit + 1, 1), newest };
}

async function selectMessages(
  db: Queryable,
  dealershipId: string,
  condition: SQL | undefined,
): Promise<Message[]> {
  const rows = await db
    .select({ message: messages, authorName: staffUsers.name })
    .from(messages)
    .leftJoin(staffUsers, eq(staffUsers.id, messages.authorId))
    .where(and(eq(messages.dealershipId, dealershipId), condition))
    .orderBy(desc(messages.sequence));

  const files = await listMessageMedia(
    db,
    rows.map(({ message }) => message.id),
  );
  const callMessageIds = rows
    .filter(({ message }) => message.kind === 'call')
    .map(({ message }) => message.id);
  const calls = callMessageIds.length > 0 ? await loadCallsByMessageId(db, dealershipId, callMessageIds) : [];

  return rows.map(({ message, authorName }) =>
    serializeMessage(message, {
      authorName,
      files: files.filter((file) => file.messageId === message.id),
      call: calls.find((call) => call.messageId === message.id) ?? null,
    }),
  );
}

function serializeMessage(
  message: MessageRow,
  related: { authorName: string | null; files: MediaRow[]; call: Call | null },
): Message {
  const [photos, attachments] = partition(related.files.map(serializeMedia), isPhoto);
  const { dealershipId, isConsentReply, replyDelaySec, createdAt, ...columns } = message;
  return {
    ...columns,
    createdAt: createdAt.toISOString(),
    authorName: related.authorName,
    photoUrls: photos.map((photo) => photo.url),
    attachments,
    call: related.call,
  };
}
