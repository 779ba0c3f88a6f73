import { sql } from 'drizzle-orm';
import { check, index, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { INSTANT, recordColumns } from '../columns.ts';
import { tenantColumns } from './dealerships.ts';

export const customers = pgTable(
  'customers',
  {
    ...recordColumns,
    ...tenantColumns,
    name: text(),
    phones: text().array().notNull().default([]),
    emails: text().array().notNull().default([]),
    preferredLanguage: text(),
    updatedAt: timestamp(INSTANT)
      .notNull()
      .defaultNow()
      .$onUpdate(() => sql`now()`),
    anonymizedAt: timestamp(INSTANT),
  },
  (table) => [
    index('customers_phones').using('gin', table.phones).with({ fastupdate: false }),
    index('customers_emails').using('gin', table.emails).with({ fastupdate: false }),
    check('customers_phones_e164', sql`array_to_string(${table.phones}, '') ~ '^([+][1-9][0-9]{6,14})*$'`),
  ],
);

export type CustomerRow = typeof customers.$inferSelect;
