import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { tenantColumns } from './dealerships.ts';
import { messages } from './messages.ts';

/** The Message-ID header of each email received or sent, for threading and for recognizing a redelivery. */
export const emailMessageIds = pgTable(
  'email_message_ids',
  {
    ...tenantColumns,
    headerValue: text().notNull(),
    messageId: uuid()
      .notNull()
      .references(() => messages.id, { onDelete: 'cascade' }),
    /** False for a lead provider's email, which the customer never saw. */
    isInThread: boolean().notNull().default(true),
  },
  (table) => [
    primaryKey({ columns: [table.dealershipId, table.headerValue] }),
    index('email_message_ids_message').on(table.messageId),
  ],
);
