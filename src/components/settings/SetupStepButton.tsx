import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/useSession';
import { Button } from '../ui';

interface Props {
  /** The label while nothing is edited. */
  keepLabel: string;
  isDirty: boolean;
  isSaving: boolean;
  onSave: () => void;
}

/** Completes a step of the set-up checklist. Unlike Save in the header, it also accepts unchanged values. */
export function SetupStepButton({ keepLabel, isDirty, isSaving, onSave }: Props): ReactElement {
  const { t } = useTranslation('settings');
  const isOffline = useIsOffline();

  return (
    <Button
      icon="check"
      label={isDirty ? t('saveChanges') : keepLabel}
      isLoading={isSaving}
      isDisabled={isOffline}
      onPress={onSave}
    />
  );
}
