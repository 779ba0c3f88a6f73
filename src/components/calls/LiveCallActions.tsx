import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Call } from '../../api/generated';
import { useAppAudio } from '../../hooks/useAppAudio';
import { useOwnCall } from '../../hooks/useCalls';
import { useIsOffline, useSession } from '../../hooks/useSession';
import { OfflineBanner } from '../common/OfflineBanner';
import { Banner, Button } from '../ui';
import { CallAppointmentLink } from './CallAppointmentLink';
import { MicrophoneSheet } from './MicrophoneSheet';
import { useOpenConversation } from './useOpenConversation';

interface Props {
  call: Call;
  onTakenOver: () => void;
}

/** Take over, or the reason why that is not possible. */
export function LiveCallActions({ call, onTakenOver }: Props): ReactElement {
  const { t } = useTranslation('calls');
  const { userId } = useSession();
  const isOffline = useIsOffline();
  const ownCall = useOwnCall();
  const takeover = useAppAudio(call.id, 'take-over');
  const openConversation = useOpenConversation(call);
  const isWithColleague = call.staffLeg !== null && call.staffId !== userId;
  const isOnAnotherCall = ownCall !== undefined && ownCall.id !== call.id;

  if (call.status === 'ended' || isWithColleague) {
    return (
      <>
        {isWithColleague && (
          <Banner
            tone="info"
            icon="account-voice"
            message={t('live.takenOver', { name: call.staffName ?? t('deskPhone') })}
          />
        )}
        {call.appointments.map((appointment) => (
          <CallAppointmentLink key={appointment.id} appointment={appointment} />
        ))}
        <Button
          variant="secondary"
          icon="message-text-outline"
          label={t('openConversation')}
          onPress={openConversation}
        />
      </>
    );
  }

  function renderNotice(): ReactElement | null {
    if (isOffline) return <OfflineBanner message={t('live.offline')} />;
    if (takeover.errorMessage)
      return <Banner tone="danger" icon="alert-circle-outline" message={takeover.errorMessage} />;
    if (isOnAnotherCall)
      return <Banner tone="info" icon="phone-in-talk" message={t('errors.already_in_call')} />;
    if (call.status === 'ringing') return <Banner icon="phone-ring" message={t('live.personRequested')} />;
    return null;
  }

  return (
    <>
      {renderNotice()}
      <Button
        icon="phone-in-talk"
        label={t('live.takeOver')}
        isLoading={takeover.isConnecting}
        isDisabled={isOffline || isOnAnotherCall}
        onPress={() => (ownCall ? onTakenOver() : takeover.connect(onTakenOver))}
      />
      <MicrophoneSheet {...takeover.microphoneSheet} />
    </>
  );
}
