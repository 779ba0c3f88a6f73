import type { AppointmentFilter } from '../api/appointments';
import type { Appointment } from '../api/generated';
import { addDays } from '../utils/calendarDates';
import { getDayStartMs } from '../utils/dates';

export function isActiveAppointment({ status }: Pick<Appointment, 'status'>): boolean {
  return status === 'booked' || status === 'confirmed';
}

export function isUpcomingAppointment(appointment: Appointment): boolean {
  return isActiveAppointment(appointment) && Date.parse(appointment.end) > Date.now();
}

/** Applies the conditions of GET /appointments to stored appointments, so that a list follows live events. */
export function filterAppointments(
  appointments: Appointment[],
  filter: AppointmentFilter,
  timeZone: string | undefined,
): Appointment[] {
  const isInStartRange = createDateRangeCheck(filter.from, filter.to, timeZone);
  const isInCreationRange = createDateRangeCheck(filter.createdFrom, filter.createdTo, timeZone);

  return appointments.filter(
    (appointment) =>
      isInStartRange(appointment.start) &&
      isInCreationRange(appointment.createdAt) &&
      (!filter.upcoming || isUpcomingAppointment(appointment)) &&
      (!filter.customerId || appointment.customerId === filter.customerId) &&
      (!filter.status || appointment.status === filter.status) &&
      (!filter.bookedBy || appointment.bookedBy === filter.bookedBy),
  );
}

function createDateRangeCheck(
  firstDate: string | undefined,
  lastDate: string | undefined,
  timeZone: string | undefined,
): (instant: string) => boolean {
  const startMs = firstDate ? getDayStartMs(firstDate, timeZone) : -Infinity;
  const endMs = lastDate ? getDayStartMs(addDays(lastDate, 1), timeZone) : Infinity;
  return (instant) => Date.parse(instant) >= startMs && Date.parse(instant) < endMs;
}
