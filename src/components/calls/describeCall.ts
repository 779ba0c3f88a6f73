import type { Call } from '../../api/generated';
import { i18n } from '../../i18n';
import type { Tone } from '../../theme';
import { formatDuration, formatTime } from '../../utils/dates';
import { getFirstName } from '../../utils/names';
import type { IconName } from '../ui';

interface CallDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  /** "6:47 AM · 1:12 · After hours" */
  details: string;
  /** Who handled the call. */
  tag: { label: string; tone: Tone; icon: IconName } | null;
  /** A sentence for a call that passed from the AI to a person. */
  takeoverNote: string | null;
}

export function describeCall(call: Call, userId: string): CallDescription {
  const wasTakenOver = call.handledBy === 'staff' && call.aiReason !== null;
  return {
    ...describeDirection(call),
    details: formatDetails(call),
    tag: describeHandler(call, userId),
    takeoverNote: wasTakenOver ? i18n.t('calls:entry.takenOver') : null,
  };
}

function describeDirection(call: Call): Pick<CallDescription, 'icon' | 'tone' | 'title'> {
  if (call.handledBy === 'missed')
    return { icon: 'phone-missed', tone: 'danger', title: i18n.t('calls:entry.missed') };
  if (call.direction === 'in')
    return { icon: 'phone-incoming', tone: 'success', title: i18n.t('calls:entry.incoming') };
  const isUnanswered = call.status === 'ended' && !call.answeredAt;
  return {
    icon: 'phone-outgoing',
    tone: isUnanswered ? 'neutral' : 'info',
    title: i18n.t('calls:entry.outgoing'),
  };
}

function formatDetails({ startedAt, answeredAt, durationSec, aiReason, endReason }: Call): string {
  const details = [formatTime(startedAt)];
  if (endReason && answeredAt) details.push(formatDuration(durationSec));
  if (aiReason) details.push(i18n.t(`calls:aiReasons.${aiReason}`));
  if (endReason && endReason !== 'completed') details.push(i18n.t(`calls:endReasons.${endReason}`));
  return details.join(' · ');
}

function describeHandler(call: Call, userId: string): CallDescription['tag'] {
  if (call.handledBy === 'ai')
    return { label: i18n.t('calls:entry.aiHandled'), tone: 'primary', icon: 'creation' };
  if (call.handledBy !== 'staff') return null;
  if (!call.staffName) return { label: i18n.t('calls:deskPhone'), tone: 'neutral', icon: 'deskphone' };
  const label = call.staffId === userId ? i18n.t('you') : getFirstName(call.staffName);
  return { label, tone: 'neutral', icon: 'account' };
}
