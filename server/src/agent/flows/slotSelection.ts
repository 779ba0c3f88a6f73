import { isDeepStrictEqual } from 'node:util';
import { uniqBy } from 'es-toolkit';
import { Temporal } from 'temporal-polyfill';
import type { Slot, SlotFilter } from '../dialogueState.ts';
import type { SchedulePreference } from '../interpreter/types.ts';
import { getSlotDate, getSlotDates, getSlotTime, parseTime } from '../slots.ts';

export function createSlotFilter(fields: Partial<SlotFilter> = {}): SlotFilter {
  return {
    dates: [],
    excludedDates: [],
    excludedSlots: [],
    earliestTime: null,
    latestTime: null,
    afterSlot: null,
    beforeSlot: null,
    ...fields,
  };
}

export function isUnrestricted(filter: SlotFilter): boolean {
  return isDeepStrictEqual(filter, createSlotFilter());
}

export function hasTimeBound(filter: SlotFilter): boolean {
  return filter.earliestTime !== null || filter.latestTime !== null;
}

export function hasExactTime(filter: SlotFilter): boolean {
  return filter.earliestTime !== null && filter.earliestTime === filter.latestTime;
}

function getMinuteOfDay(time: string): number {
  const { hour, minute } = parseTime(time);
  return hour * 60 + minute;
}

/** Returns how many minutes the slot lies outside the filter's time range. */
export function getTimeDistance(slot: Slot, { earliestTime, latestTime }: SlotFilter): number {
  const minutes = getMinuteOfDay(getSlotTime(slot));
  return Math.max(
    0,
    getMinuteOfDay(earliestTime ?? '00:00') - minutes,
    minutes - getMinuteOfDay(latestTime ?? '23:59'),
  );
}

function matchesDates(slot: Slot, filter: SlotFilter): boolean {
  return filter.dates.length === 0 || filter.dates.includes(getSlotDate(slot));
}

export function matchesFilter(slot: Slot, filter: SlotFilter): boolean {
  return (
    matchesDates(slot, filter) &&
    getTimeDistance(slot, filter) === 0 &&
    !filter.excludedDates.includes(getSlotDate(slot)) &&
    !filter.excludedSlots.includes(slot) &&
    (!filter.afterSlot || slot > filter.afterSlot) &&
    (!filter.beforeSlot || slot < filter.beforeSlot)
  );
}

/** "Any time is fine" or "whenever", which name no day. */
export function acceptsAnyTime({ time, dates, excludedDates, shift }: SchedulePreference): boolean {
  return time !== undefined && !time.from && !time.to && !dates?.length && !excludedDates && !shift;
}

/** Turns "an hour later" into a day and a time. Of several `currentSlots`, it counts from the nearest. */
export function resolveOffset(preference: SchedulePreference, currentSlots: Slot[]): SchedulePreference {
  const { offsetMinutes: minutes } = preference;
  const slot = minutes && currentSlots.at(minutes > 0 ? -1 : 0);
  if (!slot) return preference;

  const start = Temporal.PlainDateTime.from(slot).add({ minutes });
  return {
    dates: [start.toPlainDate()],
    time: { from: start.toPlainTime(), to: start.toPlainTime() },
    ...preference,
  };
}

function applyShift(
  filter: SlotFilter,
  shift: SchedulePreference['shift'],
  currentSlots: Slot[],
): SlotFilter {
  if (!shift || currentSlots.length === 0) return filter;

  const { excludedDates } = filter;
  if (shift === 'later') return createSlotFilter({ excludedDates, afterSlot: currentSlots.at(-1) });
  if (shift === 'earlier') return createSlotFilter({ excludedDates, beforeSlot: currentSlots[0] });
  return { ...filter, excludedDates: [...excludedDates, ...getSlotDates(currentSlots)] };
}

/**
 * Merges one utterance's preference into the filter. `currentSlots` are the slots under
 * discussion, to which "later" and a bare "make it ten" refer.
 */
export function mergePreference(
  previous: SlotFilter,
  preference: SchedulePreference,
  currentSlots: Slot[],
): SlotFilter {
  const unshifted = { ...previous, excludedSlots: [], afterSlot: null, beforeSlot: null };
  const filter = applyShift(unshifted, preference.shift, currentSlots);
  const dates = preference.dates?.map(String);

  if (preference.time) {
    filter.earliestTime = preference.time.from?.toString({ smallestUnit: 'minute' }) ?? null;
    filter.latestTime = preference.time.to?.toString({ smallestUnit: 'minute' }) ?? null;
    const isRelativeToOffer =
      hasExactTime(filter) || previous.afterSlot !== null || previous.beforeSlot !== null;
    if (isRelativeToOffer && currentSlots.length > 0) filter.dates = getSlotDates(currentSlots);
  }

  filter.excludedDates = [
    ...filter.excludedDates.filter((date) => !dates?.includes(date)),
    ...(preference.excludedDates?.map(String) ?? []),
  ];
  filter.dates = (dates ?? filter.dates).filter((date) => !filter.excludedDates.includes(date));
  return filter;
}

/** Picks up to `count` matches, spread over the one day that is nearest to what the caller asked for. */
export function selectMatchingSlots(openSlots: Slot[], filter: SlotFilter, count: number): Slot[] {
  const matches = openSlots.filter((slot) => matchesFilter(slot, filter));
  if (filter.beforeSlot) matches.reverse();

  const [date] = getSlotDates(matches);
  const daySlots = matches.filter((slot) => getSlotDate(slot) === date);
  const stride = Math.ceil(daySlots.length / count);
  return daySlots.filter((_slot, index) => index % stride === 0).sort();
}

/**
 * Picks the nearest alternatives when nothing matches. An exact time gets its neighbors on that
 * day. A part of the day gets the nearest time that day, then the same part of the nearest days.
 */
export function selectNearestSlots(openSlots: Slot[], filter: SlotFilter, count: number): Slot[] {
  const allowedSlots = openSlots.filter((slot) => !filter.excludedDates.includes(getSlotDate(slot)));
  const [requestedDate] = filter.dates;
  // The extra millisecond ranks the day after the requested date above the day before it.
  const getDateDistance = (slot: Slot): number =>
    requestedDate ? Math.abs(Date.parse(getSlotDate(slot)) - Date.parse(requestedDate) - 1) : 0;
  const rankedSlots = (allowedSlots.length > 0 ? allowedSlots : openSlots).toSorted(
    (a, b) =>
      getTimeDistance(a, filter) - getTimeDistance(b, filter) || getDateDistance(a) - getDateDistance(b),
  );

  const sameDaySlots = rankedSlots.filter((slot) => matchesDates(slot, filter));
  const otherDaySlots = uniqBy(
    rankedSlots.filter((slot) => !matchesDates(slot, filter)),
    getSlotDate,
  );
  const sameDayCount = hasExactTime(filter) || otherDaySlots.length === 0 ? count : 1;
  return [...sameDaySlots.slice(0, sameDayCount), ...otherDaySlots].slice(0, count).sort();
}
