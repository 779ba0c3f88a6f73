import { pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { INSTANT } from '../columns.ts';

/** The heartbeat of each process that runs jobs. `id` is its graphile-worker pool id. */
export const jobWorkers = pgTable('job_workers', {
  id: text().primaryKey(),
  heartbeatAt: timestamp(INSTANT).notNull().defaultNow(),
});
