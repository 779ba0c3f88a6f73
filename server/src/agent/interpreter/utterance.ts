import { replaceNumberWords } from './numbers.ts';
import { applyRewrites, splitWords, TextScanner } from './patterns.ts';
import type { Phrasebook } from './phrasebook.ts';

/** An utterance as read in one language. */
export interface Utterance {
  phrasebook: Phrasebook;
  original: string;
  /** Normalized as patterns.ts describes, with the phrasebook's rewrites applied. */
  text: string;
  /** `text` with number words as digits. Kept apart because "one" and "une" are also ordinary words. */
  numericText: string;
}

function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');
}

/** Applies the language-neutral part of normalization. Apostrophes inside words are kept. */
function tokenizeText(text: string): string {
  const spacedText = foldText(text)
    .replace(/(?<=\p{L})[’`´"](?=\p{L})/gu, "'")
    .replace(/\b(\d{4})-(\d\d)-(\d\d)\b/g, '$1/$2/$3') // An ISO date stays one token.
    .replace(/(?<=\b\d{1,3}),(?=000\b)/g, '') // 30,000
    .replace(/(?<![\d.])(\d\d?)\.(\d\d)(?!\.?\d)/g, '$1:$2') // 10.30
    .replace(/(?<=\d)(?=\p{L})|(?<=\p{L})(?=\d)/gu, ' ') // 9h30, RAV4
    .replace(/(?<=(?<![\p{L}'])\p{L})\./gu, ' ') // The periods of "p.m." end no clause.
    .replace(/[.,;!?…—]+/g, ' , ')
    .replace(/(?<!\d)[:/]|[:/](?!\d)|(?<!\p{L})'|'(?!\p{L})|[^\p{L}\p{M}\d,:/'+]/gu, ' ');
  return trimCommas(splitWords(spacedText).join(' '));
}

function trimCommas(text: string): string {
  return text.replace(/,( ,)+/g, ',').replace(/^, ?| ,$/g, '');
}

/** Normalizes a proper name, such as a customer or a vehicle model, for comparison with utterance text. */
export function normalizeName(name: string): string {
  return splitWords(tokenizeText(name).replace(/[',+]/g, ' ')).join(' ');
}

export function createUtterance(original: string, phrasebook: Phrasebook): Utterance {
  const { rewrites, numberTable, numericRewrites } = phrasebook.vocabulary;
  const text = trimCommas(applyRewrites(tokenizeText(original), rewrites).replaceAll("'", ' '));
  const numericText = applyRewrites(replaceNumberWords(text, numberTable), numericRewrites);
  return { phrasebook, original, text, numericText };
}

/** Returns `utterance` without the first occurrence of `phrase`, so that later patterns skip it. */
export function maskPhrase(utterance: Utterance, phrase: RegExp | string): Utterance {
  const { text, numericText } = utterance;
  return { ...utterance, text: text.replace(phrase, '_'), numericText: numericText.replace(phrase, '_') };
}

/** Returns the words of `text` that carry meaning: no stop words, punctuation or masked spans. */
export function getContentWords(text: string, phrasebook: Phrasebook): string[] {
  return splitWords(text).filter(
    (word) => /^[\p{L}\d]/u.test(word) && !phrasebook.vocabulary.stopWords.has(word),
  );
}

/** Tests whether the caller stopped in the middle of a sentence. */
export function isUnfinished({ original, phrasebook }: Utterance): boolean {
  return phrasebook.vocabulary.unfinishedEnding.test(tokenizeText(original));
}

/** Tests for a stop word, a number, a weekday or a month. */
export function isKnownWord(word: string, { vocabulary, dates }: Phrasebook): boolean {
  return (
    vocabulary.stopWords.has(word) ||
    vocabulary.numberTable.has(word) ||
    dates.weekdays.includes(word) ||
    dates.months.includes(word)
  );
}

/** Tests whether `text` matches at least one of `patterns` and has no other content. */
export function hasOnlyPhrases(text: string, patterns: RegExp[], phrasebook: Phrasebook): boolean {
  const scanner = new TextScanner(text);
  return (
    scanner.consume(...patterns).length > 0 && getContentWords(scanner.remainder, phrasebook).length === 0
  );
}

/** Finds normalized `words` in the original text and returns them with their case, accents and hyphens. */
export function restoreSpelling(words: string[], original: string): string | null {
  if (!words.every((word) => /^[\p{L}\d]+$/u.test(word))) return null;
  const pattern = new RegExp(`(?<!\\p{L})${words.join("[ '’.-]*")}(?!\\p{L})`, 'u');
  // Folding an NFC string keeps its length, so offsets carry over to the original.
  const match = pattern.exec(foldText(original));
  return match && original.slice(match.index, match.index + match[0].length);
}

export function capitalizeWords(text: string): string {
  return text.replace(/(?<![\p{L}\d])\p{L}/gu, (letter) => letter.toUpperCase());
}
