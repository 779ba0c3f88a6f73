import type { Vehicle } from '../api/generated';
import { i18n } from '../i18n';

type VehicleDescription = Pick<Vehicle, 'year' | 'make' | 'model'> & Partial<Pick<Vehicle, 'vin'>>;

/** "2022 Honda Accord", or "Vehicle …4352" when only the VIN is known. */
export function formatVehicleName({ year, make, model, vin }: VehicleDescription): string {
  const name = [year, make, model].filter(Boolean).join(' ');
  return name || [i18n.t('customers:vehicle.unnamed'), vin?.slice(-4)].filter(Boolean).join(' …');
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
export function formatVehicleDetails({ vin, mileage }: Vehicle, separator = ' · '): string {
  return [vin, mileage !== null && formatMileage(mileage)].filter(Boolean).join(separator);
}
