import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { recordColumns } from '../columns.ts';
import { tenantColumns } from './dealerships.ts';
import { messages } from './messages.ts';

export const media = pgTable(
  'media',
  {
    ...recordColumns,
    ...tenantColumns,
    /** Null between the upload and the message that uses it. */
    messageId: uuid().references(() => messages.id, { onDelete: 'set null' }),
    sortIndex: integer().notNull().default(0),
    contentType: text().notNull(),
    fileName: text().notNull(),
    sizeBytes: integer().notNull(),
  },
  (table) => [index('media_message').on(table.messageId)],
);

export type MediaRow = typeof media.$inferSelect;
