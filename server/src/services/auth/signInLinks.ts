import { setTimeout as sleep } from 'node:timers/promises';
import { and, eq, gt, lt } from 'drizzle-orm';
import { signInLinks } from '../../db/schema/sessions.ts';
import { ValidationError } from '../../errors.ts';
import type { SignInResult } from '../../schemas/auth.ts';
import { renderActionEmail } from '../../templates/actionPage.ts';
import { addMilliseconds, MINUTE_MS } from '../../utils/durations.ts';
import type { ServiceContext } from '../context.ts';
import { getEmailGateway, sendSystemEmail } from '../emails/systemEmail.ts';
import { consumeRateLimit, type RateLimit } from '../rateLimits.ts';
import { serializeProfile } from '../staff/profile.ts';
import { findActiveStaffByEmail, getStaffUser } from '../staff/staffMembers.ts';
import { buildWebLink } from './links.ts';
import { createSession } from './sessions.ts';
import { generateToken, hashToken } from './tokens.ts';

const LINK_LIFETIME_MS = 15 * MINUTE_MS;
const LINK_REQUEST_LIMIT: RateLimit = { name: 'signInLink', maxCount: 5, windowSec: 15 * 60 };
const MIN_RESPONSE_TIME_MS = 200;

/** The response, its timing and its rate limit are the same whether or not `email` has an account. */
export async function requestSignInLink(context: ServiceContext, email: string): Promise<void> {
  getEmailGateway(context);
  await consumeRateLimit(context.db, LINK_REQUEST_LIMIT, email);
  await Promise.all([sendSignInLink(context, email), sleep(MIN_RESPONSE_TIME_MS)]);
}

export async function signInWithLink(context: ServiceContext, token: string): Promise<SignInResult> {
  const [link] = await context.db
    .delete(signInLinks)
    .where(and(eq(signInLinks.tokenHash, hashToken(token)), gt(signInLinks.expiresAt, context.clock.now())))
    .returning();
  const user = link && (await getStaffUser(context.db, link.userId));
  if (!user?.active) throw new ValidationError('link_expired', 'This link has expired or was already used.');

  return {
    ...(await createSession(context, user.id, { isFromEmailLink: true })),
    user: serializeProfile(user),
  };
}

export async function deleteExpiredSignInLinks(context: ServiceContext): Promise<void> {
  await context.db.delete(signInLinks).where(lt(signInLinks.expiresAt, context.clock.now()));
}

async function sendSignInLink(context: ServiceContext, email: string): Promise<void> {
  const user = await findActiveStaffByEmail(context.db, email);
  if (!user) return;

  const token = generateToken();
  const content = renderActionEmail({
    title: 'Sign in to Lanebell',
    message: 'Open this link on the phone that has the Lanebell app.',
    actionLabel: 'Sign in',
    actionUrl: buildWebLink(context, `sign-in?token=${token}`),
    footnote: 'The link works once, for 15 minutes. If you didn’t ask for it, you can ignore this email.',
  });
  await context.db.transaction(async (tx) => {
    const expiresAt = addMilliseconds(context.clock.now(), LINK_LIFETIME_MS);
    await tx.insert(signInLinks).values({ tokenHash: hashToken(token), userId: user.id, expiresAt });
    await sendSystemEmail(context, tx, { to: email, ...content });
  });
}
