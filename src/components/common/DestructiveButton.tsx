import type { ReactElement } from 'react';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useIsOffline } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { Button, useConfirmation, useToast, type IconName } from '../ui';

interface Props {
  icon: IconName;
  /** The button's label, the confirmation dialog's texts, and the toast shown on success. */
  texts: {
    label: string;
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    success?: string;
  };
  onConfirm: () => Promise<unknown>;
}

/** Asks for confirmation, then runs a destructive request and reports its outcome. */
export function DestructiveButton({ icon, texts, onConfirm }: Props): ReactElement {
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const isOffline = useIsOffline();
  const { label, success, ...dialogTexts } = texts;
  const { submit, isSubmitting } = useSubmit(async () => {
    await onConfirm();
    if (success) showToast({ message: success });
  }, showErrorToast);

  async function confirmAndSubmit(): Promise<void> {
    if (await requestConfirmation({ ...dialogTexts, icon, isDestructive: true })) submit();
  }

  return (
    <Button
      variant="dangerSecondary"
      icon={icon}
      label={label}
      isLoading={isSubmitting}
      isDisabled={isOffline}
      onPress={() => void confirmAndSubmit()}
    />
  );
}
