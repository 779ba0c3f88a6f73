import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { mapValues, noop, withTimeout } from 'es-toolkit';
import {
  Logger,
  parseCronItems,
  run,
  type RunnerOptions,
  type Task,
  type WorkerEvents,
} from 'graphile-worker';
import { createPool } from '../db/database.ts';
import type { ServiceContext } from '../services/context.ts';
import { recordWorkerHeartbeat } from '../services/jobQueue.ts';
import { jobHandlers, recurringJobs, type JobHandler } from './index.ts';

const QUEUE_POOL_SIZE = 4;
const HEARTBEAT_INTERVAL_MS = 5000;
const HEARTBEAT_TIMEOUT_SEC = 30;
const RESTART_DELAY_MS = 500;
const RESULT_FLUSH_TIMEOUT_MS = 2000;

const CRON_ITEMS = parseCronItems(
  Object.entries(recurringJobs).map(([task, job]) => ({
    task,
    match: job.schedule,
    options: { jobKey: task },
  })),
);

interface JobRunner {
  /** Waits for the running jobs to finish. */
  stop(): Promise<void>;
}

export function buildRunnerOptions(context: ServiceContext): RunnerOptions {
  const handlers = { ...jobHandlers, ...mapValues(recurringJobs, (job) => job.handler) };
  return {
    noHandleSignals: true,
    taskList: mapValues(handlers, (handler, jobName) =>
      createTask(context, jobName, handler as JobHandler<unknown>),
    ),
    logger: new Logger(
      () => (level: string, message) => context.logger[level === 'error' ? 'warn' : 'debug'](message),
    ),
  };
}

export function startJobRunner(context: ServiceContext): JobRunner {
  const shutdownController = new AbortController();
  const supervisorTask = superviseWorkers(context, shutdownController.signal);
  return {
    stop: async () => {
      shutdownController.abort();
      await supervisorTask;
    },
  };
}

/** graphile-worker stops for good when it fails to record a result, so a pool that has ended is replaced. */
async function superviseWorkers(context: ServiceContext, shutdownSignal: AbortSignal): Promise<void> {
  while (!shutdownSignal.aborted) {
    await runWorkerPool(context, shutdownSignal).catch((error: unknown) =>
      context.logger.warn({ err: error }, 'Job workers failed; restarting'),
    );
    await sleep(RESTART_DELAY_MS, undefined, { signal: shutdownSignal }).catch(noop);
  }
}

/**
 * Ends at shutdown, and whenever the queue loses a connection. A fetch whose response was lost has locked a
 * job that no worker runs, and that lock expires only after the heartbeat of its pool has stopped.
 */
async function runWorkerPool(context: ServiceContext, shutdownSignal: AbortSignal): Promise<void> {
  const stopController = new AbortController();
  const requestStop = (): void => stopController.abort();
  const stopRequest = once(stopController.signal, 'abort');
  shutdownSignal.addEventListener('abort', requestStop);
  // A pool of its own keeps a burst of requests from starving the queue's bookkeeping.
  const pgPool = createPool(context.config.databaseUrl, QUEUE_POOL_SIZE, requestStop);

  const events: WorkerEvents = new EventEmitter();
  let heartbeatTimer: NodeJS.Timeout | undefined;
  events.on('pool:create', ({ workerPool }) => (heartbeatTimer = startHeartbeat(context, workerPool.id)));
  const workerTasks: Promise<void>[] = [];
  events.on('worker:create', ({ worker }) => workerTasks.push(worker.promise));
  events.on('worker:getJob:error', requestStop);
  events.on('pool:gracefulShutdown', requestStop);

  try {
    const runner = await run({
      ...buildRunnerOptions(context),
      pgPool,
      events,
      concurrency: context.config.jobConcurrency,
      parsedCronItems: CRON_ITEMS,
      // Without batching, a failure to record a result is an unhandled rejection.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    await stopRequest;

    // `stop` rejects when the runner has already stopped itself, and can hang after a failed batch of results.
    const stopTask = runner.stop().catch(noop);
    await Promise.allSettled(workerTasks);
    await withTimeout(() => stopTask, RESULT_FLUSH_TIMEOUT_MS);
  } finally {
    shutdownSignal.removeEventListener('abort', requestStop);
    clearInterval(heartbeatTimer);
    await pgPool.end();
  }
}

function startHeartbeat(context: ServiceContext, poolId: string): NodeJS.Timeout {
  function sendHeartbeat(): void {
    recordWorkerHeartbeat(context.db, poolId, HEARTBEAT_TIMEOUT_SEC).catch((error: unknown) =>
      context.logger.warn({ err: error }, 'Job worker heartbeat failed'),
    );
  }

  sendHeartbeat();
  return setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
}

function createTask(context: ServiceContext, jobName: string, handler: JobHandler<unknown>): Task {
  return (payload, helpers) =>
    handler(context, payload, helpers).catch((error: unknown) => {
      context.logger.warn({ err: error, jobName, jobId: helpers.job.id }, 'Job attempt failed');
      // graphile-worker stores and logs the message, and a query error's message quotes its parameters.
      throw new Error(`Job ${jobName} failed; the log entry with jobId ${helpers.job.id} has the cause`);
    });
}
