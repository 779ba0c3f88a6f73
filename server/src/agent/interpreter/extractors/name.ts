import { applyRewrites, splitWords, TextScanner } from '../patterns.ts';
import type { Phrasebook } from '../phrasebook.ts';
import type { Command, InterpreterContext } from '../types.ts';
import {
  capitalizeWords,
  hasOnlyPhrases,
  normalizeName,
  restoreSpelling,
  type Utterance,
} from '../utterance.ts';
import { findPhoneNumber } from './phone.ts';
import { applySpelling, isSimilarName } from './spelling.ts';
import { isVehicleName } from './vehicle.ts';

const MAX_NAME_WORD_COUNT = 6;
const CAPITALIZED_WORDS = /\p{Lu}\p{Ll}+( \p{Lu}\.)?( \p{Lu}\p{Ll}\p{L}*)+/gu;
/** The first word of "Bob, Bob Jansen" or "Bond, James Bond". */
const REPEATED_NAME = /(?<![^ ])(\p{L}{3,}) (?:, )?(?=(?:\p{L}+ )?\1(?![^ ]))/u;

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
  const { answers, dates, intents, times, topics } = phrasebook;
  const patterns = [
    answers.no,
    answers.hedge,
    answers.approval,
    dates.weekday,
    ...dates.relativeDays.map(([pattern]) => pattern),
    ...[times.periods, topics.services, intents.patterns].flatMap((group) => Object.values<RegExp>(group)),
    topics.symptom,
  ];
  return hasOnlyPhrases(words.join(' '), patterns, phrasebook);
}

/** Finds full names that have no introduction. They are trusted only beside a phone number: "Jim Jones, 312...". */
function findContactNames({ original, numericText, phrasebook }: Utterance): string[][] {
  if (!findPhoneNumber(numericText, false)) return [];
  return (original.match(CAPITALIZED_WORDS) ?? [])
    .map((name) => splitWords(normalizeName(name)))
    .filter((words) => words.every((word) => isNameWord(word, phrasebook)));
}

/** A name that nobody asked for must be capitalized, and must not be a vehicle or a month: "it's for March". */
function isVolunteeredName(words: string[], { original, phrasebook }: Utterance): boolean {
  const name = words.join(' ');
  return (
    /^\p{Lu}\p{Ll}/u.test(restoreSpelling(words, original) ?? '') &&
    !isVehicleName(name) &&
    !phrasebook.dates.months.includes(name)
  );
}

function findNameWords(utterance: Utterance, isNameExpected: boolean): string[] {
  const { phrasebook } = utterance;
  const { nameRewrites, nameIntroduction, weakNameIntroduction, nameAnswerPrefix } = phrasebook.identity;
  const spokenText = applyRewrites(utterance.text, nameRewrites).replace(REPEATED_NAME, '');
  const text = applySpelling(spokenText, phrasebook.vocabulary.stopWords);
  const bareName = isNameExpected ? findBareName(text, phrasebook) : undefined;

  // First and last names may be given separately: "Billie, last name Smith".
  const introducedNames = findIntroducedNames(text, nameIntroduction, phrasebook);
  if (introducedNames.flat().length === 1 && bareName?.length === 1 && text.startsWith(bareName.join()))
    introducedNames.unshift(bareName);
  if (introducedNames.length > 0)
    return [...new Set(introducedNames.map((words) => words.join(' ')))].flatMap(splitWords);

  const weakNames = findIntroducedNames(text, weakNameIntroduction, phrasebook);
  const volunteeredNames = [...weakNames, ...findContactNames(utterance)].filter((words) =>
    isVolunteeredName(words, utterance),
  );
  const candidates = isNameExpected
    ? [
        ...weakNames,
        ...findIntroducedNames(text, nameAnswerPrefix, phrasebook),
        findCapitalizedName({ ...utterance, text }),
        bareName,
        ...volunteeredNames,
      ]
    : [
        ...volunteeredNames,
        ...findIntroducedNames(text, phrasebook.identity.greetingNameIntroduction, phrasebook),
      ];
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
