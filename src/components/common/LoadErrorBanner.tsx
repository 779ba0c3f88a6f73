import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/useSession';
import { Banner } from '../ui';

interface Props {
  message: string;
  onRetry: () => void;
}

/** Replaces a section whose load failed. Offline it has no Retry, because reconnecting reloads the data. */
export function LoadErrorBanner({ message, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (isOffline) return <Banner icon="cloud-off-outline" tone="neutral" message={message} />;
  return (
    <Banner
      icon="alert-circle-outline"
      tone="danger"
      message={message}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}
