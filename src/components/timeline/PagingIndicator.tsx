import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { contentColumn, sizes, spacing } from '../../theme';
import { LoadErrorBanner } from '../common/LoadErrorBanner';
import { Spinner } from '../ui';
import type { Paging } from './useTimeline';

interface Props {
  paging: Paging;
  errorMessage: string;
}

export function PagingIndicator({ paging, errorMessage }: Props): ReactElement | null {
  if (!paging.hasMore) return null;

  return (
    <View style={styles.indicator}>
      {paging.hasFailed ? <LoadErrorBanner message={errorMessage} onRetry={paging.loadMore} /> : <Spinner />}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    ...contentColumn,
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.row,
    paddingVertical: spacing.xs,
  },
});
