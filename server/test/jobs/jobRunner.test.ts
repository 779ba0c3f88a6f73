import { sql } from 'drizzle-orm';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { runDatabaseOutage } from '../../dev/databases.ts';
import { jobWorkers } from '../../src/db/schema/jobWorkers.ts';
import { deleteExpiredRecords } from '../../src/jobs/deleteExpiredRecords.ts';
import { startJobRunner } from '../../src/jobs/jobRunner.ts';
import { createLogger } from '../../src/logger.ts';
import { listEventsAfter } from '../../src/services/events/eventLog.ts';
import { recordWorkerHeartbeat } from '../../src/services/jobQueue.ts';
import { createMessagingFixture } from '../support/messaging.ts';
import { startTestServer } from '../support/testServer.ts';

const WAIT_OPTIONS = { timeout: 20_000 };
const HEARTBEAT_TIMEOUT_SEC = 30;

const logLines = [];
const server = await startTestServer({
  logger: createLogger('warn', { write: (line) => logLines.push(line) }),
});
let fixture;

beforeEach(async () => {
  fixture = await createMessagingFixture(server);
  await fixture.receiveText('Is my car ready?');
});

/** Leaves the waiting jobs as the worker pool `poolId` would if it had fetched them a minute ago. */
async function lockJobs(poolId) {
  await server.db.execute(sql`
    update graphile_worker._private_jobs
    set attempts = 1, locked_by = ${poolId}, locked_at = now() - interval '1 minute'
    where locked_by is null`);
}

function countLockedJobs(poolId) {
  return server.db.$count(sql`graphile_worker.jobs`, sql`locked_by = ${poolId}`);
}

it('runs jobs again after a database outage', async () => {
  const jobRunner = startJobRunner({
    ...server.context,
    config: { ...server.context.config, jobConcurrency: 1 },
  });
  onTestFinished(() => jobRunner.stop());
  await vi.waitUntil(() => server.db.$count(jobWorkers), WAIT_OPTIONS);

  await runDatabaseOutage(server.variables.DATABASE_URL, () =>
    vi.waitUntil(() => logLines.some((line) => line.includes('Job workers failed')), WAIT_OPTIONS),
  );
  await fixture.sendReply();

  await expect.poll(fixture.listSentTexts, WAIT_OPTIONS).toHaveLength(1);
});

it('unlocks the jobs of a worker pool that has no heartbeat', async () => {
  await fixture.sendReply();
  await lockJobs('killed-pool');

  await recordWorkerHeartbeat(server.db, 'other-pool', HEARTBEAT_TIMEOUT_SEC);

  expect(await countLockedJobs('killed-pool')).toBe(0);
});

it('leaves the jobs of a live worker pool locked', async () => {
  await fixture.sendReply();
  await lockJobs('live-pool');

  await recordWorkerHeartbeat(server.db, 'live-pool', HEARTBEAT_TIMEOUT_SEC);

  expect(await countLockedJobs('live-pool')).toBeGreaterThan(0);
});

it('deletes expired events and keeps the messages that they named', async () => {
  server.clock.setTime('2099-01-01T00:00:00Z');

  await deleteExpiredRecords(server.context);

  expect(await listEventsAfter(server.db, fixture.dealership.id, 0, 1)).toEqual([]);
  expect(await fixture.listMessages()).toHaveLength(1);
});
