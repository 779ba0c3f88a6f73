import { and, gt, inArray, type SQL } from 'drizzle-orm';
import { appointments } from '../../db/schema/appointments.ts';
import type { AppointmentStatus } from '../../schemas/appointments.ts';

/** The statuses that count against `slotCapacity`. */
const ACTIVE_STATUSES: AppointmentStatus[] = ['booked', 'confirmed'];

export const hasActiveStatus = inArray(appointments.status, ACTIVE_STATUSES);

export function isActiveStatus(status: AppointmentStatus): boolean {
  return ACTIVE_STATUSES.includes(status);
}

export function isUpcoming(now: Date): SQL | undefined {
  return and(hasActiveStatus, gt(appointments.end, now));
}
