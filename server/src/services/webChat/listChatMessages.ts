import { and, asc, eq, gt, inArray, lte } from 'drizzle-orm';
import type { Queryable } from '../../db/database.ts';
import { messages } from '../../db/schema/messages.ts';
import { staffUsers } from '../../db/schema/staff.ts';
import type { ChatMessage } from '../../schemas/webChat.ts';
import type { ServiceContext } from '../context.ts';
import { lockConversation } from '../conversations/conversationRecords.ts';
import { updateMessage } from '../messages/appendMessage.ts';
import { consumeRateLimit, type RateLimit } from '../rateLimits.ts';
import { getLiveConversationId, type ChatClient } from './chatVisitors.ts';

const POLLS_PER_VISITOR: RateLimit = { name: 'chatPolls', maxCount: 120, windowSec: 60 };
const PAGE_SIZE = 200;

/** Begins a poll and returns its conversation id. The replies up to `lastSequence` have reached the visitor. */
export async function acknowledgeChatMessages(
  context: ServiceContext,
  client: ChatClient,
  lastSequence: number,
): Promise<string> {
  const conversationId = await getLiveConversationId(context.db, client);
  await consumeRateLimit(context.db, POLLS_PER_VISITOR, conversationId);

  const replies = await context.db
    .select({ id: messages.id })
    .from(messages)
    .where(
      and(
        eq(messages.conversationId, conversationId),
        eq(messages.kind, 'chat'),
        lte(messages.sequence, lastSequence),
        inArray(messages.sendState, ['queued', 'sent']),
      ),
    );
  if (replies.length > 0) {
    await context.db.transaction(async (tx) => {
      const conversation = await lockConversation(tx, client.dealershipId, conversationId);
      for (const reply of replies)
        await updateMessage(tx, conversation, reply.id, { sendState: 'delivered' });
    });
  }
  return conversationId;
}

/** Only chat turns: team notes, system entries and every other kind stay out of the widget. */
export async function listChatMessages(
  db: Queryable,
  conversationId: string,
  afterSequence: number,
): Promise<ChatMessage[]> {
  const rows = await db
    .select({ message: messages, staffName: staffUsers.name })
    .from(messages)
    .leftJoin(staffUsers, eq(staffUsers.id, messages.authorId))
    .where(
      and(
        eq(messages.conversationId, conversationId),
        eq(messages.kind, 'chat'),
        gt(messages.sequence, afterSequence),
      ),
    )
    .orderBy(asc(messages.sequence))
    .limit(PAGE_SIZE);

  return rows.map(({ message, staffName }) => ({
    sequence: message.sequence,
    clientMessageId: message.direction === 'in' ? message.clientMessageId : null,
    isFromVisitor: message.direction === 'in',
    authorName: staffName?.split(' ')[0] ?? null,
    body: message.body,
    createdAt: message.createdAt.toISOString(),
  }));
}
