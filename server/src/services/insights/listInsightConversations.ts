import { and, eq, inArray, isNotNull, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { calls } from '../../db/schema/calls.ts';
import { conversations } from '../../db/schema/conversations.ts';
import { messages } from '../../db/schema/messages.ts';
import { ForbiddenError } from '../../errors.ts';
import type { Page } from '../../schemas/common.ts';
import type { InboxItem } from '../../schemas/inbox.ts';
import type { InsightConversationQuery } from '../../schemas/insights.ts';
import type { Actor, ServiceContext } from '../context.ts';
import { listConversations } from '../conversations/listConversations.ts';
import { getDealershipRow } from '../dealerships/getDealership.ts';
import { getPeriod, isIncomingCall, isStaffReply, isWaiting, type Period } from './figureFilters.ts';

export async function listInsightConversations(
  context: ServiceContext,
  actor: Actor,
  query: InsightConversationQuery,
): Promise<Page<InboxItem>> {
  if (query.staffId && actor.role !== 'manager') throw new ForbiddenError();

  const dealership = await getDealershipRow(context.db, actor.dealershipId);
  const filter = buildFigureFilter(context.db, getPeriod(dealership, query.from, query.to), query);
  return listConversations(context, actor, query, filter);
}

function buildFigureFilter(
  db: Database,
  period: Period,
  { figure, staffId }: InsightConversationQuery,
): SQL | undefined {
  const hasCall = (condition?: SQL): SQL =>
    inArray(
      conversations.id,
      db
        .select({ id: calls.conversationId })
        .from(calls)
        .where(and(isIncomingCall(period), condition)),
    );
  const hasReply = (condition?: SQL): SQL =>
    inArray(
      conversations.id,
      db
        .select({ id: messages.conversationId })
        .from(messages)
        .where(and(isStaffReply(period), condition)),
    );

  switch (figure) {
    case 'calls':
      return hasCall();
    case 'staffCalls':
      return hasCall(eq(calls.handledBy, 'staff'));
    case 'aiCalls':
      return hasCall(eq(calls.handledBy, 'ai'));
    case 'missedCalls':
      return hasCall(eq(calls.handledBy, 'missed'));
    case 'firstReplies':
      return hasReply(isNotNull(messages.replyDelaySec));
    case 'replies':
      return hasReply(staffId ? eq(messages.authorId, staffId) : undefined);
    case 'waiting':
      return isWaiting(period.dealershipId);
  }
}
