import { useTranslation } from 'react-i18next';
import { useConfirmation } from './ConfirmationProvider';

/** Returns a function that asks whether to discard unsaved changes and resolves to the answer. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();

  return () =>
    requestConfirmation({
      icon: 'pencil-off-outline',
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
}
