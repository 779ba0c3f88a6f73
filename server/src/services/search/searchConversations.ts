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

interface InboxPosition {
  id: string;
  lastActivityAt: Date;
}

const RECENT_CONVERSATION_COUNT = 1000;
const POSITION_COLUMNS = { id: conversations.id, lastActivityAt: conversations.lastActivityAt };
const INBOX_ORDER = [desc(conversations.lastActivityAt), desc(conversations.id)];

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

  // With a narrow filter, the index would return every conversation that has a common word, to no purpose.
  if (!(await hasOlderConversations(db, scope))) {
    return recentMatches.length > 0
      ? recentMatches
      : scanRecentConversations(db, scope, allowNameTypos(clauses));
  }

  const matches = await scanTermIndex(db, scope, clauses);
  return matches.length > 0 ? matches : scanTermIndex(db, scope, allowNameTypos(clauses));
}

export async function selectNewestConversations(
  db: Queryable,
  { filter, limit }: SearchScope,
): Promise<InboxPosition[]> {
  return db
    .select(POSITION_COLUMNS)
    .from(conversations)
    .where(filter)
    .orderBy(...INBOX_ORDER)
    .limit(limit);
}

async function hasOlderConversations(db: Queryable, { filter }: SearchScope): Promise<boolean> {
  const rows = await db
    .select(POSITION_COLUMNS)
    .from(conversations)
    .where(filter)
    .orderBy(...INBOX_ORDER)
    .offset(RECENT_CONVERSATION_COUNT)
    .limit(1);
  return rows.length > 0;
}

async function scanRecentConversations(
  db: Queryable,
  { filter, limit }: SearchScope,
  clauses: QueryClause[],
): Promise<InboxPosition[]> {
  const recent = db
    .select(POSITION_COLUMNS)
    .from(conversations)
    .where(filter)
    .orderBy(...INBOX_ORDER)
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
  const isMatching = sql`${conversations.id} = any(array${matchingIds})`;
  return selectNewestConversations(db, { dealershipId, filter: and(isMatching, filter), limit });
}
