import { mapValues } from 'es-toolkit';
import { expect, it } from 'vitest';
import { BUILT_IN_LANGUAGES } from '../../src/agent/interpreter/phrasebooks.ts';
import { BUILT_IN_LOCALES, getLocale } from '../../src/agent/prompts/locales.ts';
import { formatPromptValues } from '../../src/agent/prompts/promptValues.ts';

function listPlaceholders(language) {
  const { prompts, summaries } = getLocale(language);
  return [prompts, summaries].map((templates) =>
    mapValues(templates, (template) => template.match(/\{\w+\}/g)?.sort()),
  );
}

it('has prompts for every language that the interpreter understands', () => {
  expect([...BUILT_IN_LOCALES.keys()]).toEqual(BUILT_IN_LANGUAGES);
});

it.each(BUILT_IN_LANGUAGES)('uses the English placeholders in %s', (language) => {
  expect(listPlaceholders(language)).toEqual(listPlaceholders('en'));
});

it.each([
  ['en', 'tomorrow at 8:30 AM, at noon, or on Monday, February 1 at 1 PM'],
  [
    'es',
    'mañana a las 8:30 de la mañana, a las 12 del mediodía o el lunes primero de febrero a la 1 de la tarde',
  ],
  ['fr', 'demain à 8 heures 30, à midi ou le lundi premier février à 13 heures'],
])('says slots naturally in %s', (language, expectedText) => {
  const slots = ['2027-01-09T08:30', '2027-01-09T12:00', '2027-02-01T13:00'];

  expect(formatPromptValues({ slots }, language, '2027-01-08').slots).toBe(expectedText);
});
