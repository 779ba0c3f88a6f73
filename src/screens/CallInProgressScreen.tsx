import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Call } from '../api/generated';
import { ActiveCall } from '../components/calls/ActiveCall';
import { FailedCall, type CallFailure } from '../components/calls/FailedCall';
import { useCaller } from '../hooks/useCaller';
import { useScreenCall } from '../hooks/useCalls';
import { useDealership, useSession } from '../hooks/useSession';
import type { RootScreenProps } from '../navigation/types';
import { formatPhoneNumber } from '../utils/phoneNumbers';

function getFailure({ endReason, staffId }: Call, userId: string): CallFailure | null {
  if (endReason === 'completed' || endReason === 'cancelled') return null;
  return endReason ?? (staffId === userId ? null : 'notJoined');
}

export function CallInProgressScreen({ route }: RootScreenProps<'CallInProgress'>): ReactElement | null {
  const call = useScreenCall(route.params.callId);
  return call ? <CallInProgress key={call.id} call={call} /> : null;
}

function CallInProgress({ call }: { call: Call }): ReactElement {
  const { t } = useTranslation('calls');
  const dealership = useDealership();
  const { name, shortName } = useCaller(call);
  const failure = getFailure(call, useSession().userId);

  const caption =
    call.direction === 'out'
      ? t(name ? 'callerId' : 'unnamedCallerId', {
          name: shortName,
          phone: formatPhoneNumber(dealership.dealershipNumber),
        })
      : t('incoming.caption', { dealership: dealership.name });

  return failure ? (
    <FailedCall call={call} caption={caption} failure={failure} />
  ) : (
    <ActiveCall call={call} caption={caption} />
  );
}
