import type { Transaction } from '../../db/database.ts';
import type { MessageRow } from '../../db/schema/messages.ts';
import { enqueueJob } from '../jobQueue.ts';

/**
 * A conversation's delivery jobs share a queue, so only one runs at a time. graphile-worker keeps a row per
 * queue name, so conversations are spread over 256 queues and do not get one each.
 */
export async function enqueueDelivery(tx: Transaction, message: MessageRow, runAt?: Date): Promise<void> {
  const { id: messageId, conversationId } = message;
  const queueName = `delivery:${conversationId.slice(0, 2)}`;
  await enqueueJob(tx, 'deliverMessage', { messageId, conversationId }, { queueName, runAt });
}
