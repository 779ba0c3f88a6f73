import { deburr } from 'es-toolkit';

/** A search term and the text that it was derived from. */
export interface Token {
  term: string;
  source: string;
  /** The offset of `source` in the tokenized text. */
  start: number;
}

/** Far below the 2,046 bytes that PostgreSQL allows per lexeme. Queries are truncated equally. */
const MAX_TERM_LENGTH = 40;
const MIN_SUFFIX_LENGTH = 4;

const UNSPACED_SCRIPTS = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]`;
const WORD = String.raw`[[\p{L}\p{N}]--${UNSPACED_SCRIPTS}][[\p{L}\p{N}\p{M}]--${UNSPACED_SCRIPTS}]*`;

export const WORD_PATTERN = new RegExp(WORD, 'gv');
const WORD_JOINER_PATTERN = /[\p{P}+]/u;
/** One word, or several joined by punctuation: "O'Brien", "CR-V", an email address. */
export const COMPOUND_PATTERN = new RegExp(
  String.raw`${WORD}(?:${WORD_JOINER_PATTERN.source}${WORD})*`,
  'gv',
);
export const SYMBOL_PATTERN = /[\p{S}%&#*]/gu;
export const UNSPACED_RUN_PATTERN = new RegExp(`${UNSPACED_SCRIPTS}+`, 'gv');
const BIGRAM_PATTERN = new RegExp(`${UNSPACED_SCRIPTS}(?=(${UNSPACED_SCRIPTS})?)`, 'gv');
const PHONE_NUMBER_PATTERN = /\d(?:[ ().-]{0,2}\d){6,14}/g;
/** A short compound with at least four digits, such as a VIN or a repair order number. */
const IDENTIFIER_PATTERN = /^(?=.{5,20}$)(?:\D*\d){4}/;

/** Lowercases `text` and removes everything but its base letters and digits. */
export function normalizeText(text: string): string {
  if (/^[ -~]*$/.test(text)) return text.toLowerCase().replace(/[^a-z0-9]/g, '');
  return deburr(text.normalize('NFKD'))
    .toLowerCase()
    .replaceAll('ς', 'σ')
    .replace(/[^\p{L}\p{N}\p{M}]|(?=\p{M})\p{Diacritic}/gu, '');
}

function createToken(source: string, start: number): Token {
  const term = normalizeText(source);
  if (term.length <= MAX_TERM_LENGTH) return { term, source, start };
  return { term: Array.from(term).slice(0, MAX_TERM_LENGTH).join(''), source, start };
}

/** `pattern` needs the `g` flag and must not match empty text. `matchAll` is slower, as it copies `pattern`. */
function findMatches(text: string, pattern: RegExp): RegExpExecArray[] {
  const matches = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) matches.push(match);
  return matches;
}

export function findTokens(text: string, pattern: RegExp): Token[] {
  const tokens = findMatches(text, pattern).map((match) => createToken(match[0], match.index));
  return tokens.filter(({ term }) => term !== '');
}

/** Scripts without spaces have no word boundaries, so they are indexed as overlapping character pairs. */
export function findBigrams(text: string): Token[] {
  const tokens = findMatches(text, BIGRAM_PATTERN).map(({ 0: character, 1: nextCharacter = '', index }) =>
    createToken(character + nextCharacter, index),
  );
  return tokens.filter(({ term }) => term !== '');
}

/** Lists the terms of the single words of `text`, without compounds, suffixes and character pairs. */
export function listWordTerms(text: string): string[] {
  return findTokens(text, WORD_PATTERN).map(({ term }) => term);
}

/** Queries match term prefixes, so indexing the suffixes makes any part of an identifier searchable. */
function getSuffixes({ source, start }: Token): Token[] {
  const tokens = findMatches(source, /[\p{L}\p{N}]/gu).map(({ index }) =>
    createToken(source.slice(index), start + index),
  );
  return tokens.filter(({ term }) => term.length >= MIN_SUFFIX_LENGTH);
}

/** Returns no token for a compound of one word, which is a token itself. */
function splitCompound({ source, start }: Token): Token[] {
  if (!WORD_JOINER_PATTERN.test(source)) return [];
  return findTokens(source, WORD_PATTERN).map((word) => ({ ...word, start: start + word.start }));
}

/** Returns every token under which `text` can be found. No term contains a quote or a backslash. */
export function tokenizeText(text: string): Token[] {
  const compounds = findTokens(text, COMPOUND_PATTERN);
  const identifiers = compounds.filter(({ term }) => IDENTIFIER_PATTERN.test(term));
  const symbols = findMatches(text, SYMBOL_PATTERN).map(({ 0: symbol, index }) => ({
    term: symbol,
    source: symbol,
    start: index,
  }));

  return [
    ...compounds,
    ...compounds.flatMap(splitCompound),
    ...findBigrams(text),
    ...[...identifiers, ...findTokens(text, PHONE_NUMBER_PATTERN)].flatMap(getSuffixes),
    ...symbols,
  ];
}
