import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SettingsSectionProps } from '../../hooks/useSettingsEditor';
import { spacing } from '../../theme';
import { Card, Section, Slider, Text } from '../ui';

const MIN_RING_SEC = 10;
const MAX_RING_SEC = 60;
const RING_STEP_SEC = 5;

export function OverflowSection({ draft, onChange }: SettingsSectionProps): ReactElement {
  const { t } = useTranslation('settings');
  const ringTime = t('ai.seconds', { seconds: draft.overflowRingSec });

  return (
    <Section title={t('ai.overflow')}>
      <Card>
        <View style={styles.row}>
          <Text variant="headline" weight="medium" style={styles.label}>
            {t('ai.ringTime')}
          </Text>
          <Text variant="headline" color="primary">
            {ringTime}
          </Text>
        </View>
        <Slider
          label={t('ai.ringTime')}
          valueText={ringTime}
          value={draft.overflowRingSec}
          min={MIN_RING_SEC}
          max={MAX_RING_SEC}
          step={RING_STEP_SEC}
          onChange={(overflowRingSec) => onChange({ overflowRingSec })}
        />
        <View aria-hidden style={styles.row}>
          {[MIN_RING_SEC, MAX_RING_SEC].map((seconds) => (
            <Text key={seconds} variant="caption" color="textMuted">
              {t('ai.seconds', { seconds })}
            </Text>
          ))}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  label: { flex: 1 },
});
