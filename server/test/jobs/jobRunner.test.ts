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

function startTestRunner() {
  const config = { ...server.context.config, jobConcurrency: 1 };
  const jobRunner = startJobRunner({ ...server.context, config });
  onTestFinished(() => jobRunner.stop());
}

function waitForLogLine(text) {
  return vi.waitUntil(() => logLines.some((line) => line.includes(text)), WAIT_OPTIONS);
}

it('runs jobs again after a database outage', async () => {
  startTestRunner();
  await vi.waitUntil(() => server.db.$count(jobWorkers), WAIT_OPTIONS);

  await runDatabaseOutage(server.variables.DATABASE_URL, () => waitForLogLine('Job workers failed'));
  await fixture.sendReply();

  await expect.poll(fixture.listSentTexts, WAIT_OPTIONS).toHaveLength(1);
});

it('runs jobs again after it has failed to record a result', async () => {
  const sendInvite = (email) =>
    fixture.dealership.manager.api.post('/invites').send({ email, role: 'advisor' });
  await server.db.execute(sql`
    create function refuse_delete() returns trigger language plpgsql as 'begin raise exception ''refused''; end';
    create trigger refuse_delete before delete on graphile_worker._private_jobs execute function refuse_delete()`);
  startTestRunner();
  await sendInvite('first@lakeside.example');
  await waitForLogLine('Failed to complete jobs');
  await server.db.execute(sql`drop function refuse_delete cascade`);

  await sendInvite('second@lakeside.example');

  await expect.poll(() => server.gateways.email.sentMessages, WAIT_OPTIONS).toHaveLength(2);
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
