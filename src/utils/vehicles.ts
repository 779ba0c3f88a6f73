import type { Vehicle } from '../api/generated';
import { i18n } from '../i18n';

type VehicleDescription = Pick<Vehicle, 'year' | 'make' | 'model'>;

/** "2022 Honda Accord" */
export function formatVehicleName({ year, make, model }: VehicleDescription): string {
  return [year, make, model].filter(Boolean).join(' ') || i18n.t('customers:vehicle.unnamed');
}

/** "2022 Accord" */
export function formatShortVehicleName(vehicle: VehicleDescription): string {
  return formatVehicleName(vehicle.model ? { ...vehicle, make: '' } : vehicle);
}

/** "38,410 mi" */
export function formatMileage(mileage: number): string {
  return `${mileage.toLocaleString('en-US')}\u00a0mi`;
}

/** "1HGCM82633A004352 · 38,410 mi" */
export function formatVehicleDetails({ vin, mileage }: Vehicle): string {
  return [vin, mileage !== null && formatMileage(mileage)].filter(Boolean).join(' · ');
}
