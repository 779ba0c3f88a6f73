import { getFocusedRouteNameFromRoute, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { createAppointment } from '../../api/appointments';
import { useDealership, useSession } from '../../hooks/useSession';
import { formatTime, formatWeekdayDate } from '../../utils/dates';
import { pickDirtyValues } from '../../utils/pickDirtyValues';
import { useToast } from '../ui';
import type { AppointmentFieldProps, AppointmentFormValues } from './appointmentFormSchema';

/** The returned function books the appointment, or saves its edited fields, and then calls `leaveScreen`. */
export function useSaveAppointment(
  { form, appointment }: AppointmentFieldProps,
  leaveScreen: () => void,
): (values: AppointmentFormValues) => Promise<void> {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
  const { http, stores } = useSession();
  const { timezone } = useDealership();
  const showToast = useToast();
  const { dirtyFields } = form.formState;

  return async ({ date, status, ...input }) => {
    const { upsertAppointments, updateAppointment } = stores.appointments.getState();
    if (appointment) {
      await updateAppointment(appointment.id, pickDirtyValues({ ...input, status }, dirtyFields));
      showToast({ message: t('form.saved') });
    } else {
      upsertAppointments([await createAppointment(http, input)]);
      showToast({
        message: t('form.booked', { date: formatWeekdayDate(date), time: formatTime(input.start, timezone) }),
      });
    }

    const previousRoute = navigation.getState()?.routes.at(-2);
    const isAboveSchedule = previousRoute && getFocusedRouteNameFromRoute(previousRoute) === 'Appointments';
    leaveScreen();
    // The schedule lists two weeks, which may not include the new time.
    if (isAboveSchedule && input.start !== appointment?.start) {
      navigation.navigate('Tabs', { screen: 'Appointments', params: { date } });
    }
  };
}
