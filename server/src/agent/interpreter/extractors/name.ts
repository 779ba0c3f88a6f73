import { applyRewrites, splitWords, TextScanner } from '../patterns.ts';
import type { Phrasebook } from '../phrasebook.ts';
import type { Command, InterpreterContext } from '../types.ts';
import {
  capitalizeWords,
  getContentWords,
  normalizeName,
  restoreSpelling,
  type Utterance,
} from '../utterance.ts';
import { applySpelling, isSimilarName } from './spelling.ts';

const MAX_NAME_WORD_COUNT = 6;

/** Parts of surnames. Callers keep their names in every language, so these belong to no phrasebook. */
const NAME_PARTICLES = new Set(
  splitWords('d da de del della den der di dos du el l la las le los o van von'),
);

function isNameWord(word: string | undefined, { vocabulary, identity }: Phrasebook): boolean {
  if (word === undefined || !/^\p{L}/u.test(word)) return false;
  return (
    identity.ambiguousNames.has(word) || !(vocabulary.stopWords.has(word) || vocabulary.numberTable.has(word))
  );
}

/** Returns the name that `words` start with. */
function takeNameWords(words: string[], phrasebook: Phrasebook): string[] {
  const end = words.findIndex((word) => !isNameWord(word, phrasebook) && !NAME_PARTICLES.has(word));
  const candidates = end === -1 ? words : words.slice(0, end);
  const nameWords = candidates.slice(0, candidates.findLastIndex((word) => isNameWord(word, phrasebook)) + 1);
  return nameWords.length <= MAX_NAME_WORD_COUNT ? nameWords : [];
}

function findIntroducedNames(text: string, introduction: RegExp, phrasebook: Phrasebook): string[][] {
  return new TextScanner(text)
    .consume(introduction)
    .map(({ end }) => takeNameWords(splitWords(text.slice(end).replace(/^ ,/, '')), phrasebook))
    .filter((words) => words.length > 0);
}

/** Finds a name that starts a clause, after any "yes", "sure" or "hello". */
function findBareName(text: string, phrasebook: Phrasebook): string[] | undefined {
  const scanner = new TextScanner(text);
  scanner.consume(phrasebook.intents.patterns.greeting, phrasebook.answers.yes);
  return scanner.remainder
    .split(/[,_]+/)
    .map((clause) => takeNameWords(splitWords(clause), phrasebook))
    .find((words) => words.length > 0);
}

/** Accepts a stop word in a two-word answer that is capitalized as a name: "An Nguyen", "Thanh Do". */
function findCapitalizedName({ text, original, phrasebook }: Utterance): string[] | undefined {
  const words = splitWords(text);
  const { answers, intents } = phrasebook;
  const hasInterjection = [answers.yes, answers.no, intents.patterns.greeting].some((pattern) =>
    pattern.test(text),
  );
  const isCapitalized = /^\p{Lu}\p{Ll}+ \p{Lu}\p{Ll}+\.?$/u.test(original);
  return isCapitalized && !hasInterjection && words.some((word) => isNameWord(word, phrasebook))
    ? words
    : undefined;
}

/** Tests whether `words` are wholly an answer to something else, such as "tomorrow" or "oil change". */
function isOtherAnswer(words: string[], phrasebook: Phrasebook): boolean {
  const { answers, dates, times, topics } = phrasebook;
  const scanner = new TextScanner(words.join(' '));
  const matches = scanner.consume(
    answers.no,
    answers.hedge,
    answers.approval,
    dates.weekday,
    ...dates.relativeDays.map(([pattern]) => pattern),
    ...Object.values(times.periods),
    ...Object.values(topics.services),
    topics.symptom,
  );
  return matches.length > 0 && getContentWords(scanner.remainder, phrasebook).length === 0;
}

function findNameWords(utterance: Utterance, isNameExpected: boolean): string[] {
  const { text, original, phrasebook } = utterance;
  const { nameRewrites, nameIntroduction, weakNameIntroduction } = phrasebook.identity;
  const nameText = applySpelling(applyRewrites(text, nameRewrites), phrasebook.vocabulary.stopWords);

  // First and last names may be introduced separately.
  const introducedWords = findIntroducedNames(nameText, nameIntroduction, phrasebook).flat();
  if (introducedWords.length > 0) return [...new Set(introducedWords)];

  const weakNames = findIntroducedNames(nameText, weakNameIntroduction, phrasebook);
  const candidates = isNameExpected
    ? [
        ...weakNames,
        ...findIntroducedNames(nameText, phrasebook.identity.nameAnswerPrefix, phrasebook),
        findCapitalizedName({ ...utterance, text: nameText }),
        findBareName(nameText, phrasebook),
      ]
    : weakNames.filter((words) => /^\p{Lu}\p{Ll}/u.test(restoreSpelling(words, original) ?? ''));
  return candidates.find((words) => words && !isOtherAnswer(words, phrasebook)) ?? [];
}

function formatName(words: string[], original: string): string {
  const name =
    restoreSpelling(words, original) ??
    words.map((word) => restoreSpelling([word], original) ?? word).join(' ');
  return splitWords(name)
    .map((word, index) => {
      const isMixedCase = word !== word.toLowerCase() && word !== word.toUpperCase();
      return isMixedCase || (index > 0 && NAME_PARTICLES.has(word))
        ? word
        : capitalizeWords(word.toLowerCase());
    })
    .join(' ');
}

/** Returns the only customer whose name contains every spoken word. A shared surname settles nothing. */
function findCustomerId(words: string[], customers: InterpreterContext['customers']): string | null {
  for (const errorRate of [0, 0.2]) {
    const [customer, ...otherCustomers] = customers.filter(({ name }) => {
      const customerWords = splitWords(normalizeName(name));
      return words.every((word) =>
        customerWords.some((customerWord) => isSimilarName(word, customerWord, errorRate)),
      );
    });
    if (customer) return otherCustomers.length === 0 ? customer.id : null;
  }
  return null;
}

/** Selects the one of `customers` whom `name` identifies, or else passes the name on. */
export function createNameCommand(name: string, customers: InterpreterContext['customers']): Command {
  const customerId = findCustomerId(splitWords(normalizeName(name)), customers);
  return customerId ? { type: 'selectCustomer', customerId } : { type: 'setName', name };
}

/** Finds the caller's name. Without `isNameExpected`, it needs an introduction such as "my name is". */
export function findName(utterance: Utterance, isNameExpected: boolean): string | null {
  const words = findNameWords(utterance, isNameExpected);
  return words.join('').length >= 2 ? formatName(words, utterance.original) : null;
}
