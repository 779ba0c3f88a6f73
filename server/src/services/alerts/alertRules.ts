import type { AlertRow } from '../../db/schema/alerts.ts';
import type { StaffUserRow } from '../../db/schema/staff.ts';
import type { AlertType } from '../../schemas/alerts.ts';
import { toLocalDateTime } from '../dealerships/businessHours.ts';

/** An urgent alert sounds during quiet hours, and goes by email when no device receives it. */
export function isUrgent(type: AlertType): boolean {
  return type === 'needsAttention' || type === 'attentionOverdue';
}

/** Returns the type under which `user` receives `alert`, or undefined if they do not. */
export function findAlertType(alert: AlertRow, user: StaffUserRow): AlertType | undefined {
  const isResponsible = alert.assigneeId === null || alert.assigneeId === user.id;
  return alert.types.find((type) =>
    type === 'attentionOverdue'
      ? user.role === 'manager' && user.notifPrefs.needsAttention
      : isResponsible && user.notifPrefs[type],
  );
}

/** Quiet hours are in the dealership's time zone, and cross midnight when they end before they start. */
export function isInQuietHours(
  { quietStart, quietEnd }: StaffUserRow,
  instant: Date,
  timezone: string,
): boolean {
  if (!quietStart || !quietEnd) return false;

  const time = toLocalDateTime(instant, timezone).toPlainTime().toString({ smallestUnit: 'minute' });
  return quietStart < quietEnd
    ? time >= quietStart && time < quietEnd
    : time >= quietStart || time < quietEnd;
}
