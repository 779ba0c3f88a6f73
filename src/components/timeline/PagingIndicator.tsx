import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../theme';
import { Spinner, TextButton } from '../ui';
import type { Paging } from './useTimeline';

interface Props {
  paging: Paging;
  retryLabel: string;
}

export function PagingIndicator({ paging, retryLabel }: Props): ReactElement | null {
  if (!paging.hasMore) return null;

  return (
    <View style={styles.indicator}>
      {paging.hasFailed ? <TextButton label={retryLabel} onPress={paging.loadMore} /> : <Spinner />}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { height: sizes.control, alignItems: 'center', justifyContent: 'center' },
});
