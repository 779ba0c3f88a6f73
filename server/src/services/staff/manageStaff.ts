import { eq } from 'drizzle-orm';
import { partition } from 'es-toolkit';
import type { Transaction } from '../../db/database.ts';
import { conversations } from '../../db/schema/conversations.ts';
import { invites } from '../../db/schema/invites.ts';
import { sessions } from '../../db/schema/sessions.ts';
import { staffUsers, type StaffUserRow } from '../../db/schema/staff.ts';
import { NotFoundError, ValidationError } from '../../errors.ts';
import type { StaffMember, StaffRole } from '../../schemas/staff.ts';
import { revokeSessions } from '../auth/sessions.ts';
import type { Actor, ServiceContext } from '../context.ts';
import { updateConversations } from '../conversations/conversationRecords.ts';
import { lockDealership } from '../dealerships/getDealership.ts';
import { appendEvent } from '../events/eventLog.ts';
import { listActiveStaffUsers } from './staffMembers.ts';

export async function changeStaffRole(
  context: ServiceContext,
  actor: Actor,
  userId: string,
  role: StaffRole,
): Promise<StaffMember> {
  return context.db.transaction((tx) => updateStaffUser(tx, actor.dealershipId, userId, { role }));
}

/** Ends the member's tokens, sockets and alerts, and unassigns their conversations. */
export async function removeStaffMember(
  context: ServiceContext,
  { dealershipId }: Actor,
  userId: string,
): Promise<void> {
  await context.db.transaction(async (tx) => {
    await updateStaffUser(tx, dealershipId, userId, { active: false, mobile: null });
    await revokeSessions(tx, dealershipId, eq(sessions.userId, userId));
    await updateConversations(tx, dealershipId, eq(conversations.assigneeId, userId), { assigneeId: null });
  });
}

async function updateStaffUser(
  tx: Transaction,
  dealershipId: string,
  userId: string,
  changes: Partial<StaffUserRow>,
): Promise<StaffUserRow> {
  // Serializes staff changes, so that two managers cannot remove each other at the same time.
  await lockDealership(tx, dealershipId);
  const [[user], colleagues] = partition(
    await listActiveStaffUsers(tx, dealershipId),
    ({ id }) => id === userId,
  );
  if (!user) throw new NotFoundError('Staff member');

  const updatedUser = { ...user, ...changes };
  if (![updatedUser, ...colleagues].some(isActiveManager)) {
    throw new ValidationError('last_manager', 'Make someone else a manager first.');
  }

  await tx.update(staffUsers).set(changes).where(eq(staffUsers.id, userId));
  if (!isActiveManager(updatedUser)) {
    // A former manager could otherwise return through an invite that they sent to themselves.
    await tx.delete(invites).where(eq(invites.inviterId, userId));
  }
  await appendEvent(tx, dealershipId, 'staff.updated', userId);
  return updatedUser;
}

function isActiveManager(user: StaffUserRow): boolean {
  return user.active && user.role === 'manager';
}
