import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { spacing } from '../../theme';
import { formatRelativeDay } from '../../utils/dates';
import { Text } from '../ui';

export function DaySeparator({ instant }: { instant: string }): ReactElement {
  // Rows are memoized, so without these subscriptions "Today" would outlast midnight or a language change.
  useCurrentMinute();
  useTranslation();

  return (
    <Text role="heading" variant="tag" color="textMuted" align="center" style={styles.separator}>
      {formatRelativeDay(instant)}
    </Text>
  );
}

const styles = StyleSheet.create({
  separator: { paddingTop: spacing.xs, paddingBottom: 10 },
});
