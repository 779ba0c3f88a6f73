import { Temporal } from 'temporal-polyfill';
import type { SchedulePreference } from '../types.ts';
import { type DayRangeMention, getNextWeekday, isBefore } from './dates.ts';
import type { Mention, ScheduleClause } from './scheduleClauses.ts';

/** The number of days that an open-ended request such as "after Tuesday" covers. */
const OPEN_RANGE_DAY_COUNT = 14;
const MAX_RANGE_DAY_COUNT = 62;

function listDates(from: Temporal.PlainDate, to: Temporal.PlainDate): Temporal.PlainDate[] {
  const dayCount = Math.min(from.until(to).days + 1, MAX_RANGE_DAY_COUNT);
  return Array.from({ length: dayCount }, (_, days) => from.add({ days }));
}

/** Lists the days that `mentions` name. Weekdays are located in `dayRange` if the utterance has one. */
function expandDays(
  mentions: Mention[],
  dayRange: DayRangeMention | undefined,
  today: Temporal.PlainDate,
): Temporal.PlainDate[] {
  const hasDay = mentions.some(({ kind }) => kind === 'day');
  let dates: Temporal.PlainDate[] = [];
  for (const mention of mentions) {
    let from: Temporal.PlainDate;
    let to: Temporal.PlainDate;
    if (mention.kind === 'day') {
      const rangeStart = mention.bound === 'until' ? (dates[0] ?? dayRange?.from) : dayRange?.from;
      from = to =
        mention.isWeekday && rangeStart ? getNextWeekday(rangeStart, mention.date.dayOfWeek) : mention.date;
    } else if (mention.kind === 'dayRange' && !hasDay) {
      ({ from, to } = mention);
    } else {
      continue;
    }

    const firstDate = dates[0] ?? dayRange?.from ?? today;
    if (mention.bound === 'from') dates = listDates(from, from.add({ days: OPEN_RANGE_DAY_COUNT }));
    else if (mention.bound === 'after')
      dates = listDates(to.add({ days: 1 }), to.add({ days: OPEN_RANGE_DAY_COUNT }));
    else if (mention.bound === 'until') dates = listDates(firstDate, to);
    else if (mention.bound === 'before') dates = listDates(firstDate, from.subtract({ days: 1 }));
    else dates.push(...listDates(from, to));
  }
  return dates;
}

function isDateMention({ kind }: Mention): boolean {
  return kind === 'day' || kind === 'dayRange';
}

/** Turns "not until Thursday" and "not before Thursday" into "from Thursday". */
function resolveNegatedBound(clause: ScheduleClause): ScheduleClause {
  const [mention] = clause.mentions;
  const hasUpperBound = mention?.bound === 'until' || mention?.bound === 'before';
  if (!clause.isNegated || !hasUpperBound || !isDateMention(mention)) return clause;
  return { mentions: [{ ...mention, bound: 'from' }], isNegated: false };
}

function sortDates(dates: Temporal.PlainDate[]): Temporal.PlainDate[] {
  return [...new Set(dates.map(String))].sort().map((date) => Temporal.PlainDate.from(date));
}

export function getDatePreference(
  scheduleClauses: ScheduleClause[],
  today: Temporal.PlainDate,
): Pick<SchedulePreference, 'dates' | 'excludedDates'> {
  const clauses = scheduleClauses
    .filter(({ mentions }) => mentions.some(isDateMention))
    .map(resolveNegatedBound);
  const accepted = clauses.filter(({ isNegated }) => !isNegated).map(({ mentions }) => mentions);
  const dayRange = accepted
    .flat()
    .filter((mention) => mention.kind === 'dayRange')
    .findLast(({ bound }) => !bound);

  // "Monday at ten does not work" rejects one time and leaves the rest of Monday open.
  const excludedDates = clauses
    .filter(({ isNegated, mentions }) => isNegated && mentions.every(isDateMention))
    .flatMap(({ mentions }) => expandDays(mentions, dayRange, today));

  // A later day corrects an earlier one, unless it ends a list: "Monday, Tuesday or Friday".
  const lastDays = accepted
    .map((mentions) => mentions.filter(({ kind }) => kind === 'day'))
    .findLast((days) => days.length > 0);
  const dates = expandDays(lastDays?.length === 1 ? lastDays : accepted.flat(), dayRange, today).filter(
    (date) => !isBefore(date, today) && !excludedDates.some((excludedDate) => excludedDate.equals(date)),
  );

  return {
    ...(dates.length > 0 && { dates: sortDates(dates) }),
    ...(excludedDates.length > 0 && { excludedDates: sortDates(excludedDates) }),
  };
}
