import type { BusinessHours, Dealership } from '../api/generated';
import { toDayjs } from './dates';

/** The opening hours of a `YYYY-MM-DD` date, earliest first. Empty on a closed weekday or a holiday. */
export function findBusinessHours({ businessHours, holidays }: Dealership, date: string): BusinessHours[] {
  if (holidays.some((holiday) => holiday.date === date)) return [];
  return businessHours
    .filter(({ weekday }) => weekday === toDayjs(date).day())
    .sort((first, second) => first.open.localeCompare(second.open));
}
