import { date, index, integer, jsonb, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { recordColumns } from '../columns.ts';
import { customers } from './customers.ts';
import { tenantColumns } from './dealerships.ts';
import { vehicles } from './vehicles.ts';

export const repairOrderStatus = pgEnum('repair_order_status', ['open', 'closed']);

export const repairOrders = pgTable(
  'repair_orders',
  {
    ...recordColumns,
    ...tenantColumns,
    customerId: uuid().references(() => customers.id, { onDelete: 'cascade' }),
    vehicleId: uuid().references(() => vehicles.id, { onDelete: 'set null' }),
    roNumber: text().notNull(),
    vin: text(),
    openedAt: date().notNull(),
    closedAt: date(),
    status: repairOrderStatus().notNull(),
    lines: jsonb().$type<{ description: string; amountCents: number }[]>().notNull(),
    totalCents: integer().notNull(),
    source: text().notNull(),
  },
  (table) => [
    uniqueIndex('repair_orders_number').on(table.dealershipId, table.roNumber),
    index('repair_orders_customer').on(table.customerId),
    index('repair_orders_vehicle').on(table.vehicleId),
  ],
);
