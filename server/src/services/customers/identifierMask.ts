import { escapeRegExp } from 'es-toolkit';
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

export type TextMask = (text: string) => string;

export interface CustomerIdentifiers {
  name: string | null;
  phones: string[];
  emails: string[];
  vins: string[];
  roNumbers: string[];
}

/** Returns one regular expression source per identifier. Each precedes those that could match a part of it. */
export function buildIdentifierPatterns(identifiers: CustomerIdentifiers): string[] {
  return [
    ...identifiers.emails.map(buildWordPattern),
    ...identifiers.vins.flatMap(buildVinPatterns),
    ...identifiers.phones.map(buildPhonePattern),
    ...identifiers.roNumbers.map(buildWordPattern),
    ...buildNamePatterns(identifiers.name ?? ''),
  ];
}

/** Returns a function that replaces every match of `patterns`, whatever its case or accents. */
export function createMask(patterns: string[]): TextMask {
  if (patterns.length === 0) return (text) => text;
  const expression = new RegExp(patterns.join('|'), 'giu');
  return (text) => text.normalize('NFD').replace(expression, MASK).normalize('NFC');
}

/** Matches `name` as a whole, and each of its words. */
export function buildNamePatterns(name: string): string[] {
  const words = name.match(/[\p{L}\p{M}]{2,}/gu) ?? [];
  if (words.length === 0) return [];
  return [name, ...words.filter((word) => !NAME_PARTICLES.has(word.toLowerCase()))].map(buildWordPattern);
}

/** Only Latin letters and digits continue a word, since some scripts put no spaces around a name. */
function buildWordPattern(word: string): string {
  const baseCharacters = [...word.toLowerCase().normalize('NFD').replace(/\p{M}/gu, '')];
  const body = baseCharacters.map((character) => `${escapeRegExp(character)}\\p{M}*`).join('');
  return `(?<![\\p{sc=Latin}\\d]\\p{M}*)${body}(?![\\p{sc=Latin}\\p{M}\\d])`;
}

/** Staff quote a VIN whole, or by its last eight or six characters. */
function buildVinPatterns(vin: string): string[] {
  return [[...vin].join('[\\s-]?'), buildWordPattern(vin.slice(-8)), buildWordPattern(vin.slice(-6))];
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
