import { deburr } from 'es-toolkit';
import type { CustomerRow } from '../../db/schema/customers.ts';
import type { RepairOrderRow } from '../../db/schema/repairOrders.ts';
import type { VehicleRow } from '../../db/schema/vehicles.ts';

export type CustomerDetails = Pick<CustomerRow, 'name' | 'phones' | 'emails'>;
export type VehicleDetails = Pick<VehicleRow, 'vin' | 'year' | 'make' | 'model' | 'mileage'>;

/** A valid order from a file, not yet matched to any record. */
export interface ImportedOrder extends Pick<
  RepairOrderRow,
  'roNumber' | 'openedAt' | 'closedAt' | 'promisedAt' | 'status' | 'sourceStatus' | 'lines' | 'totalCents'
> {
  rowNumber: number;
  customer: CustomerDetails;
  vehicle: VehicleDetails;
}

/** Computes the generated column `repair_orders.number_key`. */
export function getNumberKey(roNumber: string): string {
  return roNumber.toUpperCase().replace(/^0+/, '');
}

/** Equal for spellings of one name that differ in case, accents, word order or a middle initial. */
export function getNameKey(name: string): string {
  const words = deburr(name)
    .toLowerCase()
    .match(/\p{L}{2,}/gu);
  return words?.sort().join(' ') ?? name;
}

export function namesCustomer({ customer }: Pick<ImportedOrder, 'customer'>): boolean {
  return customer.name !== null || customer.phones.length > 0 || customer.emails.length > 0;
}
