import { pgTable, text, timestamp, uniqueIndex } from 'drizzle-orm/pg-core';
import { INSTANT, recordColumns } from '../columns.ts';
import { tenantColumns } from './dealerships.ts';
import { staffRole } from './staff.ts';

/** Accepting or revoking an invite deletes its row. */
export const invites = pgTable(
  'invites',
  {
    ...recordColumns,
    ...tenantColumns,
    email: text().notNull(),
    role: staffRole().notNull(),
    tokenHash: text().notNull().unique('invites_token_unique'),
    expiresAt: timestamp(INSTANT).notNull(),
  },
  (table) => [uniqueIndex('invites_email').on(table.dealershipId, table.email)],
);

export type InviteRow = typeof invites.$inferSelect;
