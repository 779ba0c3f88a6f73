import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { messages, type MessageRow } from '../../db/schema/messages.ts';

/** Returns the message that an earlier delivery with the same `clientMessageId` stored in a locked conversation. */
export async function findRepeatedMessage(
  tx: Transaction,
  conversationId: string,
  clientMessageId: string,
): Promise<MessageRow | undefined> {
  const [message] = await tx
    .select()
    .from(messages)
    .where(and(eq(messages.conversationId, conversationId), eq(messages.clientMessageId, clientMessageId)));
  return message;
}
