/*
 * A name is indexed once per letter, with that letter replaced by a wildcard: "kim" as "?im", "k?m" and
 * "ki?". A query word within one edit of the name produces one of those terms, in any alphabet.
 */

const NAME_WORD_PATTERN = /^\p{L}{3,20}$/u;
const WILDCARD = '?';
const DELIMITER = '_';

/** The delimiters never occur in a word, so these terms match neither a word nor a longer name. */
function formatTerm(letters: string[]): string {
  return DELIMITER + letters.join('') + DELIMITER;
}

/** The term that is indexed only for a name that is spelled as `word`. */
export function getExactNameTerm(word: string): string {
  return formatTerm([word]);
}

export function getIndexedTypoTerms(nameWord: string): string[] {
  if (!NAME_WORD_PATTERN.test(nameWord)) return [];
  const letters = Array.from(nameWord);
  return [letters, ...letters.map((_, index) => letters.with(index, WILDCARD))].map(formatTerm);
}

/** Returns the terms of the names that differ from `queryWord` by one wrong, missing, extra or swapped letter. */
export function getQueryTypoTerms(queryWord: string): string[] {
  if (!NAME_WORD_PATTERN.test(queryWord)) return [];
  const letters = Array.from(queryWord);
  const corrections = letters.flatMap((letter, index) => {
    const substitution = letters.with(index, WILDCARD);
    const insertion = letters.toSpliced(index, 0, WILDCARD);
    const deletion = letters.toSpliced(index, 1);
    const transposition = deletion.toSpliced(index + 1, 0, letter);
    return [substitution, insertion, deletion, transposition];
  });
  return corrections.map(formatTerm);
}
