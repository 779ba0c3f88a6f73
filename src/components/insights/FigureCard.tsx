import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { Card, IconTile, PressableScale, Text, type IconName } from '../ui';

interface Props {
  icon: IconName;
  tone: Tone;
  label: string;
  value: string;
  onPress: () => void;
}

export function FigureCard({ icon, tone, label, value, onPress }: Props): ReactElement {
  return (
    <PressableScale aria-label={`${label}, ${value}`} onPress={onPress} style={styles.target}>
      <Card style={styles.card}>
        <IconTile icon={icon} tone={tone} size={34} />
        <Text variant="display" style={styles.value}>
          {value}
        </Text>
        <Text variant="small" color="textMuted">
          {label}
        </Text>
      </Card>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1 },
  card: { flexGrow: 1 },
  value: { marginTop: spacing.xs },
});
