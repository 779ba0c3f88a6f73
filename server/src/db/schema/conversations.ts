import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { CHANNELS, CONVERSATION_STATUSES } from '../../schemas/conversations.ts';
import { INSTANT, matchesE164, versionedRecordColumns } from '../columns.ts';
import { customers } from './customers.ts';
import { tenantColumns } from './dealerships.ts';
import { staffUsers } from './staff.ts';

export const conversationChannel = pgEnum('conversation_channel', CHANNELS);
export const conversationStatus = pgEnum('conversation_status', CONVERSATION_STATUSES);

export const conversations = pgTable(
  'conversations',
  {
    ...versionedRecordColumns,
    ...tenantColumns,
    customerId: uuid()
      .notNull()
      .references(() => customers.id),
    channel: conversationChannel().notNull(),
    status: conversationStatus().notNull().default('open'),
    assigneeId: uuid().references(() => staffUsers.id),
    /** Since when the conversation has needed attention; null while it does not. */
    attentionSince: timestamp(INSTANT),
    needsAttention: boolean()
      .notNull()
      .generatedAlwaysAs(sql`attention_since is not null`),
    /** When the managers were told that the current need for attention is overdue. */
    escalatedAt: timestamp(INSTANT),
    /** When the oldest written message that staff have not answered arrived. */
    awaitingReplySince: timestamp(INSTANT),
    aiHandled: boolean().notNull().default(false),
    /** The destination of texts and callbacks. */
    phone: text(),
    /** The destination of email replies. */
    email: text(),
    subject: text(),
    /** Also the `sequence` of the newest message. */
    messageCount: integer().notNull().default(0),
    /** The `sequence` of the message that the inbox row previews. */
    previewSequence: integer(),
    lastActivityAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    index('conversations_activity').on(table.dealershipId, table.lastActivityAt, table.id),
    index('conversations_attention')
      .on(table.dealershipId, table.lastActivityAt, table.id)
      .where(sql`${table.needsAttention}`),
    index('conversations_status').on(table.dealershipId, table.status, table.lastActivityAt, table.id),
    index('conversations_channel').on(table.dealershipId, table.channel, table.lastActivityAt, table.id),
    index('conversations_ai_handled')
      .on(table.dealershipId, table.channel, table.lastActivityAt, table.id)
      .where(sql`${table.aiHandled}`),
    index('conversations_assignee').on(table.assigneeId, table.lastActivityAt, table.id),
    index('conversations_awaiting_reply')
      .on(table.dealershipId)
      .where(sql`${table.awaitingReplySince} is not null`),
    index('conversations_customer').on(table.customerId),
    index('conversations_phone').on(table.dealershipId, table.phone),
    uniqueIndex('conversations_phone_thread')
      .on(table.dealershipId, table.phone)
      .where(sql`${table.channel} in ('call', 'sms')`),
    check('conversations_phone_e164', matchesE164(table.phone)),
  ],
);

/** One row per staff member who has unread messages in a conversation. */
export const unreadCounts = pgTable(
  'unread_counts',
  {
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => staffUsers.id, { onDelete: 'cascade' }),
    count: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.conversationId, table.userId] }),
    index('unread_counts_user').on(table.userId),
    check('unread_counts_positive', sql`${table.count} > 0`),
  ],
);

export type ConversationRow = typeof conversations.$inferSelect;
