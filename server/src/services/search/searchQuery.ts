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
import { getQueryTypoTerms } from './typoTerms.ts';

export interface QueryTerm {
  term: string;
  /** Whether a longer term that starts with `term` matches too. */
  isPrefix: boolean;
}

/** One word of a query. It matches a text that has every term of any one alternative. */
export interface QueryClause {
  /** Normalized, like a term. */
  word: string;
  alternatives: QueryTerm[][];
  /** The typed text, when the terms are its character pairs. Highlighted in place of scattered pairs. */
  phrase?: string;
}

/** Bounds the index scans of a pasted paragraph. Its first words identify it well enough. */
const MAX_CLAUSE_COUNT = 16;
/** Digits and separators, unless they start with a model year as in "2019 1500". */
const PHONE_QUERY_PATTERN = /^(?!(?:19|20)\d\d\s)[+(\s]*\d[\d\s().\p{Pd}]{0,24}$/u;
/** "+1" or "1-", or a 1 or 0 before a nearly complete number. Numbers are indexed without it. */
const DIALING_PREFIX_PATTERN = /^(?:\+1|1(?=\D)|[01](?=(?:\D*\d){7}))(?=\D*\d)/;
/** The "+1" of a complete number, which may follow a name. */
const COUNTRY_CODE_PATTERN = /(?<=\s)\+1(?=(?:[\s().-]*\d){10})/g;
/** The label of a number, as in "RO 10442", "RO10442" and "VIN: 4352". Only the number is indexed. */
const NUMBER_LABEL_PATTERN = /(?<!\S)(?:(?:ro|vin)[\s#:-]+(?=[a-z]*\d)|ro(?=\d{4,}(?!\S)))/gi;

function createPrefixTerm(term: string): QueryTerm {
  return { term, isPrefix: true };
}

function parsePhoneNumber(text: string): QueryClause {
  const digits = text.replace(/\D/g, '');
  const nationalDigits = text.replace(DIALING_PREFIX_PATTERN, '').replace(/\D/g, '');
  return {
    word: digits,
    alternatives: uniq([digits, nationalDigits]).map((term) => [createPrefixTerm(term)]),
  };
}

/** "CR-V" matches "CRV" as one word, and "CR V" as two. Punctuation ends a word, so "credit voucher" is no match. */
function parseCompound({ term, source }: Token): QueryClause {
  const joinedTerms = [createPrefixTerm(term)];
  const separateTerms = findTokens(source, WORD_PATTERN).map((word, index, words) => ({
    term: word.term,
    isPrefix: index === words.length - 1,
  }));
  return {
    word: term,
    alternatives: separateTerms.length > 1 ? [joinedTerms, separateTerms] : [joinedTerms],
  };
}

function parseUnspacedRun({ term, source }: Token): QueryClause {
  const bigrams = findBigrams(source).map((bigram) => createPrefixTerm(bigram.term));
  return { word: term, alternatives: [bigrams], phrase: source };
}

/** Returns the clauses that must all match. No character of `queryText` acts as an operator. */
export function parseSearchQuery(queryText: string): QueryClause[] {
  const text = queryText
    // A number copied from a phone's contacts is wrapped in invisible direction marks.
    .replace(/\p{Bidi_Control}/gu, '')
    .replace(COUNTRY_CODE_PATTERN, '')
    .replace(NUMBER_LABEL_PATTERN, '')
    .trim();
  if (PHONE_QUERY_PATTERN.test(text)) return [parsePhoneNumber(text)];

  const wordClauses = [
    ...findTokens(text, COMPOUND_PATTERN).map(parseCompound),
    ...findTokens(text, UNSPACED_RUN_PATTERN).map(parseUnspacedRun),
  ];
  const symbolClauses = uniq(text.match(SYMBOL_PATTERN) ?? []).map((symbol) => ({
    word: symbol,
    alternatives: [[createPrefixTerm(symbol)]],
  }));
  return (wordClauses.length > 0 ? wordClauses : symbolClauses).slice(0, MAX_CLAUSE_COUNT);
}

/** Lets each clause also match a customer's name within one edit. */
export function allowNameTypos(clauses: QueryClause[]): QueryClause[] {
  return clauses.map((clause) => {
    const typoAlternatives = getQueryTypoTerms(clause.word).map((term) => [{ term, isPrefix: false }]);
    return { ...clause, alternatives: [...clause.alternatives, ...typoAlternatives] };
  });
}
