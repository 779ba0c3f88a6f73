import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../platform';
import { ignoreError } from '../../utils/ignoreError';
import { Button, Prompt, PromptButtons, Sheet } from '../ui';

interface Props {
  isOpen: boolean;
  onClose: () => void;
  /** Offered for a callback, which works on the staff mobile without the app's microphone. */
  onCallOnMobile?: () => void;
}

export function MicrophoneSheet({ isOpen, onClose, onCallOnMobile }: Props): ReactElement {
  const { t } = useTranslation(['calls', 'common']);
  const { permissions } = usePlatform();

  function openSettings(): void {
    onClose();
    permissions.openSettings().catch(ignoreError);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <Prompt
        icon="microphone-off"
        tone="warning"
        title={t('microphone.title')}
        message={t(onCallOnMobile ? 'microphone.callbackMessage' : 'microphone.message')}
      />
      <PromptButtons onDismiss={onClose}>
        <Button label={t('common:openSettings')} onPress={openSettings} />
        {onCallOnMobile && (
          <Button variant="secondary" label={t('microphone.callOnMobile')} onPress={onCallOnMobile} />
        )}
      </PromptButtons>
    </Sheet>
  );
}
