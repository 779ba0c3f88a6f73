import { deleteAlertsBefore } from '../services/alerts/alertReceipts.ts';
import { deleteExpiredSessions } from '../services/auth/sessions.ts';
import { deleteExpiredSignInLinks } from '../services/auth/signInLinks.ts';
import type { ServiceContext } from '../services/context.ts';
import { deleteExpiredCarrierMessages } from '../services/delivery/receipts.ts';
import { deleteEventsBefore } from '../services/events/eventLog.ts';
import { deleteUnattachedMedia } from '../services/media/mediaFiles.ts';
import { deleteExpiredRateLimits } from '../services/rateLimits.ts';
import { deleteExpiredSegments } from '../services/texts/reassembleText.ts';
import { deleteExpiredUnconfirmedTexts } from '../services/texts/unconfirmedTexts.ts';
import { addMilliseconds, DAY_MS } from '../utils/durations.ts';

const EVENT_RETENTION_MS = 3 * DAY_MS;
/** An outbox can hold an uploaded photo while its phone stays offline. */
const UNATTACHED_MEDIA_RETENTION_MS = 30 * DAY_MS;

export async function deleteExpiredRecords(context: ServiceContext): Promise<void> {
  const now = context.clock.now();
  await deleteEventsBefore(context.db, addMilliseconds(now, -EVENT_RETENTION_MS));
  await deleteUnattachedMedia(context, addMilliseconds(now, -UNATTACHED_MEDIA_RETENTION_MS));
  await deleteAlertsBefore(context.db, addMilliseconds(now, -EVENT_RETENTION_MS));
  await deleteExpiredSessions(context);
  await deleteExpiredSignInLinks(context);
  await deleteExpiredRateLimits(context.db, now);
  await deleteExpiredCarrierMessages(context.db, now);
  await deleteExpiredSegments(context.db, now);
  await deleteExpiredUnconfirmedTexts(context.db, now);
}
