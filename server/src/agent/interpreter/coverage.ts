import { findCommand, hasCommand, hasOnlyCommands } from '../commands.ts';
import { hasIntent } from './extractors/intents.ts';
import { splitWords, TextScanner } from './patterns.ts';
import type { Command, InterpreterContext } from './types.ts';
import { getContentWords, isKnownWord, normalizeName, type Utterance } from './utterance.ts';

/** These give a detail and ask for nothing. */
export const DETAIL_COMMANDS: Command['type'][] = [
  'setName',
  'selectCustomer',
  'setPhone',
  'setVehicle',
  'selectVehicle',
  'setService',
  'setSchedule',
];

/** "For my Honda Civic" is a vehicle and no more. A longer sentence says something about it. */
const MAX_BARE_VEHICLE_WORD_COUNT = 4;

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

/** Lists the content words that are no part of a greeting, a name, a vehicle, a service, a day or a time. */
export function listUnexplainedWords(
  { numericText, phrasebook }: Utterance,
  commands: Command[],
  context: InterpreterContext,
): string[] {
  const { answers, dates, intents, schedule, times, topics } = phrasebook;
  const scanner = new TextScanner(numericText);
  scanner.consume(
    ...[topics.services, times.periods].flatMap((group) => Object.values<RegExp>(group)),
    ...dates.calendarDates,
    ...dates.weeks,
    ...dates.relativeDays.map(([pattern]) => pattern),
    ...times.clockTimes,
    schedule.earliest,
    answers.approval,
    intents.patterns.greeting,
  );
  const properNameWords = listProperNameWords(commands, context);
  return getContentWords(scanner.remainder, phrasebook).filter(
    (word) => !/\d/.test(word) && !isKnownWord(word, phrasebook) && !properNameWords.includes(word),
  );
}

/** A service can be named without being wanted: "email me the records of my last oil change". */
export function impliesBooking(
  utterance: Utterance,
  commands: Command[],
  context: InterpreterContext,
): boolean {
  if (context.expectedAnswer !== 'request' || !hasCommand(commands, 'setService')) return false;
  if (hasIntent(utterance, 'need') || utterance.phrasebook.topics.symptom.test(utterance.text)) return true;
  // From a caller who has an appointment, a day may be that appointment's.
  if (hasCommand(commands, 'setSchedule') && !context.hasAppointments) return true;
  return !hasIntent(utterance, 'question') && listUnexplainedWords(utterance, commands, context).length === 0;
}

/** Tests for a reply to an open question in which details were found, but not what the caller wants. */
export function lacksRequest(
  utterance: Utterance,
  commands: Command[],
  context: InterpreterContext,
): boolean {
  if (context.expectedAnswer !== 'request' || !hasOnlyCommands(commands, ...DETAIL_COMMANDS)) return false;
  const isAboutVehicle =
    hasOnlyCommands(commands, 'setVehicle', 'selectVehicle') &&
    splitWords(utterance.numericText).length > MAX_BARE_VEHICLE_WORD_COUNT;
  return (
    hasCommand(commands, 'setService') ||
    isAboutVehicle ||
    listUnexplainedWords(utterance, commands, context).length > 0
  );
}
