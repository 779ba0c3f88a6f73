import { sql } from 'drizzle-orm';
import {
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { REPAIR_ORDER_STATUSES, type RepairOrderLine } from '../../schemas/repairOrders.ts';
import { INSTANT, recordColumns } from '../columns.ts';
import { customers } from './customers.ts';
import { tenantColumns } from './dealerships.ts';
import { vehicles } from './vehicles.ts';

export const repairOrderStatus = pgEnum('repair_order_status', REPAIR_ORDER_STATUSES);

export const repairOrders = pgTable(
  'repair_orders',
  {
    ...recordColumns,
    ...tenantColumns,
    /** Null while the order names no customer and no vehicle has its VIN. */
    customerId: uuid().references(() => customers.id, { onDelete: 'cascade' }),
    vehicleId: uuid().references(() => vehicles.id, { onDelete: 'set null' }),
    roNumber: text().notNull(),
    /** Identifies the order across files, because spreadsheets drop leading zeros. Mirrors `getNumberKey`. */
    numberKey: text()
      .notNull()
      .generatedAlwaysAs(sql`ltrim(upper(ro_number), '0')`),
    vin: text(),
    openedAt: date().notNull(),
    closedAt: date(),
    promisedAt: timestamp(INSTANT),
    status: repairOrderStatus().notNull(),
    /** The status in the dealer system's own words. */
    sourceStatus: text(),
    lines: jsonb().$type<RepairOrderLine[]>().notNull(),
    totalCents: integer().notNull(),
    source: text().notNull(),
    /** Hash of the customer details and VIN in the source. The order is matched again only when it changes. */
    ownerHash: text(),
    /** When an import last confirmed the order's status. */
    importedAt: timestamp(INSTANT).notNull().defaultNow(),
  },
  (table) => [
    uniqueIndex('repair_orders_number').on(table.numberKey, table.dealershipId),
    index('repair_orders_customer').on(table.customerId),
    index('repair_orders_vehicle').on(table.vehicleId),
    index('repair_orders_unattached_vin')
      .on(table.vin)
      .where(sql`${table.vehicleId} is null`),
  ],
);

/** The order numbers of anonymized customers, which later imports skip. */
export const deletedRepairOrders = pgTable(
  'deleted_repair_orders',
  { ...tenantColumns, numberKey: text().notNull() },
  (table) => [primaryKey({ columns: [table.numberKey, table.dealershipId] })],
);

export const repairOrderImports = pgTable(
  'repair_order_imports',
  {
    ...recordColumns,
    ...tenantColumns,
    fileName: text().notNull(),
    orderCount: integer().notNull(),
    rejectedCount: integer().notNull(),
    /** The cause when the whole file was refused. It quotes no cell of the file. */
    failureMessage: text(),
  },
  (table) => [index('repair_order_imports_dealership').on(table.dealershipId, table.createdAt)],
);

export type RepairOrderRow = typeof repairOrders.$inferSelect;
export type RepairOrderImportRow = typeof repairOrderImports.$inferSelect;
