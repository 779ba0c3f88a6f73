import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database.ts';
import { calls } from '../../db/schema/calls.ts';
import { CallSchema, type Call } from '../../schemas/calls.ts';

export async function loadCalls(db: Queryable, dealershipId: string, callIds: string[]): Promise<Call[]> {
  return selectCalls(db, dealershipId, inArray(calls.id, callIds));
}

export async function loadCallsByMessageId(
  db: Queryable,
  dealershipId: string,
  messageIds: string[],
): Promise<Call[]> {
  return selectCalls(db, dealershipId, inArray(calls.messageId, messageIds));
}

async function selectCalls(db: Queryable, dealershipId: string, condition: SQL): Promise<Call[]> {
  const rows = await db
    .select()
    .from(calls)
    .where(and(eq(calls.dealershipId, dealershipId), condition));
  return rows.map((call) => CallSchema.parse({ ...call, startedAt: call.startedAt.toISOString() }));
}
