import type { Queryable } from '../../db/database.ts';
import type { MessageRow } from '../../db/schema/messages.ts';
import { enqueueJob, type JobOptions } from '../jobQueue.ts';

/**
 * A conversation's delivery jobs share a queue, so only one runs at a time. graphile-worker keeps a row per
 * queue name, so conversations are spread over 256 queues and do not get one each.
 */
export async function enqueueDelivery(
  db: Queryable,
  message: MessageRow,
  options: Pick<JobOptions, 'delayMs' | 'jobKeyMode'> = {},
): Promise<void> {
  const { id: messageId, conversationId } = message;
  const queueName = `delivery:${conversationId.slice(0, 2)}`;
  // A retry replaces the message's pending job, which would otherwise make an attempt ahead of the delay.
  const jobKey = `deliverMessage:${messageId}`;
  await enqueueJob(db, 'deliverMessage', { messageId, conversationId }, { queueName, jobKey, ...options });
}
