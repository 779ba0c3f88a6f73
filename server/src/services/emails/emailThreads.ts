import { and, asc, desc, eq, inArray, lt, ne } from 'drizzle-orm';
import type { Queryable } from '../../db/database.ts';
import { emailMessageIds } from '../../db/schema/emailMessageIds.ts';
import { messages, type MessageRow } from '../../db/schema/messages.ts';

const MAX_REFERENCE_COUNT = 20;

interface StoredEmail {
  message: MessageRow;
  isInThread: boolean;
}

export async function storeMessageId(
  db: Queryable,
  message: MessageRow,
  headerValue: string,
  isInThread = true,
): Promise<void> {
  await db
    .insert(emailMessageIds)
    .values({ dealershipId: message.dealershipId, messageId: message.id, headerValue, isInThread })
    .onConflictDoNothing();
}

/** Returns the dealership's emails that have one of these Message-IDs, newest first. */
export async function findEmailsByMessageId(
  db: Queryable,
  dealershipId: string,
  headerValues: string[],
): Promise<StoredEmail[]> {
  return db
    .select({ message: messages, isInThread: emailMessageIds.isInThread })
    .from(emailMessageIds)
    .innerJoin(messages, eq(messages.id, emailMessageIds.messageId))
    .where(
      and(eq(emailMessageIds.dealershipId, dealershipId), inArray(emailMessageIds.headerValue, headerValues)),
    )
    .orderBy(desc(messages.createdAt), desc(messages.sequence));
}

/** Returns the References header of `reply`. A long thread keeps its first id and its latest ones. */
export async function listReferences(db: Queryable, reply: MessageRow): Promise<string[]> {
  const rows = await db
    .select({ headerValue: emailMessageIds.headerValue })
    .from(emailMessageIds)
    .innerJoin(messages, eq(messages.id, emailMessageIds.messageId))
    .where(
      and(
        eq(messages.conversationId, reply.conversationId),
        lt(messages.sequence, reply.sequence),
        ne(messages.sendState, 'failed'),
        eq(emailMessageIds.isInThread, true),
      ),
    )
    .orderBy(asc(messages.sequence));
  return rows.map((row) => row.headerValue).toSpliced(1, rows.length - MAX_REFERENCE_COUNT);
}
