/**
 * Helpers for the regular expressions in the phrasebooks. Patterns run on normalized text: lowercase words without
 * accents, separated by single spaces, with a "," token wherever the utterance had punctuation. In a pattern,
 * " ... " matches up to four words within one clause.
 */

export type Rewrite = [pattern: RegExp, replacement: string];

export interface Span {
  start: number;
  end: number;
}

export interface PatternMatch extends Span {
  text: string;
  groups: Record<string, string | undefined>;
}

/** Bounds the work for a recognizer that loops on one phrase. */
const MAX_MATCHES_PER_PATTERN = 10;

export const HOUR = '(?<hour>[01]?[0-9]|2[0-3])';
export const MINUTE = '(?<minute>[0-5][0-9])';
export const DAY = '(?<day>0?[1-9]|[12][0-9]|3[01])';
export const MONTH_NUMBER = '(?<month>0?[1-9]|1[0-2])';

function joinAlternatives(alternatives: string[]): string {
  const source = alternatives.join('|').replaceAll(' ... ', '(?: [^ ,]+){0,4}? ');
  return `(?<![^ ])(?:${source})(?![^ ])`;
}

/** Matches any alternative as whole words. */
export function matchAny(...alternatives: string[]): RegExp {
  return new RegExp(joinAlternatives(alternatives));
}

/** Matches any alternative at the start of the text. */
export function matchStart(...alternatives: string[]): RegExp {
  return new RegExp(`^ ?${joinAlternatives(alternatives)}`);
}

/** Matches any alternative at the end of the text. */
export function matchEnd(...alternatives: string[]): RegExp {
  return new RegExp(`${joinAlternatives(alternatives)} ?$`);
}

/** Compiles `{ pattern: replacement }` pairs, which are applied in order to whole words. */
export function compileRewrites(replacements: Record<string, string>): Rewrite[] {
  return Object.entries(replacements).map(([source, replacement]) => [
    new RegExp(joinAlternatives([source]), 'g'),
    replacement,
  ]);
}

export function applyRewrites(text: string, rewrites: Rewrite[]): string {
  return rewrites.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement).replace(/ {2,}/g, ' ').trim(),
    text,
  );
}

/** Overwrites `span` with underscores, so later patterns skip it and all offsets stay valid. */
export function maskSpan(text: string, { start, end }: Span): string {
  return text.slice(0, start) + '_'.repeat(end - start) + text.slice(end);
}

export function findMatch(text: string, pattern: RegExp): PatternMatch | null {
  const match = pattern.exec(text);
  if (!match) return null;
  return {
    text: match[0],
    start: match.index,
    end: match.index + match[0].length,
    groups: match.groups ?? {},
  };
}

/** Hands out each part of a text once: whatever one pattern consumes is masked for the following ones. */
export class TextScanner {
  constructor(public remainder: string) {}

  consume(...patterns: RegExp[]): PatternMatch[] {
    const matches: PatternMatch[] = [];
    for (const pattern of patterns) {
      for (let count = 0; count < MAX_MATCHES_PER_PATTERN; count++) {
        const match = findMatch(this.remainder, pattern);
        if (!match) break;
        matches.push(match);
        this.remainder = maskSpan(this.remainder, match);
      }
    }
    return matches;
  }
}

export function splitWords(text: string): string[] {
  return text.split(/\s+/).filter((word) => word !== '');
}
