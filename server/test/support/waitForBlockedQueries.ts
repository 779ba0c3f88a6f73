import { sql } from 'drizzle-orm';
import { vi } from 'vitest';
import type { TestServer } from './testServer.ts';

/** Resolves when `expectedCount` queries are waiting for a lock in the server's database. */
export function waitForBlockedQueries(server: TestServer, expectedCount: number) {
  const isBlocked = sql`datname = current_database() and wait_event_type = 'Lock'`;
  return vi.waitUntil(
    async () => (await server.db.$count(sql`pg_stat_activity`, isBlocked)) === expectedCount,
    15_000,
  );
}
