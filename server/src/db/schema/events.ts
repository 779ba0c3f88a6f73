import { bigint, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { EventType } from '../../schemas/events.ts';
import { recordColumns } from '../columns.ts';
import { dealerships, tenantColumns } from './dealerships.ts';

/** An event names the resource that changed and holds no copy of it, so the log has no customer data. */
export const events = pgTable(
  'events',
  {
    ...recordColumns,
    ...tenantColumns,
    /** The event id that clients see. The `assign_event_sequence` trigger sets it at commit. */
    sequence: bigint({ mode: 'number' }),
    type: text().$type<EventType>().notNull(),
    resourceId: uuid().notNull(),
  },
  (table) => [
    uniqueIndex('events_sequence').on(table.dealershipId, table.sequence),
    index('events_created').on(table.createdAt),
  ],
);

export const eventCounters = pgTable('event_counters', {
  dealershipId: uuid()
    .primaryKey()
    .references(() => dealerships.id, { onDelete: 'cascade' }),
  lastSequence: bigint({ mode: 'number' }).notNull(),
});
