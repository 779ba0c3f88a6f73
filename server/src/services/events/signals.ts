import { sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database.ts';
import type { TransientFrame } from '../../schemas/events.ts';

/** The `assign_event_sequence` trigger notifies this channel too. */
export const SIGNAL_CHANNEL = 'lanebell_signals';

export type Signal =
  | { type: 'eventsAppended'; dealershipId: string }
  | { type: 'sessionsRevoked'; dealershipId: string }
  | { type: 'transientFrame'; dealershipId: string; frame: TransientFrame };

/** Reaches every server process; from a transaction, when it commits. */
export async function sendSignal(db: Queryable, signal: Signal): Promise<void> {
  await db.execute(sql`select pg_notify(${SIGNAL_CHANNEL}, ${JSON.stringify(signal)})`);
}
