import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDealership } from '../../hooks/useSession';
import { usePlatform } from '../../platform';
import { createThemedStyles } from '../../theme';
import { formatLongWeekdayDate, formatShortWeekday } from '../../utils/calendarDates';
import { toDayjs } from '../../utils/dates';
import { PressableScale, Text } from '../ui';
import { isClosedOn } from './bookableDates';

/** Seven columns must fit the narrowest phone. */
export const MAX_CALENDAR_FONT_SCALE = 1.2;

export interface CalendarViewProps {
  selectedDate: string;
  /** In the dealership's time zone. */
  today: string;
  countsByDate: Record<string, number>;
  onSelectDate: (date: string) => void;
}

interface Props extends CalendarViewProps {
  date: string;
  hasWeekday?: boolean;
}

export function CalendarDay({
  date,
  hasWeekday = false,
  selectedDate,
  today,
  countsByDate,
  onSelectDate,
}: Props): ReactElement {
  const { t } = useTranslation('appointments');
  const styles = useStyles();
  const { haptics } = usePlatform();
  const isSelected = date === selectedDate;
  const count = countsByDate[date] ?? 0;
  const dateLabel = formatLongWeekdayDate(date);
  const isClosed = isClosedOn(useDealership(), date);
  const otherDayColor = isClosed ? 'textMuted' : 'text';
  const unselectedColor = date === today ? 'primary' : otherDayColor;

  function handlePress(): void {
    haptics.trigger('selection');
    onSelectDate(date);
  }

  return (
    <PressableScale
      role="radio"
      aria-label={count > 0 ? `${dateLabel}, ${t('count', { count })}` : dateLabel}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[
        styles.day,
        hasWeekday && styles.stripDay,
        date === today && styles.today,
        isSelected && styles.selected,
      ]}
    >
      {hasWeekday && (
        <Text
          variant="caption"
          color={isSelected ? 'textOnSolid' : 'textMuted'}
          maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
        >
          {formatShortWeekday(date)}
        </Text>
      )}
      <Text
        variant="headline"
        weight={isClosed ? 'regular' : 'semibold'}
        color={isSelected ? 'textOnSolid' : unselectedColor}
        maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
      >
        {toDayjs(date).date()}
      </Text>
      <View style={[styles.dot, isSelected && styles.selectedDot, count === 0 && styles.hiddenDot]} />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radius, sizes }) => ({
  day: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radius.control,
  },
  stripDay: { flex: 1, gap: 3, paddingVertical: spacing.sm },
  today: { backgroundColor: colors.primarySubtle },
  selected: { backgroundColor: colors.primarySolid },
  dot: { width: 5, height: 5, borderRadius: radius.pill, backgroundColor: colors.primary },
  selectedDot: { backgroundColor: colors.textOnSolid },
  hiddenDot: { opacity: 0 },
}));
