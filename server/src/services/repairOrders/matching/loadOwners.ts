import { and, eq, isNull, max, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { compact, union, uniq } from 'es-toolkit';
import { equalsAny } from '../../../db/bulkQueries.ts';
import type { Transaction } from '../../../db/database.ts';
import { type CustomerRow, customers } from '../../../db/schema/customers.ts';
import { repairOrders } from '../../../db/schema/repairOrders.ts';
import { vehicles } from '../../../db/schema/vehicles.ts';
import { buildCustomerPriority } from '../../customers/matchCustomer.ts';
import type { OrderWrite } from '../planChanges.ts';
import type { OwnedVehicle } from './ownerMatcher.ts';

/** The limit keeps the subquery a per-contact index lookup. A join on array overlap would scan every customer. */
const MAX_CUSTOMERS_PER_CONTACT = 100;

function selectCustomerIds(dealershipId: string, column: AnyPgColumn, contacts: string[]): SQL {
  return sql`
    select customer.id from unnest(${sql.param(uniq(contacts))}::text[]) as contact, lateral (
      select id from ${customers}
      where ${column} @> array[contact] and ${customers.dealershipId} = ${dealershipId}
      limit ${MAX_CUSTOMERS_PER_CONTACT}
    ) as customer`;
}

/** `offset 0` keeps the subquery a per-VIN index lookup. With outdated statistics, `= any` scans every vehicle. */
function selectOwnerIds(dealershipId: string, vins: string[]): SQL {
  return sql`
    select vehicle.customer_id from unnest(${sql.param(uniq(vins))}::text[]) as order_vin, lateral (
      select customer_id from ${vehicles}
      where ${vehicles.vin} = order_vin and ${vehicles.dealershipId} = ${dealershipId}
      offset 0
    ) as vehicle`;
}

/** Finds the customers who have a phone, an email, a VIN or a stored order of `writes`. */
export async function findCandidateCustomerIds(
  tx: Transaction,
  dealershipId: string,
  writes: OrderWrite[],
): Promise<string[]> {
  const orders = writes.map(({ order }) => order);
  const vins = compact(orders.map(({ vehicle }) => vehicle.vin));
  const phones = orders.flatMap(({ customer }) => customer.phones);
  const emails = orders.flatMap(({ customer }) => customer.emails);
  const { rows } = await tx.execute<{ id: string }>(
    sql`${selectCustomerIds(dealershipId, customers.phones, phones)} union ${selectCustomerIds(dealershipId, customers.emails, emails)} union ${selectOwnerIds(dealershipId, vins)}`,
  );
  const matchingIds = rows.map(({ id }) => id);
  return union(matchingIds, compact(writes.map(({ stored }) => stored?.customerId)));
}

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
