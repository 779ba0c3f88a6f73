import { hash } from 'node:crypto';
import { lt } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../db/database.ts';
import { rateLimits } from '../db/schema/rateLimits.ts';
import { RateLimitError } from '../errors.ts';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSec: number;
}

function createLimiter(db: Database, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSec,
  });
}

/** Keys are hashed because they can be email addresses or phone numbers. */
function hashKey(key: string): string {
  return hash('sha256', key);
}

/**
 * Counts one use of `key` across all processes and returns how many remain. Throws a `RateLimitError`
 * past the limit. It takes its own connection, so call it before a transaction, not inside one.
 */
export async function consumeRateLimit(db: Database, limit: RateLimit, key: string): Promise<number> {
  try {
    const { remainingPoints } = await createLimiter(db, limit).consume(hashKey(key));
    return remainingPoints;
  } catch (error) {
    if (error instanceof RateLimiterRes) throw new RateLimitError(Math.ceil(error.msBeforeNext / 1000));
    throw error;
  }
}

export async function blockRateLimit(
  db: Database,
  limit: RateLimit,
  key: string,
  durationSec: number,
): Promise<void> {
  await createLimiter(db, limit).block(hashKey(key), durationSec);
}

export async function resetRateLimit(db: Database, limit: RateLimit, key: string): Promise<void> {
  await createLimiter(db, limit).delete(hashKey(key));
}

export async function deleteExpiredRateLimits(db: Database, now: Date): Promise<void> {
  await db.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
}
