import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Conversation } from '../../api/generated';
import { Button, IconButton } from '../ui';
import { CallbackFlow } from './CallbackFlow';

interface Props {
  conversation: Conversation;
  variant?: 'icon' | 'button';
}

export function CallBackButton({ conversation, variant = 'icon' }: Props): ReactElement {
  const { t } = useTranslation('calls');
  const Control = variant === 'icon' ? IconButton : Button;
  return (
    <CallbackFlow
      conversation={conversation}
      renderButton={(buttonProps) => (
        <Control {...buttonProps} icon="phone" variant="secondary" label={t('callBack')} />
      )}
    />
  );
}
