import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Conversation } from '../../api/generated';
import { useOwnCall } from '../../hooks/useCalls';
import { useProfile, useSessionStore } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { usePlatform } from '../../platform';
import { Button, Prompt, PromptButtons, Sheet } from '../ui';
import { MicrophoneSheet } from './MicrophoneSheet';
import { MobileNumberSheet } from './MobileNumberSheet';

interface Props {
  conversation: Conversation;
  renderButton: (props: { onPress: () => void; isLoading: boolean; isDisabled: boolean }) => ReactElement;
}

/** Starts a masked callback, first asking for whatever is missing, and opens the call screen. */
export function CallbackFlow({ conversation, renderButton }: Props): ReactElement {
  const { t } = useTranslation(['calls', 'common']);
  const navigation = useNavigation();
  const { permissions, haptics } = usePlatform();
  const { mobile } = useProfile();
  const ownCall = useOwnCall();
  const startCallback = useSessionStore('calls', (state) => state.startCallback);
  const [openSheet, setOpenSheet] = useState<'mobile' | 'microphone' | 'failure' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const {
    submit: placeCall,
    isSubmitting,
    errorMessage,
  } = useSubmit(
    async ({ checksMicrophone }: { checksMicrophone: boolean }) => {
      if (checksMicrophone && (await permissions.requestPermission('microphone')) !== 'granted') {
        return setOpenSheet('microphone');
      }
      closeSheet();
      const call = await startCallback(conversation.id);
      navigation.navigate('CallInProgress', { callId: call.id });
    },
    () => setOpenSheet('failure'),
  );

  function handlePress(): void {
    haptics.trigger('impact');
    if (ownCall?.conversationId === conversation.id)
      navigation.navigate('CallInProgress', { callId: ownCall.id });
    else if (mobile) placeCall({ checksMicrophone: true });
    else setOpenSheet('mobile');
  }

  return (
    <>
      {renderButton({
        onPress: handlePress,
        isLoading: isSubmitting,
        isDisabled: !conversation.phone && !conversation.customer.phone,
      })}
      <MobileNumberSheet
        isOpen={openSheet === 'mobile'}
        customerName={conversation.customer.name}
        onClose={closeSheet}
        onSaved={() => placeCall({ checksMicrophone: true })}
      />
      <MicrophoneSheet
        isOpen={openSheet === 'microphone'}
        onClose={closeSheet}
        onCallOnMobile={() => placeCall({ checksMicrophone: false })}
      />
      <Sheet isOpen={openSheet === 'failure'} onClose={closeSheet}>
        <Prompt icon="phone-alert" tone="danger" title={t('callbackFailed')} message={errorMessage} />
        <PromptButtons onDismiss={closeSheet}>
          <Button label={t('common:retry')} onPress={() => placeCall({ checksMicrophone: false })} />
        </PromptButtons>
      </Sheet>
    </>
  );
}
