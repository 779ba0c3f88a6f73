import argon2 from '@node-rs/argon2';
import { and, eq, gt, sql } from 'drizzle-orm';
import { sessions, signInLinks } from '../../db/schema/sessions.ts';
import { staffUsers } from '../../db/schema/staff.ts';
import { ValidationError } from '../../errors.ts';
import type { PasswordChange, PasswordPolicy } from '../../schemas/auth.ts';
import { addMilliseconds, HOUR_MS } from '../../utils/durations.ts';
import type { Actor, ServiceContext } from '../context.ts';
import { consumeRateLimit, resetRateLimit, type RateLimit } from '../rateLimits.ts';
import { getStaffUser } from '../staff/staffMembers.ts';
import { revokeSessions } from './sessions.ts';

/** How long after an email link sign-in a forgotten password can be replaced. */
const PASSWORD_RESET_WINDOW_MS = HOUR_MS;
const PASSWORD_CHECK_LIMIT: RateLimit = { name: 'passwordCheck', maxCount: 5, windowSec: 60 };

export async function getPasswordPolicy(context: ServiceContext, actor: Actor): Promise<PasswordPolicy> {
  const windowStart = addMilliseconds(context.clock.now(), -PASSWORD_RESET_WINDOW_MS);
  const recentLinkSessionCount = await context.db.$count(
    sessions,
    and(
      eq(sessions.id, actor.sessionId),
      eq(sessions.isFromEmailLink, true),
      gt(sessions.createdAt, windowStart),
    ),
  );
  return { requiresCurrentPassword: recentLinkSessionCount === 0 };
}

/** Throws a 422, not a 401, because a wrong password here does not end the session. */
export async function confirmPassword(
  context: ServiceContext,
  actor: Actor,
  password: string,
): Promise<void> {
  await consumeRateLimit(context.db, PASSWORD_CHECK_LIMIT, actor.userId);
  const { passwordHash } = await getStaffUser(context.db, actor.userId);
  if (!(await argon2.verify(passwordHash, password))) {
    throw new ValidationError('wrong_password', 'That password isn’t right.');
  }
  await resetRateLimit(context.db, PASSWORD_CHECK_LIMIT, actor.userId);
}

/** Signs the user's other devices out. */
export async function changePassword(
  context: ServiceContext,
  actor: Actor,
  change: PasswordChange,
): Promise<void> {
  const { requiresCurrentPassword } = await getPasswordPolicy(context, actor);
  if (requiresCurrentPassword) await confirmPassword(context, actor, change.currentPassword);

  const passwordHash = await argon2.hash(change.newPassword);
  await context.db.transaction(async (tx) => {
    await tx.update(staffUsers).set({ passwordHash }).where(eq(staffUsers.id, actor.userId));
    await tx.delete(signInLinks).where(eq(signInLinks.userId, actor.userId));
    await tx.update(sessions).set({ isFromEmailLink: false }).where(eq(sessions.id, actor.sessionId));
    await revokeSessions(
      tx,
      actor.dealershipId,
      sql`${sessions.userId} = ${actor.userId} and ${sessions.id} <> ${actor.sessionId}`,
    );
  });
}
