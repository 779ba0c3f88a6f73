import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useSessionStore } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { ListItem, ToggleItem } from '../ui';
import { useBiometry } from './useBiometry';

export function AppLockItem(): ReactElement {
  const { t } = useTranslation('account');
  const { isAvailable, label, icon } = useBiometry();
  const { isEnabled, setEnabled } = useSessionStore('lock', (state) => state);
  const { submit } = useSubmit(setEnabled, useErrorToast());
  const itemProps = { icon, tone: 'success', title: label } as const;

  // A lock that is on can still be turned off after the sensor has become unavailable.
  if (!isAvailable && !isEnabled) return <ListItem {...itemProps} subtitle={t('lock.unavailable')} />;
  return <ToggleItem {...itemProps} subtitle={t('lock.detail')} isOn={isEnabled} onChange={submit} />;
}
