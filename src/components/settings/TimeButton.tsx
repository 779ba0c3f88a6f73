import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { usePlatform } from '../../platform';
import { createThemedStyles } from '../../theme';
import { formatClockTime } from '../../utils/dates';
import { PressableScale, Text } from '../ui';

interface Props {
  label: string;
  /** `HH:mm` */
  time: string;
  onChange: (time: string) => void;
}

export function TimeButton({ label, time, onChange }: Props): ReactElement {
  const styles = useStyles();
  const { DateTimePicker } = usePlatform();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmTime(selectedTime: string): void {
    setIsPickerOpen(false);
    onChange(selectedTime);
  }

  return (
    <>
      <PressableScale
        aria-label={`${label}, ${formatClockTime(time)}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.timeTarget}
      >
        <View style={styles.time}>
          <Text variant="small" weight="semibold">
            {formatClockTime(time)}
          </Text>
        </View>
      </PressableScale>
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={label}
          value={time}
          onConfirm={confirmTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radius, sizes, spacing }) => ({
  timeTarget: { flexGrow: 1, minWidth: 68, maxWidth: '100%', paddingVertical: spacing.xs },
  time: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.chip,
    borderRadius: radius.tag + 2,
    backgroundColor: colors.surfaceMuted,
  },
}));
