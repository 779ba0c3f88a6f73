import { and, asc, eq } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/database.ts';
import { getOnlyRow } from '../../db/queries.ts';
import {
  dealerships,
  serviceTypes,
  type DealershipRow,
  type ServiceTypeRow,
} from '../../db/schema/dealerships.ts';
import { NotFoundError } from '../../errors.ts';
import { DealershipSchema, type Dealership } from '../../schemas/dealership.ts';

export async function getDealershipRow(db: Queryable, dealershipId: string): Promise<DealershipRow> {
  return db.select().from(dealerships).where(eq(dealerships.id, dealershipId)).then(getOnlyRow);
}

/** "no key update" lets other transactions keep inserting rows that reference the dealership. */
export async function lockDealership(tx: Transaction, dealershipId: string): Promise<DealershipRow> {
  return tx
    .select()
    .from(dealerships)
    .where(eq(dealerships.id, dealershipId))
    .for('no key update')
    .then(getOnlyRow);
}

export async function findDealershipByNumber(
  db: Queryable,
  e164Number: string,
): Promise<DealershipRow | undefined> {
  const [dealership] = await db
    .select()
    .from(dealerships)
    .where(eq(dealerships.dealershipNumber, e164Number));
  return dealership;
}

/** Leaves out archived service types. */
export async function listServiceTypes(db: Queryable, dealershipId: string): Promise<ServiceTypeRow[]> {
  return db
    .select()
    .from(serviceTypes)
    .where(and(eq(serviceTypes.dealershipId, dealershipId), eq(serviceTypes.isArchived, false)))
    .orderBy(asc(serviceTypes.sortIndex));
}

/** Includes archived service types, since an appointment that has one can still be moved. */
export async function getServiceTypeRow(
  db: Queryable,
  dealershipId: string,
  serviceTypeId: string,
): Promise<ServiceTypeRow> {
  const [serviceType] = await db
    .select()
    .from(serviceTypes)
    .where(and(eq(serviceTypes.id, serviceTypeId), eq(serviceTypes.dealershipId, dealershipId)));
  if (!serviceType) throw new NotFoundError('Service type');
  return serviceType;
}

export async function getDealership(db: Queryable, dealershipId: string): Promise<Dealership> {
  const dealership = await getDealershipRow(db, dealershipId);
  return DealershipSchema.parse({ ...dealership, serviceTypes: await listServiceTypes(db, dealershipId) });
}
