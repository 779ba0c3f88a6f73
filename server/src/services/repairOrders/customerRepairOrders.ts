import { and, desc, eq, isNull, or, sql } from 'drizzle-orm';
import { equalsAny } from '../../db/bulkQueries.ts';
import type { Queryable, Transaction } from '../../db/database.ts';
import { acquireAdvisoryLock } from '../../db/queries.ts';
import { deletedRepairOrders, repairOrders } from '../../db/schema/repairOrders.ts';
import { vehicles } from '../../db/schema/vehicles.ts';
import type { RepairOrder } from '../../schemas/repairOrders.ts';
import { isReadyStatus } from './sourceStatus.ts';

/** Returns a customer's whole history, newest first. */
export async function listRepairOrders(
  db: Queryable,
  dealershipId: string,
  customerId: string,
): Promise<RepairOrder[]> {
  const orders = await db
    .select()
    .from(repairOrders)
    .where(and(eq(repairOrders.dealershipId, dealershipId), eq(repairOrders.customerId, customerId)))
    .orderBy(desc(repairOrders.openedAt), desc(repairOrders.roNumber));
  return orders.map((order) => ({
    ...order,
    customerId,
    promisedAt: order.promisedAt?.toISOString() ?? null,
    isReady: isReadyStatus(order.sourceStatus),
  }));
}

/** Serializes imports with changes to who owns what. Acquire it before any customer or conversation lock. */
export async function lockRepairOrders(tx: Transaction, dealershipId: string): Promise<void> {
  await acquireAdvisoryLock(tx, `repair-orders:${dealershipId}`);
}

/** Gives each vehicle the orders with its VIN that have no vehicle and belong to no other customer. */
export async function attachRepairOrders(
  tx: Transaction,
  ...storedVehicles: { id: string }[]
): Promise<void> {
  const vehicleIds = storedVehicles.map(({ id }) => id);
  // `for update` also keeps the subquery a per-vehicle index lookup. A join would scan every unattached order.
  const unattachedOrders = tx
    .select({ id: repairOrders.id })
    .from(repairOrders)
    .where(
      and(
        eq(repairOrders.dealershipId, vehicles.dealershipId),
        eq(repairOrders.vin, vehicles.vin),
        isNull(repairOrders.vehicleId),
        or(isNull(repairOrders.customerId), eq(repairOrders.customerId, vehicles.customerId)),
      ),
    )
    .for('update');
  await tx
    .update(repairOrders)
    .set({ customerId: sql`${vehicles.customerId}`, vehicleId: sql`${vehicles.id}` })
    .from(sql`${vehicles}, lateral ${unattachedOrders} as unattached`)
    .where(and(equalsAny(vehicles.id, vehicleIds), eq(repairOrders.id, sql`unattached.id`)));
}

/** Deletes a customer's orders and keeps only their numbers, so that importing them again restores nothing. */
export async function deleteRepairOrders(
  tx: Transaction,
  dealershipId: string,
  customerId: string,
): Promise<void> {
  const deletedOrders = await tx
    .delete(repairOrders)
    .where(and(eq(repairOrders.dealershipId, dealershipId), eq(repairOrders.customerId, customerId)))
    .returning({ dealershipId: repairOrders.dealershipId, numberKey: repairOrders.numberKey });
  if (deletedOrders.length > 0)
    await tx.insert(deletedRepairOrders).values(deletedOrders).onConflictDoNothing();
}
