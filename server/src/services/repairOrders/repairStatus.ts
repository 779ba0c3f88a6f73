import { and, desc, eq, gte, isNull, or } from 'drizzle-orm';
import type { Queryable } from '../../db/database.ts';
import { repairOrders } from '../../db/schema/repairOrders.ts';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../utils/durations.ts';
import { isReadyStatus } from './sourceStatus.ts';

const MAX_STATUS_AGE_MS = 4 * HOUR_MS;
/** A history may list an order as ready long after the vehicle was picked up. */
const MAX_CLOSED_AGE_MS = 2 * DAY_MS;

interface RepairStatus {
  state: 'ready' | 'inProgress';
  /** Null when the order has no promised time, or that time has passed. */
  promisedAt: Date | null;
  vehicleId: string | null;
}

/** Returns the customer's current repairs that were imported recently enough to tell a caller, newest first. */
export async function findRepairStatuses(
  db: Queryable,
  dealershipId: string,
  customerId: string,
  now: Date,
): Promise<RepairStatus[]> {
  const minClosedDate = addMilliseconds(now, -MAX_CLOSED_AGE_MS).toISOString().slice(0, 10);
  const orders = await db
    .select()
    .from(repairOrders)
    .where(
      and(
        eq(repairOrders.dealershipId, dealershipId),
        eq(repairOrders.customerId, customerId),
        gte(repairOrders.importedAt, addMilliseconds(now, -MAX_STATUS_AGE_MS)),
        or(isNull(repairOrders.closedAt), gte(repairOrders.closedAt, minClosedDate)),
      ),
    )
    .orderBy(desc(repairOrders.openedAt), desc(repairOrders.roNumber));

  return orders
    .filter((order) => order.status === 'open' || isReadyStatus(order.sourceStatus))
    .map(({ sourceStatus, promisedAt, vehicleId }) => ({
      state: isReadyStatus(sourceStatus) ? 'ready' : 'inProgress',
      promisedAt: promisedAt && promisedAt > now ? promisedAt : null,
      vehicleId,
    }));
}
