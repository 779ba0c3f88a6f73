import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useIsOffline } from '../../hooks/useSession';
import { Banner } from '../ui';

interface Props {
  /** What being offline means on this screen. */
  message: string;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing while the app is online. */
export function OfflineBanner(bannerProps: Props): ReactElement | null {
  return useIsOffline() ? <Banner icon="cloud-off-outline" {...bannerProps} /> : null;
}
