import dayjs from 'dayjs';
import { i18n } from '../i18n';
import { formatIsoDate, toDayjs } from './dates';

export const DAYS_PER_WEEK = 7;

/** Inclusive `YYYY-MM-DD` dates. Every `date` in this module has that form, so no time zone can shift it. */
interface DateRange {
  from: string;
  to: string;
}

export function addDays(date: string, dayCount: number): string {
  return formatIsoDate(dayjs(date).add(dayCount, 'day'));
}

/** Sunday to Saturday, in either app language. */
export function listWeekDates(date: string): string[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, weekday) => addDays(getWeekStart(date), weekday));
}

/** The week of `date` and the next one, so that the list by day always reaches a week past `date`. */
export function getAgendaRange(date: string): DateRange {
  const from = getWeekStart(date);
  return { from, to: addDays(from, 2 * DAYS_PER_WEEK - 1) };
}

/** The six weeks that a month grid can show. */
export function getMonthGridRange(date: string): DateRange {
  const from = getWeekStart(formatIsoDate(dayjs(date).startOf('month')));
  return { from, to: addDays(from, 6 * DAYS_PER_WEEK - 1) };
}

/** "Tuesday, Jan 12" */
export function formatLongWeekdayDate(date: string): string {
  return capitalizeText(toDayjs(date).format(i18n.t('appointments:longWeekdayDatePattern')));
}

/** "Tue" */
export function formatShortWeekday(date: string): string {
  return capitalizeText(toDayjs(date).format('ddd').replace('.', ''));
}

/** "January 2027" */
export function formatMonthYear(date: string): string {
  return capitalizeText(toDayjs(date).format(i18n.t('appointments:monthYearPattern')));
}

function getWeekStart(date: string): string {
  return addDays(date, -dayjs(date).day());
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
