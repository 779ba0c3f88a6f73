import { sql } from 'drizzle-orm';
import { afterAll, expect, it, vi } from 'vitest';
import { connectDatabase } from '../../src/db/database.ts';
import { acquireAdvisoryLock } from '../../src/db/queries.ts';
import { createLogger } from '../../src/logger.ts';
import { createTestEnvironment } from '../support/testEnvironment.ts';

const environment = await createTestEnvironment({ isMigrated: false });
const db = await connectDatabase(environment.variables.DATABASE_URL, createLogger('silent'));

afterAll(async () => {
  await db.$client.end();
  await environment.dispose();
});

it('releases a connection that drops before its transaction begins', async () => {
  db.$client.once('acquire', (client) => client.connection.stream.destroy());

  await expect(db.transaction((tx) => tx.execute(sql`select 1`))).rejects.toThrow('begin');

  expect(db.$client.totalCount).toBe(db.$client.idleCount);
});

it('completes both of two transactions that deadlock', async () => {
  let firstLockCount = 0;
  function acquireLocks(firstKey, secondKey) {
    return db.transaction(async (tx) => {
      await acquireAdvisoryLock(tx, firstKey);
      firstLockCount += 1;
      await vi.waitUntil(() => firstLockCount >= 2, 15_000);
      await acquireAdvisoryLock(tx, secondKey);
      return firstKey;
    });
  }

  const results = await Promise.all([acquireLocks('a', 'b'), acquireLocks('b', 'a')]);

  expect(results).toEqual(['a', 'b']);
});

it('runs a transaction that fails for another reason only once', async () => {
  const divideByZero = vi.fn((tx) => tx.execute(sql`select 1 / 0`));

  await expect(db.transaction(divideByZero)).rejects.toThrow();

  expect(divideByZero).toHaveBeenCalledOnce();
});
