import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useSession, useSessionStore } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { usePlatform } from '../../platform';
import { ignoreError } from '../../utils/ignoreError';
import { Banner } from '../ui';

export function NotificationPermissionBanner({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { t } = useTranslation('alerts');
  const { permissions } = usePlatform();
  const isForeground = useIsForeground();
  const isPermissionDenied = useSessionStore('alerts', (state) => state.isPermissionDenied);
  const { checkPermission, requestPermission } = useSession().stores.alerts.getState();

  useEffect(() => {
    if (isForeground) checkPermission().catch(ignoreError);
  }, [isForeground, checkPermission]);

  const { submit } = useSubmit(async () => {
    if ((await requestPermission()) !== 'blocked') return;
    await permissions.openSettings();
    await checkPermission();
  });

  if (!isPermissionDenied) return null;
  return (
    <Banner
      icon="bell-off-outline"
      message={t('denied')}
      action={{ label: t('turnOn'), onPress: submit }}
      style={style}
    />
  );
}
