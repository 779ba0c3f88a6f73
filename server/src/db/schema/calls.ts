import { sql } from 'drizzle-orm';
import { check, index, integer, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { INSTANT, versionedRecordColumns } from '../columns.ts';
import { conversations } from './conversations.ts';
import { tenantColumns } from './dealerships.ts';
import { direction, messages } from './messages.ts';

export const callHandler = pgEnum('call_handler', ['staff', 'ai', 'missed']);

export const calls = pgTable(
  'calls',
  {
    ...versionedRecordColumns,
    ...tenantColumns,
    messageId: uuid()
      .notNull()
      .unique('calls_message_unique')
      .references(() => messages.id, { onDelete: 'cascade' }),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    direction: direction().notNull(),
    handledBy: callHandler(),
    startedAt: timestamp(INSTANT).notNull(),
    durationSec: integer().notNull().default(0),
    language: text(),
    summary: text(),
  },
  (table) => [
    index('calls_started').on(table.dealershipId, table.startedAt),
    index('calls_conversation').on(table.conversationId),
    check('calls_duration_not_negative', sql`${table.durationSec} >= 0`),
  ],
);
