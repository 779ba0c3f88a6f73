import { or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { allowNameTypos, type QueryClause, type QueryTerm } from './searchQuery.ts';
import { listWordTerms } from './tokenizer.ts';
import { getExactNameTerm, getQueryTypoTerms } from './typoTerms.ts';

function formatTerm({ term, isPrefix }: QueryTerm): string {
  return isPrefix ? `'${term}':*` : `'${term}'`;
}

function formatClauses(clauses: Pick<QueryClause, 'alternatives'>[]): string {
  return clauses
    .map(
      ({ alternatives }) => `(${alternatives.map((terms) => terms.map(formatTerm).join(' & ')).join(' | ')})`,
    )
    .join(' & ');
}

/**
 * GIN reads every entry under a prefix before it intersects. That does not pay for a single character, or after
 * two other terms, as for the "com" of an email address.
 */
function isSelectiveTerm({ term, isPrefix }: QueryTerm, index: number): boolean {
  return !isPrefix || (index < 2 && !/^[a-z\d]$/.test(term));
}

/** The subquery hides `tsquery` from the planner, which would overestimate its matches and scan the table. */
function matchesInIndex(terms: SQLWrapper, tsquery: string): SQL {
  return sql`${terms} @@ (select ${tsquery}::tsquery)`;
}

/** IS TRUE keeps the condition out of the index scan, so it is tested on each row that the scan returns. */
function matchesInRow(terms: SQLWrapper, tsquery: string): SQL {
  return sql`(${terms} @@ ${tsquery}::tsquery) is true`;
}

/** The SQL condition that the tsvector `terms` matches every clause. Nothing matches an empty query. */
export function matchesClauses(terms: SQLWrapper, clauses: QueryClause[]): SQL {
  if (clauses.length === 0) return sql`false`;
  const selectiveClauses = clauses
    .map(({ alternatives }) => ({
      alternatives: alternatives.map((queryTerms) => queryTerms.filter(isSelectiveTerm)),
    }))
    .filter(({ alternatives }) => alternatives.every((queryTerms) => queryTerms.length > 0));
  const selectiveQuery = formatClauses(selectiveClauses);
  const fullQuery = formatClauses(clauses);

  if (selectiveQuery === '' || selectiveQuery === fullQuery) return matchesInIndex(terms, fullQuery);
  return sql`${matchesInIndex(terms, selectiveQuery)} and ${matchesInRow(terms, fullQuery)}`;
}

/** The SQL condition that `terms` has every word of any one of `texts`, as whole words in any order. */
export function matchesWholeWords(terms: SQLWrapper, texts: string[]): SQL {
  const alternatives = texts
    .map((text) => listWordTerms(text).map((term) => ({ term, isPrefix: false })))
    .filter((queryTerms) => queryTerms.length > 0);
  if (alternatives.length === 0) return sql`false`;
  return matchesInIndex(terms, formatClauses([{ alternatives }]));
}

/** The SQL condition that `terms` matches every clause, at least one of them as a name with one typo. */
export function matchesSimilarName(terms: SQLWrapper, clauses: QueryClause[]): SQL {
  const nameConditions = clauses.flatMap(({ word }) => {
    const typoTerms = getQueryTypoTerms(word).map((term) => `'${term}'`);
    if (typoTerms.length === 0) return [];
    return matchesInIndex(terms, `!'${getExactNameTerm(word)}' & (${typoTerms.join(' | ')})`);
  });
  if (nameConditions.length === 0) return sql`false`;
  return sql`${or(...nameConditions)} and ${matchesInRow(terms, formatClauses(allowNameTypos(clauses)))}`;
}
