import { and, eq, gt, lt, ne } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { Temporal } from 'temporal-polyfill';
import type { Queryable } from '../../db/database.ts';
import { appointments } from '../../db/schema/appointments.ts';
import type { DealershipRow } from '../../db/schema/dealerships.ts';
import type { DateRange } from '../../schemas/appointments.ts';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../utils/durations.ts';
import type { ServiceContext } from '../context.ts';
import {
  getDayInterval,
  getOpeningInterval,
  type Interval,
  type Schedule,
} from '../dealerships/businessHours.ts';
import { getDealershipRow, getServiceTypeRow } from '../dealerships/getDealership.ts';
import { hasActiveStatus } from './appointmentStatus.ts';

const SLOT_STEP_MS = 30 * MINUTE_MS;

export interface Slot extends Interval {
  remainingCapacity: number;
}

interface SlotQuery extends DateRange {
  dealershipId: string;
  serviceTypeId: string;
  /** The appointment being moved, which does not count against capacity. */
  excludedAppointmentId?: string;
}

/** What availability depends on, apart from the interval in question. */
export interface SlotConstraints {
  dealership: DealershipRow;
  now: Date;
  excludedAppointmentId?: string;
}

/** Returns the future slots of a service type in ascending order, full ones included. */
export async function listSlots({ db, clock }: ServiceContext, query: SlotQuery): Promise<Slot[]> {
  const dealership = await getDealershipRow(db, query.dealershipId);
  const serviceType = await getServiceTypeRow(db, dealership.id, query.serviceTypeId);
  const constraints = { dealership, now: clock.now(), excludedAppointmentId: query.excludedAppointmentId };
  return computeSlots(db, constraints, query, serviceType.durationMin * MINUTE_MS);
}

export async function findOpenSlots(context: ServiceContext, query: SlotQuery): Promise<Slot[]> {
  const slots = await listSlots(context, query);
  return slots.filter((slot) => slot.remainingCapacity > 0);
}

export async function computeSlots(
  db: Queryable,
  constraints: SlotConstraints,
  dateRange: DateRange,
  durationMs: number,
): Promise<Slot[]> {
  const { dealership, now } = constraints;
  const firstDate = Temporal.PlainDate.from(dateRange.from);
  const dayCount = firstDate.until(dateRange.to).days + 1;
  const bookedIntervals = await listBookedIntervals(db, constraints, {
    start: getDayInterval(dateRange.from, dealership.timezone).start,
    end: getDayInterval(dateRange.to, dealership.timezone).end,
  });

  return range(dayCount)
    .flatMap((days) => listSlotIntervals(dealership, firstDate.add({ days }), durationMs))
    .filter((interval) => interval.start >= now)
    .map((interval) => ({
      ...interval,
      remainingCapacity: computeRemainingCapacity(dealership, interval, bookedIntervals),
    }));
}

export async function hasCapacity(
  db: Queryable,
  constraints: SlotConstraints,
  interval: Interval,
): Promise<boolean> {
  const bookedIntervals = await listBookedIntervals(db, constraints, interval);
  return computeRemainingCapacity(constraints.dealership, interval, bookedIntervals) > 0;
}

export function listSlotIntervals(
  schedule: Schedule,
  date: Temporal.PlainDate,
  durationMs: number,
): Interval[] {
  const openingInterval = getOpeningInterval(schedule, date);
  if (!openingInterval) return [];

  return range(openingInterval.start.getTime(), openingInterval.end.getTime(), SLOT_STEP_MS)
    .map((startMs) => ({ start: new Date(startMs), end: new Date(startMs + durationMs) }))
    .filter((interval) => interval.end <= openingInterval.end);
}

function computeRemainingCapacity(
  dealership: DealershipRow,
  interval: Interval,
  bookedIntervals: Interval[],
): number {
  const overlappingIntervals = bookedIntervals.filter(
    ({ start, end }) => start.getTime() < interval.end.getTime() && end.getTime() > interval.start.getTime(),
  );
  // A manager can lower slotCapacity below what is already booked.
  return Math.max(0, dealership.slotCapacity - overlappingIntervals.length);
}

async function listBookedIntervals(
  db: Queryable,
  { dealership, excludedAppointmentId }: SlotConstraints,
  { start, end }: Interval,
): Promise<Interval[]> {
  return db
    .select({ start: appointments.start, end: appointments.end })
    .from(appointments)
    .where(
      and(
        eq(appointments.dealershipId, dealership.id),
        hasActiveStatus,
        // No appointment lasts a day, so bounding `start` alone finds every overlap through the index.
        gt(appointments.start, addMilliseconds(start, -DAY_MS)),
        lt(appointments.start, end),
        excludedAppointmentId ? ne(appointments.id, excludedAppointmentId) : undefined,
      ),
    );
}
