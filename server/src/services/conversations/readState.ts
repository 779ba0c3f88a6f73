import { and, eq, gt, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { unreadCounts, type ConversationRow } from '../../db/schema/conversations.ts';
import { messages } from '../../db/schema/messages.ts';
import type { Conversation } from '../../schemas/conversations.ts';
import type { Actor, ServiceContext } from '../context.ts';
import { lockConversation, updateConversation } from './conversationRecords.ts';
import { getConversation } from './loadConversations.ts';

/** Adds one unread message for every active staff member. The caller publishes the conversation. */
export async function incrementUnreadCounts(tx: Transaction, conversation: ConversationRow): Promise<void> {
  await tx
    .insert(unreadCounts)
    .select(
      sql`select ${conversation.id}, id, 1 from staff_users where dealership_id = ${conversation.dealershipId} and active`,
    )
    .onConflictDoUpdate({
      target: [unreadCounts.conversationId, unreadCounts.userId],
      set: { count: sql`${unreadCounts.count} + 1` },
    });
}

/** A customer message after `readSequence` arrived while the request was in flight, so it stays unread. */
export async function markConversationRead(
  context: ServiceContext,
  actor: Actor,
  conversationId: string,
  readSequence: number,
): Promise<Conversation> {
  await context.db.transaction(async (tx) => {
    const conversation = await lockConversation(tx, actor.dealershipId, conversationId);
    const count = await tx.$count(
      messages,
      and(
        eq(messages.conversationId, conversationId),
        gt(messages.sequence, readSequence),
        eq(messages.authorType, 'customer'),
      ),
    );

    const isOutdated = and(
      eq(unreadCounts.conversationId, conversationId),
      eq(unreadCounts.userId, actor.userId),
      gt(unreadCounts.count, count),
    );
    const { rowCount } = await (count === 0
      ? tx.delete(unreadCounts).where(isOutdated)
      : tx.update(unreadCounts).set({ count }).where(isOutdated));
    if (rowCount) await updateConversation(tx, conversation, {});
  });
  return getConversation(context, actor, conversationId);
}

export async function markConversationUnread(
  context: ServiceContext,
  actor: Actor,
  conversationId: string,
): Promise<Conversation> {
  await context.db.transaction(async (tx) => {
    const conversation = await lockConversation(tx, actor.dealershipId, conversationId);
    if (conversation.messageCount === 0) return;

    await tx
      .insert(unreadCounts)
      .values({ conversationId, userId: actor.userId, count: 1 })
      .onConflictDoNothing();
    await updateConversation(tx, conversation, {});
  });
  return getConversation(context, actor, conversationId);
}
