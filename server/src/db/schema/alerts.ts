import { index, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { ALERT_TYPES } from '../../schemas/alerts.ts';
import { recordColumns } from '../columns.ts';
import { appointments } from './appointments.ts';
import { conversations } from './conversations.ts';
import { tenantColumns } from './dealerships.ts';
import { staffUsers } from './staff.ts';

export const alertType = pgEnum('alert_type', ALERT_TYPES);

export const alerts = pgTable(
  'alerts',
  {
    ...recordColumns,
    ...tenantColumns,
    /** Identifies what happened within the conversation, so that it alerts only once. */
    deduplicationKey: text().notNull(),
    /** Everything that it qualifies as, most urgent first. A recipient gets the first type that they allow. */
    types: alertType().array().notNull(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    /** The conversation's assignee when the alert was raised. */
    assigneeId: uuid().references(() => staffUsers.id),
    appointmentId: uuid().references(() => appointments.id, { onDelete: 'cascade' }),
    /** The staff members whom it has reached, on a device or by email. */
    reachedUserIds: uuid().array().notNull().default([]),
  },
  (table) => [
    uniqueIndex('alerts_deduplication').on(table.conversationId, table.deduplicationKey),
    index('alerts_created').on(table.createdAt),
  ],
);

export type AlertRow = typeof alerts.$inferSelect;
