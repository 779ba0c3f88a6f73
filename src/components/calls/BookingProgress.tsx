import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useDealership } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { formatRelativeDay, formatTime } from '../../utils/dates';
import { Tag } from '../ui';

const STEPS = ['service', 'vehicle', 'time'] as const;

interface Props {
  /** `time` is an instant. */
  progress: Record<(typeof STEPS)[number], string | null>;
  style?: StyleProp<ViewStyle>;
}

/** Which details of a booking the AI has collected. */
export function BookingProgress({ progress, style }: Props): ReactElement {
  const { t } = useTranslation('settings');
  const { timezone } = useDealership();
  const { time } = progress;
  const values = {
    ...progress,
    time: time && `${formatRelativeDay(time, timezone)} · ${formatTime(time, timezone)}`,
  };

  return (
    <View style={[styles.steps, style]}>
      {STEPS.map((step) => (
        <Tag
          key={step}
          label={values[step] ?? t(`bookingSteps.${step}`)}
          icon={values[step] ? 'check' : 'dots-horizontal'}
          tone={values[step] ? 'success' : 'neutral'}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + spacing.xxs },
});
