import { and, eq, gt, inArray, lt, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { sessions } from '../../db/schema/sessions.ts';
import { staffUsers } from '../../db/schema/staff.ts';
import { AuthenticationError } from '../../errors.ts';
import type { TokenPair } from '../../schemas/auth.ts';
import { IdSchema } from '../../schemas/common.ts';
import { addMilliseconds, DAY_MS } from '../../utils/durations.ts';
import type { Actor, ServiceContext } from '../context.ts';
import { sendSignal } from '../events/signals.ts';
import { deriveNextSecret, generateToken, hashToken, signAccessToken, verifyAccessToken } from './tokens.ts';

/** A session ends after this long without a refresh. */
const SESSION_IDLE_TIMEOUT_MS = 60 * DAY_MS;

export async function createSession(
  context: ServiceContext,
  userId: string,
  { isFromEmailLink = false } = {},
): Promise<TokenPair> {
  const secret = generateToken();
  const session = await context.db
    .insert(sessions)
    .values({
      userId,
      isFromEmailLink,
      createdAt: context.clock.now(),
      refreshTokenHash: hashToken(secret),
      expiresAt: getSessionExpiry(context),
    })
    .returning()
    .then(getOnlyRow);
  return issueTokens(context, session.id, secret);
}

/**
 * Rotates the refresh token. The previous token stays valid until the new one is used, so a refresh whose
 * response was lost can be retried. An older token means that it was copied, and revokes the session.
 */
export async function refreshSession(context: ServiceContext, refreshToken: string): Promise<TokenPair> {
  const { sessionId, secret } = parseRefreshToken(refreshToken);
  const actor = await getSessionActor(context, sessionId);

  const nextSecret = deriveNextSecret(context, secret);
  const [session] = await context.db
    .update(sessions)
    .set({ refreshTokenHash: hashToken(nextSecret), expiresAt: getSessionExpiry(context) })
    .where(
      and(
        eq(sessions.id, sessionId),
        inArray(sessions.refreshTokenHash, [secret, nextSecret].map(hashToken)),
      ),
    )
    .returning();
  if (!session) {
    await revokeSession(context.db, actor);
    throw new AuthenticationError();
  }
  return issueTokens(context, sessionId, nextSecret);
}

/** Takes the refresh token, so that a device can sign out after its access token has expired. */
export async function signOut(context: ServiceContext, refreshToken: string): Promise<void> {
  const [actor] = await listSessionActors(context, [parseRefreshToken(refreshToken).sessionId]);
  if (actor) await revokeSession(context.db, actor);
}

/** Deletes the sessions that match `condition` and closes their sockets in every process. */
export async function revokeSessions(db: Queryable, dealershipId: string, condition: SQL): Promise<void> {
  await db.delete(sessions).where(condition);
  await sendSignal(db, { type: 'sessionsRevoked', dealershipId });
}

export async function authenticateRequest(
  context: ServiceContext,
  authorizationHeader: string | undefined,
): Promise<Actor> {
  const accessToken = authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1];
  if (!accessToken) throw new AuthenticationError();
  return getSessionActor(context, await verifyAccessToken(context, accessToken));
}

/** Leaves out a session that has expired, was revoked, or belongs to a removed staff member. */
export async function listSessionActors(context: ServiceContext, sessionIds: string[]): Promise<Actor[]> {
  return context.db
    .select({
      userId: staffUsers.id,
      dealershipId: staffUsers.dealershipId,
      role: staffUsers.role,
      sessionId: sessions.id,
    })
    .from(sessions)
    .innerJoin(staffUsers, eq(staffUsers.id, sessions.userId))
    .where(
      and(
        inArray(sessions.id, sessionIds),
        gt(sessions.expiresAt, context.clock.now()),
        eq(staffUsers.active, true),
      ),
    );
}

export async function deleteExpiredSessions(context: ServiceContext): Promise<void> {
  await context.db.delete(sessions).where(lt(sessions.expiresAt, context.clock.now()));
}

async function getSessionActor(context: ServiceContext, sessionId: string): Promise<Actor> {
  const [actor] = await listSessionActors(context, [sessionId]);
  if (!actor) throw new AuthenticationError();
  return actor;
}

async function revokeSession(db: Queryable, actor: Actor): Promise<void> {
  await revokeSessions(db, actor.dealershipId, eq(sessions.id, actor.sessionId));
}

async function issueTokens(context: ServiceContext, sessionId: string, secret: string): Promise<TokenPair> {
  return { accessToken: await signAccessToken(context, sessionId), refreshToken: `${sessionId}.${secret}` };
}

function parseRefreshToken(refreshToken: string): { sessionId: string; secret: string } {
  const [sessionId, secret] = refreshToken.split('.');
  if (!sessionId || !secret || !IdSchema.safeParse(sessionId).success) throw new AuthenticationError();
  return { sessionId, secret };
}

function getSessionExpiry(context: ServiceContext): Date {
  return addMilliseconds(context.clock.now(), SESSION_IDLE_TIMEOUT_MS);
}
