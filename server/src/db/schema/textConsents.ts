import { boolean, check, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { matchesE164 } from '../columns.ts';
import { tenantColumns } from './dealerships.ts';
import { messages } from './messages.ts';

/** Keyed by number, not by customer, so that an opt-out outlives the customer record. */
export const textConsents = pgTable(
  'text_consents',
  {
    ...tenantColumns,
    phone: text().notNull(),
    isOptedOut: boolean().notNull().default(false),
    /** The text that named the dealership and said how to stop. */
    disclosureMessageId: uuid().references(() => messages.id, { onDelete: 'set null' }),
  },
  (table) => [
    primaryKey({ columns: [table.dealershipId, table.phone] }),
    check('text_consents_phone_e164', matchesE164(table.phone)),
  ],
);
