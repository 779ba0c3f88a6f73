import { boolean, index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import type { FailureReason } from '../../schemas/delivery.ts';
import { INSTANT } from '../columns.ts';
import { messages } from './messages.ts';

/** One outbound SMS segment or MMS, under the id that the carrier's receipt names. */
export const carrierMessages = pgTable(
  'carrier_messages',
  {
    carrierMessageId: text().primaryKey(),
    /** Null while a receipt has arrived ahead of the record of its submission. */
    messageId: uuid().references(() => messages.id, { onDelete: 'cascade' }),
    hasReceipt: boolean().notNull().default(false),
    failureReason: text().$type<FailureReason>(),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index('carrier_messages_message').on(table.messageId)],
);
