import { and, eq, gt, inArray } from 'drizzle-orm';
import { alerts } from '../../db/schema/alerts.ts';
import { devices } from '../../db/schema/devices.ts';
import { staffUsers } from '../../db/schema/staff.ts';
import type { Alert } from '../../schemas/alerts.ts';
import { getRequiredValue, indexById } from '../../utils/collections.ts';
import { addMilliseconds, MINUTE_MS } from '../../utils/durations.ts';
import { loadAppointments } from '../appointments/loadAppointments.ts';
import type { ServiceContext } from '../context.ts';
import { loadConversations, personalizeConversation } from '../conversations/loadConversations.ts';
import { getDealershipRow } from '../dealerships/getDealership.ts';
import { findAlertType, isInQuietHours, isUrgent } from './alertRules.ts';

/** A device that resumes later than this sees the news in its inbox, not as a burst of notifications. */
const MAX_ALERT_AGE_MS = 10 * MINUTE_MS;

interface SharedAlert {
  id: string;
  /** Returns undefined when that session has no registered device or its user is not a recipient. */
  personalize(sessionId: string): Alert | undefined;
}

export async function loadAlerts(
  { db, clock }: ServiceContext,
  dealershipId: string,
  alertIds: string[],
): Promise<SharedAlert[]> {
  const oldestInstant = addMilliseconds(clock.now(), -MAX_ALERT_AGE_MS);
  const rows = await db
    .select()
    .from(alerts)
    .where(and(inArray(alerts.id, alertIds), gt(alerts.createdAt, oldestInstant)));
  const appointmentIds = rows.flatMap((alert) => alert.appointmentId ?? []);

  const [{ timezone }, conversations, appointments, registrations] = await Promise.all([
    getDealershipRow(db, dealershipId),
    loadConversations(
      db,
      dealershipId,
      rows.map((alert) => alert.conversationId),
    ).then(indexById),
    appointmentIds.length > 0 ? loadAppointments(db, dealershipId, appointmentIds) : [],
    db
      .select({ id: devices.sessionId, user: staffUsers })
      .from(devices)
      .innerJoin(staffUsers, eq(staffUsers.id, devices.userId))
      .where(eq(staffUsers.dealershipId, dealershipId))
      .then(indexById),
  ]);

  return rows.map((alert) => ({
    id: alert.id,
    personalize: (sessionId) => {
      const user = registrations.get(sessionId)?.user;
      const type = user && findAlertType(alert, user);
      if (!type) return undefined;

      return {
        id: alert.id,
        type,
        isSilent: !isUrgent(type) && isInQuietHours(user, alert.createdAt, timezone),
        conversation: personalizeConversation(getRequiredValue(conversations, alert.conversationId), user.id),
        appointment: appointments.find(({ id }) => id === alert.appointmentId) ?? null,
        createdAt: alert.createdAt.toISOString(),
      };
    },
  }));
}
