import { partition } from 'es-toolkit';
import type { SearchMatch } from '../../schemas/search.ts';
import { findBestMatch, findUnmatchedClauses } from './findBestMatch.ts';
import type { SearchableText } from './searchableText.ts';
import { allowNameTypos, type QueryClause } from './searchQuery.ts';

/**
 * Keeps the text that best explains why one conversation was found. A result always shows the customer's name,
 * so the clauses that the name does not match come first.
 */
export class MatchSelector {
  private readonly names: SearchableText[];
  private readonly otherClauses: QueryClause[];
  private otherMatch: SearchMatch | undefined;
  private unmatchedCount: number;

  constructor(
    recordTexts: SearchableText[],
    private readonly clauses: QueryClause[],
  ) {
    const [names, otherTexts] = partition(recordTexts, ({ field }) => field === 'name');
    this.names = names;
    this.otherClauses = findUnmatchedClauses(names, clauses);
    this.unmatchedCount = this.otherClauses.length;
    this.addTexts(otherTexts);
  }

  /** True once no further text can be a better match. */
  get isComplete(): boolean {
    return this.unmatchedCount === 0;
  }

  /** Of two texts that match equally many clauses, the one added first is kept. */
  addTexts(texts: SearchableText[]): void {
    if (this.isComplete) return;

    const candidate = findBestMatch(texts, this.otherClauses);
    if (candidate && candidate.unmatchedCount < this.unmatchedCount) {
      this.otherMatch = candidate.match;
      this.unmatchedCount = candidate.unmatchedCount;
    }
  }

  getMatch(): SearchMatch | null {
    if (this.otherMatch) return this.otherMatch;
    if (this.otherClauses.length === 0) return findBestMatch(this.names, this.clauses)?.match ?? null;

    const similarName = findBestMatch(this.names, allowNameTypos(this.clauses));
    return similarName && { ...similarName.match, field: 'similarName' };
  }
}
