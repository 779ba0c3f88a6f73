import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { DIRECTIONS } from '../../schemas/common.ts';
import type { EmailDetails, FailureReason } from '../../schemas/delivery.ts';
import { AUTHOR_TYPES, MESSAGE_KINDS, SEND_STATES, type SystemEntry } from '../../schemas/messages.ts';
import { versionedRecordColumns } from '../columns.ts';
import { conversations } from './conversations.ts';
import { tenantColumns } from './dealerships.ts';
import { staffUsers } from './staff.ts';

export const direction = pgEnum('direction', DIRECTIONS);
export const messageKind = pgEnum('message_kind', MESSAGE_KINDS);
export const authorType = pgEnum('author_type', AUTHOR_TYPES);
export const sendState = pgEnum('send_state', SEND_STATES);

export const messages = pgTable(
  'messages',
  {
    ...versionedRecordColumns,
    ...tenantColumns,
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    /** 1, 2, 3... within the conversation, in commit order. */
    sequence: integer().notNull(),
    direction: direction().notNull(),
    kind: messageKind().notNull(),
    body: text().notNull(),
    authorType: authorType().notNull(),
    authorId: uuid().references(() => staffUsers.id),
    clientMessageId: text(),
    sendState: sendState().notNull().default('delivered'),
    attempts: integer().notNull().default(0),
    failureReason: text().$type<FailureReason>(),
    /** The answer to STOP or HELP, which is sent to an opted-out number too. */
    isConsentReply: boolean().notNull().default(false),
    /** On the first staff reply to a waiting customer: how long they had waited. */
    replyDelaySec: integer(),
    emailDetails: jsonb().$type<EmailDetails>(),
    systemEntry: jsonb().$type<SystemEntry>(),
  },
  (table) => [
    uniqueIndex('messages_sequence').on(table.conversationId, table.sequence),
    uniqueIndex('messages_client_id')
      .on(table.conversationId, table.clientMessageId)
      .where(sql`${table.clientMessageId} is not null`),
    index('messages_staff_replies')
      .on(table.dealershipId, table.createdAt, table.authorId, table.replyDelaySec)
      .where(sql`${table.authorType} = 'staff' and ${table.kind} in ('text', 'email', 'chat')`),
    check('messages_staff_author', sql`${table.authorType} <> 'staff' or ${table.authorId} is not null`),
    // Only a queued message is dispatched, so this keeps a team note from ever reaching a customer.
    check(
      'messages_internal_not_queued',
      sql`${table.kind} not in ('note', 'system') or ${table.sendState} = 'delivered'`,
    ),
  ],
);

export type MessageRow = typeof messages.$inferSelect;
