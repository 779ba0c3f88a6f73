import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useProfile, useSessionStore } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { ToggleItem } from '../ui';

export function RingForCallsItem(): ReactElement {
  const { t } = useTranslation('settings');
  const showErrorToast = useErrorToast();
  const { ringsForCalls } = useProfile();
  const updateProfile = useSessionStore('profile', (state) => state.updateProfile);
  const [requestedValue, setRequestedValue] = useState(ringsForCalls);

  const { submit, isSubmitting } = useSubmit((isOn: boolean) => {
    setRequestedValue(isOn);
    return updateProfile({ ringsForCalls: isOn });
  }, showErrorToast);

  return (
    <ToggleItem
      icon="phone-ring-outline"
      tone="success"
      title={t('account.ringForCalls')}
      isOn={isSubmitting ? requestedValue : ringsForCalls}
      onChange={submit}
    />
  );
}
