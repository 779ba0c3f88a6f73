import { eq } from 'drizzle-orm';
import { NEXT_VERSION } from '../../db/columns.ts';
import type { Transaction } from '../../db/database.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { calls, type CallRow } from '../../db/schema/calls.ts';
import { conversations, type ConversationRow } from '../../db/schema/conversations.ts';
import { appendEvent } from '../events/eventLog.ts';

export type CallUpdate = Partial<
  Omit<CallRow, 'id' | 'dealershipId' | 'conversationId' | 'messageId' | 'version'>
>;

export async function insertCall(tx: Transaction, values: typeof calls.$inferInsert): Promise<CallRow> {
  const call = await tx.insert(calls).values(values).returning().then(getOnlyRow);
  await appendEvent(tx, call.dealershipId, 'call.updated', call.id);
  return call;
}

/** An empty `update` still publishes the call with a new version. */
export async function updateCall(tx: Transaction, callId: string, update: CallUpdate): Promise<CallRow> {
  const call = await tx
    .update(calls)
    .set({ ...update, version: NEXT_VERSION })
    .where(eq(calls.id, callId))
    .returning()
    .then(getOnlyRow);
  await appendEvent(tx, call.dealershipId, 'call.updated', call.id);
  return call;
}

/** A transaction that changes both a call and its conversation takes this lock first. */
export async function lockCallConversation(tx: Transaction, callId: string): Promise<ConversationRow> {
  const conversationId = tx.select({ id: calls.conversationId }).from(calls).where(eq(calls.id, callId));
  return tx
    .select()
    .from(conversations)
    .where(eq(conversations.id, conversationId))
    .for('no key update')
    .then(getOnlyRow);
}

/** Returns 0 for a call that was not answered. */
export function getSecondsSinceAnswer({ answeredAt }: CallRow, instant: Date): number {
  return answeredAt ? Math.max(0, Math.round((instant.getTime() - answeredAt.getTime()) / 1000)) : 0;
}
