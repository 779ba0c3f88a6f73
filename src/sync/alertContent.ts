import type { Alert } from '../api/generated';
import { i18n } from '../i18n';
import type { NotificationContent } from '../platform/notifications';
import { formatTime, formatWeekdayDate } from '../utils/dates';
import { formatPreview } from '../utils/messagePreview';
import { formatConversationTitle } from '../utils/names';

interface Options {
  /** The dealership's, for the time of an appointment. */
  timeZone: string | undefined;
  /** A locked app names the customer, but does not show what they wrote or booked. */
  isLocked: boolean;
}

function describeAlert({ appointment, conversation }: Alert, timeZone: string | undefined): string {
  if (!appointment) return conversation.lastMessage ? formatPreview(conversation.lastMessage) : '';
  const { serviceName, start } = appointment;
  return `${serviceName} · ${formatWeekdayDate(start, timeZone)}, ${formatTime(start, timeZone)}`;
}

export function getAlertContent(alert: Alert, { timeZone, isLocked }: Options): NotificationContent {
  const description = isLocked ? '' : describeAlert(alert, timeZone);
  return {
    title: i18n.t(`alerts:titles.${alert.type}`, { name: formatConversationTitle(alert.conversation) }),
    body: description || i18n.t('alerts:tapToOpen'),
    isSilent: alert.isSilent,
  };
}
