import { and, eq, lte, ne, sql } from 'drizzle-orm';
import { getOnlyRow } from '../../db/queries.ts';
import { calls } from '../../db/schema/calls.ts';
import type { CallEndReason } from '../../schemas/calls.ts';
import { addMilliseconds } from '../../utils/durations.ts';
import type { ServiceContext } from '../context.ts';
import { appendMessage, updateMessage } from '../messages/appendMessage.ts';
import { getSecondsSinceAnswer, lockCallConversation, updateCall, type CallUpdate } from './callRecords.ts';

const MISSED_CALL_MESSAGE = {
  kind: 'system',
  direction: 'in',
  authorType: 'system',
  body: 'Missed call',
  systemEntry: { type: 'missedCall' },
} as const;

/** For a change that does not affect the conversation. */
export async function updateCallState(
  context: ServiceContext,
  callId: string,
  update: CallUpdate,
): Promise<void> {
  await context.db.transaction((tx) => updateCall(tx, callId, update));
}

/** Closes the record, and flags the conversation when the customer was left without an answer. Idempotent. */
export async function endCall(
  context: ServiceContext,
  callId: string,
  endReason: CallEndReason,
  endedAt = context.clock.now(),
): Promise<void> {
  const now = context.clock.now();
  await context.db.transaction(async (tx) => {
    const conversation = await lockCallConversation(tx, callId);
    const call = await tx.select().from(calls).where(eq(calls.id, callId)).then(getOnlyRow);
    if (call.status === 'ended') return;

    await updateCall(tx, callId, {
      status: 'ended',
      endReason,
      handledBy: call.handledBy ?? 'missed',
      durationSec: getSecondsSinceAnswer(call, endedAt),
      ringingUserIds: [],
      aiAnswersAt: null,
      progress: null,
    });
    const needsAttention = call.direction === 'in' ? endReason !== 'completed' : endReason === 'interrupted';
    await updateMessage(tx, conversation, call.messageId, {}, needsAttention ? { attentionSince: now } : {});
    if (endReason === 'missed') {
      await appendMessage(
        tx,
        conversation,
        { ...MISSED_CALL_MESSAGE, createdAt: now },
        { isActivity: false },
      );
    }
  });
}

/** Closes the records that a crash or a database outage left open. Each ends at its last stored turn. */
export async function closeInterruptedCalls(
  context: ServiceContext,
  startedUntil: Date,
  isLive: (callId: string) => boolean,
): Promise<void> {
  const openCalls = await context.db
    .select({
      id: calls.id,
      answeredAt: calls.answeredAt,
      lastTurnOffsetSec: sql<number>`(select coalesce(max(offset_sec), 0) from transcript_turns where call_id = calls.id)`,
    })
    .from(calls)
    .where(and(ne(calls.status, 'ended'), lte(calls.startedAt, startedUntil)));

  for (const { id, answeredAt, lastTurnOffsetSec } of openCalls.filter((call) => !isLive(call.id))) {
    await endCall(
      context,
      id,
      'interrupted',
      addMilliseconds(answeredAt ?? startedUntil, lastTurnOffsetSec * 1000),
    );
  }
}
