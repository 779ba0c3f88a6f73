import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/useSession';
import { Button, useConfirmation } from '../ui';

interface Props {
  label: string;
  /** The confirmation's title and message. */
  title: string;
  message: string;
  onDelete: () => void;
}

export function DeleteButton({ label, title, message, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const isOffline = useIsOffline();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-can-outline',
      title,
      message,
      confirmLabel: t('delete'),
      isDestructive: true,
    });
    if (isConfirmed) onDelete();
  }

  return (
    <Button
      label={label}
      variant="dangerSecondary"
      isDisabled={isOffline}
      onPress={() => void confirmDeletion()}
    />
  );
}
