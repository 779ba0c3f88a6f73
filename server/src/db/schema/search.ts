import { customType, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { conversations } from './conversations.ts';
import { customers } from './customers.ts';
import { tenantColumns } from './dealerships.ts';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** The terms of a conversation's messages and transcripts, and of its customer's records. */
export const conversationSearch = pgTable(
  'conversation_search',
  {
    conversationId: uuid()
      .primaryKey()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    ...tenantColumns,
    terms: tsvector().notNull(),
  },
  (table) => [
    // With fastupdate on, the write that flushes the pending list stalls for hundreds of milliseconds.
    index('conversation_search_terms')
      .using('gin', table.dealershipId, table.terms)
      .with({ fastupdate: false }),
  ],
);

/** The terms of a customer's name, phones and emails, for pickers. */
export const customerSearch = pgTable(
  'customer_search',
  {
    customerId: uuid()
      .primaryKey()
      .references(() => customers.id, { onDelete: 'cascade' }),
    ...tenantColumns,
    terms: tsvector().notNull(),
  },
  (table) => [
    // The pending list lets an import merge its terms in bulk. A limit of 256 kB keeps each merge short.
    index('customer_search_terms')
      .using('gin', table.dealershipId, table.terms)
      .with({ gin_pending_list_limit: 256 }),
  ],
);
