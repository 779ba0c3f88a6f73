import { expect, it } from 'vitest';
import { splitIntoPassages } from '../../../src/services/search/splitIntoPassages.ts';

const LONG_TEXTS = [
  ['words', 'brake pads '.repeat(1000)],
  ['digit groups', '312 555 '.repeat(1000)],
  ['no spaces', '換油'.repeat(5000)],
];

it.each(LONG_TEXTS)('loses nothing of a text with %s', (_description, text) => {
  expect(splitIntoPassages(text).join('')).toBe(text);
});

it.each(LONG_TEXTS)('keeps the passages of a text with %s within 2,000 characters', (_description, text) => {
  const lengths = splitIntoPassages(text).map((passage) => passage.trimEnd().length);

  expect(Math.max(...lengths)).toBeLessThanOrEqual(2000);
});

it.each(['(312) 555 0117', 'marcus.bell@example.com'])('does not cut through %s', (identifier) => {
  const text = `${'word '.repeat(398)}${identifier} is mine`;

  expect(splitIntoPassages(text).at(-1)).toBe(`${identifier} is mine`);
});
