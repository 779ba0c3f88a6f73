import { and, eq, sql } from 'drizzle-orm';
import { Temporal } from 'temporal-polyfill';
import { conversations } from '../../db/schema/conversations.ts';
import { dealerships } from '../../db/schema/dealerships.ts';
import { MINUTE_MS } from '../../utils/durations.ts';
import type { ServiceContext } from '../context.ts';
import { updateConversation } from '../conversations/conversationRecords.ts';
import { getOpeningInterval, toLocalDateTime, type Schedule } from '../dealerships/businessHours.ts';

const MAX_BUSINESS_WAIT_MS = 20 * MINUTE_MS;

const isAwaitingEscalation = sql`${conversations.needsAttention} and ${conversations.escalatedAt} is null`;

/** Alerts the managers, once, about each conversation that has needed attention for 20 business minutes. */
export async function escalateOverdueConversations({ db, clock }: ServiceContext): Promise<void> {
  const now = clock.now();
  const { timezone, businessHours, holidays } = dealerships;
  const candidates = await db
    .select({
      id: conversations.id,
      attentionSince: conversations.attentionSince,
      schedule: { timezone, businessHours, holidays },
    })
    .from(conversations)
    .innerJoin(dealerships, eq(dealerships.id, conversations.dealershipId))
    .where(isAwaitingEscalation);

  for (const { id, attentionSince, schedule } of candidates) {
    if (!attentionSince || measureBusinessTimeMs(schedule, attentionSince, now) < MAX_BUSINESS_WAIT_MS)
      continue;

    await db.transaction(async (tx) => {
      const [conversation] = await tx
        .select()
        .from(conversations)
        .where(
          and(
            eq(conversations.id, id),
            eq(conversations.attentionSince, attentionSince),
            isAwaitingEscalation,
          ),
        )
        .for('no key update');
      if (conversation)
        await updateConversation(tx, conversation, {
          escalatedAt: now,
          alert: { types: ['attentionOverdue'], createdAt: now },
        });
    });
  }
}

function measureBusinessTimeMs(schedule: Schedule, start: Date, end: Date): number {
  const lastDate = toLocalDateTime(end, schedule.timezone).toPlainDate();
  let date = toLocalDateTime(start, schedule.timezone).toPlainDate();
  let totalMs = 0;
  while (Temporal.PlainDate.compare(date, lastDate) <= 0) {
    const opening = getOpeningInterval(schedule, date);
    if (opening) {
      const overlapMs =
        Math.min(opening.end.getTime(), end.getTime()) - Math.max(opening.start.getTime(), start.getTime());
      totalMs += Math.max(overlapMs, 0);
    }
    date = date.add({ days: 1 });
  }
  return totalMs;
}
