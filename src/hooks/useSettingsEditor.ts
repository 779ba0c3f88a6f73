import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Dealership } from '../api/generated';
import { useToast, useUnsavedChangesGuard } from '../components/ui';
import { rebaseEdit, startEdit, type SettingsEdit } from '../utils/mergeSettings';
import { useSaveSettings } from './useSaveSettings';
import { useDealership, useSession } from './useSession';
import { useSubmit } from './useSubmit';

export interface SettingsSectionProps {
  draft: Dealership;
  onChange: (changes: Partial<Dealership>) => void;
}

interface SettingsEditor extends SettingsSectionProps {
  isDirty: boolean;
  isSaving: boolean;
  /** The user has tried to save a draft that is still invalid. */
  isSaveRefused: boolean;
  errorMessage: string | undefined;
  /** After a successful save, calls `onSaved`, or goes back without one. */
  save: (onSaved?: () => void) => void;
}

/**
 * A screen's unsaved changes to the dealership. Other managers' changes merge in as they arrive.
 * A successful save sets `setupStep` in the set-up checklist.
 */
export function useSettingsEditor(
  isValid: (draft: Dealership) => boolean,
  setupStep?: 'hasSavedHours' | 'hasSavedServices',
): SettingsEditor {
  const { t } = useTranslation(['settings', 'common']);
  const { stores } = useSession();
  const dealership = useDealership();
  const saveSettings = useSaveSettings();
  const showToast = useToast();
  const [storedEdit, setStoredEdit] = useState<SettingsEdit | null>(null);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);

  const edit = storedEdit ? rebaseEdit(storedEdit, dealership) : startEdit(dealership);
  const isDirty = !isEqual(edit.draft, dealership);
  const isSaveRefused = hasTriedSaving && !isValid(edit.draft);
  const { leaveScreen } = useUnsavedChangesGuard(isDirty);

  const { submit, isSubmitting, errorMessage } = useSubmit(async (onSaved: () => void = leaveScreen) => {
    setHasTriedSaving(true);
    if (!isValid(edit.draft) || !(await saveSettings(edit))) return;
    setStoredEdit(null);
    if (setupStep) stores.setup.setState({ [setupStep]: true });
    showToast({ message: t('common:saved') });
    onSaved();
  });

  return {
    draft: edit.draft,
    onChange: (changes) => setStoredEdit({ ...edit, draft: { ...edit.draft, ...changes } }),
    isDirty,
    isSaving: isSubmitting,
    isSaveRefused,
    errorMessage: isSaveRefused ? t('validation.fixErrors') : errorMessage,
    save: submit,
  };
}
