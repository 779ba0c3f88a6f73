import { pgTable, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { INSTANT, recordColumns } from '../columns.ts';
import { tenantColumns } from './dealerships.ts';
import { staffRole, staffUsers } from './staff.ts';

/** Accepting or revoking an invite deletes its row. */
export const invites = pgTable(
  'invites',
  {
    ...recordColumns,
    ...tenantColumns,
    email: text().notNull(),
    role: staffRole().notNull(),
    /** Null when the operator's command issued the invite. */
    inviterId: uuid().references(() => staffUsers.id),
    tokenHash: text().notNull().unique('invites_token_unique'),
    expiresAt: timestamp(INSTANT).notNull(),
  },
  (table) => [uniqueIndex('invites_email').on(table.dealershipId, table.email)],
);

export type InviteRow = typeof invites.$inferSelect;
