import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CallCounts, InsightFigure } from '../../api/generated';
import { createThemedStyles } from '../../theme';
import { Gradient, PressableScale, Text } from '../ui';

interface Props {
  calls: CallCounts;
  onOpenFigure: (figure: InsightFigure) => void;
}

const OUTCOMES = ['staff', 'ai', 'missed'] as const;

export function AnswerRateCard({ calls, onOpenFigure }: Props): ReactElement {
  const { t } = useTranslation('insights');
  const styles = useStyles();
  const callCount = calls.staff + calls.ai + calls.missed;
  // Rounded down, so that 100% means that no call was missed.
  const rate =
    callCount > 0
      ? t('percent', { value: Math.floor((100 * (calls.staff + calls.ai)) / callCount) })
      : t('noCalls');

  return (
    <Gradient style={styles.card}>
      <PressableScale aria-label={`${t('callsAnswered')}, ${rate}`} onPress={() => onOpenFigure('calls')}>
        <Text variant="small" color="textOnSolid">
          {t('callsAnswered')}
        </Text>
        <Text variant={callCount > 0 ? 'hero' : 'display'} color="textOnSolid">
          {rate}
        </Text>
      </PressableScale>
      <View aria-hidden style={[styles.bar, callCount === 0 && styles.emptyBar]}>
        {OUTCOMES.filter((outcome) => calls[outcome] > 0).map((outcome) => (
          <View key={outcome} style={[styles.marker, styles[outcome], { flexGrow: calls[outcome] }]} />
        ))}
      </View>
      <View style={styles.legend}>
        {OUTCOMES.map((outcome) => (
          <PressableScale
            key={outcome}
            onPress={() => onOpenFigure(`${outcome}Calls`)}
            style={styles.legendItem}
          >
            <View style={[styles.marker, styles[outcome]]} />
            <Text variant="small" color="textOnSolid">
              <Text variant="small" color="textOnSolid" weight="bold">
                {t('number', { value: calls[outcome] })}
              </Text>{' '}
              {t(`outcomes.${outcome}`, { count: calls[outcome] })}
            </Text>
          </PressableScale>
        ))}
      </View>
    </Gradient>
  );
}

const useStyles = createThemedStyles(({ colors, radius, sizes, spacing }) => ({
  card: {
    borderRadius: radius.card,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  bar: { flexDirection: 'row', gap: 3, height: spacing.sm, marginTop: spacing.sm, borderRadius: radius.pill },
  emptyBar: { backgroundColor: colors.overlayOnSolid },
  marker: { width: spacing.sm, height: spacing.sm, borderRadius: radius.pill },
  staff: { backgroundColor: colors.textOnSolid },
  ai: { backgroundColor: colors.primaryMuted },
  missed: { backgroundColor: colors.warningOnSolid },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.row },
  legendItem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minHeight: sizes.touchTarget,
    paddingVertical: 6,
  },
}));
