import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSessionStore } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { NotificationPermissionBanner } from '../account/NotificationPermissionBanner';
import { LiveCallBanner } from '../calls/LiveCallBanner';
import { RefreshErrorBanner } from '../common/RefreshErrorBanner';
import { SectionTitle } from '../ui';

/** The notices above the first row, and the number of search results. */
export function InboxListHeader({ entryCount }: { entryCount: number }): ReactElement {
  const { t } = useTranslation('inbox');
  const { queryText, result, error, failedRequest, refreshInbox } = useSessionStore(
    'inbox',
    (state) => state,
  );
  const hasQuery = queryText.trim() !== '';

  return (
    <View>
      {!hasQuery && <LiveCallBanner style={styles.notice} />}
      {!hasQuery && <NotificationPermissionBanner style={styles.notice} />}
      {entryCount > 0 && failedRequest === 'refresh' && (
        <RefreshErrorBanner error={error} onRetry={() => void refreshInbox()} style={styles.notice} />
      )}
      {hasQuery && entryCount > 0 && (
        <SectionTitle
          title={t(result?.nextCursor ? 'search.partialCount' : 'search.count', { count: entryCount })}
          style={styles.count}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: 10 },
  count: { marginTop: spacing.xs, marginBottom: spacing.sm },
});
