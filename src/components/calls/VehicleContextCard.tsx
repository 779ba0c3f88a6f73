import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CustomerSummary } from '../../api/generated';
import { formatCents } from '../../utils/money';
import { formatMileage, formatVehicleName } from '../../utils/vehicles';
import { CallCard } from './CallCard';

interface Props {
  customer: CustomerSummary;
}

export function VehicleContextCard({ customer: { vehicle, openRepairOrder } }: Props): ReactElement | null {
  const { t } = useTranslation('calls');
  if (!vehicle && !openRepairOrder) return null;

  const details = openRepairOrder
    ? [
        t('openRepairOrder', { roNumber: openRepairOrder.roNumber }),
        formatCents(openRepairOrder.totalCents),
        openRepairOrder.description,
      ]
    : [vehicle?.mileage && formatMileage(vehicle.mileage)];

  return (
    <CallCard
      icon="car-side"
      title={vehicle ? formatVehicleName(vehicle) : undefined}
      message={details.filter(Boolean).join(' · ')}
    />
  );
}
