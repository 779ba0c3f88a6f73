import { sql } from 'drizzle-orm';
import { check, index, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { APPOINTMENT_BOOKERS, APPOINTMENT_STATUSES } from '../../schemas/appointments.ts';
import { INSTANT, versionedRecordColumns } from '../columns.ts';
import { calls } from './calls.ts';
import { customers } from './customers.ts';
import { serviceTypes, tenantColumns } from './dealerships.ts';
import { messages } from './messages.ts';
import { vehicles } from './vehicles.ts';

export const appointmentStatus = pgEnum('appointment_status', APPOINTMENT_STATUSES);
export const appointmentBooker = pgEnum('appointment_booker', APPOINTMENT_BOOKERS);

export const appointments = pgTable(
  'appointments',
  {
    ...versionedRecordColumns,
    ...tenantColumns,
    customerId: uuid()
      .notNull()
      .references(() => customers.id, { onDelete: 'cascade' }),
    vehicleId: uuid().references(() => vehicles.id, { onDelete: 'set null' }),
    serviceTypeId: uuid()
      .notNull()
      .references(() => serviceTypes.id),
    start: timestamp(INSTANT).notNull(),
    end: timestamp(INSTANT).notNull(),
    status: appointmentStatus().notNull().default('booked'),
    bookedBy: appointmentBooker().notNull(),
    notes: text().notNull().default(''),
    /** The call in which the AI booked the appointment. */
    callId: uuid().references(() => calls.id, { onDelete: 'set null' }),
    /** When the latest text about the appointment was due, whether or not it could be sent. */
    notifiedAt: timestamp(INSTANT).notNull().defaultNow(),
    /** That text. Only a YES in reply to it confirms the appointment. */
    notificationMessageId: uuid().references(() => messages.id, { onDelete: 'set null' }),
  },
  (table) => [
    index('appointments_start').on(table.dealershipId, table.start),
    index('appointments_customer').on(table.customerId, table.start),
    index('appointments_created').on(table.dealershipId, table.bookedBy, table.createdAt),
    index('appointments_vehicle').on(table.vehicleId),
    index('appointments_call').on(table.callId),
    index('appointments_notification').on(table.notificationMessageId),
    check('appointments_interval', sql`${table.end} > ${table.start}`),
    check('appointments_notes_length', sql`char_length(${table.notes}) <= 1000`),
  ],
);

export type AppointmentRow = typeof appointments.$inferSelect;
