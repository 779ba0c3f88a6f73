import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDealership } from '../../hooks/useSession';
import { ListItem, OptionSheet, type Option } from '../ui';
import type { AppointmentFieldProps } from './appointmentFormSchema';
import { getServiceIcon } from './getServiceIcon';

export function ServiceField({ form, appointment }: AppointmentFieldProps): ReactElement {
  const { t } = useTranslation('appointments');
  const { serviceTypes } = useDealership();
  const { field } = useController({ control: form.control, name: 'serviceTypeId' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = serviceTypes.map(({ id, name, durationMin }): Option<string> => ({
    value: id,
    label: name,
    subtitle: t('minutes', { minutes: durationMin }),
    icon: getServiceIcon(name),
    tone: 'warning',
  }));
  // A stored appointment can have a service type that was archived since.
  const selectedOption = options.find(({ value }) => value === field.value);
  const serviceName = selectedOption?.label ?? appointment?.serviceName ?? t('form.service');

  return (
    <>
      <ListItem
        icon={getServiceIcon(serviceName)}
        tone="warning"
        title={serviceName}
        subtitle={[t('form.service'), selectedOption?.subtitle].filter(Boolean).join(' · ')}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title={t('form.service')}
        options={options}
        selectedValue={field.value}
        onSelect={field.onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
