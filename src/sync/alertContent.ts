import type { Alert, MessagePreview } from '../api/generated';
import { i18n } from '../i18n';
import type { NotificationContent } from '../platform/notifications';
import { formatTime, formatWeekdayDate } from '../utils/dates';
import { formatConversationTitle } from '../utils/names';

interface Options {
  /** The dealership's, for the time of an appointment. */
  timeZone: string | undefined;
  /** A locked app names the customer, but does not show what they wrote or booked. */
  isLocked: boolean;
}

function describeMessage({ snippet, isMissedCall, mediaCount }: MessagePreview): string {
  if (isMissedCall) return i18n.t('inbox:preview.missedCall');
  const text = snippet.replace(/\s+/g, ' ').trim();
  return text === '' && mediaCount > 0 ? i18n.t('inbox:preview.attachments', { count: mediaCount }) : text;
}

function describeAlert({ appointment, conversation }: Alert, timeZone: string | undefined): string {
  if (!appointment) return conversation.lastMessage ? describeMessage(conversation.lastMessage) : '';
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
