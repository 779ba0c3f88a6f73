import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CustomerSummary } from '../../api/generated';
import { formatCents } from '../../utils/money';
import { formatMileage, formatVehicleName } from '../../utils/vehicles';
import { CallCard } from './CallCard';

interface Props {
  customer: CustomerSummary;
  /** Shows the total of an open repair order in place of its work. */
  showsTotal: boolean;
}

export function VehicleContextCard({
  customer: { vehicle, openRepairOrder },
  showsTotal,
}: Props): ReactElement | null {
  const { t } = useTranslation('calls');
  if (!vehicle && !openRepairOrder) return null;

  function formatDetails(): string | undefined {
    if (!openRepairOrder) return vehicle?.mileage ? formatMileage(vehicle.mileage) : undefined;
    const { roNumber, description, totalCents } = openRepairOrder;
    return `${t('openRepairOrder', { roNumber })} · ${showsTotal || !description ? formatCents(totalCents) : description}`;
  }

  return (
    <CallCard
      icon="car-side"
      title={vehicle ? formatVehicleName(vehicle) : undefined}
      message={formatDetails()}
    />
  );
}
