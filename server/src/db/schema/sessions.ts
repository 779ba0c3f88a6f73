import { boolean, index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { INSTANT, recordColumns } from '../columns.ts';
import { staffUsers } from './staff.ts';

/** One row per signed-in device. Deleting it revokes the device's access and refresh tokens. */
export const sessions = pgTable(
  'sessions',
  {
    ...recordColumns,
    userId: uuid()
      .notNull()
      .references(() => staffUsers.id, { onDelete: 'cascade' }),
    refreshTokenHash: text().notNull(),
    /** Such a session may set a new password without the forgotten one, for a short time. */
    isFromEmailLink: boolean().notNull().default(false),
    expiresAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index('sessions_user').on(table.userId)],
);

export const signInLinks = pgTable('sign_in_links', {
  tokenHash: text().primaryKey(),
  userId: uuid()
    .notNull()
    .references(() => staffUsers.id, { onDelete: 'cascade' }),
  expiresAt: timestamp(INSTANT).notNull(),
});
