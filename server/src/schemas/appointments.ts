import { z } from 'zod';
import { IdSchema, InstantSchema, VersionSchema } from './common.ts';

export const APPOINTMENT_STATUSES = ['booked', 'confirmed', 'cancelled', 'completed'] as const;
export const APPOINTMENT_BOOKERS = ['ai', 'staff'] as const;

export const AppointmentSchema = z
  .object({
    id: IdSchema,
    version: VersionSchema,
    customerId: IdSchema,
    vehicleId: IdSchema.nullable(),
    serviceTypeId: IdSchema,
    start: InstantSchema,
    end: InstantSchema,
    status: z.enum(APPOINTMENT_STATUSES),
    bookedBy: z.enum(APPOINTMENT_BOOKERS),
    notes: z.string(),
  })
  .meta({ id: 'Appointment' });

export type Appointment = z.infer<typeof AppointmentSchema>;
