import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { AiQuestion, BusinessHours, Holiday } from '../../schemas/dealership.ts';
import { DATE_ORDERS } from '../../schemas/repairOrders.ts';
import { matchesE164, recordColumns, versionedRecordColumns } from '../columns.ts';

export const dealerships = pgTable(
  'dealerships',
  {
    ...versionedRecordColumns,
    name: text().notNull(),
    timezone: text().notNull(),
    language: text().notNull().default('en'),
    dealershipNumber: text().notNull().unique('dealerships_number_unique'),
    deskNumber: text(),
    /** The local part of the address to which the dealership forwards its mailbox. */
    inboundMailbox: text().notNull().unique('dealerships_inbound_mailbox_unique'),
    businessHours: jsonb().$type<BusinessHours[]>().notNull(),
    holidays: jsonb().$type<Holiday[]>().notNull().default([]),
    overflowRingSec: integer().notNull().default(20),
    aiEnabled: boolean().notNull().default(true),
    aiGreeting: text().notNull().default(''),
    aiGreetingTranslations: jsonb().$type<Record<string, string>>().notNull().default({}),
    aiQuestions: jsonb().$type<AiQuestion[]>().notNull().default([]),
    aiLanguages: text().array().notNull().default(['en', 'es', 'fr']),
    slotCapacity: integer().notNull().default(2),
    importDateOrder: text({ enum: DATE_ORDERS }),
  },
  (table) => [
    check('dealerships_number_e164', matchesE164(table.dealershipNumber)),
    check('dealerships_desk_number_e164', matchesE164(table.deskNumber)),
    check('dealerships_overflow_ring_range', sql`${table.overflowRingSec} between 10 and 60`),
    check('dealerships_greeting_length', sql`char_length(${table.aiGreeting}) <= 500`),
    check('dealerships_slot_capacity_positive', sql`${table.slotCapacity} > 0`),
  ],
);

/** Ties a row to its tenant. */
export const tenantColumns = {
  dealershipId: uuid()
    .notNull()
    .references(() => dealerships.id, { onDelete: 'cascade' }),
};

export const serviceTypes = pgTable(
  'service_types',
  {
    ...recordColumns,
    ...tenantColumns,
    name: text().notNull(),
    durationMin: integer().notNull(),
    sortIndex: integer().notNull(),
    isArchived: boolean().notNull().default(false),
  },
  (table) => [
    index('service_types_dealership').on(table.dealershipId),
    check('service_types_duration_positive', sql`${table.durationMin} > 0`),
  ],
);

export type DealershipRow = typeof dealerships.$inferSelect;
export type ServiceTypeRow = typeof serviceTypes.$inferSelect;
