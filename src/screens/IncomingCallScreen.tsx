import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Call } from '../api/generated';
import { CallControl } from '../components/calls/CallControl';
import { CallScreenLayout } from '../components/calls/CallScreenLayout';
import { MicrophoneSheet } from '../components/calls/MicrophoneSheet';
import { useAppAudio } from '../hooks/useAppAudio';
import { useScreenCall, useSecondsSince } from '../hooks/useCalls';
import { useDealership, useSession, useSessionStore } from '../hooks/useSession';
import { useSubmit } from '../hooks/useSubmit';
import type { RootScreenProps } from '../navigation/types';

export function IncomingCallScreen({
  navigation,
  route,
}: RootScreenProps<'IncomingCall'>): ReactElement | null {
  const call = useScreenCall(route.params.callId);
  if (!call) return null;
  return (
    <IncomingCall
      key={call.id}
      call={call}
      onAnswered={() => navigation.replace('CallInProgress', { callId: call.id })}
    />
  );
}

function IncomingCall({ call, onAnswered }: { call: Call; onAnswered: () => void }): ReactElement {
  const { t } = useTranslation('calls');
  const navigation = useNavigation();
  const { userId } = useSession();
  const dealership = useDealership();
  const declineCall = useSessionStore('calls', (state) => state.declineCall);
  const sendCallToAi = useSessionStore('calls', (state) => state.sendCallToAi);
  const status = useRingStatusText(call);
  const answer = useAppAudio(call.id, 'answer');
  const sendToAi = useSubmit(() => sendCallToAi(call.id));
  const isRinging = call.ringingUserIds.includes(userId);
  const isDisabled = !isRinging || answer.isConnecting || sendToAi.isSubmitting;

  function handleDecline(): void {
    declineCall(call);
    navigation.goBack();
  }

  return (
    <CallScreenLayout
      call={call}
      caption={t('incoming.caption', { dealership: dealership.name })}
      status={answer.isConnecting ? t('statuses.connecting') : status}
      errorMessage={answer.errorMessage ?? sendToAi.errorMessage}
      isClosing={!isRinging && !answer.isConnecting}
      controls={
        <>
          <CallControl
            icon="phone-hangup"
            label={t('controls.decline')}
            fill="dangerSolid"
            isDisabled={isDisabled}
            onPress={handleDecline}
          />
          {dealership.aiEnabled && (
            <CallControl
              icon="creation"
              label={t('controls.sendToAi')}
              isLoading={sendToAi.isSubmitting}
              isDisabled={isDisabled}
              onPress={sendToAi.submit}
            />
          )}
          <CallControl
            icon="phone"
            label={t('controls.answer')}
            fill="successSolid"
            isLoading={answer.isConnecting}
            isDisabled={isDisabled}
            onPress={() => answer.connect(onAnswered)}
          />
        </>
      }
    >
      <MicrophoneSheet {...answer.microphoneSheet} />
    </CallScreenLayout>
  );
}

/** The time left until the AI answers, then who took the call. */
function useRingStatusText(call: Call): string {
  const { t } = useTranslation('calls');
  const remainingSec = Math.max(1, -useSecondsSince(call.aiAnswersAt));

  if (call.aiAnswersAt) return t('incoming.aiCountdown', { remainingSec });
  if (call.staffLeg) return t('incoming.answeredBy', { name: call.staffName ?? t('deskPhone') });
  if (call.handledBy === 'missed') return t('entry.missed');
  return t(`statuses.${call.status}`);
}
