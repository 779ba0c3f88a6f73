import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database.ts';
import { conversations } from '../../db/schema/conversations.ts';
import { conversationSearch } from '../../db/schema/search.ts';
import {
  INBOX_ORDER,
  isOlderThan,
  POSITION_COLUMNS,
  selectNewestConversations,
  type InboxPosition,
} from '../conversations/inboxOrder.ts';
import type { QueryClause } from './searchQuery.ts';
import { matchesClauses, matchesSimilarName } from './termConditions.ts';

interface SearchScope {
  dealershipId: string;
  /** A condition on `conversations`. */
  filter: SQL | undefined;
  limit: number;
}

/**
 * A window is a run of conversations that are tested one by one. From about 1% of matches, testing another
 * window is faster than reading the index. The first asks for less, because it is a small sample.
 */
const FIRST_WINDOW = { windowSize: 500, minMatchCount: 3 };
const LATER_WINDOW = { windowSize: 1500, minMatchCount: 15 };

/** Returns the newest conversations that match `clauses`, or if there are none, those of similar names. */
export async function searchConversations(
  db: Queryable,
  scope: SearchScope,
  clauses: QueryClause[],
): Promise<InboxPosition[]> {
  const matches = await findNewestMatches(db, scope, matchesClauses(conversationSearch.terms, clauses));
  if (matches.length > 0) return matches;
  return scanTermIndex(db, scope, matchesSimilarName(conversationSearch.terms, clauses));
}

/**
 * A common word fills the page from the recent conversations, and a rare one has few index entries. One
 * statement for both would leave the choice to the planner, which misjudges words that never occur together.
 */
async function findNewestMatches(
  db: Queryable,
  scope: SearchScope,
  termCondition: SQL,
  { windowSize, minMatchCount } = FIRST_WINDOW,
): Promise<InboxPosition[]> {
  const recentMatches = await scanRecentConversations(db, scope, termCondition, windowSize);
  if (recentMatches.length === scope.limit) return recentMatches;

  const oldestMatch = recentMatches.at(-1);
  const remainingScope = {
    ...scope,
    filter: and(scope.filter, oldestMatch && isOlderThan(oldestMatch)),
    limit: scope.limit - recentMatches.length,
  };
  if (recentMatches.length >= minMatchCount) {
    const olderMatches = await findNewestMatches(db, remainingScope, termCondition, LATER_WINDOW);
    return [...recentMatches, ...olderMatches];
  }
  // With a narrow filter, the index would return every conversation that has a common word, to no purpose.
  if (!(await hasOlderConversations(db, scope, windowSize))) return recentMatches;
  return [...recentMatches, ...(await scanTermIndex(db, remainingScope, termCondition))];
}

async function hasOlderConversations(
  db: Queryable,
  { filter }: SearchScope,
  windowSize: number,
): Promise<boolean> {
  const rows = await selectNewestConversations(db, { filter, offset: windowSize, limit: 1 });
  return rows.length > 0;
}

async function scanRecentConversations(
  db: Queryable,
  { filter, limit }: SearchScope,
  termCondition: SQL,
  windowSize: number,
): Promise<InboxPosition[]> {
  const recent = db
    .select(POSITION_COLUMNS)
    .from(conversations)
    .where(filter)
    .orderBy(...INBOX_ORDER)
    .limit(windowSize)
    .as('recent');
  // A scalar subquery cannot be planned as a join, so the scan stops as soon as the page is full.
  const isMatching = db
    .select({ isMatching: termCondition })
    .from(conversationSearch)
    .where(eq(conversationSearch.conversationId, recent.id));

  return db
    .select()
    .from(recent)
    .where(sql`${isMatching}`)
    .orderBy(desc(recent.lastActivityAt), desc(recent.id))
    .limit(limit);
}

async function scanTermIndex(
  db: Queryable,
  { dealershipId, filter, limit }: SearchScope,
  termCondition: SQL,
): Promise<InboxPosition[]> {
  const matchingIds = db
    .select({ id: conversationSearch.conversationId })
    .from(conversationSearch)
    .where(and(eq(conversationSearch.dealershipId, dealershipId), termCondition));

  // array() runs the index scan first, instead of probing once per conversation in activity order.
  const isMatching = sql`${conversations.id} = any(array${matchingIds})`;
  return selectNewestConversations(db, { filter: and(isMatching, filter), limit });
}
