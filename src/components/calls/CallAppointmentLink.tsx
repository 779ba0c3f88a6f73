import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Appointment } from '../../api/generated';
import { useDealership, useSessionStore } from '../../hooks/useSession';
import { radius, spacing, toneColors, useTheme } from '../../theme';
import { formatTime, formatWeekdayDate, toDayjs } from '../../utils/dates';
import { Icon, PressableScale, Text } from '../ui';

interface Props {
  appointment: Appointment;
}

/** "Tue, Jan 12 · 9:00 – 9:45 AM" */
function formatInterval({ start, end }: Appointment, timeZone: string): string {
  const startTime = toDayjs(start, timeZone);
  const isSameHalfOfDay = startTime.format('A') === toDayjs(end, timeZone).format('A');
  const startText = isSameHalfOfDay ? startTime.format('h:mm') : formatTime(start, timeZone);
  const times = `${startText} – ${formatTime(end, timeZone)}`;
  return `${formatWeekdayDate(start, timeZone)} · ${times}`;
}

export function CallAppointmentLink({ appointment: embeddedAppointment }: Props): ReactElement {
  const { t } = useTranslation('calls');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { timezone } = useDealership();
  // A change by staff updates the appointment store, but not the copy that is embedded in the call.
  const newerAppointment = useSessionStore('appointments', (state) =>
    state.appointments.find(
      ({ id, version }) => id === embeddedAppointment.id && version > embeddedAppointment.version,
    ),
  );
  const appointment = newerAppointment ?? embeddedAppointment;
  const isCancelled = appointment.status === 'cancelled';
  const { foreground, background } = toneColors[isCancelled ? 'neutral' : 'success'];
  const title = t(`appointment.${appointment.status}`, { service: appointment.serviceName });
  const interval = formatInterval(appointment, timezone);

  return (
    <PressableScale
      aria-label={`${title}, ${interval}`}
      onPress={() => navigation.navigate('AppointmentForm', { appointmentId: appointment.id })}
      style={[styles.link, { backgroundColor: colors[background] }]}
    >
      <Icon name={isCancelled ? 'calendar-remove' : 'calendar-check'} size={24} color={foreground} />
      <View style={styles.texts}>
        <Text variant="small" weight="semibold" color={foreground}>
          {title}
        </Text>
        <Text variant="footnote" color={foreground}>
          {interval}
        </Text>
      </View>
      <Icon name="chevron-right" color={foreground} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.md,
    paddingEnd: spacing.sm,
    paddingVertical: 10,
    borderRadius: radius.control,
  },
  texts: { flex: 1 },
});
