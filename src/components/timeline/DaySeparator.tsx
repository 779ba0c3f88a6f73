import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { spacing } from '../../theme';
import { formatRelativeDay } from '../../utils/dates';
import { Text } from '../ui';

export function DaySeparator({ instant }: { instant: string }): ReactElement {
  // Rows are memoized, so without this subscription "Today" would outlast midnight.
  useCurrentMinute();

  return (
    <Text role="heading" variant="tag" color="textMuted" align="center" style={styles.separator}>
      {formatRelativeDay(instant)}
    </Text>
  );
}

const styles = StyleSheet.create({
  separator: { paddingTop: spacing.xs, paddingBottom: 10 },
});
