import { and, asc, eq, gt, sql } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/database.ts';
import { eventCounters, events } from '../../db/schema/events.ts';
import type { EventType } from '../../schemas/events.ts';

/** Past this many missed events, a refetch costs less than a replay. */
const MAX_REPLAY_COUNT = 2000;

export interface LoggedEvent {
  sequence: number;
  type: EventType;
  resourceId: string;
}

/** Records that a resource changed. Clients receive the event when the transaction commits. */
export async function appendEvent(
  tx: Transaction,
  dealershipId: string,
  type: EventType,
  resourceId: string,
): Promise<void> {
  await appendEvents(tx, dealershipId, type, [resourceId]);
}

export async function appendEvents(
  tx: Transaction,
  dealershipId: string,
  type: EventType,
  resourceIds: string[],
): Promise<void> {
  if (resourceIds.length === 0) return;

  // One array parameter has no limit on its length, unlike a parameter per value.
  await tx.execute(sql`
    insert into events (dealership_id, type, resource_id)
    select ${dealershipId}::uuid, ${type}, unnest(${sql.param(resourceIds)}::uuid[])`);
}

export async function listEventsAfter(
  db: Queryable,
  dealershipId: string,
  sequence: number,
  limit: number,
): Promise<LoggedEvent[]> {
  return db
    .select({
      sequence: events.sequence.getSQL().mapWith(Number),
      type: events.type,
      resourceId: events.resourceId,
    })
    .from(events)
    .where(and(eq(events.dealershipId, dealershipId), gt(events.sequence, sequence)))
    .orderBy(asc(events.sequence))
    .limit(limit);
}

/** Resumes after `lastSeenEventId` when every later event is still stored, else starts at the newest. */
export async function findResumePosition(
  db: Queryable,
  dealershipId: string,
  lastSeenEventId: number | undefined,
): Promise<{ lastEventId: number; isResumed: boolean }> {
  const [counter] = await db.select().from(eventCounters).where(eq(eventCounters.dealershipId, dealershipId));
  const newestEventId = counter?.lastSequence ?? 0;

  if (lastSeenEventId !== undefined && newestEventId - lastSeenEventId <= MAX_REPLAY_COUNT) {
    const [nextEvent] = await listEventsAfter(db, dealershipId, lastSeenEventId, 1);
    if (lastSeenEventId === newestEventId || nextEvent?.sequence === lastSeenEventId + 1) {
      return { lastEventId: lastSeenEventId, isResumed: true };
    }
  }
  return { lastEventId: newestEventId, isResumed: false };
}

/** Deletes a prefix of each dealership's log, because `createdAt` order can differ from sequence order. */
export async function deleteEventsBefore(db: Queryable, cutoff: Date): Promise<void> {
  await db.execute(sql`
    delete from events
    using (
      select dealership_id, max(sequence) as last_sequence from events
      where created_at < ${cutoff} group by dealership_id
    ) expired
    where events.dealership_id = expired.dealership_id and events.sequence <= expired.last_sequence`);
}
