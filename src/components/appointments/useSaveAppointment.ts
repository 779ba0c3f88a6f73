import { useTranslation } from 'react-i18next';
import { createAppointment } from '../../api/appointments';
import { useDealership, useSession } from '../../hooks/useSession';
import { formatTime, formatWeekdayDate } from '../../utils/dates';
import { pickDirtyValues } from '../../utils/pickDirtyValues';
import { useToast } from '../ui';
import type { AppointmentFieldProps, AppointmentFormValues } from './appointmentFormSchema';

/** Returns a function that books the form's appointment, or saves the edited fields of a stored one. */
export function useSaveAppointment({
  form,
  appointment,
}: AppointmentFieldProps): (values: AppointmentFormValues) => Promise<void> {
  const { t } = useTranslation('appointments');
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
  };
}
