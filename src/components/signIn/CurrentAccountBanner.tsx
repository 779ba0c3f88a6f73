import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../hooks/useSession';
import { Banner } from '../ui';

/** Warns that following a link ends the session that is open now. */
export function CurrentAccountBanner(): ReactElement {
  const { t } = useTranslation('signIn');
  const { email } = useProfile();
  return <Banner icon="account-switch-outline" tone="info" message={t('currentAccount', { email })} />;
}
