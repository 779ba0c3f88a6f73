import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDealership } from '../../hooks/useSession';
import { usePlatform } from '../../platform';
import { radius, sizes, spacing, useTheme } from '../../theme';
import { formatTime } from '../../utils/dates';
import { PressableScale, Skeleton, Text } from '../ui';
import type { SlotOption } from './useSlots';

interface Props {
  /** Undefined shows placeholders. */
  slots: SlotOption[] | undefined;
  selectedStart: string;
  onSelect: (start: string) => void;
}

const MIN_CELL_WIDTH = 82;
const MAX_COLUMN_COUNT = 6;
const CELL_PADDING = 3;
const PLACEHOLDER_ROW_COUNT = 4;

const OPEN_SLOT_COLORS = {
  selected: { fill: 'primarySolid', border: 'primarySolid', time: 'textOnSolid', capacity: 'textOnSolid' },
  unselected: { fill: 'surface', border: 'border', time: 'text', capacity: 'textMuted' },
} as const;

const FULL_SLOT_COLORS = {
  selected: { fill: 'dangerSubtle', border: 'danger', time: 'danger', capacity: 'danger' },
  unselected: { fill: 'background', border: 'border', time: 'textMuted', capacity: 'textMuted' },
} as const;

export function SlotGrid({ slots, selectedStart, onSelect }: Props): ReactElement {
  const { t } = useTranslation(['appointments', 'common']);
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = Math.min(width, sizes.maxContentWidth) - 2 * spacing.lg;
  const columnCount = Math.min(
    MAX_COLUMN_COUNT,
    Math.max(2, Math.floor(gridWidth / (MIN_CELL_WIDTH * fontScale))),
  );
  // Rounded down, so that rounding errors cannot wrap the last column.
  const cellStyle = [styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` as const }];

  if (!slots) {
    return (
      <View accessible role="progressbar" aria-label={t('common:loading')} style={styles.grid}>
        {Array.from({ length: columnCount * PLACEHOLDER_ROW_COUNT }, (_, index) => (
          <View key={index} style={cellStyle}>
            <Skeleton height={sizes.control} borderRadius={radius.control} />
          </View>
        ))}
      </View>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('slots.title')} style={styles.grid}>
      {slots.map((slot) => (
        <View key={slot.start} style={cellStyle}>
          <SlotButton
            slot={slot}
            isSelected={slot.start === selectedStart}
            onPress={() => onSelect(slot.start)}
          />
        </View>
      ))}
    </View>
  );
}

interface SlotButtonProps {
  slot: SlotOption;
  isSelected: boolean;
  onPress: () => void;
}

/** A full slot stays pressable, because choosing it shows the next open time. */
function SlotButton({
  slot: { start, remainingCapacity },
  isSelected,
  onPress,
}: SlotButtonProps): ReactElement {
  const { t } = useTranslation('appointments');
  const { colors } = useTheme();
  const { haptics } = usePlatform();
  const time = formatTime(start, useDealership().timezone);
  const capacityText =
    remainingCapacity === null ? t('slots.current') : t('slots.remaining', { count: remainingCapacity });
  const slotColors = (remainingCapacity === 0 ? FULL_SLOT_COLORS : OPEN_SLOT_COLORS)[
    isSelected ? 'selected' : 'unselected'
  ];

  return (
    <PressableScale
      role="radio"
      aria-label={`${time}, ${capacityText}`}
      aria-checked={isSelected}
      onPress={() => {
        haptics.trigger('selection');
        onPress();
      }}
      style={[
        styles.slot,
        { backgroundColor: colors[slotColors.fill], borderColor: colors[slotColors.border] },
      ]}
    >
      <Text variant="small" weight="semibold" color={slotColors.time} numberOfLines={1}>
        {time}
      </Text>
      <Text variant="caption" color={slotColors.capacity}>
        {capacityText}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.control,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
