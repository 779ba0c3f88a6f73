import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BusinessHours } from '../../api/generated';
import { usePlatform } from '../../platform';
import { createThemedStyles } from '../../theme';
import { formatClockTime } from '../../utils/dates';
import { FieldError, PressableScale, Text, Toggle } from '../ui';
import { formatWeekday } from './weekdays';

interface Props {
  weekday: number;
  /** Undefined on a closed day. */
  hours: BusinessHours | undefined;
  closedLabel: string;
  onToggle: (isOpen: boolean) => void;
  onChange: (hours: BusinessHours) => void;
}

interface TimeButtonProps {
  label: string;
  time: string;
  onChange: (time: string) => void;
}

export function isValidHours({ open, close }: BusinessHours): boolean {
  return open < close;
}

function TimeButton({ label, time, onChange }: TimeButtonProps): ReactElement {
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

export function WeekdayRow({ weekday, hours, closedLabel, onToggle, onChange }: Props): ReactElement {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const day = formatWeekday(weekday, 'dddd');

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Text aria-label={day} variant="headline" weight="medium" style={styles.weekday}>
          {formatWeekday(weekday, 'ddd')}
        </Text>
        <View style={styles.times}>
          {hours ? (
            <>
              <TimeButton
                label={t('hours.opensAt', { day })}
                time={hours.open}
                onChange={(open) => onChange({ ...hours, open })}
              />
              <Text aria-hidden variant="small" color="textMuted">
                –
              </Text>
              <TimeButton
                label={t('hours.closesAt', { day })}
                time={hours.close}
                onChange={(close) => onChange({ ...hours, close })}
              />
              <View style={styles.spacer} />
            </>
          ) : (
            <Text variant="small" color="textMuted">
              {closedLabel}
            </Text>
          )}
        </View>
        <Toggle label={t('hours.isOpen', { day })} isOn={hours !== undefined} onChange={onToggle} />
      </View>
      {hours && !isValidHours(hours) && <FieldError message={t('hours.invalidRange')} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, sizes, spacing }) => ({
  container: { paddingHorizontal: spacing.row, paddingVertical: 7 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  weekday: { minWidth: '14%' },
  times: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  timeTarget: { flexGrow: 1, minWidth: 68, maxWidth: '100%', paddingVertical: spacing.xs },
  spacer: { flexGrow: 2 },
  time: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.chip,
    borderRadius: radius.tag + 2,
    backgroundColor: colors.surfaceMuted,
  },
}));
