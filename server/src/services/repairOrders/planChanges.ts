import { hash } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';
import { equalsAny } from '../../db/bulkQueries.ts';
import type { Queryable } from '../../db/database.ts';
import { deletedRepairOrders, type RepairOrderRow, repairOrders } from '../../db/schema/repairOrders.ts';
import { getNumberKey, type ImportedOrder, namesCustomer } from './importedOrder.ts';

type OrderContent = Omit<ImportedOrder, 'rowNumber' | 'customer' | 'vehicle'> &
  Pick<RepairOrderRow, 'vin' | 'ownerHash'>;

export interface OrderWrite {
  action: 'create' | 'update';
  order: ImportedOrder;
  stored: RepairOrderRow | undefined;
  content: OrderContent;
}

export type PlannedChange =
  | OrderWrite
  | { action: 'keep'; stored: RepairOrderRow }
  | { action: 'skip' }
  | { action: 'reject'; row: number; message: string };

/** A file that omits a value, as the JSON record omits the customer, leaves the stored one. */
function mergeContent(order: ImportedOrder, stored: RepairOrderRow | undefined): OrderContent {
  const vin = order.vehicle.vin ?? stored?.vin ?? null;
  const keepsOwner = stored !== undefined && !namesCustomer(order) && vin === stored.vin;
  const hasCharges = order.lines.length > 0 || order.totalCents !== 0;
  return {
    roNumber: stored && stored.roNumber.length >= order.roNumber.length ? stored.roNumber : order.roNumber,
    vin,
    openedAt: order.openedAt,
    closedAt: order.closedAt ?? stored?.closedAt ?? null,
    promisedAt: order.promisedAt ?? stored?.promisedAt ?? null,
    status: order.status,
    sourceStatus: order.sourceStatus,
    lines: order.lines.length > 0 ? order.lines : (stored?.lines ?? []),
    totalCents: hasCharges ? order.totalCents : (stored?.totalCents ?? 0),
    ownerHash: keepsOwner
      ? stored.ownerHash
      : hash('sha256', JSON.stringify([order.customer, vin]), 'base64'),
  };
}

function planChange(order: ImportedOrder, stored: RepairOrderRow | undefined): PlannedChange {
  const content = mergeContent(order, stored);
  if (!stored) {
    return namesCustomer(order) || content.vin
      ? { action: 'create', order, stored, content }
      : {
          action: 'reject',
          row: order.rowNumber,
          message: 'The order has no customer name, phone, email or VIN.',
        };
  }
  if (stored.vin && stored.vin !== content.vin && stored.openedAt !== content.openedAt) {
    const message = `Order ${order.roNumber} is already stored with another VIN and open date.`;
    return { action: 'reject', row: order.rowNumber, message };
  }
  if (stored.status === 'closed' && order.status === 'open') return { action: 'skip' };
  return isEqual(stored, { ...stored, ...content })
    ? { action: 'keep', stored }
    : { action: 'update', order, stored, content };
}

/** Compares `orders` with the stored ones and decides what an import does with each. It writes nothing. */
export async function planChanges(
  db: Queryable,
  dealershipId: string,
  orders: ImportedOrder[],
): Promise<PlannedChange[]> {
  const numberKeys = orders.map((order) => getNumberKey(order.roNumber));
  const storedOrders = await db
    .select()
    .from(repairOrders)
    .where(and(eq(repairOrders.dealershipId, dealershipId), equalsAny(repairOrders.numberKey, numberKeys)));
  const deletedOrders = await db
    .select()
    .from(deletedRepairOrders)
    .where(
      and(
        eq(deletedRepairOrders.dealershipId, dealershipId),
        equalsAny(deletedRepairOrders.numberKey, numberKeys),
      ),
    );

  const storedByNumberKey = new Map(storedOrders.map((stored) => [stored.numberKey, stored]));
  const deletedNumberKeys = new Set(deletedOrders.map(({ numberKey }) => numberKey));
  return orders.map((order) => {
    const numberKey = getNumberKey(order.roNumber);
    return deletedNumberKeys.has(numberKey)
      ? { action: 'skip' }
      : planChange(order, storedByNumberKey.get(numberKey));
  });
}
