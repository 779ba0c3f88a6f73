import { sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { compact, groupBy, uniq } from 'es-toolkit';
import type { Transaction } from '../../../db/database.ts';
import { customers } from '../../../db/schema/customers.ts';
import { vehicles } from '../../../db/schema/vehicles.ts';
import type { OrderWrite } from '../planChanges.ts';

/** The limit keeps the subquery a per-contact index lookup. A join on array overlap would scan every customer. */
const MAX_CUSTOMERS_PER_CONTACT = 100;

export interface WriteWithCandidates extends OrderWrite {
  /** The stored customers that the order can match. */
  candidateIds: string[];
}

function selectByContact(dealershipId: string, column: AnyPgColumn, contacts: string[]): SQL {
  return sql`
    select key, customer.id from unnest(${sql.param(uniq(contacts))}::text[]) as key, lateral (
      select id from ${customers}
      where ${column} @> array[key] and ${customers.dealershipId} = ${dealershipId}
      limit ${MAX_CUSTOMERS_PER_CONTACT}
    ) as customer`;
}

/** `offset 0` keeps the subquery a per-VIN index lookup. With outdated statistics, `= any` scans every vehicle. */
function selectByVin(dealershipId: string, vins: string[]): SQL {
  return sql`
    select key, vehicle.customer_id from unnest(${sql.param(uniq(vins))}::text[]) as key, lateral (
      select customer_id from ${vehicles}
      where ${vehicles.vin} = key and ${vehicles.dealershipId} = ${dealershipId}
      offset 0
    ) as vehicle`;
}

/** Gives each write the customers who have its phone, its email, its VIN or its stored order. */
export async function findCandidates(
  tx: Transaction,
  dealershipId: string,
  writes: OrderWrite[],
): Promise<WriteWithCandidates[]> {
  const phones = writes.flatMap(({ order }) => order.customer.phones);
  const emails = writes.flatMap(({ order }) => order.customer.emails);
  const vins = compact(writes.map(({ order }) => order.vehicle.vin));
  const { rows } = await tx.execute<{ key: string; id: string }>(sql`
    ${selectByContact(dealershipId, customers.phones, phones)}
    union all ${selectByContact(dealershipId, customers.emails, emails)}
    union all ${selectByVin(dealershipId, vins)}`);

  const rowsByKey = groupBy(rows, ({ key }) => key);
  return writes.map((write) => {
    const { customer, vehicle } = write.order;
    const keys = compact([...customer.phones, ...customer.emails, vehicle.vin]);
    const matchingIds = keys.flatMap((key) => rowsByKey[key] ?? []).map(({ id }) => id);
    return { ...write, candidateIds: compact([...matchingIds, write.stored?.customerId]) };
  });
}
