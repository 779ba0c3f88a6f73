import { boolean, check, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { matchesE164 } from '../columns.ts';
import { tenantColumns } from './dealerships.ts';

/** Keyed by number, not by customer, so that an opt-out outlives the customer record. */
export const textConsents = pgTable(
  'text_consents',
  {
    ...tenantColumns,
    phone: text().notNull(),
    isOptedOut: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.dealershipId, table.phone] }),
    check('text_consents_phone_e164', matchesE164(table.phone)),
  ],
);
