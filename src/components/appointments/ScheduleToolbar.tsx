import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { BAR_MAX_FONT_SCALE, Chip, IconButton, MaxFontScaleContext, TextButton } from '../ui';
import type { CalendarPeriod } from './ScheduleCalendar';

interface Props {
  unconfirmedCount: number;
  isFiltered: boolean;
  period: CalendarPeriod;
  onToggleFilter: () => void;
  /** Absent while today is selected. */
  onSelectToday?: () => void;
  onStep: (periodOffset: number) => void;
}

export function ScheduleToolbar({
  unconfirmedCount,
  isFiltered,
  period,
  onToggleFilter,
  onSelectToday,
  onStep,
}: Props): ReactElement {
  const { t } = useTranslation(['appointments', 'formats']);

  return (
    <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>
      <View style={styles.toolbar}>
        <View style={styles.filter}>
          <Chip
            icon="creation"
            label={[t('toConfirm.filter'), unconfirmedCount].filter(Boolean).join(' · ')}
            isSelected={isFiltered}
            onPress={onToggleFilter}
          />
        </View>
        {onSelectToday && <TextButton label={t('formats:today')} onPress={onSelectToday} />}
        <View style={styles.arrows}>
          <IconButton
            icon="chevron-left"
            label={t(`calendar.${period}.previous`)}
            onPress={() => onStep(-1)}
          />
          <IconButton icon="chevron-right" label={t(`calendar.${period}.next`)} onPress={() => onStep(1)} />
        </View>
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
    paddingTop: 6,
    paddingBottom: spacing.xs,
  },
  filter: { flex: 1, alignItems: 'flex-start' },
  arrows: { flexDirection: 'row' },
});
