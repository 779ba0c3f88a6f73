import { and, desc, eq, gt, inArray, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { conversations, unreadCounts } from '../../db/schema/conversations.ts';
import { IdSchema, InstantSchema, type Page } from '../../schemas/common.ts';
import type { Conversation } from '../../schemas/conversations.ts';
import type { InboxCounts, InboxQuery } from '../../schemas/inbox.ts';
import type { Actor, ServiceContext } from '../context.ts';
import { decodeCursor, encodeCursor } from '../cursors.ts';
import { loadConversations, personalizeConversation } from './loadConversations.ts';

const CursorSchema = z.object({ lastActivityAt: InstantSchema, id: IdSchema });

export async function listConversations(
  context: ServiceContext,
  actor: Actor,
  query: InboxQuery,
): Promise<Page<Conversation>> {
  const rows = await context.db
    .select({ id: conversations.id, lastActivityAt: conversations.lastActivityAt })
    .from(conversations)
    .where(buildInboxFilter(actor, query))
    .orderBy(desc(conversations.lastActivityAt), desc(conversations.id))
    .limit(query.limit + 1);

  const pageRows = rows.slice(0, query.limit);
  const items = await loadConversations(
    context.db,
    actor.dealershipId,
    pageRows.map((row) => row.id),
  );
  return {
    items: items.map((conversation) => personalizeConversation(conversation, actor.userId)),
    nextCursor: rows.length > query.limit ? encodeCursor(pageRows.at(-1)) : null,
  };
}

export async function countConversations({ db }: ServiceContext, actor: Actor): Promise<InboxCounts> {
  return {
    unread: await db.$count(unreadCounts, eq(unreadCounts.userId, actor.userId)),
    needsAttention: await db.$count(
      conversations,
      and(eq(conversations.dealershipId, actor.dealershipId), eq(conversations.needsAttention, true)),
    ),
  };
}

function buildInboxFilter(actor: Actor, query: InboxQuery): SQL | undefined {
  const cursor = query.cursor ? decodeCursor(query.cursor, CursorSchema) : undefined;
  return and(
    eq(conversations.dealershipId, actor.dealershipId),
    gt(conversations.messageCount, 0),
    query.channel && inArray(conversations.channel, query.channel),
    query.status && inArray(conversations.status, query.status),
    query.mine ? eq(conversations.assigneeId, actor.userId) : undefined,
    query.attention ? eq(conversations.needsAttention, true) : undefined,
    query.ai ? eq(conversations.aiHandled, true) : undefined,
    cursor &&
      sql`(${conversations.lastActivityAt}, ${conversations.id}) < (${cursor.lastActivityAt}, ${cursor.id})`,
  );
}
