import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { alerts } from '../../db/schema/alerts.ts';
import { calls } from '../../db/schema/calls.ts';
import { conversations, type ConversationRow } from '../../db/schema/conversations.ts';
import type { AlertType } from '../../schemas/alerts.ts';
import { appendEvent } from '../events/eventLog.ts';
import { enqueueJob } from '../jobQueue.ts';
import { isUrgent } from './alertRules.ts';

/** How long a device has to confirm an urgent alert before its user gets an email. */
const RECEIPT_TIMEOUT_MS = 30_000;

export interface NewAlert {
  /** Most urgent first. */
  types: AlertType[];
  createdAt: Date;
  appointmentId?: string;
}

/** Alerts once per appointment, and otherwise once per newest message and most urgent type. */
export async function raiseAlert(
  tx: Transaction,
  conversation: ConversationRow,
  newAlert: NewAlert,
): Promise<void> {
  const { id: conversationId, dealershipId, assigneeId, previewSequence } = conversation;
  const deduplicationKey = newAlert.appointmentId ?? `${previewSequence}:${newAlert.types[0]}`;
  const [alert] = await tx
    .insert(alerts)
    .values({ ...newAlert, dealershipId, conversationId, assigneeId, deduplicationKey })
    .onConflictDoNothing()
    .returning();
  if (!alert) return;

  await appendEvent(tx, dealershipId, 'alert.created', alert.id);
  if (alert.types.some(isUrgent)) {
    await enqueueJob(tx, 'emailUnreachedRecipients', { alertId: alert.id }, { delayMs: RECEIPT_TIMEOUT_MS });
  }
}

export async function raiseBookingAlert(
  tx: Transaction,
  callId: string,
  appointmentId: string,
  createdAt: Date,
): Promise<void> {
  const { conversation } = await tx
    .select({ conversation: conversations })
    .from(calls)
    .innerJoin(conversations, eq(conversations.id, calls.conversationId))
    .where(eq(calls.id, callId))
    .then(getOnlyRow);
  await raiseAlert(tx, conversation, { types: ['aiBooked'], appointmentId, createdAt });
}
