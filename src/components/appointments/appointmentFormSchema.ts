import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { Appointment, Dealership } from '../../api/generated';
import { zAppointmentInput, zAppointmentStatus } from '../../api/generated/zod.gen';
import { i18n } from '../../i18n';
import { formatIsoDate } from '../../utils/dates';
import { findBookableDate } from './bookableDates';

export const MAX_NOTES_LENGTH = zAppointmentInput.shape.notes.unwrap().maxLength ?? Infinity;

/** `customerId` and `start` are empty until chosen. */
export const AppointmentFormSchema = z.object({
  customerId: z.string().min(1, { error: () => i18n.t('appointments:validation.customer') }),
  vehicleId: z.string().nullable(),
  serviceTypeId: z.string(),
  date: z.string(),
  start: z.string().min(1, { error: () => i18n.t('appointments:validation.start') }),
  status: zAppointmentStatus,
  notes: z.string().max(MAX_NOTES_LENGTH, {
    error: () => i18n.t('appointments:validation.notes'),
  }),
});

export type AppointmentFormValues = z.infer<typeof AppointmentFormSchema>;

export interface AppointmentFieldProps {
  form: UseFormReturn<AppointmentFormValues>;
  /** The stored appointment. Absent for a new one. */
  appointment?: Appointment;
}

export function getNewAppointmentValues(
  dealership: Dealership,
  { customerId = '', date }: { customerId?: string; date?: string },
): AppointmentFormValues {
  return {
    customerId,
    vehicleId: null,
    serviceTypeId: dealership.serviceTypes[0]?.id ?? '',
    date: findBookableDate(dealership, date),
    start: '',
    status: 'booked',
    notes: '',
  };
}

export function getStoredAppointmentValues(
  appointment: Appointment,
  timeZone: string,
): AppointmentFormValues {
  const { customerId, vehicleId, serviceTypeId, start, status, notes } = appointment;
  return { customerId, vehicleId, serviceTypeId, date: formatIsoDate(start, timeZone), start, status, notes };
}
