import { EventEmitter } from 'node:events';
import { mapValues } from 'es-toolkit';
import {
  Logger,
  parseCronItems,
  run,
  type RunnerOptions,
  type Task,
  type WorkerEvents,
} from 'graphile-worker';
import type { ServiceContext } from '../services/context.ts';
import { recordWorkerHeartbeat } from '../services/jobQueue.ts';
import { jobHandlers, recurringJobs, type JobHandler } from './index.ts';

const QUEUE_POOL_SIZE = 4;
const HEARTBEAT_INTERVAL_MS = 5000;
const HEARTBEAT_TIMEOUT_SEC = 30;

export interface JobRunner {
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
      () => (level: string, message) => context.logger[level === 'error' ? 'error' : 'debug'](message),
    ),
  };
}

export async function startJobRunner(context: ServiceContext): Promise<JobRunner> {
  const events: WorkerEvents = new EventEmitter();
  let heartbeatTimer: NodeJS.Timeout | undefined;
  events.on('pool:create', ({ workerPool }) => (heartbeatTimer = startHeartbeat(context, workerPool.id)));

  const runner = await run({
    ...buildRunnerOptions(context),
    // A pool of its own keeps a burst of requests from starving the queue's bookkeeping.
    connectionString: context.config.databaseUrl,
    maxPoolSize: QUEUE_POOL_SIZE,
    // Only batched results are retried after any error. Otherwise a failure is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    concurrency: context.config.jobConcurrency,
    parsedCronItems: parseCronItems(
      Object.entries(recurringJobs).map(([task, job]) => ({
        task,
        match: job.schedule,
        options: { jobKey: task },
      })),
    ),
    events,
  });

  return {
    stop: async () => {
      await runner.stop();
      clearInterval(heartbeatTimer);
    },
  };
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
