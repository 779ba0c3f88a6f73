import { sql, type SQL } from 'drizzle-orm';
import { integer, timestamp, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';

/** Millisecond precision, so that a value survives the round trip through `Date` and a page cursor. */
export const INSTANT = { withTimezone: true, precision: 3 } as const;

export const recordColumns = {
  id: uuid().primaryKey().defaultRandom(),
  createdAt: timestamp(INSTANT).notNull().defaultNow(),
};

export const NEXT_VERSION = sql`version + 1`;

/** `version` increments on every update, so a client can discard a response older than an event. */
export const versionedRecordColumns = {
  ...recordColumns,
  version: integer()
    .notNull()
    .default(1)
    .$onUpdate(() => NEXT_VERSION),
};

export function matchesE164(column: AnyPgColumn): SQL {
  return sql`${column} ~ '^[+][1-9][0-9]{6,14}$'`;
}
