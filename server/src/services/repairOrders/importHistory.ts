import { desc, eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database.ts';
import { repairOrderImports, type RepairOrderImportRow } from '../../db/schema/repairOrders.ts';

export async function recordImport(
  db: Queryable,
  values: typeof repairOrderImports.$inferInsert,
): Promise<void> {
  await db.insert(repairOrderImports).values(values);
}

export async function findLastImport(
  db: Queryable,
  dealershipId: string,
): Promise<RepairOrderImportRow | undefined> {
  const [lastImport] = await db
    .select()
    .from(repairOrderImports)
    .where(eq(repairOrderImports.dealershipId, dealershipId))
    .orderBy(desc(repairOrderImports.createdAt))
    .limit(1);
  return lastImport;
}
