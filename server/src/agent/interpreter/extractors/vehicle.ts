import {
  findMatch,
  maskSpan,
  matchAny,
  matchEnd,
  matchStart,
  type PatternMatch,
  type Span,
  splitWords,
  TextScanner,
} from '../patterns.ts';
import type { InterpreterContext, VehicleDescription } from '../types.ts';
import {
  capitalizeWords,
  getContentWords,
  normalizeName,
  restoreSpelling,
  type Utterance,
} from '../utterance.ts';
import { AMBIGUOUS_NAMES, MAKE_ALIASES, MODELS_BY_MAKE } from './vehicleCatalog.ts';

interface VehicleMention {
  vehicle: VehicleDescription;
  /** The numeric text without the vehicle, so that "CX-5" or "twenty ten" is not read as a time. */
  remainder: string;
}

/** Ignores spacing, so "CR-V", "CRV" and "C R V" are equal. */
export function getVehicleKey(name: string): string {
  return normalizeName(name).replaceAll(' ', '');
}

export function matchVehicleNames(names: string[]): RegExp {
  const keys = names.map(getVehicleKey).sort((a, b) => b.length - a.length);
  return matchAny(...keys.map((key) => [...key].join(' ?')));
}

const MAKES = new Map([
  ...Object.keys(MODELS_BY_MAKE).map((make) => [getVehicleKey(make), make] as const),
  ...Object.entries(MAKE_ALIASES).map(([alias, make]) => [getVehicleKey(alias), make] as const),
]);
const MODELS = new Map(
  Object.entries(MODELS_BY_MAKE).flatMap(([make, models]) =>
    models.split(', ').map((model) => [getVehicleKey(model), { make, model }] as const),
  ),
);
const AMBIGUOUS_KEYS = new Set(AMBIGUOUS_NAMES.split(', ').map(getVehicleKey));
const MAKE_PATTERN = matchVehicleNames([...MAKES.keys()]);
const MODEL_PATTERN = matchVehicleNames([...MODELS.keys()]);

export function isVehicleName(text: string): boolean {
  return text.replace(MAKE_PATTERN, '').replace(MODEL_PATTERN, '').trim() === '';
}

/** "2019", or "20 19" and "20 0 8" as spoken in pairs. */
const FULL_YEAR = matchAny('19 ?[3-9][0-9]', '20 ?(0 ?|[1-9])[0-9]');
/** One word may intervene, which is usually a misheard make. */
const YEAR_PREFIX = matchEnd('(19|20) ?[0-9]{2}( [a-z]+)?');
const MODEL_NUMBER = matchStart('[1-9]([0-9]{2})?(?! ([ap] ?m|oclock|h|[0-5][0-9](?! [0-9]))( |$))');
const SHORT_YEAR = matchAny('(0 ?|[1-9])[0-9]');

function findYear(
  text: string,
  nameStart: number | undefined,
  { phrasebook }: Utterance,
  maxYear: number,
): (Span & { year: number }) | null {
  const parseDigits = (match: PatternMatch): number => Number(match.text.replaceAll(' ', ''));
  const fullYear = new TextScanner(text)
    .consume(FULL_YEAR)
    .find(
      (match) =>
        parseDigits(match) <= maxYear && !phrasebook.identity.distanceSuffix.test(text.slice(match.end)),
    );
  if (fullYear) return { ...fullYear, year: parseDigits(fullYear) };

  // Two digits are a year only beside the make or model: "a 94 Ford", "un Sentra del 18".
  const shortYear = new TextScanner(text)
    .consume(SHORT_YEAR)
    .find(
      ({ start, end }) =>
        end + 1 === nameStart || phrasebook.identity.shortYearPrefix.test(text.slice(0, start)),
    );
  if (!shortYear) return null;
  const year = 2000 + parseDigits(shortYear);
  return { ...shortYear, year: year <= maxYear ? year : year - 100 };
}

/** Returns the first plausible match that the caller does not rule out: "not the Civic, the Pilot". */
function findAcceptedName(
  { numericText, phrasebook }: Utterance,
  pattern: RegExp,
  isPlausible: (match: PatternMatch) => boolean,
): PatternMatch | undefined {
  return new TextScanner(numericText)
    .consume(pattern)
    .find(
      (match) =>
        isPlausible(match) && !phrasebook.intents.negationPrefix.test(numericText.slice(0, match.start)),
    );
}

/** Returns up to two content words from the start of `text`, as the caller spelled them. */
function takeUnlistedWords(text: string, { original, phrasebook }: Utterance): string[] {
  const words = splitWords(text.replace(/^[ _]+/, '')).slice(0, 2);
  const end = words.findIndex((word) => getContentWords(word, phrasebook).length === 0);
  return words
    .slice(0, end === -1 ? undefined : end)
    .map((word) => capitalizeWords(restoreSpelling([word], original) ?? word));
}

/** Finds a year, make and model, or as many of them as the caller gave. */
export function findVehicle(utterance: Utterance, context: InterpreterContext): VehicleMention | null {
  const { numericText, phrasebook } = utterance;
  const isExpected = context.expectedAnswer === 'vehicle';
  const isUnambiguous = (match: PatternMatch): boolean => !AMBIGUOUS_KEYS.has(getVehicleKey(match.text));
  const followsYear = (match: PatternMatch): boolean => YEAR_PREFIX.test(numericText.slice(0, match.start));

  const hasPrefix = ({ start }: Span): boolean =>
    phrasebook.identity.vehiclePrefix.test(numericText.slice(0, start));

  const makeMatch = findAcceptedName(
    utterance,
    MAKE_PATTERN,
    (match) =>
      isExpected ||
      isUnambiguous(match) ||
      followsYear(match) ||
      MODEL_PATTERN.test(numericText.slice(match.end)),
  );
  const make = makeMatch && MAKES.get(getVehicleKey(makeMatch.text));
  const modelMatch = findAcceptedName(utterance, MODEL_PATTERN, (match) => {
    if (make)
      return (
        MODELS.get(getVehicleKey(match.text))?.make === make &&
        (isUnambiguous(match) || isExpected || match.start === makeMatch.end + 1)
      );
    return isExpected || followsYear(match) || (hasPrefix(match) && isUnambiguous(match));
  });
  const nameMatches = [makeMatch, modelMatch].filter((match) => match !== undefined);

  const textWithoutNames = nameMatches.reduce(maskSpan, numericText);
  const yearMatch = findYear(textWithoutNames, nameMatches[0]?.start, utterance, context.now.year + 2);
  const lastMatch = nameMatches.at(-1) ?? yearMatch;
  if (!lastMatch) return null;
  // A year alone needs an article, which tells "it is a 2018" from "since 2018".
  if (nameMatches.length === 0 && !isExpected && !hasPrefix(lastMatch)) return null;

  const remainder = yearMatch ? maskSpan(textWithoutNames, yearMatch) : textWithoutNames;
  const year = yearMatch?.year ?? null;
  const listedModel = modelMatch && MODELS.get(getVehicleKey(modelMatch.text));
  if (listedModel) return { vehicle: { year, ...listedModel }, remainder };

  // A number right after the make is the model and no time of day: "Mazda 3".
  const modelNumber = make && findMatch(numericText.slice(lastMatch.end), MODEL_NUMBER);
  if (modelNumber) {
    const span = { start: lastMatch.end, end: lastMatch.end + modelNumber.end };
    return { vehicle: { year, make, model: modelNumber.text.trim() }, remainder: maskSpan(remainder, span) };
  }

  const unlistedWords = isExpected ? takeUnlistedWords(remainder.slice(lastMatch.end), utterance) : [];
  const [resolvedMake = null, ...modelWords] = make ? [make, ...unlistedWords] : unlistedWords;
  return { vehicle: { year, make: resolvedMake, model: modelWords.join(' ') || null }, remainder };
}
