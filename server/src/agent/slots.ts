import { Temporal } from 'temporal-polyfill';
import { toLocalDateTime } from '../services/dealerships/businessHours.ts';
import type { Slot } from './dialogueState.ts';

export function toSlot(instant: Date | string, timezone: string): Slot {
  return toLocalDateTime(new Date(instant), timezone).toPlainDateTime().toString({ smallestUnit: 'minute' });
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

export function getSlotDates(slots: Slot[]): string[] {
  return [...new Set(slots.map(getSlotDate))];
}

export function addDays(date: string, dayCount: number): string {
  return Temporal.PlainDate.from(date).add({ days: dayCount }).toString();
}
