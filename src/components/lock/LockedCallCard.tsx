import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Call } from '../../api/generated';
import { useAppAudio } from '../../hooks/useAppAudio';
import { useCaller } from '../../hooks/useCaller';
import { useSessionStore } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { createThemedStyles } from '../../theme';
import { CallCard } from '../calls/CallCard';
import { CallControl } from '../calls/CallControl';
import { useCallStatusText } from '../calls/useCallStatusText';
import { Text } from '../ui';

interface Props {
  call: Call;
  isRinging: boolean;
}

/** Controls a call without an unlock, as a phone's lock screen does. It shows only the caller's name. */
export function LockedCallCard({ call, isRinging }: Props): ReactElement {
  const styles = useStyles();
  const { title } = useCaller(call);
  const status = useCallStatusText(call);

  return (
    <View style={styles.card}>
      <View accessible>
        <Text variant="title" color="textOnSolid" align="center" numberOfLines={2}>
          {title}
        </Text>
        <Text color="textOnSolidMuted" align="center" style={styles.status}>
          {status}
        </Text>
      </View>
      {isRinging ? <RingingControls call={call} /> : <ConnectedControls call={call} />}
    </View>
  );
}

function RingingControls({ call }: { call: Call }): ReactElement {
  const { t } = useTranslation(['calls', 'account']);
  const styles = useStyles();
  const declineCall = useSessionStore('calls', (state) => state.declineCall);
  const answer = useAppAudio(call.id, 'answer');
  const errorMessage = answer.microphoneSheet.isOpen
    ? t('account:lock.microphoneDenied')
    : answer.errorMessage;

  return (
    <>
      {!!errorMessage && <CallCard isAlert icon="alert-circle-outline" message={errorMessage} />}
      <View style={styles.controls}>
        <CallControl
          icon="phone-hangup"
          label={t('controls.decline')}
          fill="dangerSolid"
          isDisabled={answer.isConnecting}
          onPress={() => declineCall(call)}
        />
        <CallControl
          icon="phone"
          label={t('controls.answer')}
          fill="successSolid"
          isLoading={answer.isConnecting}
          onPress={() => answer.connect()}
        />
      </View>
    </>
  );
}

function ConnectedControls({ call }: { call: Call }): ReactElement {
  const { t } = useTranslation('calls');
  const styles = useStyles();
  const staffCall = useSessionStore('staffCall', (state) => state);
  const mute = useSubmit(() => staffCall.setMuted(call.id, !call.isMuted));
  const end = useSubmit(() => staffCall.endCall(call.id));
  const errorMessage = end.errorMessage ?? mute.errorMessage;

  return (
    <>
      {!!errorMessage && <CallCard isAlert icon="alert-circle-outline" message={errorMessage} />}
      <View style={styles.controls}>
        <CallControl
          icon="microphone-off"
          label={t('controls.mute')}
          isOn={call.isMuted}
          onPress={mute.submit}
        />
        <CallControl icon="phone-hangup" label={t('controls.end')} fill="dangerSolid" onPress={end.submit} />
        <CallControl
          icon="volume-high"
          label={t('controls.speaker')}
          isOn={staffCall.isSpeakerOn}
          isDisabled={staffCall.audioStatus !== 'on'}
          onPress={() => staffCall.setSpeakerOn(!staffCall.isSpeakerOn)}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  card: {
    gap: spacing.lg,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.gradientDeep,
  },
  status: { fontVariant: ['tabular-nums'] },
  controls: { flexDirection: 'row', justifyContent: 'center' },
}));
