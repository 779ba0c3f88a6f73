import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Call, CallEndReason } from '../../api/generated';
import { useAppAudio } from '../../hooks/useAppAudio';
import { useConversation } from '../../hooks/useConversation';
import { CallbackFlow } from './CallbackFlow';
import { CallCard } from './CallCard';
import { CallControl } from './CallControl';
import { CallScreenLayout } from './CallScreenLayout';
import { MicrophoneSheet } from './MicrophoneSheet';

/** `notJoined` is a call that goes on without the user, because their audio did not connect. */
export type CallFailure = Exclude<CallEndReason, 'completed' | 'cancelled'> | 'notJoined';

interface Props {
  call: Call;
  caption: string;
  failure: CallFailure;
}

export function FailedCall({ call, caption, failure }: Props): ReactElement {
  const { t } = useTranslation(['calls', 'common']);
  const navigation = useNavigation();
  const conversation = useConversation(call.conversationId);
  const takeover = useAppAudio(call.id, 'take-over');
  const retryProps = { icon: 'phone', fill: 'successSolid', label: t('common:retry') } as const;

  return (
    <CallScreenLayout
      call={call}
      caption={caption}
      status={t(`endReasons.${failure}`)}
      errorMessage={takeover.errorMessage}
      controls={
        <>
          <CallControl icon="close" label={t('common:close')} onPress={() => navigation.goBack()} />
          {call.status === 'withAi' && (
            <CallControl {...retryProps} isLoading={takeover.isConnecting} onPress={takeover.connect} />
          )}
          {call.status === 'ended' && conversation && (
            <CallbackFlow
              conversation={conversation}
              renderButton={(buttonProps) => <CallControl {...retryProps} {...buttonProps} />}
            />
          )}
        </>
      }
      notice={<CallCard isAlert icon="phone-alert" message={t(`failures.${failure}`)} />}
    >
      <MicrophoneSheet {...takeover.microphoneSheet} />
    </CallScreenLayout>
  );
}
