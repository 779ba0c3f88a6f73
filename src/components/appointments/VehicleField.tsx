import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CustomerQuery } from '../../hooks/useCustomer';
import { formatVehicleDetails, formatVehicleName } from '../../utils/vehicles';
import { VehicleFormSheet } from '../customers/VehicleFormSheet';
import { Button, ListItem, OptionSheet, type Option } from '../ui';
import type { AppointmentFieldProps } from './appointmentFormSchema';

interface Props extends AppointmentFieldProps {
  customerQuery: CustomerQuery;
}

export function VehicleField({
  form,
  appointment,
  customerQuery: { customer, reload },
}: Props): ReactElement {
  const { t } = useTranslation(['appointments', 'customers']);
  const { field } = useController({ control: form.control, name: 'vehicleId' });
  const [openSheet, setOpenSheet] = useState<'options' | 'newVehicle' | null>(null);
  const initializedCustomerIdRef = useRef(appointment?.customerId);

  // A new appointment starts with the customer's vehicle when they have exactly one.
  useEffect(() => {
    if (!customer || customer.id === initializedCustomerIdRef.current) return;
    initializedCustomerIdRef.current = customer.id;
    const [firstVehicle, secondVehicle] = customer.vehicles;
    if (firstVehicle && !secondVehicle) form.setValue('vehicleId', firstVehicle.id);
  }, [customer, form]);

  const vehicles = customer?.vehicles ?? [];
  const selectedVehicle = [...vehicles, appointment?.vehicle].find((vehicle) => vehicle?.id === field.value);
  const options = vehicles.map((vehicle): Option<string | null> => ({
    value: vehicle.id,
    label: formatVehicleName(vehicle),
    subtitle: formatVehicleDetails(vehicle),
    icon: 'car-side',
  }));

  async function selectNewVehicle(vehicleId: string | null): Promise<void> {
    await reload();
    field.onChange(vehicleId);
  }

  return (
    <>
      <ListItem
        icon="car-side"
        title={selectedVehicle ? formatVehicleName(selectedVehicle) : t('form.noVehicle')}
        subtitle={t('form.vehicle')}
        onPress={customer && (() => setOpenSheet('options'))}
      />
      <OptionSheet
        isOpen={openSheet === 'options'}
        title={t('form.vehicle')}
        options={[...options, { value: null, label: t('form.noVehicle'), icon: 'car-off', tone: 'neutral' }]}
        selectedValue={field.value}
        onSelect={field.onChange}
        onClose={() => setOpenSheet(null)}
      >
        <Button
          variant="secondary"
          icon="plus"
          label={t('customers:vehicle.add')}
          onPress={() => setOpenSheet('newVehicle')}
        />
      </OptionSheet>
      {customer && openSheet === 'newVehicle' && (
        <VehicleFormSheet
          customerId={customer.id}
          onSaved={selectNewVehicle}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
