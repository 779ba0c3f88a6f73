import { DrizzleQueryError, sql } from 'drizzle-orm';
import pg from 'pg';
import type { Transaction } from './database.ts';

/** Returns the row of a statement that always yields one, such as `insert ... returning`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected exactly 1 row, received ${rows.length}`);
  }
  return row;
}

/** Serializes transactions on `key` until commit, for a row that may not exist yet. */
export async function acquireAdvisoryLock(tx: Transaction, key: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}

/** Returns the PostgreSQL error behind `error`, if there is one. */
export function findDatabaseError(error: unknown): pg.DatabaseError | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof pg.DatabaseError ? cause : undefined;
}
