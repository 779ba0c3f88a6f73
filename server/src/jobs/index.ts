import type { JobHelpers } from 'graphile-worker';
import type { ServiceContext } from '../services/context.ts';
import type { JobPayloads } from '../services/jobQueue.ts';
import { deleteExpiredRecords } from './deleteExpiredRecords.ts';

export type JobHandler<Payload> = (
  context: ServiceContext,
  payload: Payload,
  helpers: JobHelpers,
) => Promise<void>;

/** A handler that throws is retried with exponential backoff. */
export const jobHandlers: { [Name in keyof JobPayloads]?: JobHandler<JobPayloads[Name]> } = {};

/** Each runs in one process per tick. `schedule` is a cron expression in UTC. */
export const recurringJobs: Record<
  string,
  { schedule: string; handler: (context: ServiceContext) => Promise<void> }
> = {
  deleteExpiredRecords: { schedule: '17 * * * *', handler: deleteExpiredRecords },
};
