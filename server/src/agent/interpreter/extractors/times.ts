import { Temporal } from 'temporal-polyfill';
import type { PatternMatch, Span, TextScanner } from '../patterns.ts';
import type { DayPeriod, TimePhrases } from '../phrasebook.ts';
import type { TimeRange } from '../types.ts';

export interface ClockTimeMention extends Span {
  kind: 'clockTime';
  time: Temporal.PlainTime;
}

export interface PeriodMention extends Span {
  kind: 'period';
  range: TimeRange;
}

/** Without "am", "pm" or a day period, hours before this one are in the afternoon: "at four" is 16:00. */
const FIRST_MORNING_HOUR = 7;

function createTimeRange(from: string | null, to: string | null): TimeRange {
  return { from: from ? Temporal.PlainTime.from(from) : null, to: to ? Temporal.PlainTime.from(to) : null };
}

/** Narrow periods come first, because "late morning" contains "morning". */
const PERIOD_RANGES: [DayPeriod, TimeRange][] = [
  ['earlyAfternoon', createTimeRange('12:00', '14:30')],
  ['earlyMorning', createTimeRange(null, '09:30')],
  ['lateMorning', createTimeRange('10:00', '11:59')],
  ['evening', createTimeRange('16:00', null)],
  ['morning', createTimeRange(null, '11:59')],
  ['afternoon', createTimeRange('12:00', null)],
  ['midday', createTimeRange('11:30', '13:30')],
];

function isAfternoonHour(hour: number, { groups, start }: PatternMatch, periods: PeriodMention[]): boolean {
  if (groups.am || groups.pm) return groups.pm !== undefined;
  if (groups.hour?.startsWith('0')) return false;

  // Only 5 to 9 are plausible in both halves of the day, so "the morning, or at two" stays 14:00.
  const [nearestPeriod] = periods.toSorted((a, b) => Math.abs(a.start - start) - Math.abs(b.start - start));
  if (nearestPeriod && hour >= 5 && hour <= 9) return (nearestPeriod.range.from?.hour ?? 0) >= 12;
  return hour < FIRST_MORNING_HOUR;
}

function resolveClockTime(match: PatternMatch, periods: PeriodMention[]): Temporal.PlainTime {
  const { groups } = match;
  const spokenHour = Number(groups.hour);
  const hour = spokenHour < 12 && isAfternoonHour(spokenHour, match, periods) ? spokenHour + 12 : spokenHour;
  return new Temporal.PlainTime(hour, Number(groups.minute ?? 0)).subtract({
    minutes: Number(groups.minutesBefore ?? 0),
  });
}

/** Consumes every clock time and day period. Dates must be consumed first, so their numbers are not read as hours. */
export function consumeTimes(
  scanner: TextScanner,
  phrases: TimePhrases,
  isTimeExpected: boolean,
): (ClockTimeMention | PeriodMention)[] {
  const clockMatches = scanner.consume(...phrases.clockTimes);
  if (isTimeExpected) clockMatches.push(...scanner.consume(phrases.bareHour));

  const periods = PERIOD_RANGES.flatMap(([period, range]) =>
    scanner
      .consume(phrases.periods[period])
      .map(({ start, end }): PeriodMention => ({ kind: 'period', start, end, range })),
  );
  const clockTimes = clockMatches.map((match): ClockTimeMention => ({
    kind: 'clockTime',
    start: match.start,
    end: match.end,
    time: resolveClockTime(match, periods),
  }));
  return [...clockTimes, ...periods];
}
