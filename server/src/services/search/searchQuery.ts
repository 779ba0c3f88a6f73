import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import {
  COMPOUND_PATTERN,
  findBigrams,
  findTokens,
  SYMBOL_PATTERN,
  UNSPACED_RUN_PATTERN,
  WORD_PATTERN,
  type Token,
} from './tokenizer.ts';
import { getQueryTypoTerms, isTypoTerm } from './typoTerms.ts';

/** One word of a query. It matches a text that has a term for every prefix of any one alternative. */
export interface QueryClause {
  alternatives: string[][];
  /** The typed text, when the prefixes are its character pairs. Highlighted in place of scattered pairs. */
  phrase?: string;
}

/** Bounds the index scans of a pasted paragraph. Its first words identify it well enough. */
const MAX_CLAUSE_COUNT = 16;
/** Digits and separators, unless they start with a model year as in "2019 1500". */
const PHONE_QUERY_PATTERN = /^(?!(?:19|20)\d\d\s)[+(\s]*\d[\d\s().\p{Pd}]{0,24}$/u;
/** "+1" or "1-", or a 1 or 0 before a nearly complete number. Numbers are indexed without it. */
const DIALING_PREFIX_PATTERN = /^(?:\+1|1(?=\D)|[01](?=(?:\D*\d){7}))(?=\D*\d)/;

function parsePhoneNumber(text: string): QueryClause {
  const spellings = uniq([text, text.replace(DIALING_PREFIX_PATTERN, '')]);
  return { alternatives: spellings.map((spelling) => [spelling.replace(/\D/g, '')]) };
}

/** "CR-V" matches "CRV" as one word, and "CR V" as two. */
function parseCompound({ term, source }: Token): QueryClause {
  const words = uniq(findTokens(source, WORD_PATTERN).map((word) => word.term));
  return { alternatives: words.length > 1 ? [[term], words] : [[term]] };
}

function parseUnspacedRun({ source }: Token): QueryClause {
  return { alternatives: [findBigrams(source).map(({ term }) => term)], phrase: source };
}

/** Returns the clauses that must all match. No character of `queryText` acts as an operator. */
export function parseSearchQuery(queryText: string): QueryClause[] {
  // A number copied from a phone's contacts is wrapped in invisible direction marks.
  const text = queryText.replace(/\p{Bidi_Control}/gu, '').trim();
  if (PHONE_QUERY_PATTERN.test(text)) return [parsePhoneNumber(text)];

  const wordClauses = [
    ...findTokens(text, COMPOUND_PATTERN).map(parseCompound),
    ...findTokens(text, UNSPACED_RUN_PATTERN).map(parseUnspacedRun),
  ];
  const symbolClauses = uniq(text.match(SYMBOL_PATTERN) ?? []).map((symbol) => ({
    alternatives: [[symbol]],
  }));
  return (wordClauses.length > 0 ? wordClauses : symbolClauses).slice(0, MAX_CLAUSE_COUNT);
}

/** Lets each clause also match a customer's name within one edit. */
export function allowNameTypos(clauses: QueryClause[]): QueryClause[] {
  return clauses.map(({ alternatives }) => {
    const [word = ''] = alternatives.flat();
    return { alternatives: [...alternatives, ...getQueryTypoTerms(word).map((term) => [term])] };
  });
}

/** A typo term is always complete, and an exact index lookup is much cheaper than a prefix scan. */
function formatAlternative(prefixes: string[]): string {
  return prefixes.map((prefix) => (isTypoTerm(prefix) ? `'${prefix}'` : `'${prefix}':*`)).join(' & ');
}

/** The SQL condition that the tsvector `terms` matches every clause. Nothing matches an empty query. */
export function matchesClauses(terms: SQLWrapper, clauses: QueryClause[]): SQL {
  if (clauses.length === 0) return sql`false`;
  const tsquery = clauses
    .map(({ alternatives }) => `(${alternatives.map(formatAlternative).join(' | ')})`)
    .join(' & ');
  return sql`${terms} @@ ${tsquery}::tsquery`;
}
