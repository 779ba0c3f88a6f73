import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup, Section } from '../ui';
import type { AppointmentFieldProps } from './appointmentFormSchema';

const STATUSES = ['booked', 'confirmed', 'completed'] as const;

/** Cancelling has its own button and confirmation, so "Cancelled" is listed only as the stored status. */
export function StatusField({ form, appointment }: Required<AppointmentFieldProps>): ReactElement {
  const { t } = useTranslation('appointments');
  const { field } = useController({ control: form.control, name: 'status' });

  return (
    <Section title={t('form.status')}>
      <ChipGroup>
        {[...new Set([...STATUSES, appointment.status])].map((status) => (
          <Chip
            key={status}
            role="radio"
            label={t(`statuses.${status}`)}
            isSelected={status === field.value}
            onPress={() => field.onChange(status)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
