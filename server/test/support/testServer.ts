import { sql, type SQL } from 'drizzle-orm';
import { runOnce } from 'graphile-worker';
import supertest from 'supertest';
import { afterAll, beforeEach, vi } from 'vitest';
import { loadConfig } from '../../src/config.ts';
import { buildRunnerOptions } from '../../src/jobs/jobRunner.ts';
import { createLogger } from '../../src/logger.ts';
import { startServer, type ServerOptions } from '../../src/server.ts';
import { createFakeAdapters } from '../fakes/fakeAdapters.ts';
import { createFakeClock } from '../fakes/fakeClock.ts';
import { createTestEnvironment } from './testEnvironment.ts';

/** Friday, 10:00 in Chicago: within the default business hours. */
export const TEST_NOW = '2027-01-08T16:00:00.000Z';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/**
 * Starts the real server with fake adapters on a database of its own. Call it once at the top of a test
 * file. The clock returns to `TEST_NOW` before each test, and jobs run only through `runJobs`.
 */
export async function startTestServer(overrides: Partial<ServerOptions> = {}) {
  const environment = await createTestEnvironment();
  const config = loadConfig({ ...environment.variables, JOB_CONCURRENCY: '0' });
  const clock = createFakeClock(TEST_NOW);
  const adapters = createFakeAdapters();
  const server = await startServer({
    config,
    clock,
    logger: createLogger(config.logLevel),
    ...adapters,
    ...overrides,
  });
  const { context } = server;
  const url = `http://127.0.0.1:${server.port}`;

  beforeEach(() => clock.setTime(TEST_NOW));
  afterAll(async () => {
    await server.stop();
    await environment.dispose();
  });

  function countJobs(condition?: SQL) {
    return context.db.$count(sql`graphile_worker.jobs`, condition);
  }

  /** Runs the jobs that are due, and the jobs that those enqueue. */
  async function runJobs() {
    do {
      await runOnce({ ...buildRunnerOptions(context), pgPool: context.db.$client });
      // runOnce can return before it has recorded the result of its last job.
      await vi.waitUntil(async () => (await countJobs(sql`locked_at is not null`)) === 0, {
        timeout: 15_000,
        interval: 5,
      });
    } while ((await countJobs(sql`run_at <= now() and attempts = 0`)) > 0);
  }

  /** Also runs the jobs that are waiting for a retry or for their `delayMs`. */
  async function runDelayedJobs() {
    await context.db.execute(
      sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())`,
    );
    await runJobs();
  }

  return {
    ...adapters,
    variables: environment.variables,
    context,
    db: context.db,
    clock,
    url,
    api: supertest(url),
    countJobs,
    runJobs,
    runDelayedJobs,
  };
}
