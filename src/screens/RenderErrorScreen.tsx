import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState, ScreenLayout } from '../components/ui';

/** Replaces the navigator after a render error. The session keeps running, and with it the outbox and calls. */
export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation(['errors', 'common']);

  return (
    <ScreenLayout>
      <EmptyState
        tiles={[{ icon: 'alert-outline', tone: 'danger' }]}
        message={t('renderFailure.message')}
        detail={t('renderFailure.detail')}
        action={{ label: t('common:retry'), onPress: resetErrorBoundary }}
        style={styles.centered}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  centered: { marginVertical: 'auto' },
});
