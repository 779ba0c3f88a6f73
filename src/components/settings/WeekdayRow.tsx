import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { BusinessHours } from '../../api/generated';
import { sizes, spacing } from '../../theme';
import { FieldError, Text, Toggle } from '../ui';
import { TimeButton } from './TimeButton';
import { formatWeekday } from './weekdays';

interface Props {
  weekday: number;
  /** Undefined on a closed day. */
  hours: BusinessHours | undefined;
  closedLabel: string;
  onToggle: (isOpen: boolean) => void;
  onChange: (hours: BusinessHours) => void;
}

/** Below this window width, relative to the text size, the times move under the weekday. */
const MIN_INLINE_WIDTH = 320;

export function isValidHours({ open, close }: BusinessHours): boolean {
  return open < close;
}

export function WeekdayRow({ weekday, hours, closedLabel, onToggle, onChange }: Props): ReactElement {
  const { t } = useTranslation('settings');
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_INLINE_WIDTH;
  const day = formatWeekday(weekday, 'dddd');

  return (
    <View style={styles.container}>
      <View style={!isStacked && styles.row}>
        <Text
          aria-label={day}
          variant="headline"
          weight="medium"
          style={isStacked ? styles.stackedWeekday : styles.weekday}
        >
          {isStacked ? day : formatWeekday(weekday, 'ddd')}
        </Text>
        <View style={[styles.times, !isStacked && styles.inlineTimes]}>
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
              {!isStacked && <View style={styles.spacer} />}
            </>
          ) : (
            <Text variant="small" color="textMuted">
              {closedLabel}
            </Text>
          )}
        </View>
        <View style={isStacked && styles.cornerToggle}>
          <Toggle label={t('hours.isOpen', { day })} isOn={hours !== undefined} onChange={onToggle} />
        </View>
      </View>
      {hours && !isValidHours(hours) && <FieldError message={t('hours.invalidRange')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.row, paddingVertical: 7 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  weekday: { minWidth: '14%' },
  times: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  inlineTimes: { flex: 1 },
  stackedWeekday: { minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  cornerToggle: { position: 'absolute', top: 0, end: 0 },
  spacer: { flexGrow: 2 },
});
