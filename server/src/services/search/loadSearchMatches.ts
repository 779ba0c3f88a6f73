import type { Queryable } from '../../db/database.ts';
import type { SearchMatch } from '../../schemas/search.ts';
import { findBestMatch, findUnmatchedClauses } from './findBestMatch.ts';
import { loadRecordTexts, loadTimelineTexts } from './loadSearchableTexts.ts';
import type { SearchableText } from './searchableText.ts';
import { allowNameTypos, type QueryClause } from './searchQuery.ts';

/** Explains, by conversation id, why each of `conversationIds` was found for `clauses`. */
export async function loadSearchMatches(
  db: Queryable,
  conversationIds: string[],
  clauses: QueryClause[],
): Promise<Map<string, SearchMatch | null>> {
  const [records, timelineTextsById] = await Promise.all([
    loadRecordTexts(db, conversationIds),
    loadTimelineTexts(db, conversationIds),
  ]);
  return new Map(
    records.map(({ conversationId, texts }) => [
      conversationId,
      selectMatch([...texts, ...(timelineTextsById[conversationId] ?? [])], clauses),
    ]),
  );
}

/** A result always shows the customer's name, so the words that the name does not explain come first. */
function selectMatch(texts: SearchableText[], clauses: QueryClause[]): SearchMatch | null {
  const names = texts.filter(({ field }) => field === 'name');
  const otherClauses = findUnmatchedClauses(names, clauses);
  if (otherClauses.length === 0) return findBestMatch(names, clauses);

  const otherMatch = findBestMatch(texts, otherClauses);
  if (otherMatch) return otherMatch;

  const similarName = findBestMatch(names, allowNameTypos(clauses));
  return similarName && { ...similarName, field: 'similarName' };
}
