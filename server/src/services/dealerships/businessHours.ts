import { Temporal } from 'temporal-polyfill';
import type { DealershipRow } from '../../db/schema/dealerships.ts';
import type { BusinessHours } from '../../schemas/dealership.ts';

export type Schedule = Pick<DealershipRow, 'timezone' | 'businessHours' | 'holidays'>;

/** Half-open: `end` is not part of the interval. */
export interface Interval {
  start: Date;
  end: Date;
}

export function toLocalDateTime(instant: Date, timezone: string): Temporal.ZonedDateTime {
  return Temporal.Instant.fromEpochMilliseconds(instant.getTime()).toZonedDateTimeISO(timezone);
}

/** Converts a local date and an "HH:mm" time in `timezone` to an instant. */
export function toInstant(date: Temporal.PlainDate, time: string, timezone: string): Date {
  return new Date(date.toZonedDateTime({ timeZone: timezone, plainTime: time }).epochMilliseconds);
}

/** Returns the instants of a local "YYYY-MM-DD" date, which lasts 23 or 25 hours when the clocks change. */
export function getDayInterval(isoDate: string, timezone: string): Interval {
  const date = Temporal.PlainDate.from(isoDate);
  return {
    start: toInstant(date, '00:00', timezone),
    end: toInstant(date.add({ days: 1 }), '00:00', timezone),
  };
}

/** Returns the opening hours of a local date, or null on a closed weekday or a holiday. */
export function getOpeningHours(schedule: Schedule, date: Temporal.PlainDate): BusinessHours | null {
  // Temporal numbers Sunday 7, the API 0.
  const hours = schedule.businessHours.find(({ weekday }) => weekday === date.dayOfWeek % 7);
  const isHoliday = schedule.holidays.some((holiday) => holiday.date === date.toString());
  return hours && !isHoliday ? hours : null;
}

export function getOpeningInterval(schedule: Schedule, date: Temporal.PlainDate): Interval | null {
  const hours = getOpeningHours(schedule, date);
  if (!hours) return null;

  return {
    start: toInstant(date, hours.open, schedule.timezone),
    end: toInstant(date, hours.close, schedule.timezone),
  };
}

export function isOpenAt(schedule: Schedule, instant: Date): boolean {
  const interval = getOpeningInterval(schedule, toLocalDateTime(instant, schedule.timezone).toPlainDate());
  return interval !== null && interval.start <= instant && instant < interval.end;
}
