import type { Queryable } from '../../db/database.ts';
import type { SearchMatch } from '../../schemas/search.ts';
import { loadRecordTexts, loadTimelineTexts } from './loadSearchableTexts.ts';
import { MatchSelector } from './matchSelector.ts';
import type { QueryClause } from './searchQuery.ts';

const FIRST_PAGE = { offset: 0, limit: 20 };
const LATER_PAGE_LIMIT = 200;

/**
 * Explains, by conversation id, why each of `conversationIds` was found for `clauses`. A timeline is read
 * from its newest message, and only until one text explains the whole query.
 */
export async function loadSearchMatches(
  db: Queryable,
  conversationIds: string[],
  clauses: QueryClause[],
): Promise<Map<string, SearchMatch | null>> {
  const [records, newestTextsById] = await Promise.all([
    loadRecordTexts(db, conversationIds),
    loadTimelineTexts(db, conversationIds, FIRST_PAGE),
  ]);
  const results = records.map(({ conversationId, messageCount, texts }) => {
    const selector = new MatchSelector(texts, clauses);
    selector.addTexts(newestTextsById[conversationId] ?? []);
    return { conversationId, messageCount, selector };
  });

  for (let offset = FIRST_PAGE.limit; ; offset += LATER_PAGE_LIMIT) {
    const pendingResults = results.filter(
      ({ messageCount, selector }) => !selector.isComplete && messageCount > offset,
    );
    if (pendingResults.length === 0) break;

    const pendingIds = pendingResults.map(({ conversationId }) => conversationId);
    const textsById = await loadTimelineTexts(db, pendingIds, { offset, limit: LATER_PAGE_LIMIT });
    for (const { conversationId, selector } of pendingResults)
      selector.addTexts(textsById[conversationId] ?? []);
  }
  return new Map(results.map(({ conversationId, selector }) => [conversationId, selector.getMatch()]));
}
