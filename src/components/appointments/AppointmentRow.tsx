import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Appointment } from '../../api/generated';
import { useDealership } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { formatTime, toDayjs } from '../../utils/dates';
import { formatCustomerName } from '../../utils/names';
import { formatShortVehicleName } from '../../utils/vehicles';
import { Icon, PressableScale, Tag, Text } from '../ui';
import { StatusTag } from './StatusTag';

const TIME_COLUMN_WIDTH = 74;
export const ROW_TEXT_INSET = spacing.row + TIME_COLUMN_WIDTH + spacing.sm;

export function AppointmentRow({ appointment }: { appointment: Appointment }): ReactElement {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
  const { timezone } = useDealership();
  const { id, start, end, status, serviceName, vehicle } = appointment;

  const time = formatTime(start, timezone);
  const customerName = formatCustomerName(appointment.customer);
  const description = vehicle ? `${serviceName} · ${formatShortVehicleName(vehicle)}` : serviceName;
  const aiLabel = appointment.bookedBy === 'ai' ? t('aiBooked') : null;
  const isCancelled = status === 'cancelled';
  const textColor = isCancelled ? 'textMuted' : 'text';

  return (
    <PressableScale
      aria-label={[time, customerName, description, t(`statuses.${status}`), aiLabel]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('AppointmentForm', { appointmentId: id })}
      style={styles.row}
    >
      <View style={styles.timeColumn}>
        <Text
          variant="small"
          weight="semibold"
          color={textColor}
          maxFontSizeMultiplier={1.3}
          style={isCancelled && styles.cancelledTime}
        >
          {time}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
          {t('minutes', { minutes: toDayjs(end).diff(start, 'minute') })}
        </Text>
      </View>
      <View style={styles.details}>
        <Text variant="headline" color={textColor} numberOfLines={1}>
          {customerName}
        </Text>
        <Text variant="small" color="textMuted" numberOfLines={2}>
          {description}
        </Text>
        <View style={styles.tags}>
          <StatusTag status={status} />
          {aiLabel && <Tag label={aiLabel} tone="primary" icon="creation" />}
        </View>
      </View>
      <Icon name="chevron-right" size={20} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.row,
    paddingVertical: spacing.md,
  },
  timeColumn: { alignSelf: 'flex-start', minWidth: TIME_COLUMN_WIDTH, gap: spacing.xxs, paddingTop: 1 },
  cancelledTime: { textDecorationLine: 'line-through' },
  details: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
});
