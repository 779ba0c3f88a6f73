import { memoize } from 'es-toolkit';
import type { BusinessHours } from '../../schemas/dealership.ts';
import { localizeServiceName } from '../../services/dealerships/serviceTypeNames.ts';
import { DAY_MS } from '../../utils/durations.ts';
import { formatPhoneNumber } from '../../utils/phoneNumbers.ts';
import type { Slot } from '../dialogueState.ts';
import type { VehicleDescription } from '../interpreter/types.ts';
import { getSlotDate, getSlotTime, parseTime } from '../slots.ts';
import { getSpokenFormats } from './locales.ts';

/** The data behind a template's placeholders. It is put into words only when the language is known. */
export interface PromptValues {
  dealership?: string;
  name?: string;
  text?: string;
  digit?: string;
  minutes?: string;
  /** A language code. */
  language?: string;
  /** A service type's name. */
  service?: string;
  vehicle?: VehicleDescription;
  vehicles?: VehicleDescription[];
  /** Spoken with its full date. */
  slot?: Slot;
  previousSlot?: Slot;
  /** Alternatives, spoken as "today", "tomorrow" or a weekday when they fall within a week. */
  slots?: Slot[];
  /** "YYYY-MM-DD". */
  day?: string;
  /** "HH:mm". */
  time?: string;
  hours?: Pick<BusinessHours, 'open' | 'close'>;
  weeklyHours?: BusinessHours[];
  /** E.164. */
  phone?: string;
}

const A_SUNDAY_MS = Date.UTC(2023, 0, 1);

/** Memoized, because constructing a format costs far more than using it. */
const getDateFormat = memoize(
  (language: string) =>
    new Intl.DateTimeFormat(language, { weekday: 'long', month: 'long', day: 'numeric', timeZone: 'UTC' }),
);

function formatDatePart(date: Date, partType: 'weekday' | 'month', language: string): string {
  const parts = getDateFormat(language).formatToParts(date);
  return parts.find((part) => part.type === partType)?.value ?? '';
}

function formatDate(isoDate: string, language: string): string {
  const date = new Date(isoDate);
  return getSpokenFormats(language).formatDate({
    weekday: formatDatePart(date, 'weekday', language),
    month: formatDatePart(date, 'month', language),
    day: date.getUTCDate(),
    fullDate: getDateFormat(language).format(date),
  });
}

function formatRelativeDate(isoDate: string, language: string, today: string): string {
  const dayOffset = (Date.parse(isoDate) - Date.parse(today)) / DAY_MS;
  if (dayOffset < 0 || dayOffset >= 7) return formatDate(isoDate, language);
  if (dayOffset <= 1)
    return new Intl.RelativeTimeFormat(language, { numeric: 'auto' }).format(dayOffset, 'day');
  return getSpokenFormats(language).formatWeekday(formatDatePart(new Date(isoDate), 'weekday', language));
}

function formatTime(time: string, language: string): string {
  return getSpokenFormats(language).formatTime(parseTime(time));
}

function formatSlot(slot: Slot, language: string): string {
  return `${formatDate(getSlotDate(slot), language)} ${formatTime(getSlotTime(slot), language)}`;
}

function formatAlternatives(alternatives: string[], language: string): string {
  return new Intl.ListFormat(language, { type: 'disjunction' }).format(alternatives);
}

/** Names each date once: "tomorrow at 8 AM or at 1 PM". */
function formatSlots(slots: Slot[], language: string, today: string): string {
  const alternatives = slots.map((slot, index) => {
    const date = getSlotDate(slot);
    const time = formatTime(getSlotTime(slot), language);
    return slots[index - 1]?.startsWith(date) ? time : `${formatRelativeDate(date, language, today)} ${time}`;
  });
  return formatAlternatives(alternatives, language);
}

function formatHours({ open, close }: Pick<BusinessHours, 'open' | 'close'>, language: string): string {
  return getSpokenFormats(language).formatTimeRange(parseTime(open), parseTime(close));
}

/** Merges consecutive weekdays that have the same hours, starting on Monday. */
function groupWeekdays(weeklyHours: BusinessHours[]): (BusinessHours & { lastWeekday: number })[] {
  const groups: (BusinessHours & { lastWeekday: number })[] = [];
  const mondayFirst = weeklyHours
    .map((hours) => ({ ...hours, weekday: hours.weekday || 7 }))
    .sort((a, b) => a.weekday - b.weekday);
  for (const hours of mondayFirst) {
    const group = groups.at(-1);
    if (
      group?.lastWeekday === hours.weekday - 1 &&
      group.open === hours.open &&
      group.close === hours.close
    ) {
      group.lastWeekday = hours.weekday;
    } else {
      groups.push({ ...hours, lastWeekday: hours.weekday });
    }
  }
  return groups;
}

function formatWeeklyHours(weeklyHours: BusinessHours[], language: string): string {
  const formats = getSpokenFormats(language);
  const getWeekdayName = (weekday: number): string =>
    formatDatePart(new Date(A_SUNDAY_MS + weekday * DAY_MS), 'weekday', language);
  const groups = groupWeekdays(weeklyHours).map((group) => {
    const days =
      group.weekday === group.lastWeekday
        ? formats.formatWeekday(getWeekdayName(group.weekday))
        : formats.formatWeekdayRange(getWeekdayName(group.weekday), getWeekdayName(group.lastWeekday));
    return `${days} ${formatHours(group, language)}`;
  });
  return new Intl.ListFormat(language).format(groups);
}

/** Spaces the digits, so that a synthesizer does not read "312" as a quantity. */
function formatSpokenPhone(phone: string): string {
  const digitGroups = formatPhoneNumber(phone).match(/\d+/g) ?? [];
  return digitGroups.map((digits) => [...digits].join(' ')).join(', ');
}

function formatVehicle(vehicle: VehicleDescription, language: string): string {
  const fields = getSpokenFormats(language).vehicleFieldOrder.map((field) => vehicle[field]);
  return fields.filter(Boolean).join(' ');
}

/** Returns the text of each placeholder that `values` supplies. `today` is the dealership's date. */
export function formatPromptValues(
  values: PromptValues,
  language: string,
  today: string,
): Record<string, string | undefined> {
  const { service, vehicle, vehicles, slot, previousSlot, slots, day, time, hours, weeklyHours, phone } =
    values;
  const vehicleNames = vehicles?.map((item) => formatVehicle(item, language));
  return {
    ...values,
    language: values.language && new Intl.DisplayNames(language, { type: 'language' }).of(values.language),
    service: service && localizeServiceName(service, language),
    vehicle: vehicle && formatVehicle(vehicle, language),
    vehicles: vehicleNames && formatAlternatives(vehicleNames, language),
    slot: slot && formatSlot(slot, language),
    previousSlot: previousSlot && formatSlot(previousSlot, language),
    slots: slots && formatSlots(slots, language, today),
    day: day && formatRelativeDate(day, language, today),
    time: time && formatTime(time, language),
    hours: hours && formatHours(hours, language),
    weeklyHours: weeklyHours && formatWeeklyHours(weeklyHours, language),
    phone: phone && formatSpokenPhone(phone),
  };
}
