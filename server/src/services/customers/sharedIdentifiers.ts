import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { compact, isSubset } from 'es-toolkit';
import { equalsAny } from '../../db/bulkQueries.ts';
import type { Queryable } from '../../db/database.ts';
import { customers } from '../../db/schema/customers.ts';
import { repairOrders } from '../../db/schema/repairOrders.ts';
import { customerSearch } from '../../db/schema/search.ts';
import { staffUsers } from '../../db/schema/staff.ts';
import { vehicles } from '../../db/schema/vehicles.ts';
import { getDealershipRow } from '../dealerships/getDealership.ts';
import { matchesWholeWords } from '../search/termConditions.ts';
import { listWordTerms } from '../search/tokenizer.ts';

/** Returns whether the name of a customer, a staff member or the dealership has every word of `name`. */
export async function isNameInUse(db: Queryable, dealershipId: string, name: string): Promise<boolean> {
  const dealership = await getDealershipRow(db, dealershipId);
  const staff = await db
    .select({ name: staffUsers.name })
    .from(staffUsers)
    .where(eq(staffUsers.dealershipId, dealershipId));
  // The index also matches the words of an email address.
  const candidates = await db
    .select({ name: customers.name })
    .from(customerSearch)
    .innerJoin(customers, eq(customers.id, customerSearch.customerId))
    .where(
      and(eq(customerSearch.dealershipId, dealershipId), matchesWholeWords(customerSearch.terms, [name])),
    );

  const nameTerms = listWordTerms(name);
  return [dealership, ...staff, ...candidates].some((owner) =>
    isSubset(listWordTerms(owner.name ?? ''), nameTerms),
  );
}

/** Returns those of `vins` that a customer has on a vehicle, or on an order whose vehicle was deleted. */
export async function findVinsInUse(db: Queryable, dealershipId: string, vins: string[]): Promise<string[]> {
  const vehicleRows = await db
    .select({ vin: vehicles.vin })
    .from(vehicles)
    .where(and(eq(vehicles.dealershipId, dealershipId), equalsAny(vehicles.vin, vins)));
  const orderRows = await db
    .select({ vin: repairOrders.vin })
    .from(repairOrders)
    .where(
      and(
        eq(repairOrders.dealershipId, dealershipId),
        equalsAny(repairOrders.vin, vins),
        isNull(repairOrders.vehicleId),
        isNotNull(repairOrders.customerId),
      ),
    );
  return compact([...vehicleRows, ...orderRows].map(({ vin }) => vin));
}
