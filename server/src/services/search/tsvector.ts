import { setImmediate } from 'node:timers/promises';
import { tokenizeSearchableText, type SearchableText } from './searchableText.ts';

/** About 30,000 distinct words. */
const MAX_LITERAL_BYTES = 300_000;
/** How many characters are tokenized before the event loop, which may be carrying calls, gets a turn. */
const YIELD_INTERVAL_LENGTH = 2000;

function formatLexeme(term: string): string {
  return `'${term}' `;
}

/** Returns a tsvector literal of a few short `texts`, such as a customer's contact details. */
export function formatTsvector(texts: SearchableText[]): string {
  const terms = new Set<string>();
  for (const text of texts) {
    for (const { term } of tokenizeSearchableText(text)) terms.add(term);
  }
  return [...terms].map(formatLexeme).join('');
}

/** `formatTsvector` for any number of `texts`. Those after the first MAX_LITERAL_BYTES of terms are dropped. */
export async function formatLargeTsvector(texts: SearchableText[]): Promise<string> {
  const terms = new Set<string>();
  let byteCount = 0;
  let lengthSinceYield = 0;

  for (const searchableText of texts) {
    for (const { term } of tokenizeSearchableText(searchableText)) {
      if (!terms.has(term)) byteCount += Buffer.byteLength(formatLexeme(term));
      terms.add(term);
    }
    if (byteCount > MAX_LITERAL_BYTES) break;

    lengthSinceYield += searchableText.text.length;
    if (lengthSinceYield >= YIELD_INTERVAL_LENGTH) {
      await setImmediate();
      lengthSinceYield = 0;
    }
  }
  return [...terms].map(formatLexeme).join('');
}
