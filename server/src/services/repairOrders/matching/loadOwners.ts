import { and, eq, isNull, max, sql } from 'drizzle-orm';
import { equalsAny } from '../../../db/bulkQueries.ts';
import type { Transaction } from '../../../db/database.ts';
import { type CustomerRow, customers } from '../../../db/schema/customers.ts';
import { repairOrders } from '../../../db/schema/repairOrders.ts';
import { vehicles } from '../../../db/schema/vehicles.ts';
import { buildCustomerPriority } from '../../customers/matchCustomer.ts';
import type { OwnedVehicle } from './ownerMatcher.ts';

/** Best match first. */
export async function lockCandidateCustomers(tx: Transaction, customerIds: string[]): Promise<CustomerRow[]> {
  return tx
    .select()
    .from(customers)
    .where(and(equalsAny(customers.id, customerIds), isNull(customers.anonymizedAt)))
    .orderBy(...buildCustomerPriority(tx))
    .for('no key update');
}

/** Returns the vehicles of `customerIds`, oldest record first. */
export async function loadOwnedVehicles(tx: Transaction, customerIds: string[]): Promise<OwnedVehicle[]> {
  const lastOrderDate = tx
    .select({ date: max(repairOrders.openedAt) })
    .from(repairOrders)
    .where(eq(repairOrders.vehicleId, vehicles.id));
  const rows = await tx
    .select({ vehicle: vehicles, lastOrderDate: sql<string | null>`${lastOrderDate}::text` })
    .from(vehicles)
    .where(equalsAny(vehicles.customerId, customerIds))
    .orderBy(vehicles.createdAt, vehicles.id);
  return rows.map((row) => ({ ...row.vehicle, lastOrderDate: row.lastOrderDate }));
}
