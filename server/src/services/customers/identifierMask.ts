import { escapeRegExp, uniq } from 'es-toolkit';
import { parsePhoneNumberFromString } from 'libphonenumber-js';

const MASK = '[removed]';
/** Words of a name that are too common in ordinary text to be masked alone. */
const NAME_PARTICLES = new Set([
  'and',
  'da',
  'de',
  'del',
  'du',
  'el',
  'la',
  'las',
  'le',
  'los',
  'of',
  'the',
  'van',
]);
const TITLE_OR_INITIAL_PATTERN = /^(?:mr|mrs|ms|miss|dr|sr|sra|mme|jr|ii|iii|\p{sc=Latin})\.?$/iu;
/** A letter, then five digits or more, unlike a price, a mileage, a year or a fault code such as P0420. */
const DISTINCT_ORDER_NUMBER_PATTERN = /^\p{L}(?:\D*\d){5}/u;
const ORDER_LABEL = String.raw`(?<![\p{L}\p{M}])(?:ro|repair order)(?: number)?[\s#:-]{0,3}`;

export type TextMask = (text: string) => string;

export interface CustomerIdentifiers {
  name: string | null;
  phones: string[];
  emails: string[];
  vins: string[];
  roNumbers: string[];
}

/** Returns regular expression sources for `identifiers`. Each precedes those that could match a part of it. */
export function buildIdentifierPatterns(identifiers: CustomerIdentifiers): string[] {
  return [
    ...identifiers.emails.map(buildWordPattern),
    ...identifiers.vins.flatMap(buildVinPatterns),
    ...identifiers.phones.map(buildPhonePattern),
    ...buildOrderNumberPatterns(identifiers.roNumbers),
    ...buildNamePatterns(identifiers.name ?? ''),
  ];
}

/** Returns a function that replaces each match of `patterns`, in any case or accents, that `shouldMask` accepts. */
export function createMask(
  patterns: string[],
  shouldMask: (match: string) => boolean = () => true,
): TextMask {
  if (patterns.length === 0) return (text) => text;
  const expression = new RegExp(patterns.join('|'), 'giu');
  const maskMatch = (match: string): string => (shouldMask(match) ? MASK : match);
  return (text) => text.normalize('NFD').replace(expression, maskMatch).normalize('NFC');
}

/** Matches `name` as a whole, and each of its words. */
export function buildNamePatterns(name: string): string[] {
  const words = name.match(/[\p{L}\p{M}]{2,}/gu) ?? [];
  if (words.length === 0) return [];
  return [name, ...words.filter((word) => !NAME_PARTICLES.has(word.toLowerCase()))].map(buildWordPattern);
}

/** Lists the words of `name` that are not titles, initials or particles. "Mary-Jo" is one word. */
export function listSignificantNameWords(name: string): string[] {
  return splitName(name).filter(
    (word) =>
      /\p{L}/u.test(word) && !TITLE_OR_INITIAL_PATTERN.test(word) && !NAME_PARTICLES.has(word.toLowerCase()),
  );
}

/** True for "Will Call" and "Lucía de la Peña". False for "will call", "Will call" and "WILL CALL". */
export function isCapitalizedAsName(text: string): boolean {
  return listSignificantNameWords(text).every((word) => /\p{Lu}.*\p{Ll}/u.test(word));
}

/** Matches `name` only as a whole, with or without its titles and initials. */
export function buildFullNamePattern(name: string): string {
  const words = splitName(name);
  const requiredWords = words.filter((word) => !TITLE_OR_INITIAL_PATTERN.test(word));
  return uniq([words, requiredWords].map((form) => form.map(buildWordPattern).join('\\s+'))).join('|');
}

function splitName(name: string): string[] {
  return name.trim().split(/\s+/);
}

/** Only Latin letters and digits continue a word, since some scripts put no spaces around a name. */
function buildWordPattern(word: string): string {
  const baseCharacters = [...word.toLowerCase().normalize('NFD').replace(/\p{M}/gu, '')];
  const body = baseCharacters
    .map((character) => `${escapeRegExp(character).replace(/['’]/, "['’]")}\\p{M}*`)
    .join('');
  return `(?<![\\p{sc=Latin}\\d]\\p{M}*)${body}(?![\\p{sc=Latin}\\p{M}\\d])`;
}

/** Staff quote a VIN whole, or by its last eight or six characters. */
function buildVinPatterns(vin: string): string[] {
  return [buildFullVinPattern(vin), buildWordPattern(vin.slice(-8)), buildWordPattern(vin.slice(-6))];
}

export function buildFullVinPattern(vin: string): string {
  return [...vin].join('[\\s-]?');
}

/** The numbers share one pattern, because a fleet has thousands and each word boundary is slow to compile. */
function buildOrderNumberPatterns(roNumbers: string[]): string[] {
  if (roNumbers.length === 0) return [];
  const alternatives = roNumbers.map(escapeRegExp).join('|');
  return [`(?:(?<![\\p{sc=Latin}\\d])|(?<=${ORDER_LABEL}))(?:${alternatives})(?![\\p{sc=Latin}\\d])`];
}

/** Matches `roNumber` only where it cannot be another number: by its form, or after a label such as "RO". */
export function buildOrderReferencePattern(roNumber: string): string {
  const start = DISTINCT_ORDER_NUMBER_PATTERN.test(roNumber)
    ? '(?<![\\p{sc=Latin}\\d])'
    : `(?<=${ORDER_LABEL})`;
  // "10442-2" is another order.
  return `${start}${escapeRegExp(roNumber)}(?![\\p{sc=Latin}\\d]|[.,-]\\d)`;
}

/** Matches the number with any punctuation, and with or without its country code and area code. */
function buildPhonePattern(phone: string): string {
  const separator = '[\\s().,-]{0,3}';
  const nationalNumber = parsePhoneNumberFromString(phone)?.nationalNumber ?? phone.slice(1);
  const countryCode = phone.slice(1, -nationalNumber.length);
  const areaCode = [...nationalNumber.slice(0, -7)].join(separator);
  const localNumber = [...nationalNumber.slice(-7)].join(separator);
  const prefix = `(?:\\+?${countryCode}${separator})?\\(?0?${areaCode}${separator}`;
  return `(?<!\\d)(?:${prefix})?${localNumber}(?!\\d)`;
}
