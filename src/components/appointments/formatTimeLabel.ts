import { i18n } from '../../i18n';
import { getDayStartMs } from '../../utils/dates';

/** "Time", or "Time in Chicago" when the phone's UTC offset on `date` differs from that of `timeZone`. */
export function formatTimeLabel(date: string, timeZone: string): string {
  if (getDayStartMs(date, timeZone) === getDayStartMs(date, undefined))
    return i18n.t('appointments:slots.title');
  const city = timeZone.replace(/.*\//, '').replace(/_/g, ' ');
  return i18n.t('appointments:slots.titleWithCity', { city });
}
