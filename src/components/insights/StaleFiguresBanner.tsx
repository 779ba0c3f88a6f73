import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/useSession';
import { Banner } from '../ui';

/** Says why the figures on screen may be out of date. `error` is that of the last reload. */
export function StaleFiguresBanner({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation('insights');
  const isOffline = useIsOffline();
  if (!isOffline && error === null) return null;

  return <Banner icon="cloud-off-outline" message={t(isOffline ? 'offline' : 'refreshFailed')} />;
}
