import { and, eq, lt, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database.ts';
import { alerts } from '../../db/schema/alerts.ts';
import { NotFoundError } from '../../errors.ts';
import { renderActionEmail } from '../../templates/actionPage.ts';
import { buildWebLink } from '../auth/links.ts';
import type { ServiceContext } from '../context.ts';
import { getConversationRow } from '../conversations/conversationRecords.ts';
import { sendSystemEmail } from '../emails/systemEmail.ts';
import type { JobPayloads } from '../jobQueue.ts';
import { listActiveStaffUsers } from '../staff/staffMembers.ts';
import { findAlertType, isUrgent } from './alertRules.ts';

export async function recordAlertReceipt(
  db: Queryable,
  recipient: { dealershipId: string; userId: string },
  alertId: string,
): Promise<void> {
  const { rowCount } = await db
    .update(alerts)
    .set({
      reachedUserIds: sql`array_append(array_remove(${alerts.reachedUserIds}, ${recipient.userId}), ${recipient.userId})`,
    })
    .where(and(eq(alerts.id, alertId), eq(alerts.dealershipId, recipient.dealershipId)));
  if (!rowCount) throw new NotFoundError('Alert');
}

/**
 * Emails an urgent alert to each recipient whose devices did not confirm it, as a suspended iPhone cannot.
 * The email names no customer, because it would outlive that customer's deletion.
 */
export async function emailUnreachedRecipients(
  context: ServiceContext,
  { alertId }: JobPayloads['emailUnreachedRecipients'],
): Promise<void> {
  if (!context.gateways.email) return;

  await context.db.transaction(async (tx) => {
    const [alert] = await tx.select().from(alerts).where(eq(alerts.id, alertId)).for('update');
    if (!alert) return;
    const conversation = await getConversationRow(tx, alert.dealershipId, alert.conversationId);
    if (!conversation.needsAttention) return;

    for (const user of await listActiveStaffUsers(tx, alert.dealershipId)) {
      const type = findAlertType(alert, user);
      if (!type || !isUrgent(type) || alert.reachedUserIds.includes(user.id)) continue;

      const content = renderActionEmail({
        title: type === 'attentionOverdue' ? 'A customer is still waiting' : 'A customer needs attention',
        message: 'Open the conversation to reply or call back.',
        actionLabel: 'Open conversation',
        actionUrl: buildWebLink(context, `conversations/${conversation.id}`),
        footnote:
          'This came by email because Lanebell couldn’t reach your phone. You can turn it off in Account, under Notifications.',
      });
      await sendSystemEmail(context, tx, { to: user.email, ...content });
      await recordAlertReceipt(tx, { dealershipId: user.dealershipId, userId: user.id }, alertId);
    }
  });
}

export async function deleteAlertsBefore(db: Queryable, cutoff: Date): Promise<void> {
  await db.delete(alerts).where(lt(alerts.createdAt, cutoff));
}
