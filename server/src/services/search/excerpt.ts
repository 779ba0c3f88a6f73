import { sortBy } from 'es-toolkit';
import type { SearchMatch, TextRange } from '../../schemas/search.ts';

/** An inbox row shows about 35 characters, and the first highlight must be among them. */
const VISIBLE_LENGTH = 32;
const MAX_LEADING_LENGTH = 20;
const MAX_EXCERPT_LENGTH = 140;
const ELLIPSIS = '…';

function mergeRanges(ranges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const range of sortBy(ranges, ['start'])) {
    const previous = mergedRanges.at(-1);
    if (previous && range.start <= previous.end) previous.end = Math.max(previous.end, range.end);
    else mergedRanges.push({ ...range });
  }
  return mergedRanges;
}

/** Returns the start of a word shortly before `highlight`, or 0 if the highlight is visible from there. */
function findExcerptStart(text: string, highlight: TextRange): number {
  if (highlight.end <= VISIBLE_LENGTH || highlight.start <= MAX_LEADING_LENGTH) return 0;
  const wordStart = text.indexOf(' ', highlight.start - MAX_LEADING_LENGTH) + 1;
  return wordStart > 0 && wordStart <= highlight.start ? wordStart : highlight.start;
}

/** Cuts `text` down to the part around its first range, and moves the ranges to match. */
export function createExcerpt(
  text: string,
  ranges: TextRange[],
): Pick<SearchMatch, 'excerpt' | 'highlights'> {
  const mergedRanges = mergeRanges(ranges);
  const start = mergedRanges[0] ? findExcerptStart(text, mergedRanges[0]) : 0;
  // Drops half a surrogate pair at the cut.
  const body = text.slice(start, start + MAX_EXCERPT_LENGTH).replace(/\p{Surrogate}$/u, '');
  const end = start + body.length;
  const prefix = start > 0 ? ELLIPSIS : '';
  const offset = prefix.length - start;

  return {
    excerpt: prefix + body + (end < text.length ? ELLIPSIS : ''),
    highlights: mergedRanges
      .filter((range) => range.start < end)
      .map((range) => ({ start: range.start + offset, end: Math.min(range.end, end) + offset })),
  };
}
