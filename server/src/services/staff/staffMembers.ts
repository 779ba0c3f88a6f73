import { and, asc, eq } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/database.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { staffUsers, type StaffUserRow } from '../../db/schema/staff.ts';
import { ValidationError } from '../../errors.ts';
import type { StaffMember } from '../../schemas/staff.ts';
import { appendEvent } from '../events/eventLog.ts';

/** Includes removed members, whose names still appear in history. */
export async function listStaffMembers(db: Queryable, dealershipId: string): Promise<StaffMember[]> {
  const { id, name, email, role, active } = staffUsers;
  return db
    .select({ id, name, email, role, active })
    .from(staffUsers)
    .where(eq(staffUsers.dealershipId, dealershipId))
    .orderBy(asc(name));
}

export async function findActiveStaffByEmail(
  db: Queryable,
  email: string,
): Promise<StaffUserRow | undefined> {
  const [user] = await db
    .select()
    .from(staffUsers)
    .where(and(eq(staffUsers.email, email), eq(staffUsers.active, true)));
  return user;
}

export async function findActiveStaffByMobile(
  db: Queryable,
  dealershipId: string,
  mobile: string,
): Promise<StaffUserRow | undefined> {
  const [user] = await db
    .select()
    .from(staffUsers)
    .where(
      and(
        eq(staffUsers.dealershipId, dealershipId),
        eq(staffUsers.mobile, mobile),
        eq(staffUsers.active, true),
      ),
    );
  return user;
}

export async function createStaffUser(
  tx: Transaction,
  values: typeof staffUsers.$inferInsert,
): Promise<StaffUserRow> {
  const [user] = await tx.insert(staffUsers).values(values).onConflictDoNothing().returning();
  if (!user) throw new ValidationError('email_in_use', `${values.email} already has a Lanebell account.`);

  await appendEvent(tx, user.dealershipId, 'staff.updated', user.id);
  return user;
}

export async function getStaffUser(db: Queryable, userId: string): Promise<StaffUserRow> {
  return db.select().from(staffUsers).where(eq(staffUsers.id, userId)).then(getOnlyRow);
}

export async function listActiveStaffUsers(db: Queryable, dealershipId: string): Promise<StaffUserRow[]> {
  return db
    .select()
    .from(staffUsers)
    .where(and(eq(staffUsers.dealershipId, dealershipId), eq(staffUsers.active, true)));
}
