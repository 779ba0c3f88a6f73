import type { Dealership } from '../../api/generated';
import { findBusinessHours } from '../../utils/businessHours';
import { addDays, DAYS_PER_WEEK } from '../../utils/calendarDates';
import { formatIsoDate, toDayjs } from '../../utils/dates';

/** A day with less time than this before closing has few slots left, if any. */
const MIN_TIME_TO_CLOSING_MS = 60 * 60_000;

export function isClosedOn(dealership: Dealership, date: string): boolean {
  return findBusinessHours(dealership, date).length === 0;
}

/** The first date, from `earliestDate` or else from today, on which the dealership has opening hours left. */
export function findBookableDate(dealership: Dealership, earliestDate = ''): string {
  const today = formatIsoDate(Date.now(), dealership.timezone);
  const firstDate = earliestDate > today ? earliestDate : today;
  const cutoff = toDayjs(Date.now() + MIN_TIME_TO_CLOSING_MS, dealership.timezone).format('YYYY-MM-DD HH:mm');
  const candidateDates = Array.from({ length: DAYS_PER_WEEK + 1 }, (_, offset) => addDays(firstDate, offset));
  const hasHoursLeft = (date: string): boolean =>
    findBusinessHours(dealership, date).some(({ close }) => `${date} ${close}` >= cutoff);
  return candidateDates.find(hasHoursLeft) ?? firstDate;
}
