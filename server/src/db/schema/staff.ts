import { sql } from 'drizzle-orm';
import { boolean, check, index, jsonb, pgEnum, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { STAFF_ROLES, type NotificationPreferences } from '../../schemas/staff.ts';
import { matchesE164, recordColumns } from '../columns.ts';
import { tenantColumns } from './dealerships.ts';

export const staffRole = pgEnum('staff_role', STAFF_ROLES);

export const staffUsers = pgTable(
  'staff_users',
  {
    ...recordColumns,
    ...tenantColumns,
    name: text().notNull(),
    email: text().notNull(),
    passwordHash: text().notNull(),
    role: staffRole().notNull(),
    mobile: text(),
    ringsForCalls: boolean().notNull().default(true),
    notifPrefs: jsonb()
      .$type<NotificationPreferences>()
      .notNull()
      .default({ newConversation: true, customerReply: true, needsAttention: true, aiBooked: true }),
    quietStart: text(),
    quietEnd: text(),
    /** A removed member keeps an inactive row, because messages and calls name their author. */
    active: boolean().notNull().default(true),
  },
  (table) => [
    index('staff_users_dealership').on(table.dealershipId),
    uniqueIndex('staff_users_active_email')
      .on(table.email)
      .where(sql`${table.active}`),
    check('staff_users_email_lowercase', sql`${table.email} = lower(${table.email})`),
    check('staff_users_mobile_e164', matchesE164(table.mobile)),
    check('staff_users_quiet_hours_pair', sql`(${table.quietStart} is null) = (${table.quietEnd} is null)`),
  ],
);

export type StaffUserRow = typeof staffUsers.$inferSelect;
