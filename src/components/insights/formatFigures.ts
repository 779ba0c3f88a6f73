import { i18n } from '../../i18n';

const MINUTE_SEC = 60;
const HOUR_SEC = 60 * MINUTE_SEC;
const DAY_SEC = 24 * HOUR_SEC;

/** Rounds to one unit: "45 s", "4 min", "3 h" or "2 d". */
export function formatWait(waitSec: number): string {
  if (waitSec < MINUTE_SEC)
    return i18n.t('insights:wait.seconds', { value: Math.max(Math.round(waitSec), 0) });
  if (waitSec < 2 * HOUR_SEC)
    return i18n.t('insights:wait.minutes', { value: Math.round(waitSec / MINUTE_SEC) });
  if (waitSec < 2 * DAY_SEC) return i18n.t('insights:wait.hours', { value: Math.round(waitSec / HOUR_SEC) });
  return i18n.t('insights:wait.days', { value: Math.round(waitSec / DAY_SEC) });
}
