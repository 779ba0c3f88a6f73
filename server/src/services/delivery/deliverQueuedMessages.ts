import { and, asc, eq } from 'drizzle-orm';
import { DeliveryError } from '../../channels/gateway.ts';
import type { Transaction } from '../../db/database.ts';
import { retryThroughOutage } from '../../db/queries.ts';
import { conversations } from '../../db/schema/conversations.ts';
import { dealerships } from '../../db/schema/dealerships.ts';
import { messages, type MessageRow } from '../../db/schema/messages.ts';
import { MINUTE_MS } from '../../utils/durations.ts';
import type { ServiceContext } from '../context.ts';
import { dispatchEmailReply } from '../emails/dispatchEmailReply.ts';
import type { JobPayloads } from '../jobQueue.ts';
import { updateMessage } from '../messages/appendMessage.ts';
import { dispatchText } from '../texts/dispatchText.ts';
import { enqueueDelivery } from './enqueueDelivery.ts';
import { recordSubmission } from './receipts.ts';
import { lockMessage, markMessageFailed, type DispatchResult, type OutboundMessage } from './sendState.ts';

/** About 10 minutes in all: enough for a carrier's restart, and soon enough for staff to call instead. */
const RETRY_DELAYS_MS = [3_000, 10_000, 30_000, MINUTE_MS, 3 * MINUTE_MS, 5 * MINUTE_MS];

/**
 * Sends a conversation's queued messages, oldest first. A message that awaits a retry holds back the later
 * ones, and the job of that retry then sends them.
 */
export async function deliverQueuedMessages(
  context: ServiceContext,
  job: JobPayloads['deliverMessage'],
): Promise<void> {
  for (;;) {
    const outbound = await findOldestQueuedMessage(context, job.conversationId);
    if (!outbound) return;
    const { id: messageId, attempts } = outbound.message;
    if (attempts > 0 && messageId !== job.messageId) {
      // Restores the retry's job if it has already run, held back by an older message that staff retried.
      await enqueueDelivery(context.db, outbound.message, { jobKeyMode: 'preserve_run_at' });
      return;
    }

    const result = await dispatchMessage(context, outbound);
    // If the job failed here, its next run would send the message again.
    const { willRetry } = await retryThroughOutage(() =>
      context.db.transaction((tx) => recordAttempt(tx, outbound.message, result, context.clock.now())),
    );
    if (willRetry) return;
  }
}

async function findOldestQueuedMessage(
  { db }: ServiceContext,
  conversationId: string,
): Promise<OutboundMessage | undefined> {
  const [outbound] = await db
    .select({ message: messages, conversation: conversations, dealership: dealerships })
    .from(messages)
    .innerJoin(conversations, eq(conversations.id, messages.conversationId))
    .innerJoin(dealerships, eq(dealerships.id, messages.dealershipId))
    .where(and(eq(messages.conversationId, conversationId), eq(messages.sendState, 'queued')))
    .orderBy(asc(messages.sequence))
    .limit(1);
  return outbound;
}

async function dispatchMessage(context: ServiceContext, outbound: OutboundMessage): Promise<DispatchResult> {
  const { id: messageId, kind } = outbound.message;
  try {
    if (kind === 'text') return await dispatchText(context, outbound);
    if (kind === 'email') return await dispatchEmailReply(context, outbound);
    // A chat reply has no gateway: the visitor's widget fetches it.
    return { carrierMessageIds: [] };
  } catch (error) {
    context.logger.warn({ err: error, messageId }, 'Delivery attempt failed');
    return { failureReason: error instanceof DeliveryError ? error.reason : 'channel_unavailable' };
  }
}

async function recordAttempt(
  tx: Transaction,
  { id: messageId, attempts: previousAttempts }: MessageRow,
  result: DispatchResult,
  now: Date,
): Promise<{ willRetry: boolean }> {
  const lockedMessage = await lockMessage(tx, messageId);
  const { conversation, message } = lockedMessage;
  const attempts = previousAttempts + 1;
  // The connection can drop after a commit, in which case the attempt is already recorded.
  if (message.attempts === attempts) return { willRetry: message.sendState === 'queued' };

  if ('carrierMessageIds' in result) {
    // A bounce or a chat visitor's acknowledgement can settle the state before this runs.
    const sendState = message.sendState === 'queued' ? 'sent' : message.sendState;
    await updateMessage(tx, conversation, messageId, { sendState, attempts });
    await recordSubmission(tx, messageId, result.carrierMessageIds, now);
    return { willRetry: false };
  }

  const retryDelayMs = RETRY_DELAYS_MS[message.attempts];
  if (result.failureReason !== 'channel_unavailable' || retryDelayMs === undefined) {
    await markMessageFailed(tx, lockedMessage, { ...result, attempts }, now);
    return { willRetry: false };
  }
  await updateMessage(tx, conversation, messageId, { attempts });
  await enqueueDelivery(tx, message, { delayMs: retryDelayMs });
  return { willRetry: true };
}
