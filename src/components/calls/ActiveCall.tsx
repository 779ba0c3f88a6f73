import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Call } from '../../api/generated';
import { useAppAudio } from '../../hooks/useAppAudio';
import { useSessionStore } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { spacing } from '../../theme';
import { Button } from '../ui';
import { CallCard } from './CallCard';
import { CallControl } from './CallControl';
import { CallScreenLayout } from './CallScreenLayout';
import { MicrophoneSheet } from './MicrophoneSheet';
import { useCallStatusText } from './useCallStatusText';

interface Props {
  call: Call;
  caption: string;
}

/** The user's own call, from its first ring until it ends. */
export function ActiveCall({ call, caption }: Props): ReactElement {
  const { t } = useTranslation('calls');
  const status = useCallStatusText(call);
  const { audioStatus, isSpeakerOn, setSpeakerOn, setMuted, endCall } = useSessionStore(
    'staffCall',
    (state) => state,
  );
  const appAudio = useAppAudio(call.id, 'app-audio');
  const mute = useSubmit(() => setMuted(call.id, !call.isMuted));
  const end = useSubmit(() => endCall(call.id));
  const hasEnded = call.status === 'ended';
  const canMoveToApp = audioStatus !== 'on' && !hasEnded && !end.isSubmitting;

  function toggleSpeaker(): void {
    if (audioStatus === 'on') setSpeakerOn(!isSpeakerOn);
    else appAudio.connect(() => setSpeakerOn(true));
  }

  return (
    <CallScreenLayout
      call={call}
      caption={caption}
      status={status}
      errorMessage={end.errorMessage ?? mute.errorMessage ?? appAudio.errorMessage}
      isClosing={hasEnded}
      secondaryAction={
        canMoveToApp && (
          <Button
            variant="inverse"
            size="small"
            icon="cellphone-sound"
            label={t('controls.useAppAudio')}
            isLoading={appAudio.isConnecting}
            onPress={appAudio.connect}
            style={styles.appAudio}
          />
        )
      }
      controls={
        <>
          <CallControl
            icon="microphone-off"
            label={t('controls.mute')}
            isOn={call.isMuted}
            isLoading={mute.isSubmitting}
            isDisabled={hasEnded}
            onPress={mute.submit}
          />
          <CallControl
            icon="phone-hangup"
            label={t('controls.end')}
            fill="dangerSolid"
            isLoading={end.isSubmitting}
            isDisabled={hasEnded}
            onPress={end.submit}
          />
          <CallControl
            icon="volume-high"
            label={t('controls.speaker')}
            isOn={isSpeakerOn}
            isDisabled={hasEnded}
            onPress={toggleSpeaker}
          />
        </>
      }
      notice={call.status === 'ringingStaff' && <CallCard icon="dialpad" message={t('pressOneHint')} />}
    >
      <MicrophoneSheet {...appAudio.microphoneSheet} />
    </CallScreenLayout>
  );
}

const styles = StyleSheet.create({
  appAudio: { alignSelf: 'center', marginVertical: spacing.sm },
});
