import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Card, Icon, Text, type IconName } from '../ui';

/** The one-line empty state of a section of the customer panel. */
export function EmptySectionCard({ icon, message }: { icon: IconName; message: string }): ReactElement {
  return (
    <Card style={styles.card}>
      <Icon name={icon} size={20} />
      <Text variant="small" color="textMuted" style={styles.message}>
        {message}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flex: 1 },
});
