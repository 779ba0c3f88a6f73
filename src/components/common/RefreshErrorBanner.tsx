import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useIsOffline } from '../../hooks/useSession';
import { Banner } from '../ui';

interface Props {
  /** The failure of the last reload, if any. */
  error: unknown;
  onRetry: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Marks cached content as outdated. Renders nothing while offline, where `OfflineBanner` applies. */
export function RefreshErrorBanner({ error, onRetry, style }: Props): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (!error || isOffline) return null;

  return (
    <Banner
      icon="cloud-alert-outline"
      message={t('refreshFailed')}
      action={{ label: t('retry'), onPress: onRetry }}
      style={style}
    />
  );
}
