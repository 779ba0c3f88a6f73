import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { recordColumns } from '../columns.ts';
import { customers } from './customers.ts';
import { tenantColumns } from './dealerships.ts';

export const vehicles = pgTable(
  'vehicles',
  {
    ...recordColumns,
    ...tenantColumns,
    customerId: uuid()
      .notNull()
      .references(() => customers.id, { onDelete: 'cascade' }),
    vin: text(),
    year: integer(),
    make: text().notNull(),
    model: text().notNull(),
    mileage: integer(),
  },
  (table) => [
    index('vehicles_customer').on(table.customerId),
    index('vehicles_vin').on(table.dealershipId, table.vin),
    check('vehicles_vin_format', sql`${table.vin} ~ '^[A-HJ-NPR-Z0-9]{17}$'`),
    check('vehicles_mileage_range', sql`${table.mileage} between 0 and 2000000`),
  ],
);

export type VehicleRow = typeof vehicles.$inferSelect;
