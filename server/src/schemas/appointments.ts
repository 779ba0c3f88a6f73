import { z } from 'zod';
import { allowNull, DateSchema, IdSchema, InstantSchema, QueryFlagSchema, VersionSchema } from './common.ts';
import { VehicleSchema } from './vehicles.ts';

export const APPOINTMENT_STATUSES = ['booked', 'confirmed', 'cancelled', 'completed'] as const;
export const APPOINTMENT_BOOKERS = ['ai', 'staff'] as const;

const LocalDateSchema = DateSchema.describe("In the dealership's time zone.");
const AppointmentStatusSchema = z.enum(APPOINTMENT_STATUSES).meta({ id: 'AppointmentStatus' });

export const AppointmentSchema = z
  .object({
    id: IdSchema,
    version: VersionSchema,
    dealershipId: IdSchema,
    customerId: IdSchema,
    customer: z.object({ name: z.string().nullable(), phone: z.string().nullable() }),
    vehicleId: IdSchema.nullable(),
    vehicle: allowNull(VehicleSchema),
    serviceTypeId: IdSchema,
    serviceName: z.string(),
    start: InstantSchema,
    end: InstantSchema,
    status: AppointmentStatusSchema,
    bookedBy: z.enum(APPOINTMENT_BOOKERS),
    notes: z.string(),
    call: z
      .object({ id: IdSchema, conversationId: IdSchema, messageId: IdSchema })
      .nullable()
      .describe('The call in which the AI booked the appointment.'),
    createdAt: InstantSchema,
  })
  .meta({ id: 'Appointment' });

export const AppointmentInputSchema = z
  .object({
    customerId: IdSchema,
    vehicleId: IdSchema.nullable().optional(),
    serviceTypeId: IdSchema,
    start: InstantSchema.transform((instant) => new Date(instant)),
    status: z.enum(['booked', 'confirmed']).optional(),
    notes: z.string().trim().max(1000, 'Notes can have up to 1,000 characters.').optional(),
  })
  .meta({ id: 'AppointmentInput' });

export const AppointmentChangesSchema = AppointmentInputSchema.omit({ customerId: true })
  .extend({ status: AppointmentStatusSchema })
  .partial()
  .meta({ id: 'AppointmentChanges' });

export const AppointmentQuerySchema = z
  .object({
    from: LocalDateSchema,
    to: LocalDateSchema,
    createdFrom: LocalDateSchema,
    createdTo: LocalDateSchema,
    upcoming: QueryFlagSchema.describe('Only booked or confirmed appointments that have not ended.'),
    customerId: IdSchema,
    status: z.enum(APPOINTMENT_STATUSES),
    bookedBy: z.enum(APPOINTMENT_BOOKERS),
    cursor: z.string().max(200),
  })
  .partial()
  .extend({ limit: z.coerce.number().int().min(1).max(500).default(200) });

export const DateRangeSchema = z.object({ from: LocalDateSchema, to: LocalDateSchema });

export const AppointmentDaySchema = z
  .object({ date: DateSchema, count: z.int32() })
  .meta({ id: 'AppointmentDay' });

export const SlotQuerySchema = z.object({
  date: LocalDateSchema,
  serviceTypeId: IdSchema,
  excludedAppointmentId: IdSchema.optional().describe('The appointment being moved, which is not counted.'),
});

export const SlotSchema = z
  .object({ start: InstantSchema, end: InstantSchema, remainingCapacity: z.int32() })
  .meta({ id: 'Slot' });

export type Appointment = z.infer<typeof AppointmentSchema>;
export type AppointmentStatus = z.infer<typeof AppointmentStatusSchema>;
export type AppointmentInput = z.infer<typeof AppointmentInputSchema>;
export type AppointmentChanges = z.infer<typeof AppointmentChangesSchema>;
export type AppointmentQuery = z.infer<typeof AppointmentQuerySchema>;
export type AppointmentDay = z.infer<typeof AppointmentDaySchema>;
/** Both dates are inclusive. */
export type DateRange = z.infer<typeof DateRangeSchema>;
