import type { Conversation, SearchField, SearchMatch, TextRange } from '../api/generated';
import { normalizeText } from '../utils/normalizeText';
import { formatPhoneNumber } from '../utils/phoneNumbers';

const PHONE_QUERY_PATTERN = /^[\d\s().+-]+$/;
const NON_WORD_CHARACTER = /[^\p{L}\p{N}\p{M}]/gu;

/** Returns one pattern per word of `query`. Each allows punctuation between its characters. */
export function buildQueryPatterns(query: string): RegExp[] {
  const isPhoneNumber = PHONE_QUERY_PATTERN.test(query);
  const words = isPhoneNumber
    ? [query.replace(/^(\+1|1(?=\D|\d{10}))/, '')]
    : normalizeText(query).split(/\s+/);
  const separator = isPhoneNumber ? '[ ().-]*' : '\\p{P}?';
  return words
    .map((word) => Array.from(word.replace(NON_WORD_CHARACTER, '')))
    .filter((characters) => characters.length > 0)
    .map((characters) => new RegExp(characters.join(separator), 'u'));
}

function getFieldTexts({
  customer,
  phone,
  email,
  subject,
  lastMessage,
}: Conversation): [SearchField, string][] {
  const { vehicle } = customer;
  return [
    ['name', customer.name ?? ''],
    ['phone', formatPhoneNumber(phone ?? customer.phone ?? '')],
    ['email', email ?? ''],
    ['repairOrder', customer.openRepairOrder?.roNumber ?? ''],
    ['vehicle', [vehicle?.year, vehicle?.make, vehicle?.model].join(' ').trim()],
    ['subject', subject ?? ''],
    ['message', lastMessage?.snippet.replace(/\s+/g, ' ') ?? ''],
  ];
}

function findRange(text: string, pattern: RegExp): TextRange | null {
  const match = pattern.exec(normalizeText(text));
  return match && { start: match.index, end: match.index + match[0].length };
}

function findFieldMatch(conversation: Conversation, pattern: RegExp): SearchMatch | null {
  for (const [field, text] of getFieldTexts(conversation)) {
    const range = findRange(text, pattern);
    if (range)
      return { field, excerpt: text.normalize('NFC'), highlights: [range], detail: null, messageId: null };
  }
  return null;
}

/** Searches what the device knows of a conversation. Every pattern must match; the last is highlighted. */
export function findLocalMatch(conversation: Conversation, patterns: RegExp[]): SearchMatch | null {
  const matches = patterns.map((pattern) => findFieldMatch(conversation, pattern));
  return matches.includes(null) ? null : (matches.at(-1) ?? null);
}
