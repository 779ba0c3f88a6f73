import type { Temporal } from 'temporal-polyfill';
import { findMatch, TextScanner } from '../patterns.ts';
import type { SchedulePhrases } from '../phrasebook.ts';
import type { Command, InterpreterContext, SchedulePreference } from '../types.ts';
import type { Utterance } from '../utterance.ts';
import { getDatePreference } from './datePreference.ts';
import { hasIntent } from './intents.ts';
import { findBareNumberIndex, findOptionIndex } from './options.ts';
import { consumeScheduleClauses } from './scheduleClauses.ts';
import { getTimePreference, isInTimeRange } from './timePreference.ts';

const SHIFTS = ['otherDay', 'later', 'earlier'] as const;
const MINUTES_BY_UNIT = { minutes: 1, halfHour: 30, hours: 60, days: 24 * 60, weeks: 7 * 24 * 60 };

/** Consumes phrases that are relative to an offered slot: "same time", "the week after". */
function consumeSlotReferences(
  scanner: TextScanner,
  phrases: SchedulePhrases,
  slot: Temporal.PlainDateTime,
): SchedulePreference {
  const [date, time] = [slot.toPlainDate(), slot.toPlainTime()];
  const preference: SchedulePreference = {};
  if (scanner.consume(phrases.sameTime).length > 0) preference.time = { from: time, to: time };
  if (scanner.consume(phrases.sameDay).length > 0) preference.dates = [date];
  if (scanner.consume(phrases.weekAfter).length > 0) preference.dates = [date.add({ weeks: 1 })];
  return preference;
}

function consumeOffsetMinutes(scanner: TextScanner, phrases: SchedulePhrases): number | undefined {
  const groups = scanner.consume(...phrases.slotOffsets)[0]?.groups ?? {};
  const [, unitMinutes] = Object.entries(MINUTES_BY_UNIT).find(([unit]) => groups[unit]) ?? [];
  return unitMinutes && unitMinutes * Number(groups.count ?? 1) * (groups.earlier ? -1 : 1);
}

function extractPreference(utterance: Utterance, context: InterpreterContext): SchedulePreference {
  const { numericText, phrasebook } = utterance;
  const phrases = phrasebook.schedule;
  const scanner = new TextScanner(numericText);
  scanner.consume(phrases.ignored);
  // At a read-back, "yes, book it right away" asks for no other slot.
  const isEarliest =
    scanner.consume(phrases.earliest).length > 0 && context.expectedAnswer !== 'confirmation';
  const [offeredSlot] = context.offeredSlots;
  const slotReferences = offeredSlot && consumeSlotReferences(scanner, phrases, offeredSlot);
  // Without a slot under discussion, "an hour later" is part of a story.
  const hasReferenceSlot =
    offeredSlot || hasIntent(utterance, 'reschedule') || hasIntent(utterance, 'impliedReschedule');
  const offsetMinutes = hasReferenceSlot && consumeOffsetMinutes(scanner, phrases);
  const clauses = consumeScheduleClauses(scanner, phrasebook, context);

  const preference: SchedulePreference = {
    ...slotReferences,
    ...getDatePreference(clauses, context.now.toPlainDate()),
  };
  const time = getTimePreference(clauses);
  if (time) preference.time = time;
  if (offsetMinutes) return { ...preference, offsetMinutes };

  const shift = SHIFTS.find((name) => phrases[name].test(scanner.remainder));
  if (shift && offeredSlot && !preference.dates && !time) return { ...preference, shift };

  if (isEarliest || phrases.anyDay.test(scanner.remainder)) preference.dates ??= [];
  if (isEarliest || phrases.anyTime.test(scanner.remainder)) preference.time ??= { from: null, to: null };
  return preference;
}

/** Returns the index of the only offered slot that fits the requested day or time. */
function findSlotIndex(
  { dates = [], excludedDates, time }: SchedulePreference,
  offeredSlots: Temporal.PlainDateTime[],
): number | null {
  if (excludedDates || (dates.length === 0 && !time?.from && !time?.to)) return null;
  const [slot, ...otherSlots] = offeredSlots.filter(
    (offeredSlot) =>
      (dates.length === 0 || dates.some((date) => date.equals(offeredSlot.toPlainDate()))) &&
      (!time || isInTimeRange(offeredSlot.toPlainTime(), time)),
  );
  return slot && otherSlots.length === 0 ? offeredSlots.indexOf(slot) : null;
}

/** Extracts the choice of an offered slot, or else a preference for other days and times. */
export function extractSchedule(utterance: Utterance, context: InterpreterContext): Command | null {
  const preference = extractPreference(utterance, context);
  // "The last one on Tuesday" chooses none of Saturday's slots.
  const isOffered = (date: Temporal.PlainDate): boolean =>
    context.offeredSlots.some((slot) => date.equals(slot.toPlainDate()));
  const namesOtherWeekday =
    utterance.phrasebook.dates.weekday.test(utterance.numericText) &&
    preference.dates?.some(isOffered) === false;
  const optionCount =
    context.expectedAnswer === 'slot' && !namesOtherWeekday ? context.offeredSlots.length : 0;
  // "Two" is the slot at 2:00 if one was offered, and otherwise the second slot.
  const index =
    findOptionIndex(utterance, optionCount) ??
    findSlotIndex(preference, context.offeredSlots) ??
    findBareNumberIndex(utterance, optionCount);
  if (index !== null) return { type: 'selectSlot', index };
  return Object.keys(preference).length > 0 ? { type: 'setSchedule', ...preference } : null;
}

/** Returns the first day that the utterance names, as in a question about opening hours. */
export function extractDate(utterance: Utterance, context: InterpreterContext): Temporal.PlainDate | null {
  const { dates, excludedDates } = extractPreference(utterance, context);
  return dates?.[0] ?? excludedDates?.[0] ?? null;
}

/** Returns the day of the appointment that the caller already has: "move my Thursday appointment to Friday". */
export function extractAppointmentDate(
  utterance: Utterance,
  context: InterpreterContext,
): Temporal.PlainDate | undefined {
  const mention = findMatch(utterance.numericText, utterance.phrasebook.schedule.existingAppointment);
  return mention
    ? extractPreference({ ...utterance, numericText: mention.text }, context).dates?.[0]
    : undefined;
}
