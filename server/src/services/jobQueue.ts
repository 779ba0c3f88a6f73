import { lt, sql } from 'drizzle-orm';
import type { Database, Queryable } from '../db/database.ts';
import { jobWorkers } from '../db/schema/jobWorkers.ts';

/** Payloads hold no readable customer data. A job reads the current state when it runs, and may run more than once. */
export interface JobPayloads {
  deliverMessage: { messageId: string; conversationId: string };
  storeIncompleteText: { concatenatedTextId: string };
  emailUnreachedRecipients: { alertId: string };
  deliverSystemEmail: { encryptedEmail: string };
  insertCustomerTerms: { customerIds: string[] };
}

export interface JobOptions {
  /** Measured on the database's clock, which also decides when a job is due. */
  delayMs?: number;
  maxAttempts?: number;
  /** A pending job with the same key is replaced. */
  jobKey?: string;
  /** With "preserve_run_at", the replacement is due when the pending job was. */
  jobKeyMode?: 'replace' | 'preserve_run_at';
  /** Jobs in the same queue run one at a time. */
  queueName?: string;
  /** Among due jobs, the lowest number runs first. The default is 0. */
  priority?: number;
}

/** Inside a transaction, the job exists only if that transaction commits. */
export async function enqueueJob<Name extends keyof JobPayloads>(
  db: Queryable,
  name: Name,
  payload: JobPayloads[Name],
  options: JobOptions = {},
): Promise<void> {
  await db.execute(sql`select graphile_worker.add_job(
    identifier => ${name},
    payload => ${JSON.stringify(payload)},
    run_at => now() + make_interval(secs => ${(options.delayMs ?? 0) / 1000}),
    max_attempts => ${options.maxAttempts ?? null},
    job_key => ${options.jobKey ?? null},
    job_key_mode => ${options.jobKeyMode ?? 'replace'},
    queue_name => ${options.queueName ?? null},
    priority => ${options.priority ?? null}
  )`);
}

/**
 * Records that the worker pool `poolId` is alive, and unlocks the jobs of pools that are not.
 * graphile-worker alone would leave the jobs of a killed process locked for 4 hours.
 */
export async function recordWorkerHeartbeat(db: Database, poolId: string, timeoutSec: number): Promise<void> {
  await db
    .insert(jobWorkers)
    .values({ id: poolId })
    .onConflictDoUpdate({ target: jobWorkers.id, set: { heartbeatAt: sql`now()` } });

  const cutoff = sql`now() - make_interval(secs => ${timeoutSec})`;
  await db.delete(jobWorkers).where(lt(jobWorkers.heartbeatAt, cutoff));
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by)) from graphile_worker.jobs
    where locked_at < ${cutoff} and locked_by not in (select id from job_workers)
    having count(*) > 0`);
}
