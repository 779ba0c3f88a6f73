import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { versionedRecordColumns } from '../columns.ts';
import { tenantColumns } from './dealerships.ts';

export const savedReplies = pgTable(
  'saved_replies',
  {
    ...versionedRecordColumns,
    ...tenantColumns,
    title: text().notNull(),
    body: text().notNull(),
  },
  (table) => [index('saved_replies_dealership').on(table.dealershipId)],
);
