import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { getErrorMessage } from '../../api/errorMessage';
import { EmptyState } from './EmptyState';

interface Props {
  /** What failed, such as "We couldn't load your conversations." */
  message: string;
  error?: unknown;
  /** The cause. Defaults to the text for `error`, or without one to a hint to check the connection. */
  detail?: string;
  onRetry: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Replaces a screen's content when its first load failed and nothing is cached. */
export function ErrorState({ message, error, detail, onRetry, style }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      tiles={[{ icon: 'cloud-alert-outline', tone: 'danger' }]}
      message={message}
      detail={detail ?? (error ? getErrorMessage(error) : t('checkConnection'))}
      action={{ label: t('retry'), onPress: onRetry }}
      style={style}
    />
  );
}
