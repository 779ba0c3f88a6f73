import { DrizzleQueryError, sql } from 'drizzle-orm';
import { retry } from 'es-toolkit';
import pg from 'pg';
import type { Transaction } from './database.ts';

/** 10 s in all, which covers a restart of PostgreSQL. */
const OUTAGE_RETRY_OPTIONS = { retries: 20, delay: 500 };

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

/** For an idempotent `write` that records something which has already happened outside the database. */
export function retryThroughOutage<Result>(write: () => Promise<Result>): Promise<Result> {
  return retry(write, OUTAGE_RETRY_OPTIONS);
}
