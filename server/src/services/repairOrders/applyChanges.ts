import { compact, difference, intersection, orderBy, pick, uniq, uniqBy } from 'es-toolkit';
import { uuidv7 as createOrderedId } from 'uuidv7';
import { equalsAny, upsertRows } from '../../db/bulkQueries.ts';
import type { Transaction } from '../../db/database.ts';
import { customers } from '../../db/schema/customers.ts';
import { repairOrders } from '../../db/schema/repairOrders.ts';
import { vehicles } from '../../db/schema/vehicles.ts';
import { publishCustomerConversations } from '../conversations/conversationRecords.ts';
import { appendEvents } from '../events/eventLog.ts';
import { indexNewCustomers } from '../search/indexNewCustomers.ts';
import { reindexCustomers } from '../search/searchIndex.ts';
import { attachRepairOrders } from './customerRepairOrders.ts';
import { loadOwnedVehicles, lockCandidateCustomers } from './matching/loadOwners.ts';
import { OwnerMatcher } from './matching/ownerMatcher.ts';
import type { OrderWrite, PlannedChange } from './planChanges.ts';
import { isReadyStatus } from './sourceStatus.ts';

/** A routine import refreshes open customer panels. A bulk load of history would flood the event log. */
const MAX_ANNOUNCED_ORDER_COUNT = 200;

/** The columns that every order of one import shares. */
export interface ImportColumns {
  dealershipId: string;
  source: string;
  importedAt: Date;
}

async function storeOwners(
  tx: Transaction,
  matcher: OwnerMatcher,
  { dealershipId, importedAt }: ImportColumns,
): Promise<void> {
  const customerRows = [...matcher.changedCustomers].map((customer) => ({
    dealershipId,
    updatedAt: importedAt,
    ...pick(customer, ['id', 'name', 'phones', 'emails']),
  }));
  const vehicleRows = [...matcher.changedVehicles].map((vehicle) => ({
    dealershipId,
    ...pick(vehicle, ['id', 'customerId', 'vin', 'year', 'make', 'model', 'mileage']),
  }));
  await upsertRows(tx, customers, customerRows);
  await upsertRows(tx, vehicles, vehicleRows);
}

async function storeOrders(
  tx: Transaction,
  writes: OrderWrite[],
  importColumns: ImportColumns,
): Promise<void> {
  const { dealershipId } = importColumns;
  const previousCustomerIds = compact(writes.map(({ stored }) => stored?.customerId));
  const candidates = await lockCandidateCustomers(
    tx,
    dealershipId,
    writes.map(({ order }) => order),
    previousCustomerIds,
  );
  const candidateIds = candidates.map(({ id }) => id);
  const matcher = new OwnerMatcher(candidates, await loadOwnedVehicles(tx, candidateIds));

  const orderRows = writes.map(({ order, stored, content }) => {
    // Unchanged details keep their match, which staff may have edited beyond recognition since.
    const keepsOwner = stored?.customerId && stored.ownerHash === content.ownerHash;
    const { customerId, vehicleId } = keepsOwner
      ? matcher.keepMatch(order, stored)
      : matcher.matchOrder(order, stored?.customerId ?? null);
    return { id: stored?.id ?? createOrderedId(), customerId, vehicleId, ...content, ...importColumns };
  });
  await storeOwners(tx, matcher, importColumns);
  await upsertRows(tx, repairOrders, orderRows);
  // When a batch adds two owners of one VIN, orders that were waiting for it go to the later one.
  const latestVehicles = orderBy([...matcher.changedVehicles], ['lastOrderDate'], ['desc']);
  await attachRepairOrders(tx, ...uniqBy(latestVehicles, ({ vin }) => vin));

  const customerIds = uniq([
    ...previousCustomerIds,
    ...compact(orderRows.map(({ customerId }) => customerId)),
  ]);
  const existingCustomerIds = intersection(customerIds, candidateIds);
  if (writes.length <= MAX_ANNOUNCED_ORDER_COUNT) {
    await appendEvents(tx, dealershipId, 'customer.updated', existingCustomerIds);
  }
  await publishCustomerConversations(tx, dealershipId, existingCustomerIds);
  await reindexCustomers(tx, existingCustomerIds);
  await indexNewCustomers(tx, difference(customerIds, candidateIds));
}

/** Writes one batch of an import. The caller holds `lockRepairOrders`. */
export async function applyChanges(
  tx: Transaction,
  changes: PlannedChange[],
  importColumns: ImportColumns,
): Promise<void> {
  const writes = changes.filter((change) => 'content' in change);
  if (writes.length > 0) await storeOrders(tx, writes, importColumns);

  // An unchanged order that a caller can ask about is still confirmed as current.
  const confirmedIds = changes
    .filter((change) => change.action === 'keep')
    .filter(({ stored }) => stored.status === 'open' || isReadyStatus(stored.sourceStatus))
    .map(({ stored }) => stored.id);
  await tx
    .update(repairOrders)
    .set({ importedAt: importColumns.importedAt })
    .where(equalsAny(repairOrders.id, confirmedIds));
}
