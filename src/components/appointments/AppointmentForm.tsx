import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { Appointment } from '../../api/generated';
import { useCustomer } from '../../hooks/useCustomer';
import { useDealership, useIsOffline, useSessionStore } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { isActiveAppointment, isUpcomingAppointment } from '../../store/appointmentFilter';
import { DestructiveButton } from '../common/DestructiveButton';
import { OfflineBanner } from '../common/OfflineBanner';
import {
  Banner,
  Button,
  FormField,
  ListCard,
  ScreenHeader,
  ScreenLayout,
  Section,
  useUnsavedChangesGuard,
} from '../ui';
import { AiBookingBanner } from './AiBookingBanner';
import { AppointmentFormError } from './AppointmentFormError';
import { MAX_NOTES_LENGTH, AppointmentFormSchema, type AppointmentFormValues } from './appointmentFormSchema';
import { isClosedOn } from './bookableDates';
import { ContactCustomerButton } from './ContactCustomerButton';
import { CustomerField } from './CustomerField';
import { DateField } from './DateField';
import { ServiceField } from './ServiceField';
import { StatusField } from './StatusField';
import { TimeField } from './TimeField';
import { TimeSection } from './TimeSection';
import { useSaveAppointment } from './useSaveAppointment';
import { useSlots } from './useSlots';
import { VehicleField } from './VehicleField';

interface Props {
  /** When these change, as after a colleague's edit, the fields that the user has not edited follow. */
  baseValues: AppointmentFormValues;
  /** Absent for a new appointment. */
  appointment?: Appointment;
}

/** At the default text size, a window of this height shows a day's slots and the line below them. */
const INLINE_ERROR_MIN_HEIGHT = 1100;

export function AppointmentForm({ baseValues, appointment }: Props): ReactElement {
  const { t } = useTranslation('appointments');
  const dealership = useDealership();
  const isOffline = useIsOffline();
  const { height, fontScale } = useWindowDimensions();
  // A stored appointment starts without its slots, which would push the notes and Cancel off the screen.
  const [isSlotGridOpen, setIsSlotGridOpen] = useState(!appointment);
  const updateAppointment = useSessionStore('appointments', (state) => state.updateAppointment);
  const form = useForm({
    resolver: zodResolver(AppointmentFormSchema),
    defaultValues: baseValues,
    // `values` resets the form on mount, which would drop a new appointment's preselected vehicle.
    values: appointment && baseValues,
    resetOptions: { keepDirtyValues: true },
  });
  const fieldProps = { form, appointment };
  const [customerId, serviceTypeId, date, start] = useWatch({
    control: form.control,
    name: ['customerId', 'serviceTypeId', 'date', 'start'],
  });
  const customerQuery = useCustomer(customerId || null);
  const slotsQuery = useSlots(date, serviceTypeId, appointment);
  const hasChanges = Object.values(form.formState.dirtyFields).some(Boolean);
  const { leaveScreen } = useUnsavedChangesGuard(hasChanges);
  const saveAppointment = useSaveAppointment(fieldProps, leaveScreen);
  const isOnClosedDay =
    !!appointment && isUpcomingAppointment(appointment) && start !== '' && isClosedOn(dealership, date);

  const { submit, isSubmitting, error, clearError } = useSubmit(saveAppointment, () => {
    setIsSlotGridOpen(true);
    void slotsQuery.reload();
  });

  useEffect(() => form.subscribe({ formState: { values: true }, callback: clearError }), [form, clearError]);

  function changeDate(newDate: string): void {
    setIsSlotGridOpen(true);
    form.setValue('date', newDate, { shouldDirty: true });
    form.setValue('start', newDate === baseValues.date ? baseValues.start : '', { shouldDirty: true });
  }

  /** Saves edited notes too, since they often give the reason. */
  async function cancelAppointment(appointmentId: string): Promise<void> {
    await updateAppointment(appointmentId, { status: 'cancelled', notes: form.getValues('notes') });
    leaveScreen();
  }

  // In a shorter window the slots can fill the screen, so the error is pinned above the button.
  const isErrorPinned = height / fontScale < INLINE_ERROR_MIN_HEIGHT;
  const formError = <AppointmentFormError form={form} slots={slotsQuery.slots ?? []} submitError={error} />;

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t(appointment ? 'form.title' : 'new')}
          trailing={
            !!appointment?.customer.phone && <ContactCustomerButton customerId={appointment.customerId} />
          }
        />
      }
      footer={
        <>
          {isErrorPinned && formError}
          <Button
            label={t(appointment ? 'form.save' : 'form.book')}
            isLoading={isSubmitting}
            isDisabled={isOffline || (appointment && !hasChanges)}
            onPress={() => void form.handleSubmit(submit)()}
          />
        </>
      }
    >
      <OfflineBanner message={t('form.offline')} />
      {appointment?.bookedBy === 'ai' && <AiBookingBanner appointment={appointment} />}
      {isOnClosedDay && <Banner icon="store-clock-outline" message={t('day.closed')} />}
      <ListCard>
        <CustomerField {...fieldProps} customer={customerQuery.customer} />
        <VehicleField {...fieldProps} customerQuery={customerQuery} />
        <ServiceField {...fieldProps} />
        <DateField date={date} onChange={changeDate} />
        {appointment && (
          <TimeField
            date={date}
            start={start}
            isExpanded={isSlotGridOpen}
            onPress={() => setIsSlotGridOpen(!isSlotGridOpen)}
          />
        )}
      </ListCard>
      {isSlotGridOpen && (
        <TimeSection
          query={slotsQuery}
          date={date}
          start={start}
          onDateChange={changeDate}
          onStartChange={(newStart) =>
            form.setValue('start', newStart, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
      {!isErrorPinned && formError}
      {appointment && <StatusField form={form} appointment={appointment} />}
      <Section title={t('form.notes')}>
        <FormField
          control={form.control}
          name="notes"
          label={t('form.notes')}
          placeholder={t('form.notesPlaceholder')}
          isLabelHidden
          multiline
          characterLimit={MAX_NOTES_LENGTH}
        />
      </Section>
      {appointment && isActiveAppointment(appointment) && (
        <DestructiveButton
          icon="calendar-remove-outline"
          texts={t('cancel', { returnObjects: true })}
          onConfirm={() => cancelAppointment(appointment.id)}
        />
      )}
    </ScreenLayout>
  );
}
