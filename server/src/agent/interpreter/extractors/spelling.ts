import { distance } from 'fastest-levenshtein';
import { splitWords } from '../patterns.ts';

const SPELLED_WORD = /(?<![^ ])(\p{L}(?: \p{L}){2,}|\p{L}(?: , \p{L}){2,})(?![^ ])/u;

/** Tests whether a recognizer could have written one name for the other, allowing `errorRate` edits per letter. */
export function isSimilarName(name: string, otherName: string, errorRate: number): boolean {
  return distance(name, otherName) <= Math.max(name.length, otherName.length) * errorRate;
}

/** Adds `spelledWord` to `words`, or corrects the one or two most recent words if it spells them. */
function mergeSpelledWord(words: string[], spelledWord: string, stopWords: Set<string>): string[] {
  const candidates = words.filter((word) => word !== ',' && !stopWords.has(word)).slice(-2);
  const [firstWord = '', lastWord] = candidates;
  const truncateAfter = (word: string): string[] => words.slice(0, words.lastIndexOf(word) + 1);

  if (
    lastWord &&
    spelledWord.startsWith(firstWord) &&
    isSimilarName(spelledWord.slice(firstWord.length), lastWord, 0.5)
  ) {
    return truncateAfter(lastWord).with(-1, spelledWord.slice(firstWord.length));
  }
  const spokenWord = candidates.findLast((word) => isSimilarName(word, spelledWord, 0.5));
  if (spokenWord)
    return truncateAfter(lastWord ?? firstWord).with(words.lastIndexOf(spokenWord), spelledWord);
  return [...(words.at(-1) === ',' ? words.slice(0, -1) : words), spelledWord];
}

/** Joins letters into words. Spelling overrides speech: "jon smith s m y t h" becomes "jon smyth". */
export function applySpelling(text: string, stopWords: Set<string>): string {
  // Splitting on a capturing pattern puts the spelled words at the odd indexes.
  return text
    .split(SPELLED_WORD)
    .reduce<string[]>(
      (words, part, index) =>
        index % 2 === 0
          ? [...words, ...splitWords(part)]
          : mergeSpelledWord(words, part.replace(/[ ,]/g, ''), stopWords),
      [],
    )
    .join(' ');
}
