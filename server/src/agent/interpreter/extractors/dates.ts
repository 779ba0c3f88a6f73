import { Temporal } from 'temporal-polyfill';
import { DAY, matchAny, MONTH_NUMBER, type PatternMatch, type Span, type TextScanner } from '../patterns.ts';
import type { DatePhrases } from '../phrasebook.ts';
import type { InterpreterContext } from '../types.ts';

export interface DayMention extends Span {
  kind: 'day';
  date: Temporal.PlainDate;
  /** True for a weekday name, which a week in the same utterance relocates: "Tuesday next week". */
  isWeekday: boolean;
}

/** A week, a part of one, or a month. */
export interface DayRangeMention extends Span {
  kind: 'dayRange';
  from: Temporal.PlainDate;
  to: Temporal.PlainDate;
}

type Groups = PatternMatch['groups'];
type DayRange = Pick<DayRangeMention, 'from' | 'to'>;

/** An offer this close, such as Monday on a Friday, is the soonest opening and not a choice of week. */
const MAX_NEARBY_OFFER_DAYS = 3;
/** The first day of "the end of the month". */
const LATE_MONTH_DAY = 24;
const ISO_DATE = matchAny(`(?<year>20[0-9]{2})/${MONTH_NUMBER}/${DAY}`);

export function isBefore(date: Temporal.PlainDate, otherDate: Temporal.PlainDate): boolean {
  return Temporal.PlainDate.compare(date, otherDate) < 0;
}

/** Returns the first `dayOfWeek` (1 is Monday) on or after `date`. */
export function getNextWeekday(date: Temporal.PlainDate, dayOfWeek: number): Temporal.PlainDate {
  return date.add({ days: (dayOfWeek - date.dayOfWeek + 7) % 7 });
}

function getDayInWeek(date: Temporal.PlainDate, dayOfWeek: number): Temporal.PlainDate {
  return date.add({ days: dayOfWeek - date.dayOfWeek });
}

/** Returns the first days of the coming months, the current one included, that `groups` can refer to. */
function listCandidateMonths(
  groups: Groups,
  phrases: DatePhrases,
  today: Temporal.PlainDate,
): Temporal.PlainDate[] {
  const firstMonth = today.with(groups.year ? { year: Number(groups.year), month: 1, day: 1 } : { day: 1 });
  const months = Array.from({ length: 13 }, (_, index) => firstMonth.add({ months: index }));
  if (groups.nextMonth) return months.slice(1, 2);
  if (!groups.month) return months;
  const monthNumber =
    Number(groups.month) || phrases.months.findIndex((name) => name.startsWith(groups.month ?? '')) + 1;
  return months.filter(({ month }) => month === monthNumber);
}

/** Returns undefined for a date that does not exist, such as February 30. */
function resolveCalendarDate(
  groups: Groups,
  phrases: DatePhrases,
  today: Temporal.PlainDate,
): Temporal.PlainDate | undefined {
  const day = Number(groups.day);
  return listCandidateMonths(groups, phrases, today)
    .find((month) => day <= month.daysInMonth && !isBefore(month.with({ day }), today))
    ?.with({ day });
}

function resolveWeekday(
  groups: Groups,
  phrases: DatePhrases,
  context: InterpreterContext,
): Temporal.PlainDate {
  const today = context.now.toPlainDate();
  const dayOfWeek = phrases.weekdays.indexOf(groups.weekday ?? '') + 1;
  if (groups.nextWeek) return getDayInWeek(today.add({ weeks: 1 }), dayOfWeek);
  if (groups.thisWeek) return getNextWeekday(today, dayOfWeek);

  const offeredDates = context.offeredSlots.map((slot) => slot.toPlainDate());
  const offeredDate = offeredDates.find((date) => date.dayOfWeek === dayOfWeek);
  if (offeredDate) return offeredDate;

  // After an offer in a later week, "Wednesday" means the Wednesday of that week.
  const distantDate = offeredDates.slice(0, 1).find((date) => today.until(date).days > MAX_NEARBY_OFFER_DAYS);
  const dateInWeek = getDayInWeek(distantDate ?? today, dayOfWeek);
  return isBefore(today, dateInWeek) ? dateInWeek : getNextWeekday(today.add({ days: 1 }), dayOfWeek);
}

function resolveWeek(groups: Groups, today: Temporal.PlainDate): DayRange {
  let [firstDay, lastDay] = [1, 7];
  if (groups.early) [firstDay, lastDay] = [1, 3];
  if (groups.late) [firstDay, lastDay] = [4, 6];
  if (groups.workweek) [firstDay, lastDay] = [1, 5];
  if (groups.weekend) [firstDay, lastDay] = [6, 7];

  let weeks = 0;
  if (groups.nextWeek || today.dayOfWeek > lastDay || (groups.workweek && today.dayOfWeek === lastDay))
    weeks = 1;
  if (groups.weekAfterNext) weeks = 2;

  const dateInWeek = today.add({ weeks });
  return { from: getDayInWeek(dateInWeek, firstDay), to: getDayInWeek(dateInWeek, lastDay) };
}

/** Consumes every day, week and month in the scanner's text. */
export function consumeDates(
  scanner: TextScanner,
  phrases: DatePhrases,
  context: InterpreterContext,
): (DayMention | DayRangeMention)[] {
  const today = context.now.toPlainDate();
  const mentions: (DayMention | DayRangeMention)[] = [];

  for (const { start, end, groups } of scanner.consume(ISO_DATE, ...phrases.calendarDates)) {
    const date = resolveCalendarDate(groups, phrases, today);
    if (date) mentions.push({ kind: 'day', start, end, date, isWeekday: false });
  }
  for (const { start, end, groups } of scanner.consume(...phrases.offsets)) {
    const origin = groups.weekday
      ? getNextWeekday(today, phrases.weekdays.indexOf(groups.weekday) + 1)
      : today;
    const date = origin.add({ days: Number(groups.dayCount ?? 0), weeks: Number(groups.weekCount ?? 0) });
    mentions.push({ kind: 'day', start, end, date, isWeekday: false });
  }
  for (const [pattern, days] of phrases.relativeDays) {
    for (const { start, end } of scanner.consume(pattern)) {
      mentions.push({ kind: 'day', start, end, date: today.add({ days }), isWeekday: false });
    }
  }
  for (const { start, end, groups } of scanner.consume(...phrases.weeks)) {
    mentions.push({ kind: 'dayRange', start, end, ...resolveWeek(groups, today) });
  }
  for (const { start, end, groups } of scanner.consume(phrases.wholeMonth)) {
    const from = listCandidateMonths(groups, phrases, today)[0]?.with({
      day: groups.late ? LATE_MONTH_DAY : 1,
    });
    if (from) mentions.push({ kind: 'dayRange', start, end, from, to: from.with({ day: from.daysInMonth }) });
  }
  for (const { start, end, groups } of scanner.consume(phrases.weekday)) {
    mentions.push({
      kind: 'day',
      start,
      end,
      date: resolveWeekday(groups, phrases, context),
      isWeekday: true,
    });
  }
  return mentions;
}
