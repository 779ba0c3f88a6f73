import { and, count, eq, sql } from 'drizzle-orm';
import { orderBy, range, sumBy } from 'es-toolkit';
import type { Database } from '../../db/database.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { appointments } from '../../db/schema/appointments.ts';
import { calls } from '../../db/schema/calls.ts';
import { conversations } from '../../db/schema/conversations.ts';
import { messages } from '../../db/schema/messages.ts';
import type { CallCounts, Insights } from '../../schemas/insights.ts';
import type { Actor, ServiceContext } from '../context.ts';
import { getDayInterval, toLocalDateTime } from '../dealerships/businessHours.ts';
import { getDealershipRow } from '../dealerships/getDealership.ts';
import { listActiveStaffUsers } from '../staff/staffMembers.ts';
import {
  getPeriod,
  isIncomingCall,
  isInPeriod,
  isStaffReply,
  isWaiting,
  type Period,
} from './figureFilters.ts';

const medianFirstReplySec = sql<
  number | null
>`round(percentile_cont(0.5) within group (order by ${messages.replyDelaySec}))`;

/** Computes the figures of the last `dayCount` days, today included, from the stored records. */
export async function getInsights(
  { db, clock }: ServiceContext,
  actor: Actor,
  dayCount: number,
): Promise<Insights> {
  const dealership = await getDealershipRow(db, actor.dealershipId);
  const today = toLocalDateTime(clock.now(), dealership.timezone).toPlainDate();
  const firstDate = today.subtract({ days: dayCount - 1 });
  const dates = range(dayCount).map((days) => firstDate.add({ days }).toString());
  const from = firstDate.toString();
  const to = today.toString();
  const period = getPeriod(dealership, from, to);

  const [callFigures, aiBookedCount, firstReplies, waiting, staffReplies] = await Promise.all([
    countCalls(db, period, dates, dealership.timezone),
    db.$count(
      appointments,
      and(
        eq(appointments.dealershipId, dealership.id),
        eq(appointments.bookedBy, 'ai'),
        isInPeriod(appointments.createdAt, period),
      ),
    ),
    db.select({ medianFirstReplySec }).from(messages).where(isStaffReply(period)).then(getOnlyRow),
    countWaitingConversations(db, dealership.id),
    actor.role === 'manager' ? countStaffReplies(db, period) : null,
  ]);
  return { from, to, ...callFigures, aiBookedCount, ...firstReplies, waiting, staffReplies };
}

async function countCalls(
  db: Database,
  period: Period,
  dates: string[],
  timezone: string,
): Promise<Pick<Insights, 'calls' | 'callsByDay'>> {
  // Bucketing on precomputed day starts avoids a time zone conversion per call.
  const dayStarts = dates.map((date) => getDayInterval(date, timezone).start);
  const dayIndex =
    sql<number>`width_bucket(${calls.startedAt}, ${sql.param(dayStarts)}::timestamptz[]) - 1`.as('day_index');
  const groups = await db
    .select({ dayIndex, handledBy: calls.handledBy, callCount: count() })
    .from(calls)
    .where(isIncomingCall(period))
    .groupBy(dayIndex, calls.handledBy);

  function sumCalls(selectedGroups: typeof groups): CallCounts {
    const sumHandledBy = (handledBy: keyof CallCounts): number =>
      sumBy(selectedGroups, (group) => (group.handledBy === handledBy ? group.callCount : 0));
    return { staff: sumHandledBy('staff'), ai: sumHandledBy('ai'), missed: sumHandledBy('missed') };
  }

  return {
    calls: sumCalls(groups),
    callsByDay: dates.map((date, index) => ({
      date,
      ...sumCalls(groups.filter((group) => group.dayIndex === index)),
    })),
  };
}

async function countWaitingConversations(db: Database, dealershipId: string): Promise<Insights['waiting']> {
  const longestSince = sql`min(least(${conversations.attentionSince}, ${conversations.awaitingReplySince}))`;
  const row = await db
    .select({ count: count(), longestSince: longestSince.mapWith(conversations.attentionSince) })
    .from(conversations)
    .where(isWaiting(dealershipId))
    .then(getOnlyRow);
  return { count: row.count, longestSince: row.count > 0 ? row.longestSince.toISOString() : null };
}

async function countStaffReplies(db: Database, period: Period): Promise<Insights['staffReplies']> {
  const [users, figures] = await Promise.all([
    listActiveStaffUsers(db, period.dealershipId),
    db
      .select({ authorId: messages.authorId, replyCount: count(), medianFirstReplySec })
      .from(messages)
      .where(isStaffReply(period))
      .groupBy(messages.authorId),
  ]);

  const rows = users.map(({ id, name }) => {
    const figure = figures.find(({ authorId }) => authorId === id);
    return {
      id,
      name,
      replyCount: figure?.replyCount ?? 0,
      medianFirstReplySec: figure?.medianFirstReplySec ?? null,
    };
  });
  return orderBy(rows, ['replyCount', 'name'], ['desc', 'asc']);
}
