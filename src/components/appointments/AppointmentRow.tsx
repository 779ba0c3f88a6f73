import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Appointment } from '../../api/generated';
import { useDealership } from '../../hooks/useSession';
import { isUpcomingAppointment } from '../../store/appointmentFilter';
import { spacing } from '../../theme';
import { formatTime, toDayjs } from '../../utils/dates';
import { formatCustomerName } from '../../utils/names';
import { formatShortVehicleName } from '../../utils/vehicles';
import { useIsNarrowRow } from '../common/useIsNarrowRow';
import { Icon, PressableScale, Tag, Text, useIsLargeText } from '../ui';
import { StatusTag } from './StatusTag';

interface Props {
  appointment: Appointment;
  isDayClosed: boolean;
  /** False in a list whose rows all have the same status and origin. */
  hasStatusTags: boolean;
}

const TIME_COLUMN_WIDTH = 74;
export const ROW_TEXT_INSET = spacing.row + TIME_COLUMN_WIDTH + spacing.sm;

export function AppointmentRow({ appointment, isDayClosed, hasStatusTags }: Props): ReactElement {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
  const { timezone } = useDealership();
  const isLargeText = useIsLargeText();
  const isNarrowRow = useIsNarrowRow();
  const { id, start, end, status, serviceName, vehicle, notes } = appointment;

  const time = formatTime(start, timezone);
  const customerName = formatCustomerName(appointment.customer);
  const descriptionParts = vehicle ? [serviceName, formatShortVehicleName(vehicle)] : [serviceName];
  const description = descriptionParts.join(isNarrowRow ? '\n' : ' · ');
  const aiLabel = appointment.bookedBy === 'ai' ? t('aiBooked') : null;
  const closedLabel = isDayClosed && isUpcomingAppointment(appointment) ? t('closedDay') : null;
  const isCancelled = status === 'cancelled';
  const textColor = isCancelled ? 'textMuted' : 'text';

  return (
    <PressableScale
      aria-label={[time, customerName, description, t(`statuses.${status}`), aiLabel, closedLabel]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('AppointmentForm', { appointmentId: id })}
      style={styles.row}
    >
      <View style={[styles.content, isLargeText && styles.stackedContent]}>
        <View style={isLargeText ? styles.timeLine : styles.timeColumn}>
          <Text
            variant="small"
            weight="semibold"
            color={textColor}
            style={isCancelled && styles.cancelledTime}
          >
            {time}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('minutes', { minutes: toDayjs(end).diff(start, 'minute') })}
          </Text>
        </View>
        <View style={!isLargeText && styles.details}>
          <Text variant="headline" color={textColor} numberOfLines={2}>
            {customerName}
          </Text>
          <Text variant="small" color="textMuted" numberOfLines={3}>
            {description}
          </Text>
          {notes.trim() !== '' && (
            <View style={styles.notes}>
              <Icon name="note-text-outline" size={14} isInline />
              <Text variant="footnote" color="textMuted" numberOfLines={1} style={styles.details}>
                {notes.trim()}
              </Text>
            </View>
          )}
          {(hasStatusTags || closedLabel) && (
            <View style={styles.tags}>
              {hasStatusTags && <StatusTag status={status} />}
              {hasStatusTags && aiLabel && <Tag label={aiLabel} tone="primary" icon="creation" />}
              {closedLabel && <Tag label={closedLabel} tone="warning" icon="alert-circle" />}
            </View>
          )}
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
  content: { flex: 1, flexDirection: 'row', columnGap: spacing.sm },
  stackedContent: { flexDirection: 'column' },
  timeLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  timeColumn: { minWidth: TIME_COLUMN_WIDTH, gap: spacing.xxs, paddingTop: 1 },
  cancelledTime: { textDecorationLine: 'line-through' },
  details: { flex: 1 },
  notes: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.xxs },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
});
