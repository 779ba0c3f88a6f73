import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOffline, useSessionStore } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { LoadErrorBanner } from '../common/LoadErrorBanner';
import { Button } from '../ui';

/** Scrolling loads the next page by itself. The footer shows its progress or its failure. */
export function InboxListFooter(): ReactElement | null {
  const { t } = useTranslation('inbox');
  const isOffline = useIsOffline();
  const { result, pendingRequest, failedRequest, loadNextPage } = useSessionStore('inbox', (state) => state);
  if (!result?.nextCursor || isOffline) return null;

  if (failedRequest === 'nextPage' && !pendingRequest) {
    return (
      <View style={styles.error}>
        <LoadErrorBanner message={t('olderFailed')} onRetry={loadNextPage} />
      </View>
    );
  }
  return (
    <Button
      variant="plain"
      label={t('showOlder')}
      isLoading={pendingRequest !== null}
      onPress={loadNextPage}
    />
  );
}

const styles = StyleSheet.create({
  error: { marginTop: spacing.md },
});
