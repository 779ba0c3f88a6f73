import { memoize } from 'es-toolkit';
import { Temporal } from 'temporal-polyfill';
import type { Slot } from './dialogueState.ts';
import type { TimeOfDay } from './prompts/locale.ts';

/** The Swedish short format is "2027-01-12 09:30". A search converts hundreds of slots, and Temporal takes 30x as long. */
const getSlotFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
);

export function toSlot(instant: Date | string, timezone: string): Slot {
  return getSlotFormat(timezone).format(new Date(instant)).replace(' ', 'T');
}

export function getSlotInstant(slot: Slot, timezone: string): Date {
  return new Date(Temporal.PlainDateTime.from(slot).toZonedDateTime(timezone).epochMilliseconds);
}

/** Returns "YYYY-MM-DD". */
export function getSlotDate(slot: Slot): string {
  return slot.slice(0, 10);
}

/** Returns "HH:mm". */
export function getSlotTime(slot: Slot): string {
  return slot.slice(11);
}

/** Parses "HH:mm". */
export function parseTime(time: string): TimeOfDay {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

export function getSlotDates(slots: Slot[]): string[] {
  return [...new Set(slots.map(getSlotDate))];
}

export function addDays(date: string, dayCount: number): string {
  return Temporal.PlainDate.from(date).add({ days: dayCount }).toString();
}
