import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../platform';
import { spacing } from '../../theme';
import { Card, IconButton, Text, useIsLargeText } from '../ui';

interface Props {
  label: string;
  valueText: string;
  value: number;
  /** The generated API schema of the value, which holds its bounds. */
  bounds: { minValue: number | null; maxValue: number | null };
  step?: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, valueText, value, bounds, step = 1, onChange }: Props): ReactElement {
  const { t } = useTranslation('settings');
  const { haptics } = usePlatform();
  const isLargeText = useIsLargeText();

  function changeValue(difference: number): void {
    haptics.trigger('selection');
    onChange(value + difference);
  }

  return (
    <Card style={isLargeText ? styles.stackedCard : styles.card}>
      <Text variant="headline" weight="medium" style={!isLargeText && styles.label}>
        {label}
      </Text>
      <View aria-live="polite" style={styles.controls}>
        <IconButton
          icon="minus"
          variant="secondary"
          label={t('decrease', { label })}
          isDisabled={value - step < (bounds.minValue ?? 0)}
          onPress={() => changeValue(-step)}
        />
        <Text variant="headline" align="center" style={styles.value}>
          {valueText}
        </Text>
        <IconButton
          icon="plus"
          variant="secondary"
          label={t('increase', { label })}
          isDisabled={value + step > (bounds.maxValue ?? Infinity)}
          onPress={() => changeValue(step)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  stackedCard: { gap: spacing.sm },
  label: { flex: 1 },
  controls: { flexDirection: 'row', justifyContent: 'space-between', alignItems: 'center', gap: spacing.sm },
  value: { minWidth: spacing.xl, fontVariant: ['tabular-nums'] },
});
