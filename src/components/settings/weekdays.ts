import type { BusinessHours } from '../../api/generated';
import { i18n } from '../../i18n';
import { capitalizeText } from '../../utils/calendarDates';
import { toDayjs } from '../../utils/dates';

/** Monday first. The API numbers Sunday 0. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

export function formatWeekday(weekday: number, pattern: 'ddd' | 'dddd'): string {
  return capitalizeText(toDayjs(Date.now()).day(weekday).format(pattern).replace('.', ''));
}

/** "Mon – Sat" for consecutive days, otherwise their number. */
export function summarizeOpenDays(businessHours: BusinessHours[]): string {
  const openDays = WEEKDAYS.filter((weekday) => businessHours.some((hours) => hours.weekday === weekday));
  const firstDay = openDays[0];
  const lastDay = openDays[openDays.length - 1];
  if (firstDay === undefined || lastDay === undefined) return i18n.t('settings:hours.closed');

  const isRange =
    firstDay !== lastDay && WEEKDAYS.indexOf(lastDay) - WEEKDAYS.indexOf(firstDay) === openDays.length - 1;
  return isRange
    ? `${formatWeekday(firstDay, 'ddd')} – ${formatWeekday(lastDay, 'ddd')}`
    : i18n.t('settings:hours.dayCount', { count: openDays.length });
}
