import type { SearchMatch, TextRange } from '../api/generated';
import { normalizeText } from '../utils/normalizeText';
import type { SearchableText } from './searchableTexts';

const PHONE_QUERY_PATTERN = /^[\d\s().+-]+$/;
const NON_WORD_CHARACTER = /[^\p{L}\p{N}\p{M}]/gu;
const WORD_START = '(?<![a-z])';
/** Keeps the highlight within the part of the excerpt that an inbox row shows. */
const MAX_LEADING_LENGTH = 24;

/** Allows `separator` between the characters. A word with a digit also matches inside a VIN or a number. */
function buildWordPattern(word: string, separator: string): RegExp {
  const anchor = /\d/.test(word) ? '' : WORD_START;
  return new RegExp(anchor + Array.from(word).join(separator), 'u');
}

/** Returns one pattern per word of `query`. */
export function buildQueryPatterns(query: string): RegExp[] {
  const isPhoneNumber = PHONE_QUERY_PATTERN.test(query);
  const words = isPhoneNumber
    ? [query.replace(/^(\+1|1(?=\D|\d{10}))/, '')]
    : normalizeText(query).split(/\s+/);
  return words
    .map((word) => word.replace(NON_WORD_CHARACTER, ''))
    .filter((word) => word !== '')
    .map((word) => buildWordPattern(word, isPhoneNumber ? '[ ().-]*' : '\\p{P}?'));
}

/** Drops the words of `text` that are far ahead of `range`. */
function createExcerpt(text: string, range: TextRange): Pick<SearchMatch, 'excerpt' | 'highlights'> {
  const leadingText = text.slice(0, range.start);
  const prefix =
    leadingText.length > MAX_LEADING_LENGTH
      ? leadingText.slice(-MAX_LEADING_LENGTH).replace(/^\S* ?/, '…')
      : leadingText;
  return {
    excerpt: prefix + text.slice(range.start),
    highlights: [{ start: prefix.length, end: prefix.length + range.end - range.start }],
  };
}

function findFirstMatch(texts: SearchableText[], pattern: RegExp): SearchMatch | null {
  for (const { field, text, messageId } of texts) {
    const singleLineText = text.replace(/\s+/g, ' ');
    const match = pattern.exec(normalizeText(singleLineText));
    if (!match) continue;
    const range = { start: match.index, end: match.index + match[0].length };
    return { field, messageId, detail: null, ...createExcerpt(singleLineText.normalize('NFC'), range) };
  }
  return null;
}

/** Every pattern must match one of `texts`; the match of the last one is returned. */
export function findLocalMatch(texts: SearchableText[], patterns: RegExp[]): SearchMatch | null {
  const matches = patterns.map((pattern) => findFirstMatch(texts, pattern));
  return matches.includes(null) ? null : (matches.at(-1) ?? null);
}
