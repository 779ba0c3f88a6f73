import { desc, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database.ts';
import { conversations } from '../../db/schema/conversations.ts';

export interface InboxPosition {
  id: string;
  lastActivityAt: Date;
}

export const POSITION_COLUMNS = { id: conversations.id, lastActivityAt: conversations.lastActivityAt };
export const INBOX_ORDER = [desc(conversations.lastActivityAt), desc(conversations.id)];

/** The SQL condition that a conversation is listed below `position`. */
export function isOlderThan({ lastActivityAt, id }: InboxPosition): SQL {
  return sql`(${conversations.lastActivityAt}, ${conversations.id}) < (${lastActivityAt.toISOString()}, ${id})`;
}

export async function selectNewestConversations(
  db: Queryable,
  { filter, limit, offset = 0 }: { filter: SQL | undefined; limit: number; offset?: number },
): Promise<InboxPosition[]> {
  return db
    .select(POSITION_COLUMNS)
    .from(conversations)
    .where(filter)
    .orderBy(...INBOX_ORDER)
    .offset(offset)
    .limit(limit);
}
