import { splitWords } from './patterns.ts';

export type NumberEntry = [phrase: string, value: number];

/** The longest entry is a year such as "mille neuf cent quatre vingt dix neuf". */
const MAX_PHRASE_WORD_COUNT = 7;

/** Numbers the space-separated `words` from `firstValue` in increments of `step`. */
export function listNumbers(words: string, firstValue: number, step = 1): NumberEntry[] {
  return splitWords(words).map((word, index) => [word, firstValue + index * step]);
}

/** Returns `bases`, and every sum of a base and an addend, spoken with or without `conjunction`. */
export function combineNumbers(
  bases: NumberEntry[],
  addends: NumberEntry[],
  conjunction?: string,
): NumberEntry[] {
  const separators = conjunction ? [' ', ` ${conjunction} `] : [' '];
  const sums = bases.flatMap(([basePhrase, base]) =>
    addends.flatMap(([addendPhrase, addend]) =>
      separators.map((separator): NumberEntry => [basePhrase + separator + addendPhrase, base + addend]),
    ),
  );
  return [...bases, ...sums];
}

/** Maps each phrase to its token: "12" for a cardinal and "#12" for an ordinal. */
export function createNumberTable(cardinals: NumberEntry[], ordinals: NumberEntry[]): Map<string, string> {
  return new Map([
    ...cardinals.map(([phrase, value]) => [phrase, `${value}`] as const),
    ...ordinals.map(([phrase, value]) => [phrase, `#${value}`] as const),
  ]);
}

/** Replaces number phrases with tokens, longest phrase first: "nine forty five" becomes "9 45". */
export function replaceNumberWords(text: string, numberTable: Map<string, string>): string {
  const words = splitWords(text);
  for (let index = 0; index < words.length; index++) {
    for (let wordCount = MAX_PHRASE_WORD_COUNT; wordCount > 0; wordCount--) {
      const token = numberTable.get(words.slice(index, index + wordCount).join(' '));
      if (token) {
        words.splice(index, wordCount, token);
        break;
      }
    }
  }
  return words.join(' ');
}
