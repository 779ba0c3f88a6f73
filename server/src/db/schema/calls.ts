import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  AI_REASONS,
  CALL_END_REASONS,
  CALL_HANDLERS,
  CALL_STATUSES,
  SPEAKERS,
  STAFF_LEG_TYPES,
  type BookingProgress,
} from '../../schemas/calls.ts';
import { INSTANT, versionedRecordColumns } from '../columns.ts';
import { conversations } from './conversations.ts';
import { tenantColumns } from './dealerships.ts';
import { direction, messages } from './messages.ts';
import { staffUsers } from './staff.ts';

export const callHandler = pgEnum('call_handler', CALL_HANDLERS);
export const callStatus = pgEnum('call_status', CALL_STATUSES);
export const callEndReason = pgEnum('call_end_reason', CALL_END_REASONS);
export const aiReason = pgEnum('ai_reason', AI_REASONS);
export const staffLegType = pgEnum('staff_leg_type', STAFF_LEG_TYPES);
export const speaker = pgEnum('speaker', SPEAKERS);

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
    status: callStatus().notNull(),
    endReason: callEndReason(),
    handledBy: callHandler(),
    startedAt: timestamp(INSTANT).notNull(),
    answeredAt: timestamp(INSTANT),
    durationSec: integer().notNull().default(0),
    ringingUserIds: uuid().array().notNull().default([]),
    aiAnswersAt: timestamp(INSTANT),
    staffId: uuid().references(() => staffUsers.id),
    staffLeg: staffLegType(),
    isMuted: boolean().notNull().default(false),
    aiReason: aiReason(),
    language: text(),
    summary: text(),
    progress: jsonb().$type<BookingProgress>(),
  },
  (table) => [
    index('calls_started').on(table.dealershipId, table.startedAt),
    index('calls_conversation').on(table.conversationId),
    index('calls_active')
      .on(table.dealershipId)
      .where(sql`${table.status} <> 'ended'`),
    check('calls_duration_not_negative', sql`${table.durationSec} >= 0`),
    check('calls_end_reason_when_ended', sql`(${table.status} = 'ended') = (${table.endReason} is not null)`),
  ],
);

export const transcriptTurns = pgTable(
  'transcript_turns',
  {
    callId: uuid()
      .notNull()
      .references(() => calls.id, { onDelete: 'cascade' }),
    /** 1, 2, 3... within the call. */
    sequence: integer().notNull(),
    speaker: speaker().notNull(),
    text: text().notNull(),
    language: text().notNull(),
    offsetSec: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.callId, table.sequence] })],
);

export type CallRow = typeof calls.$inferSelect;
