import type { JobHelpers } from 'graphile-worker';
import { emailUnreachedRecipients } from '../services/alerts/alertReceipts.ts';
import { escalateOverdueConversations } from '../services/alerts/escalateOverdueConversations.ts';
import { sendAppointmentReminders } from '../services/appointments/sendAppointmentReminders.ts';
import type { ServiceContext } from '../services/context.ts';
import { deliverQueuedMessages } from '../services/delivery/deliverQueuedMessages.ts';
import { deliverSystemEmail } from '../services/emails/systemEmail.ts';
import type { JobPayloads } from '../services/jobQueue.ts';
import { insertCustomerTerms } from '../services/search/indexNewCustomers.ts';
import { storeIncompleteText } from '../services/texts/reassembleText.ts';
import { deleteExpiredRecords } from './deleteExpiredRecords.ts';

export type JobHandler<Payload> = (
  context: ServiceContext,
  payload: Payload,
  helpers: JobHelpers,
) => Promise<void>;

interface RecurringJob {
  /** A cron expression in UTC. */
  schedule: string;
  handler: (context: ServiceContext) => Promise<void>;
}

/** A handler that throws is retried with exponential backoff. */
export const jobHandlers: { [Name in keyof JobPayloads]: JobHandler<JobPayloads[Name]> } = {
  deliverMessage: deliverQueuedMessages,
  deliverSystemEmail,
  emailUnreachedRecipients,
  insertCustomerTerms,
  storeIncompleteText,
};

/** Each runs in one process per tick. */
export const recurringJobs: Record<string, RecurringJob> = {
  escalateOverdueConversations: { schedule: '* * * * *', handler: escalateOverdueConversations },
  sendAppointmentReminders: { schedule: '*/10 * * * *', handler: sendAppointmentReminders },
  deleteExpiredRecords: { schedule: '17 * * * *', handler: deleteExpiredRecords },
};
