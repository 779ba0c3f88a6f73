import { and, eq, gte, isNotNull, lt, or, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { calls } from '../../db/schema/calls.ts';
import { conversations } from '../../db/schema/conversations.ts';
import type { DealershipRow } from '../../db/schema/dealerships.ts';
import { messages } from '../../db/schema/messages.ts';
import { getDayInterval, type Interval } from '../dealerships/businessHours.ts';

// A figure and the list behind it use the same filter, so they cannot disagree.

export interface Period extends Interval {
  dealershipId: string;
}

/** `from` and `to` are inclusive dates in the dealership's time zone. */
export function getPeriod({ id, timezone }: DealershipRow, from: string, to: string): Period {
  return {
    dealershipId: id,
    start: getDayInterval(from, timezone).start,
    end: getDayInterval(to, timezone).end,
  };
}

export function isInPeriod(column: AnyPgColumn, period: Period): SQL | undefined {
  return and(gte(column, period.start), lt(column, period.end));
}

/** A call that is still ringing has no outcome yet. */
export function isIncomingCall(period: Period): SQL | undefined {
  return and(
    eq(calls.dealershipId, period.dealershipId),
    isInPeriod(calls.startedAt, period),
    eq(calls.direction, 'in'),
    isNotNull(calls.handledBy),
  );
}

export function isStaffReply(period: Period): SQL | undefined {
  return and(
    eq(messages.dealershipId, period.dealershipId),
    isInPeriod(messages.createdAt, period),
    // The predicate of the partial index `messages_staff_replies`.
    sql`${messages.authorType} = 'staff' and ${messages.kind} in ('text', 'email', 'chat')`,
  );
}

export function isWaiting(dealershipId: string): SQL | undefined {
  return and(
    eq(conversations.dealershipId, dealershipId),
    or(eq(conversations.needsAttention, true), isNotNull(conversations.awaitingReplySince)),
  );
}
