import { and, eq, inArray, isNotNull, lt, or } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { DeliveryReceipt } from '../../channels/gateway.ts';
import type { Queryable, Transaction } from '../../db/database.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { carrierMessages } from '../../db/schema/carrierMessages.ts';
import { addMilliseconds, DAY_MS } from '../../utils/durations.ts';
import type { ServiceContext } from '../context.ts';
import { updateMessage } from '../messages/appendMessage.ts';
import { lockMessage, markMessageFailed } from './sendState.ts';

/** Longer than any carrier keeps trying to deliver. */
const CARRIER_MESSAGE_RETENTION_MS = 10 * DAY_MS;

/** A receipt can arrive before its submission is recorded, so both are stored and the later one applies it. */
export async function receiveReceipt(context: ServiceContext, receipt: DeliveryReceipt): Promise<void> {
  const now = context.clock.now();
  const outcome = { hasReceipt: true, failureReason: receipt.failureReason };
  // Outside the transaction, because `recordSubmission` locks the conversation first and this row second.
  const { messageId } = await context.db
    .insert(carrierMessages)
    .values({ carrierMessageId: receipt.carrierMessageId, ...outcome, createdAt: now })
    .onConflictDoUpdate({ target: carrierMessages.carrierMessageId, set: outcome })
    .returning()
    .then(getOnlyRow);
  if (messageId) await context.db.transaction((tx) => applyReceipts(tx, messageId, now));
}

export async function recordSubmission(
  tx: Transaction,
  messageId: string,
  carrierMessageIds: string[],
  now: Date,
): Promise<void> {
  if (carrierMessageIds.length === 0) return;

  const isReusedId = and(
    inArray(carrierMessages.carrierMessageId, carrierMessageIds),
    isNotNull(carrierMessages.messageId),
  );
  const isFromEarlierAttempt = eq(carrierMessages.messageId, messageId);
  await tx.delete(carrierMessages).where(or(isReusedId, isFromEarlierAttempt));

  const rows = await tx
    .insert(carrierMessages)
    .values(
      uniq(carrierMessageIds).map((carrierMessageId) => ({ carrierMessageId, messageId, createdAt: now })),
    )
    .onConflictDoUpdate({ target: carrierMessages.carrierMessageId, set: { messageId } })
    .returning();
  if (rows.some((row) => row.hasReceipt)) await applyReceipts(tx, messageId, now);
}

export async function deleteExpiredCarrierMessages(db: Queryable, now: Date): Promise<void> {
  await db
    .delete(carrierMessages)
    .where(lt(carrierMessages.createdAt, addMilliseconds(now, -CARRIER_MESSAGE_RETENTION_MS)));
}

/** A message fails with any of its segments, and is delivered once all of them are. */
async function applyReceipts(tx: Transaction, messageId: string, now: Date): Promise<void> {
  const lockedMessage = await lockMessage(tx, messageId);
  if (lockedMessage.message.sendState !== 'sent') return;

  const segments = await tx.select().from(carrierMessages).where(eq(carrierMessages.messageId, messageId));
  const failureReason = segments.find((segment) => segment.failureReason)?.failureReason;
  if (failureReason) {
    await markMessageFailed(tx, lockedMessage, { failureReason }, now);
  } else if (segments.every((segment) => segment.hasReceipt)) {
    await updateMessage(tx, lockedMessage.conversation, messageId, { sendState: 'delivered' });
  }
}
