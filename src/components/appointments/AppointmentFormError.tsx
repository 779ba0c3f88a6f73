import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/errorMessage';
import { hasErrorStatus } from '../../api/requestError';
import { useDealership } from '../../hooks/useSession';
import { formatIsoDate, formatTime, formatWeekdayDate } from '../../utils/dates';
import { FieldError } from '../ui';
import type { AppointmentFieldProps } from './appointmentFormSchema';
import type { SlotOption } from './useSlots';

interface Props extends Pick<AppointmentFieldProps, 'form'> {
  slots: SlotOption[];
  submitError: unknown;
}

/** Says why the appointment cannot be saved. */
export function AppointmentFormError({ form: { control }, slots, submitError }: Props): ReactElement {
  const { errors } = useFormState({ control });
  const [date, start] = useWatch({ control, name: ['date', 'start'] });
  const fieldError = errors.customerId ?? errors.start ?? errors.notes;

  if (fieldError) return <FieldError message={fieldError.message} />;
  if (hasErrorStatus(submitError, 422) && submitError.code === 'slot_full') {
    return <SlotFullError date={date} nextOpenStart={submitError.details.nextOpenStart} />;
  }
  if (slots.some((slot) => slot.start === start && slot.remainingCapacity === 0)) {
    const nextOpenSlot = slots.find((slot) => slot.start > start && slot.remainingCapacity !== 0);
    return <SlotFullError date={date} nextOpenStart={nextOpenSlot?.start} />;
  }
  return <FieldError message={submitError ? getErrorMessage(submitError) : null} />;
}

function SlotFullError({ date, nextOpenStart }: { date: string; nextOpenStart?: string }): ReactElement {
  const { t } = useTranslation('appointments');
  const { timezone } = useDealership();
  if (!nextOpenStart) return <FieldError title={t('slots.fullTitle')} message={t('slots.chooseAnother')} />;

  const isSameDay = formatIsoDate(nextOpenStart, timezone) === date;
  const message = t(isSameDay ? 'slots.nextOpen' : 'slots.nextOpenOnDate', {
    date: formatWeekdayDate(nextOpenStart, timezone),
    time: formatTime(nextOpenStart, timezone),
  });
  return <FieldError title={t('slots.fullTitle')} message={message} />;
}
