import { sql } from 'drizzle-orm';
import { check, index, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { APPOINTMENT_BOOKERS, APPOINTMENT_STATUSES } from '../../schemas/appointments.ts';
import { INSTANT, versionedRecordColumns } from '../columns.ts';
import { customers } from './customers.ts';
import { serviceTypes, tenantColumns } from './dealerships.ts';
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
  },
  (table) => [
    index('appointments_start').on(table.dealershipId, table.start),
    index('appointments_customer').on(table.customerId, table.start),
    check('appointments_interval', sql`${table.end} > ${table.start}`),
    check('appointments_notes_length', sql`char_length(${table.notes}) <= 1000`),
  ],
);
