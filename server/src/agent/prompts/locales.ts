import * as english from '../locales/en/index.ts';
import * as spanish from '../locales/es/index.ts';
import * as french from '../locales/fr/index.ts';
import type { Locale, SpokenFormats, TimeOfDay } from './locale.ts';

export const BUILT_IN_LOCALES = new Map<string, Locale>([
  ['en', english],
  ['es', spanish],
  ['fr', french],
]);

/** The source of translated prompts, and the fallback when a translation fails. */
export const SOURCE_LANGUAGE = 'en';

export function getLocale(language: string): Locale {
  return BUILT_IN_LOCALES.get(language) ?? english;
}

/** A language without a directory says dates and times as `Intl` writes them. */
export function getSpokenFormats(language: string): SpokenFormats {
  return BUILT_IN_LOCALES.get(language)?.formats ?? createIntlFormats(language);
}

function createIntlFormats(language: string): SpokenFormats {
  const timeFormat = new Intl.DateTimeFormat(language, { timeStyle: 'short', timeZone: 'UTC' });
  const formatTime = ({ hour, minute }: TimeOfDay): string =>
    timeFormat.format(Date.UTC(2000, 0, 1, hour, minute));
  return {
    formatDate: ({ fullDate }) => fullDate,
    formatTime,
    formatTimeRange: (start, end) => `${formatTime(start)} – ${formatTime(end)}`,
    formatWeekday: (weekday) => weekday,
    formatWeekdayRange: (first, last) => `${first} – ${last}`,
    vehicleFieldOrder: ['make', 'model', 'year'],
  };
}
