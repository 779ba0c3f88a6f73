import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { contentColumn, radius, spacing } from '../../theme';
import { Skeleton } from '../ui';

export function TimelineSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.skeleton}>
      <Skeleton width="62%" height={62} borderRadius={radius.card} />
      <Skeleton width="70%" height={84} borderRadius={radius.card} style={styles.outbound} />
      <Skeleton width="48%" height={40} borderRadius={radius.card} />
      <Skeleton width="56%" height={40} borderRadius={radius.card} style={styles.outbound} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    ...contentColumn,
    justifyContent: 'flex-end',
    gap: spacing.lg,
    padding: spacing.row,
    overflow: 'hidden',
  },
  outbound: { alignSelf: 'flex-end' },
});
