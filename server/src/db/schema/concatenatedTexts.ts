import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { recordColumns } from '../columns.ts';
import { tenantColumns } from './dealerships.ts';
import { messages } from './messages.ts';

interface StoredSegment {
  /** Recognizes a repeated segment, also after `content` has been cleared. */
  digest: string;
  /** Encrypted, because a card number that spans two segments can be masked only once they are joined. */
  content: string;
}

/** An inbound SMS that arrives in several segments. */
export const concatenatedTexts = pgTable(
  'concatenated_texts',
  {
    ...recordColumns,
    ...tenantColumns,
    sender: text().notNull(),
    reference: integer().notNull(),
    /** One entry per segment, null until it arrives. */
    segments: jsonb().$type<(StoredSegment | null)[]>().notNull(),
    /** Set once the text is in the timeline, whether complete or not. */
    messageId: uuid().references(() => messages.id, { onDelete: 'cascade' }),
  },
  (table) => [index('concatenated_texts_sender').on(table.dealershipId, table.sender, table.reference)],
);

export type ConcatenatedTextRow = typeof concatenatedTexts.$inferSelect;
