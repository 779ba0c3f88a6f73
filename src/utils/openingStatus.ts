import type { Dealership } from '../api/generated';
import { i18n } from '../i18n';
import { findBusinessHours } from './businessHours';
import { DAYS_PER_WEEK } from './calendarDates';
import { formatIsoDate, formatShortClockTime, toDayjs } from './dates';

/** "Open until 6 PM", "Opens at 7:30 AM" or "Opens Mon 7:30 AM", in the dealership's time zone. */
export function formatOpeningStatus(dealership: Dealership, nowMs: number): string {
  const today = formatIsoDate(nowMs, dealership.timezone);
  const timeOfDay = toDayjs(nowMs, dealership.timezone).format('HH:mm');

  const remainingHours = findBusinessHours(dealership, today).find(({ close }) => timeOfDay < close);
  if (remainingHours) {
    return timeOfDay >= remainingHours.open
      ? i18n.t('inbox:hours.openUntil', { time: formatShortClockTime(remainingHours.close) })
      : i18n.t('inbox:hours.opensToday', { time: formatShortClockTime(remainingHours.open) });
  }

  for (let dayOffset = 1; dayOffset < DAYS_PER_WEEK; dayOffset++) {
    const day = toDayjs(today).add(dayOffset, 'day');
    const [hours] = findBusinessHours(dealership, formatIsoDate(day));
    if (hours)
      return i18n.t('inbox:hours.opensOn', {
        weekday: day.format('ddd'),
        time: formatShortClockTime(hours.open),
      });
  }
  return i18n.t('inbox:hours.closed');
}
