import type { Transaction } from '../../db/database.ts';
import { ValidationError } from '../../errors.ts';
import { toLocalDateTime, type Interval } from '../dealerships/businessHours.ts';
import { computeSlots, hasCapacity, listSlotIntervals, type Slot, type SlotConstraints } from './slots.ts';

const NEXT_OPEN_SEARCH_DAYS = 30;

/** The requested time is in the past, is not a slot within business hours, or is at capacity. */
export class SlotUnavailableError extends ValidationError {}

/** The dealership row must be locked, so that the result stays valid until commit. */
export async function assertSlotOpen(
  tx: Transaction,
  constraints: SlotConstraints,
  interval: Interval,
): Promise<void> {
  const { dealership, now } = constraints;
  if (interval.start < now) throw new SlotUnavailableError('slot_in_past', 'That time has passed.');

  const date = toLocalDateTime(interval.start, dealership.timezone).toPlainDate();
  const slotIntervals = listSlotIntervals(dealership, date, getDurationMs(interval));
  if (!slotIntervals.some(({ start }) => start.getTime() === interval.start.getTime())) {
    throw new SlotUnavailableError(
      'slot_outside_hours',
      'Appointments start every 30 minutes from opening and end by closing.',
    );
  }

  await assertCapacity(tx, constraints, interval);
}

export async function assertCapacity(
  tx: Transaction,
  constraints: SlotConstraints,
  interval: Interval,
): Promise<void> {
  if (await hasCapacity(tx, constraints, interval)) return;

  const nextOpenSlot = await findNextOpenSlot(tx, constraints, interval);
  throw new SlotUnavailableError('slot_full', 'Slot full', {
    nextOpenStart: nextOpenSlot?.start.toISOString(),
  });
}

async function findNextOpenSlot(
  tx: Transaction,
  constraints: SlotConstraints,
  interval: Interval,
): Promise<Slot | undefined> {
  const date = toLocalDateTime(interval.start, constraints.dealership.timezone).toPlainDate();
  const dateRange = { from: date.toString(), to: date.add({ days: NEXT_OPEN_SEARCH_DAYS }).toString() };
  const slots = await computeSlots(tx, constraints, dateRange, getDurationMs(interval));
  return slots.find((slot) => slot.start > interval.start && slot.remainingCapacity > 0);
}

function getDurationMs({ start, end }: Interval): number {
  return end.getTime() - start.getTime();
}
