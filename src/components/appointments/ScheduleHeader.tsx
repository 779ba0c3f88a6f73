import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing, typography } from '../../theme';
import { formatMonthYear } from '../../utils/calendarDates';
import { Icon, IconButton, LargeHeader, PressableScale, Text } from '../ui';
import type { CalendarPeriod } from './ScheduleCalendar';

interface Props {
  selectedDate: string;
  period: CalendarPeriod;
  isRefreshing: boolean;
  /** Absent when the period is fixed. */
  onPeriodChange?: (period: CalendarPeriod) => void;
  onAdd: () => void;
}

export function ScheduleHeader({
  selectedDate,
  period,
  isRefreshing,
  onPeriodChange,
  onAdd,
}: Props): ReactElement {
  const { t } = useTranslation(['appointments', 'common']);
  const isExpanded = period === 'month';

  return (
    <LargeHeader
      title={t('common:tabs.appointments')}
      isRefreshing={isRefreshing}
      subtitle={
        onPeriodChange ? (
          <PressableScale
            aria-expanded={isExpanded}
            onPress={() => onPeriodChange(isExpanded ? 'week' : 'month')}
            style={styles.monthButton}
          >
            <Text variant="small" color="textMuted">
              {formatMonthYear(selectedDate)}
            </Text>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
          </PressableScale>
        ) : (
          formatMonthYear(selectedDate)
        )
      }
      trailing={<IconButton icon="plus" iconSize={26} variant="primary" label={t('new')} onPress={onAdd} />}
    />
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the title, so that the button lays out as one line of text.
  monthButton: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xxs,
    minHeight: sizes.touchTarget,
    marginVertical: (typography.small.lineHeight - sizes.touchTarget) / 2,
  },
});
