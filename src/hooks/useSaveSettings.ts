import { useTranslation } from 'react-i18next';
import { getDealership, updateDealership } from '../api/dealership';
import { hasErrorStatus } from '../api/requestError';
import { useConfirmation } from '../components/ui';
import { rebaseEdit, type SettingsEdit } from '../utils/mergeSettings';
import { useSession } from './useSession';

/** Asks whether to replace what another manager has just saved. */
export function useOverwriteConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation('settings');
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      icon: 'account-edit-outline',
      title: t('conflict.title'),
      message: t('conflict.message'),
      confirmLabel: t('conflict.confirm'),
    });
}

/** The returned function resolves to false when the user chooses not to replace another manager's change. */
export function useSaveSettings(): (edit: SettingsEdit) => Promise<boolean> {
  const { http, stores } = useSession();
  const confirmOverwrite = useOverwriteConfirmation();
  const { upsertDealership } = stores.dealership.getState();

  return async function saveSettings(edit: SettingsEdit): Promise<boolean> {
    if (edit.hasConflict && !(await confirmOverwrite())) return false;
    try {
      upsertDealership(await updateDealership(http, edit.draft));
      return true;
    } catch (error) {
      if (!hasErrorStatus(error, 409)) throw error;
      const latest = await getDealership(http);
      upsertDealership(latest);
      return saveSettings(rebaseEdit({ ...edit, hasConflict: false }, latest));
    }
  };
}
