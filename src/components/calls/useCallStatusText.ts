import { useTranslation } from 'react-i18next';
import type { Call } from '../../api/generated';
import { useCallDurationSec } from '../../hooks/useCalls';
import { formatDuration } from '../../utils/dates';

/** The stage of a staff call, or its running timer once connected. */
export function useCallStatusText(call: Call): string {
  const { t } = useTranslation('calls');
  const timer = formatDuration(useCallDurationSec(call)).padStart('00:00'.length, '0');
  if (call.status === 'connected') return timer;

  const stage = t(`statuses.${call.status}`);
  return call.status === 'ended' && call.answeredAt ? `${stage} · ${timer}` : stage;
}
