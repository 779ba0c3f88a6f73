import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DailyCallCounts } from '../../api/generated';
import { createThemedStyles, spacing } from '../../theme';
import { formatShortWeekday } from '../../utils/calendarDates';
import { formatMonthDay, formatWeekdayDate } from '../../utils/dates';
import { Card, Text, useIsWideLayout } from '../ui';

interface Props {
  days: DailyCallCounts[];
}

const PLOT_HEIGHT = 104;
const WIDE_PLOT_HEIGHT = 200;
const MIN_SEGMENT_HEIGHT = 3;
/** Up to this many days, each bar has room for its weekday and its total. */
const MAX_LABELED_DAY_COUNT = 7;
/** From the top of a bar to its base. */
const STACKED_OUTCOMES = ['missed', 'ai', 'staff'] as const;

function countCalls(day: DailyCallCounts): number {
  return day.staff + day.ai + day.missed;
}

export function CallsByDayChart({ days }: Props): ReactElement {
  const { t } = useTranslation('insights');
  const styles = useStyles();
  const isLabeled = days.length <= MAX_LABELED_DAY_COUNT;
  const isWideLayout = useIsWideLayout();
  const maxCallCount = Math.max(1, ...days.map(countCalls));
  const heightPerCall = (isWideLayout ? WIDE_PLOT_HEIGHT : PLOT_HEIGHT) / maxCallCount;
  const axisDays = days.filter((_day, index) =>
    [0, Math.floor(days.length / 2), days.length - 1].includes(index),
  );
  const description = days
    .map((day) => t('chart.day', { ...day, date: formatWeekdayDate(day.date) }))
    .join(' ');

  return (
    <Card>
      <View style={styles.header}>
        <Text variant="headline" role="heading">
          {t('chart.title')}
        </Text>
        <View aria-hidden style={styles.legend}>
          {STACKED_OUTCOMES.map((outcome) => (
            <View key={outcome} style={styles.legendItem}>
              <View style={[styles.swatch, styles[outcome]]} />
              <Text variant="caption" color="textMuted">
                {t(`chart.${outcome}`)}
              </Text>
            </View>
          ))}
        </View>
      </View>
      {!isLabeled && (
        <View aria-hidden style={styles.scale}>
          <AxisLabel text={t('chart.scale', { count: maxCallCount })} />
        </View>
      )}
      <View
        accessible
        role="img"
        aria-label={description}
        style={[styles.plot, isLabeled && { gap: isWideLayout ? spacing.xxl : spacing.md }]}
      >
        {days.map((day) => (
          <View key={day.date} style={styles.column}>
            {isLabeled && <AxisLabel text={t('number', { value: countCalls(day) })} />}
            {STACKED_OUTCOMES.filter((outcome) => day[outcome] > 0).map((outcome) => (
              <View
                key={outcome}
                style={[
                  styles[outcome],
                  {
                    height: Math.max(day[outcome] * heightPerCall, MIN_SEGMENT_HEIGHT),
                    borderRadius: isLabeled ? 6 : 2,
                  },
                ]}
              />
            ))}
            {countCalls(day) === 0 && <View style={styles.baseline} />}
            {isLabeled && <AxisLabel text={formatShortWeekday(day.date)} />}
          </View>
        ))}
      </View>
      {!isLabeled && (
        <View aria-hidden style={styles.axis}>
          {axisDays.map(({ date }) => (
            <AxisLabel key={date} text={formatMonthDay(date)} />
          ))}
        </View>
      )}
    </Card>
  );
}

function AxisLabel({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="textMuted" align="center" numberOfLines={1} maxFontSizeMultiplier={1.2}>
      {text}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  legend: { flexDirection: 'row-reverse', gap: spacing.sm },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: spacing.sm, height: spacing.sm, borderRadius: spacing.xxs },
  plot: { flexDirection: 'row', alignItems: 'flex-end', gap: 3, marginTop: spacing.md },

  // The line meets the top of the tallest bar.
  scale: {
    alignItems: 'flex-start',
    marginTop: spacing.sm,
    marginBottom: -spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  column: { flex: 1, gap: spacing.xxs },
  baseline: { height: MIN_SEGMENT_HEIGHT, borderRadius: radius.pill, backgroundColor: colors.border },
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: spacing.xs },
  staff: { backgroundColor: colors.primarySolid },
  ai: { backgroundColor: colors.primaryMuted },
  missed: { backgroundColor: colors.warningOnSolid },
}));
