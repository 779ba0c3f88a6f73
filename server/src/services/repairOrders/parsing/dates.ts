import { Temporal } from 'temporal-polyfill';
import { DateSchema } from '../../../schemas/common.ts';
import type { DateOrder } from '../../../schemas/repairOrders.ts';
import { RowError } from './errors.ts';

export interface DateSettings {
  dateOrder: DateOrder;
  timezone: string;
}

const MONTH_NAMES = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const FIRST_YEAR = 1970;
const EXCEL_EPOCH = Temporal.PlainDateTime.from('1899-12-30');

const EXCEL_SERIAL = /^[2-5]\d{4}(\.\d+)?$/;
const INSTANT = /^\d{4}-\d\d-\d\d[T ][\d:.]+(Z|[+-]\d\d(:?\d\d)?)$/;
const TIME_SUFFIX =
  /(?:^|T|,? )(?=\d\d?(?::| ?[ap]))(?<hour>\d\d?)(?::(?<minute>\d\d)(?::[\d.]+)?)? ?(?:(?<meridiem>[ap])\.?m?\.?)?$/i;
const TIME_ZONE_SUFFIX = / [ECMP][SD]?T$/;
/** What databases and Excel print for no date: "/ /", "00/00/0000", "1/0/1900", "0001-01-01", "12/31/9999". */
const PLACEHOLDER_DATE = /^[0/.: -]+$|\b(0001|1899|1900|9999)-\d|\d[-/.](0001|1899|1900|9999)\b/;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]* /i;

/** A date whose first two numbers are a day and a month, in either order. */
export const NUMERIC_DATE = /^(?<first>\d\d?)[-/.] ?(?<second>\d\d?)[-/.] ?(?<year>\d{4}|\d\d)(?=$|[ ,T])/;

const DATE_FORMATS = [
  new RegExp(`${NUMERIC_DATE.source}$`),
  /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)$/,
  /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<day>\d\d?)(st|nd|rd|th)?[-/ ]?(?<monthName>[a-z]{3})[a-z]*[-/., ]*(?<year>\d{4}|\d\d)$/i,
  /^(?<monthName>[a-z]{3})[a-z]*[-/. ]+(?<day>\d\d?)(st|nd|rd|th)?[-/, ]+(?<year>\d{4}|\d\d)$/i,
];

/** Adds the century to a two-digit year, and leaves any other text. */
export function expandYear(text: string): string {
  if (!/^\d\d$/.test(text)) return text;
  return (Number(text) < FIRST_YEAR % 100 ? '20' : '19') + text;
}

function parseDatePart(text: string, dateOrder: DateOrder): string {
  const groups = DATE_FORMATS.find((format) => format.test(text))?.exec(text)?.groups;
  if (!groups?.year) throw new RowError('Expected a date such as 2024-05-21.');

  const [orderedMonth, orderedDay] =
    dateOrder === 'monthFirst' ? [groups.first, groups.second] : [groups.second, groups.first];
  const month = groups.monthName
    ? MONTH_NAMES.indexOf(groups.monthName.toLowerCase()) + 1
    : (groups.month ?? orderedMonth);
  const year = Number(expandYear(groups.year));

  const date = [year, month, groups.day ?? orderedDay].map((part) => String(part).padStart(2, '0')).join('-');
  if (year < FIRST_YEAR || !DateSchema.safeParse(date).success)
    throw new RowError(`Read as ${date}, which is not a valid date.`);
  return date;
}

function parseTimePart({
  hour: hourText,
  minute = '00',
  meridiem,
}: Record<string, string | undefined>): string {
  const writtenHour = Number(hourText);
  if (writtenHour > (meridiem ? 12 : 23) || Number(minute) > 59)
    throw new RowError('The time of day is not valid.');
  const hour = meridiem ? (writtenHour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0) : writtenHour;
  return `${String(hour).padStart(2, '0')}:${minute}`;
}

/** Rewrites a timestamp with an offset, or an Excel serial number, as a wall-clock time in `timezone`. */
function convertToWallClock(text: string, timezone: string): string {
  if (EXCEL_SERIAL.test(text))
    return EXCEL_EPOCH.add({ minutes: Math.round(Number(text) * 24 * 60) }).toString();
  if (!INSTANT.test(text)) return text.replace(WEEKDAY_PREFIX, '').replace(TIME_ZONE_SUFFIX, '');
  // Programs write a plain date as midnight UTC, which would be the previous day in the Americas.
  if (/T00:00(:00(\.0+)?)?Z$/.test(text)) return text.slice(0, 10);
  try {
    return Temporal.Instant.from(text).toZonedDateTimeISO(timezone).toPlainDateTime().toString();
  } catch {
    throw new RowError('The timestamp is not valid.');
  }
}

/** Returns the date in a cell as YYYY-MM-DD, ignoring any time of day. */
export function parseDate(text: string, { dateOrder, timezone }: DateSettings): string {
  return parseDatePart(convertToWallClock(text, timezone).replace(TIME_SUFFIX, ''), dateOrder);
}

/** Returns the time of day in a cell as HH:mm. Midnight is how exports pad a plain date, so it gives null. */
export function parseTimeOfDay(text: string, timezone: string): string | null {
  const groups = TIME_SUFFIX.exec(convertToWallClock(text, timezone))?.groups;
  const time = groups ? parseTimePart(groups) : null;
  return time === '00:00' ? null : time;
}

export function isPlaceholderDate(text: string): boolean {
  return PLACEHOLDER_DATE.test(text) && !EXCEL_SERIAL.test(text);
}

export function isTimeOnly(text: string): boolean {
  return TIME_SUFFIX.exec(text)?.index === 0;
}
