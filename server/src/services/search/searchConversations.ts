import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database.ts';
import { conversations } from '../../db/schema/conversations.ts';
import { conversationSearch } from '../../db/schema/search.ts';
import { allowNameTypos, matchesClauses, type QueryClause } from './searchQuery.ts';

interface SearchScope {
  dealershipId: string;
  /** A condition on `conversations`. */
  filter: SQL | undefined;
  limit: number;
}

export interface InboxPosition {
  id: string;
  lastActivityAt: Date;
}

const RECENT_CONVERSATION_COUNT = 1000;

/**
 * Returns the newest conversations that match `clauses`, or if there are none, those of similar names.
 *
 * A common word fills the page from the recent conversations, and a rare one has few index entries. One
 * statement for both would leave the choice to the planner, which misjudges words that never occur together.
 */
export async function searchConversations(
  db: Queryable,
  scope: SearchScope,
  clauses: QueryClause[],
): Promise<InboxPosition[]> {
  const recentMatches = await scanRecentConversations(db, scope, clauses);
  if (recentMatches.length === scope.limit) return recentMatches;

  const matches = await scanTermIndex(db, scope, clauses);
  return matches.length > 0 ? matches : scanTermIndex(db, scope, allowNameTypos(clauses));
}

async function scanRecentConversations(
  db: Queryable,
  { filter, limit }: SearchScope,
  clauses: QueryClause[],
): Promise<InboxPosition[]> {
  const recent = db
    .select({ id: conversations.id, lastActivityAt: conversations.lastActivityAt })
    .from(conversations)
    .where(filter)
    .orderBy(desc(conversations.lastActivityAt), desc(conversations.id))
    .limit(RECENT_CONVERSATION_COUNT)
    .as('recent');
  // A scalar subquery cannot be planned as a join, so the scan stops as soon as the page is full.
  const terms = db
    .select({ terms: conversationSearch.terms })
    .from(conversationSearch)
    .where(eq(conversationSearch.conversationId, recent.id));

  return db
    .select()
    .from(recent)
    .where(matchesClauses(terms, clauses))
    .orderBy(desc(recent.lastActivityAt), desc(recent.id))
    .limit(limit);
}

async function scanTermIndex(
  db: Queryable,
  { dealershipId, filter, limit }: SearchScope,
  clauses: QueryClause[],
): Promise<InboxPosition[]> {
  const matchingIds = db
    .select({ id: conversationSearch.conversationId })
    .from(conversationSearch)
    .where(
      and(
        eq(conversationSearch.dealershipId, dealershipId),
        matchesClauses(conversationSearch.terms, clauses),
      ),
    );

  // array() runs the index scan first, instead of probing once per conversation in activity order.
  return db
    .select({ id: conversations.id, lastActivityAt: conversations.lastActivityAt })
    .from(conversations)
    .where(and(sql`${conversations.id} = any(array${matchingIds})`, filter))
    .orderBy(desc(conversations.lastActivityAt), desc(conversations.id))
    .limit(limit);
}
