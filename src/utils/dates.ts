import dayjs, { type ConfigType, type Dayjs } from 'dayjs';
import 'dayjs/locale/es';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';
import { i18n } from '../i18n';

dayjs.extend(utc);
dayjs.extend(timezone);

/**
 * `value` in the app's language. Here and in every formatter, an instant is shown in `timeZone`, or in the
 * phone's time zone without one. Pass no `timeZone` with a `YYYY-MM-DD` date.
 */
export function toDayjs(value: ConfigType, timeZone?: string): Dayjs {
  return (timeZone ? dayjs(value).tz(timeZone) : dayjs(value)).locale(i18n.language);
}

/** The first instant of a `YYYY-MM-DD` date in `timeZone`. */
export function getDayStartMs(date: string, timeZone: string | undefined): number {
  return (timeZone ? dayjs.tz(date, timeZone) : dayjs(date)).valueOf();
}

/** "2027-01-12" */
export function formatIsoDate(value: ConfigType, timeZone?: string): string {
  return toDayjs(value, timeZone).format('YYYY-MM-DD');
}

/** "9:05 AM", with a no-break space so that it wraps as one word. */
export function formatTime(value: ConfigType, timeZone?: string): string {
  return toDayjs(value, timeZone).format('h:mm\u00a0A');
}

/** "18:00" gives "6:00 PM". */
export function formatClockTime(time: string): string {
  return formatTime(`2000-01-01T${time}`);
}

/** "18:00" gives "6 PM", and "07:30" gives "7:30 AM". */
export function formatShortClockTime(time: string): string {
  return formatClockTime(time).replace(':00', '');
}

/** "Jan 12" */
export function formatMonthDay(value: ConfigType, timeZone?: string): string {
  return toDayjs(value, timeZone).format(i18n.t('formats:monthDayPattern'));
}

/** "Jan 6 – Jan 12", or "Jan 12" for a single date. */
export function formatPeriod({ from, to }: { from: string; to: string }): string {
  return from === to ? formatMonthDay(from) : `${formatMonthDay(from)} – ${formatMonthDay(to)}`;
}

/** "Tue, Jan 12" */
export function formatWeekdayDate(value: ConfigType, timeZone?: string): string {
  return toDayjs(value, timeZone).format(i18n.t('formats:weekdayDatePattern'));
}

/** "Jan 12, 2027" */
export function formatDate(value: ConfigType, timeZone?: string): string {
  return toDayjs(value, timeZone).format(i18n.t('formats:datePattern'));
}

/** Calendar days from today to `value`; negative in the past. */
export function getDayOffset(value: ConfigType, timeZone?: string): number {
  return dayjs
    .utc(formatIsoDate(value, timeZone))
    .diff(dayjs.utc(formatIsoDate(Date.now(), timeZone)), 'day');
}

/** "Today", "Yesterday", "Tomorrow", "Tue, Jan 12", or "Jan 12, 2026" in another year. */
export function formatRelativeDay(value: ConfigType, timeZone?: string): string {
  const dayOffset = getDayOffset(value, timeZone);
  if (dayOffset === 0) return i18n.t('formats:today');
  if (dayOffset === -1) return i18n.t('formats:yesterday');
  if (dayOffset === 1) return i18n.t('formats:tomorrow');

  const isCurrentYear = toDayjs(value, timeZone).year() === toDayjs(Date.now(), timeZone).year();
  return isCurrentYear ? formatWeekdayDate(value, timeZone) : formatDate(value, timeZone);
}

/** "1:12", or "1:02:03" from one hour. */
export function formatDuration(durationSec: number): string {
  return dayjs.utc(durationSec * 1000).format(durationSec < 3600 ? 'm:ss' : 'H:mm:ss');
}
