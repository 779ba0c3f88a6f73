import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Vehicle } from '../../api/generated';
import { useIsOffline } from '../../hooks/useSession';
import { formatVehicleDetails, formatVehicleName } from '../../utils/vehicles';
import { useIsNarrowRow } from '../common/useIsNarrowRow';
import { ListCard, ListItem, Section } from '../ui';
import type { CustomerSectionProps } from './ContactSection';
import { EmptySectionCard } from './EmptySectionCard';
import { VehicleFormSheet } from './VehicleFormSheet';

export function VehiclesSection({ customer, onChange }: CustomerSectionProps): ReactElement {
  const { t } = useTranslation(['customers', 'common']);
  const isOffline = useIsOffline();
  const isNarrowRow = useIsNarrowRow();
  const [openForm, setOpenForm] = useState<{ vehicle?: Vehicle } | null>(null);
  const addAction = {
    label: t('common:add'),
    accessibilityLabel: t('vehicle.add'),
    isDisabled: isOffline,
    onPress: () => setOpenForm({}),
  };

  return (
    <Section title={t('panel.vehicles')} action={addAction}>
      {customer.vehicles.length === 0 ? (
        <EmptySectionCard icon="car-outline" message={t('panel.noVehicles')} />
      ) : (
        <ListCard>
          {customer.vehicles.map((vehicle) => (
            <ListItem
              key={vehicle.id}
              icon="car-side"
              title={formatVehicleName(vehicle)}
              subtitle={formatVehicleDetails(vehicle, isNarrowRow ? '\n' : ' · ')}
              onPress={isOffline ? undefined : () => setOpenForm({ vehicle })}
            />
          ))}
        </ListCard>
      )}
      {openForm && (
        <VehicleFormSheet
          customerId={customer.id}
          vehicle={openForm.vehicle}
          onSaved={onChange}
          onClose={() => setOpenForm(null)}
        />
      )}
    </Section>
  );
}
