import { compact, difference, intersection, orderBy, pick, uniq, uniqBy } from 'es-toolkit';
import { uuidv7 as createOrderedId } from 'uuidv7';
import { upsertRows } from '../../db/bulkQueries.ts';
import type { Transaction } from '../../db/database.ts';
import { customers } from '../../db/schema/customers.ts';
import { repairOrders } from '../../db/schema/repairOrders.ts';
import { vehicles } from '../../db/schema/vehicles.ts';
import { publishCustomerConversations } from '../conversations/conversationRecords.ts';
import { appendEvents } from '../events/eventLog.ts';
import { indexNewCustomers } from '../search/indexNewCustomers.ts';
import { reindexCustomerConversations, reindexCustomers } from '../search/searchIndex.ts';
import { attachRepairOrders } from './customerRepairOrders.ts';
import type { WriteWithCandidates } from './matching/findCandidates.ts';
import { loadOwnedVehicles, lockCandidateCustomers } from './matching/loadOwners.ts';
import { OwnerMatcher } from './matching/ownerMatcher.ts';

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
  const customerRows = [...matcher.changedCustomers].map((customer) =>
    pick(customer, ['id', 'name', 'phones', 'emails']),
  );
  const vehicleRows = [...matcher.changedVehicles].map((vehicle) =>
    pick(vehicle, ['id', 'customerId', 'vin', 'year', 'make', 'model', 'mileage']),
  );
  await upsertRows(tx, customers, customerRows, { dealershipId, updatedAt: importedAt });
  await upsertRows(tx, vehicles, vehicleRows, { dealershipId });
}

async function reindexOwners(tx: Transaction, matcher: OwnerMatcher, customerIds: string[]): Promise<void> {
  const changedCustomerIds = [...matcher.changedCustomers].map(({ id }) => id);
  await reindexCustomers(tx, intersection(customerIds, changedCustomerIds));
  await reindexCustomerConversations(tx, difference(customerIds, changedCustomerIds));
}

/** Matches orders to their owners and writes both. The import holds `lockRepairOrders`. */
export async function storeOrders(
  tx: Transaction,
  writes: WriteWithCandidates[],
  importColumns: ImportColumns,
): Promise<void> {
  const { dealershipId } = importColumns;
  const candidateIds = uniq(writes.flatMap((write) => write.candidateIds));
  const candidates = await lockCandidateCustomers(tx, candidateIds);
  const matcher = new OwnerMatcher(candidates, await loadOwnedVehicles(tx, candidateIds));

  const orderRows = writes.map(({ order, stored, content }) => {
    // Unchanged details keep their match, which staff may have edited beyond recognition since.
    const keepsOwner = stored?.customerId && stored.ownerHash === content.ownerHash;
    const { customerId, vehicleId } = keepsOwner
      ? matcher.keepMatch(order, stored)
      : matcher.matchOrder(order, stored?.customerId ?? null);
    return { id: stored?.id ?? createOrderedId(), customerId, vehicleId, ...content };
  });
  await storeOwners(tx, matcher, importColumns);
  await upsertRows(tx, repairOrders, orderRows, importColumns);
  // When a batch adds two owners of one VIN, orders that were waiting for it go to the later one.
  const latestVehicles = orderBy([...matcher.changedVehicles], ['lastOrderDate'], ['desc']);
  await attachRepairOrders(tx, ...uniqBy(latestVehicles, ({ vin }) => vin));

  const customerIds = uniq([
    ...compact(writes.map(({ stored }) => stored?.customerId)),
    ...compact(orderRows.map(({ customerId }) => customerId)),
  ]);
  const existingCustomerIds = intersection(customerIds, candidateIds);
  if (writes.length <= MAX_ANNOUNCED_ORDER_COUNT) {
    await appendEvents(tx, dealershipId, 'customer.updated', existingCustomerIds);
  }
  await publishCustomerConversations(tx, dealershipId, existingCustomerIds);
  await reindexOwners(tx, matcher, existingCustomerIds);
  await indexNewCustomers(tx, difference(customerIds, candidateIds));
}
