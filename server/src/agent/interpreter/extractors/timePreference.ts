import { Temporal } from 'temporal-polyfill';
import type { TimeRange } from '../types.ts';
import type { Mention, ScheduleClause } from './scheduleClauses.ts';

function getClockRange(time: Temporal.PlainTime, bound: Mention['bound']): TimeRange {
  // Callers who ask for "after four" accept 4:00, while "before ten" rules out 10:00.
  if (bound === 'after' || bound === 'from') return { from: time, to: null };
  if (bound === 'before') return { from: null, to: time.subtract({ minutes: 1 }) };
  if (bound === 'until') return { from: null, to: time };
  return { from: time, to: time };
}

/** Returns the rest of the day for a half-open range. Other ranges have no single complement. */
function invertRange({ from, to }: TimeRange): TimeRange | undefined {
  if (from && !to) return { from: null, to: from.subtract({ minutes: 1 }) };
  if (to && !from) return { from: to.round({ smallestUnit: 'minute', roundingIncrement: 5 }), to: null };
  return undefined;
}

/** Returns the range between a lower and an upper bound, if that is what the two are: "after two, before four". */
function joinBounds(first: TimeRange, second: TimeRange): TimeRange | undefined {
  const from = [first, second].find((range) => !range.to)?.from;
  const to = [first, second].find((range) => !range.from)?.to;
  return from && to && Temporal.PlainTime.compare(from, to) <= 0 ? { from, to } : undefined;
}

/** Returns the smallest range that covers both alternatives: "ten or eleven". */
function mergeRanges(first: TimeRange, second: TimeRange): TimeRange {
  return {
    from:
      first.from &&
      second.from &&
      (Temporal.PlainTime.compare(first.from, second.from) < 0 ? first.from : second.from),
    to: first.to && second.to && (Temporal.PlainTime.compare(first.to, second.to) > 0 ? first.to : second.to),
  };
}

function getClauseRange(
  { mentions, isNegated }: ScheduleClause,
  hasClockTime: boolean,
): TimeRange | undefined {
  const ranges = mentions.flatMap((mention) => {
    if (mention.kind === 'clockTime') return [getClockRange(mention.time, mention.bound)];
    return mention.kind === 'period' && !hasClockTime ? [mention.range] : [];
  });
  if (ranges.length === 0) return undefined;
  const range = ranges.reduce((first, second) => joinBounds(first, second) ?? mergeRanges(first, second));
  return isNegated ? invertRange(range) : range;
}

/** A clock time overrides a day period, an accepted time a rejected one, and a later clause an earlier one. */
export function getTimePreference(clauses: ScheduleClause[]): TimeRange | undefined {
  const accepted = clauses.filter(({ isNegated }) => !isNegated);
  const rejected = clauses.filter(({ isNegated }) => isNegated);
  const hasClockTime = accepted.some(({ mentions }) => mentions.some(({ kind }) => kind === 'clockTime'));
  const ranges = [...rejected, ...accepted].flatMap((clause) => getClauseRange(clause, hasClockTime) ?? []);
  return ranges.length > 0
    ? ranges.reduce((first, second) => joinBounds(first, second) ?? second)
    : undefined;
}

export function isInTimeRange(time: Temporal.PlainTime, { from, to }: TimeRange): boolean {
  return (
    (!from || Temporal.PlainTime.compare(time, from) >= 0) &&
    (!to || Temporal.PlainTime.compare(time, to) <= 0)
  );
}
