import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { messages } from './messages.ts';

/** A stored one-segment SMS whose acknowledgement may not have reached the carrier. */
export const unconfirmedTexts = pgTable('unconfirmed_texts', {
  /** Of the sender, the recipient and the masked body. */
  digest: text().primaryKey(),
  messageId: uuid()
    .notNull()
    .references(() => messages.id, { onDelete: 'cascade' }),
});
