import { findCommand, hasCommand } from '../commands.ts';
import { extractFeatures } from './extractors/features.ts';
import { hasIntent, hasUnnegatedMatch } from './extractors/intents.ts';
import { splitWords, TextScanner } from './patterns.ts';
import type { DangerSignal, ServiceConcept } from './phrasebook.ts';
import type { Command, ExpectedAnswer, InterpreterContext } from './types.ts';
import { getContentWords, isKnownWord, normalizeName, type Utterance } from './utterance.ts';

/** An utterance that has every signal of one row reports danger. */
const DANGER_COMBINATIONS: DangerSignal[][] = [
  ['breakdown', 'exposure'],
  ['control', 'unresponsive', 'exposure'],
  ['runaway', 'exposure'],
  ['injury', 'bodyPart'],
  ['fumes', 'illness'],
  ['heat', 'fireSource'],
  ['impact'],
];

/** Each of these warrants the safety advice, whatever the rest of the utterance is about. */
const HAZARD_SIGNALS: DangerSignal[] = ['runaway', 'heat'];

/** These concepts name work to be done. The others name a part, which may be failing. */
const SCHEDULED_WORK: string[] = [
  'tireRotation',
  'alignment',
  'filter',
  'recall',
  'detailing',
  'inspection',
  'maintenance',
] satisfies ServiceConcept[];

const OPEN_ANSWERS: ExpectedAnswer[] = ['request', 'service', 'message'];

function hasSignal(utterance: Utterance, signal: DangerSignal): boolean {
  return hasUnnegatedMatch(utterance, utterance.phrasebook.safety.signals[signal]);
}

export function reportsDanger(utterance: Utterance): boolean {
  if (hasIntent(utterance, 'danger')) return true;
  if (utterance.phrasebook.safety.pastEvent.test(utterance.text)) return false;
  return DANGER_COMBINATIONS.some((signals) => signals.every((signal) => hasSignal(utterance, signal)));
}

function describesVehicleProblem(
  utterance: Utterance,
  commands: Command[],
  context: InterpreterContext,
): boolean {
  const { text, phrasebook } = utterance;
  const { topics, safety } = phrasebook;
  if (hasCommand(commands, 'setService')) {
    const namesPart = extractFeatures(utterance).serviceConcepts.some(
      (concept) => !SCHEDULED_WORK.includes(concept),
    );
    return (namesPart && !safety.workRequest.test(text)) || topics.symptom.test(text);
  }
  return (
    OPEN_ANSWERS.includes(context.expectedAnswer) && topics.symptom.test(text.replace(safety.complaint, '_'))
  );
}

/** Lists the words that name the caller, a vehicle or a service type, which no phrasebook can hold. */
function listProperNameWords(commands: Command[], context: InterpreterContext): string[] {
  const vehicles = [...context.vehicles, findCommand(commands, 'setVehicle')];
  const names = [
    findCommand(commands, 'setName')?.name,
    ...[...context.customers, ...context.serviceTypes].map(({ name }) => name),
    ...vehicles.flatMap((vehicle) => [vehicle?.make, vehicle?.model]),
  ];
  return splitWords(normalizeName(names.join(' ')));
}

/** A description is routine only if every word is known to be harmless, so unknown wording is never routine. */
function isRoutine(utterance: Utterance, commands: Command[], context: InterpreterContext): boolean {
  const { text, phrasebook } = utterance;
  const { answers, dates, intents, safety, schedule, times, topics } = phrasebook;
  // "I am driving and the door opened" and "the steering is not working" consist of harmless words.
  if (hasSignal(utterance, 'exposure')) return false;
  const isFailing = hasSignal(utterance, 'unresponsive') || hasSignal(utterance, 'breakdown');
  if (hasSignal(utterance, 'control') && (isFailing || answers.negation.test(text))) return false;

  const scanner = new TextScanner(text);
  scanner.consume(
    ...[topics.services, topics.questions, times.periods].flatMap((group) => Object.values<RegExp>(group)),
    ...dates.relativeDays.map(([pattern]) => pattern),
    schedule.earliest,
    intents.patterns.greeting,
    intents.patterns.book,
    intents.patterns.price,
  );
  const properNameWords = listProperNameWords(commands, context);
  return getContentWords(scanner.remainder, phrasebook).every(
    (word) =>
      safety.routineWord.test(word) ||
      /\d/.test(word) ||
      isKnownWord(word, phrasebook) ||
      properNameWords.includes(word),
  );
}

/** Tests for a hint of danger, or for a vehicle problem that is not positively routine. */
export function isPossibleEmergency(
  utterance: Utterance,
  commands: Command[],
  context: InterpreterContext,
): boolean {
  if (hasIntent(utterance, 'hazard') || HAZARD_SIGNALS.some((signal) => hasSignal(utterance, signal)))
    return true;
  return describesVehicleProblem(utterance, commands, context) && !isRoutine(utterance, commands, context);
}
