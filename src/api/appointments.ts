import type {
  Appointment,
  AppointmentChanges,
  AppointmentDay,
  AppointmentInput,
  ListAppointmentDaysData,
  ListAppointmentsData,
  ListSlotsData,
  Slot,
} from './generated';
import {
  zAppointment,
  zListAppointmentDaysResponse,
  zListAppointmentsResponse,
  zListSlotsResponse,
} from './generated/zod.gen';
import type { HttpClient } from './httpClient';

export type AppointmentFilter = Omit<NonNullable<ListAppointmentsData['query']>, 'cursor' | 'limit'>;

/** Returns the matches of every page from `cursor` on. */
export async function listAppointments(
  http: HttpClient,
  filter: AppointmentFilter,
  cursor?: string,
): Promise<Appointment[]> {
  const { items, nextCursor } = await http.get('/appointments', zListAppointmentsResponse, {
    ...filter,
    cursor,
  });
  return nextCursor ? [...items, ...(await listAppointments(http, filter, nextCursor))] : items;
}

export async function listAppointmentDays(
  http: HttpClient,
  dateRange: ListAppointmentDaysData['query'],
): Promise<AppointmentDay[]> {
  const page = await http.get('/appointments/days', zListAppointmentDaysResponse, dateRange);
  return page.items;
}

export async function listSlots(http: HttpClient, query: ListSlotsData['query']): Promise<Slot[]> {
  const page = await http.get('/appointments/slots', zListSlotsResponse, query);
  return page.items;
}

export function getAppointment(http: HttpClient, appointmentId: string): Promise<Appointment> {
  return http.get(`/appointments/${appointmentId}`, zAppointment);
}

export function createAppointment(http: HttpClient, input: AppointmentInput): Promise<Appointment> {
  return http.post('/appointments', zAppointment, input);
}

export function updateAppointment(
  http: HttpClient,
  appointmentId: string,
  changes: AppointmentChanges,
): Promise<Appointment> {
  return http.patch(`/appointments/${appointmentId}`, zAppointment, changes);
}
