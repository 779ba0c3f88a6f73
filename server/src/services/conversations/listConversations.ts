import { and, eq, gt, inArray, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { conversations, unreadCounts } from '../../db/schema/conversations.ts';
import { IdSchema, InstantSchema, type Page } from '../../schemas/common.ts';
import type { InboxCounts, InboxItem, InboxQuery } from '../../schemas/inbox.ts';
import type { Actor, ServiceContext } from '../context.ts';
import { decodeCursor, encodeCursor } from '../cursors.ts';
import { loadSearchMatches } from '../search/loadSearchMatches.ts';
import { searchConversations } from '../search/searchConversations.ts';
import { parseSearchQuery } from '../search/searchQuery.ts';
import { isOlderThan, selectNewestConversations } from './inboxOrder.ts';
import { loadConversations, personalizeConversation } from './loadConversations.ts';

const CursorSchema = z.object({ lastActivityAt: InstantSchema, id: IdSchema });

export async function listConversations(
  { db }: ServiceContext,
  actor: Actor,
  request: InboxQuery,
  additionalFilter?: SQL,
): Promise<Page<InboxItem>> {
  const clauses = request.query ? parseSearchQuery(request.query) : undefined;
  // The extra row shows whether there is a next page.
  const scope = {
    dealershipId: actor.dealershipId,
    filter: and(buildInboxFilter(actor, request), additionalFilter),
    limit: request.limit + 1,
  };
  const positions = clauses
    ? await searchConversations(db, scope, clauses)
    : await selectNewestConversations(db, scope);
  if (positions.length === 0) return { items: [], nextCursor: null };

  const ids = positions.slice(0, request.limit).map(({ id }) => id);
  const [items, matchesById] = await Promise.all([
    loadConversations(db, actor.dealershipId, ids),
    clauses && loadSearchMatches(db, ids, clauses),
  ]);
  return {
    items: items.map((item) => ({
      ...personalizeConversation(item, actor.userId),
      match: matchesById?.get(item.id) ?? null,
    })),
    nextCursor: positions.length > request.limit ? encodeCursor(positions[request.limit - 1]) : null,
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

function buildInboxFilter(actor: Actor, request: InboxQuery): SQL | undefined {
  const cursor = request.cursor ? decodeCursor(request.cursor, CursorSchema) : undefined;
  return and(
    eq(conversations.dealershipId, actor.dealershipId),
    gt(conversations.messageCount, 0),
    request.channel && inArray(conversations.channel, request.channel),
    request.status && inArray(conversations.status, request.status),
    request.mine ? eq(conversations.assigneeId, actor.userId) : undefined,
    request.attention ? eq(conversations.needsAttention, true) : undefined,
    request.ai ? eq(conversations.aiHandled, true) : undefined,
    cursor && isOlderThan({ id: cursor.id, lastActivityAt: new Date(cursor.lastActivityAt) }),
  );
}
