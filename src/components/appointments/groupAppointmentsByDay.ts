import type { Appointment } from '../../api/generated';
import { addDays } from '../../utils/calendarDates';
import { formatIsoDate, getDayStartMs } from '../../utils/dates';

export interface DayGroup {
  date: string;
  appointments: Appointment[];
}

/** `appointments` must be in ascending order. Converts time zones once per day, since Intl is slow on Hermes. */
export function groupAppointmentsByDay(appointments: Appointment[], timeZone: string): DayGroup[] {
  const days: DayGroup[] = [];
  let dayEndMs = -Infinity;
  for (const appointment of appointments) {
    if (Date.parse(appointment.start) >= dayEndMs) {
      const date = formatIsoDate(appointment.start, timeZone);
      dayEndMs = getDayStartMs(addDays(date, 1), timeZone);
      days.push({ date, appointments: [] });
    }
    days.at(-1)?.appointments.push(appointment);
  }
  return days;
}
