import type { SearchMatch, TextRange } from '../../schemas/search.ts';
import { createExcerpt } from './excerpt.ts';
import { tokenizeSearchableText, type SearchableText } from './searchableText.ts';
import type { QueryClause, QueryTerm } from './searchQuery.ts';
import { normalizeText, type Token } from './tokenizer.ts';

interface RankedMatch {
  match: SearchMatch;
  /** How many clauses the text does not match. */
  unmatchedCount: number;
}

/** Normalization changes lengths, so the source is extended until it covers `prefix` and its accents. */
function getPrefixRange({ source, start }: Token, prefix: string): TextRange {
  let length = 1;
  while (length < source.length && normalizeText(source.slice(0, length)).length < prefix.length) length += 1;
  while (/\p{M}/u.test(source.charAt(length))) length += 1;
  return { start, end: start + length };
}

function matchesTerm(token: Token, { term, isPrefix }: QueryTerm): boolean {
  return isPrefix ? token.term.startsWith(term) : token.term === term;
}

function findMatchingTerms(tokens: Token[], { alternatives }: QueryClause): QueryTerm[] | undefined {
  return alternatives.find((queryTerms) =>
    queryTerms.every((queryTerm) => tokens.some((token) => matchesTerm(token, queryTerm))),
  );
}

/** Returns the clauses that none of `texts` matches. */
export function findUnmatchedClauses(texts: SearchableText[], clauses: QueryClause[]): QueryClause[] {
  const tokens = texts.flatMap(tokenizeSearchableText);
  return clauses.filter((clause) => !findMatchingTerms(tokens, clause));
}

function findClauseRanges(text: string, tokens: Token[], clause: QueryClause): TextRange[] {
  if (clause.phrase && text.includes(clause.phrase)) {
    const start = text.indexOf(clause.phrase);
    return [{ start, end: start + clause.phrase.length }];
  }
  return (findMatchingTerms(tokens, clause) ?? []).flatMap((queryTerm) =>
    tokens
      .filter((token) => matchesTerm(token, queryTerm))
      .map((token) => getPrefixRange(token, queryTerm.term)),
  );
}

function describeMatch(
  { field, text, detail, messageId }: SearchableText,
  clauses: QueryClause[],
): SearchMatch {
  const singleLineText = text.replace(/\s+/g, ' ').trim();
  const tokens = tokenizeSearchableText({ field, text: singleLineText });
  const ranges = clauses.flatMap((clause) => findClauseRanges(singleLineText, tokens, clause));

  return {
    field,
    ...createExcerpt(singleLineText, ranges),
    detail: detail ?? null,
    messageId: messageId ?? null,
  };
}

/** A cheap precondition of a match, which spares most texts of a long conversation from being tokenized. */
function containsAnyTerm({ text }: SearchableText, clauses: QueryClause[]): boolean {
  const normalizedText = normalizeText(text);
  return clauses
    .flatMap(({ alternatives }) => alternatives.flat())
    .some(({ term }) => normalizedText.includes(term) || text.includes(term));
}

/** Describes the first of `texts` that matches the most clauses, or null if none matches any. */
export function findBestMatch(texts: SearchableText[], clauses: QueryClause[]): RankedMatch | null {
  let bestText: SearchableText | undefined;
  let minUnmatchedCount = clauses.length;

  for (const text of texts) {
    // A name also matches by typo terms, which its text does not contain.
    if (text.field !== 'name' && !containsAnyTerm(text, clauses)) continue;
    const unmatchedCount = findUnmatchedClauses([text], clauses).length;
    if (unmatchedCount < minUnmatchedCount) {
      bestText = text;
      minUnmatchedCount = unmatchedCount;
    }
    if (minUnmatchedCount === 0) break;
  }
  return bestText ? { match: describeMatch(bestText, clauses), unmatchedCount: minUnmatchedCount } : null;
}
