import { pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { INSTANT } from '../columns.ts';
import { conversations } from './conversations.ts';
import { tenantColumns } from './dealerships.ts';

/** A website on which the dealership's chat widget may run. */
export const chatOrigins = pgTable(
  'chat_origins',
  { ...tenantColumns, origin: text().notNull() },
  (table) => [primaryKey({ columns: [table.dealershipId, table.origin] })],
);

export const chatVisitors = pgTable(
  'chat_visitors',
  {
    ...tenantColumns,
    tokenHash: text().notNull(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    /** When the visitor chose "Text me" under the consent wording. Null for "Chat here". */
    textConsentAt: timestamp(INSTANT),
  },
  (table) => [primaryKey({ columns: [table.dealershipId, table.tokenHash] })],
);
