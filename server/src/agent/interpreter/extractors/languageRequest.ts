import { eld } from 'eld/small';
import { matchAny, splitWords, TextScanner } from '../patterns.ts';
import { BUILT_IN_LANGUAGES } from '../phrasebooks.ts';
import type { InterpreterContext } from '../types.ts';
import { getContentWords, normalizeName, type Utterance } from '../utterance.ts';
import { extractFeatures } from './features.ts';

/** "Sí, español por favor". */
const MAX_UNCUED_WORD_COUNT = 4;

/** Each detectable language by its own name and by its name in every built-in language. */
const LANGUAGES_BY_NAME = new Map(
  Object.values(eld.info().Languages).flatMap((language) =>
    [language, ...BUILT_IN_LANGUAGES].map((displayLanguage) => {
      const name = new Intl.DisplayNames(displayLanguage, { type: 'language' }).of(language) ?? language;
      return [normalizeName(name), language] as const;
    }),
  ),
);
const LANGUAGE_NAME = matchAny(...LANGUAGES_BY_NAME.keys());

/** Finds the language that the caller asks for by name: "español, por favor", "do you speak French?". */
export function findRequestedLanguage(utterance: Utterance, context: InterpreterContext): string | null {
  const { text, phrasebook } = utterance;
  const scanner = new TextScanner(text);
  const names = scanner.consume(LANGUAGE_NAME);
  if (names.length === 0) return null;

  // Without a cue, "Tom French" is a name and "a polish" is a service.
  const isOnlyName =
    splitWords(utterance.original).length <= MAX_UNCUED_WORD_COUNT &&
    getContentWords(scanner.remainder, phrasebook).length === 0 &&
    extractFeatures(utterance).serviceConcepts.length === 0;
  const hasCue = names.some(({ start }) => phrasebook.intents.languageCue.test(text.slice(0, start)));
  if (!hasCue && (!isOnlyName || phrasebook.identity.nameIntroduction.test(text))) return null;

  const requested = names.findLast(
    ({ start }) => !phrasebook.intents.negationPrefix.test(text.slice(0, start)),
  );
  if (requested) return LANGUAGES_BY_NAME.get(requested.text) ?? null;
  // "No hablo inglés" asks for the language that it is spoken in.
  return phrasebook.language === context.language ? null : phrasebook.language;
}
