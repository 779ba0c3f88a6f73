import argon2 from '@node-rs/argon2';
import { AuthenticationError } from '../../errors.ts';
import type { Credentials, SignInResult } from '../../schemas/auth.ts';
import type { ServiceContext } from '../context.ts';
import { blockRateLimit, consumeRateLimit, resetRateLimit, type RateLimit } from '../rateLimits.ts';
import { serializeProfile } from '../staff/profile.ts';
import { findActiveStaffByEmail } from '../staff/staffMembers.ts';
import { createSession } from './sessions.ts';

const SIGN_IN_LIMIT: RateLimit = { name: 'signIn', maxCount: 5, windowSec: 15 * 60 };
const COOLDOWN_SEC = 60;

/** An unknown address gets the same response, delay and cooldown as a wrong password. */
export async function signInWithPassword(
  context: ServiceContext,
  { email, password }: Credentials,
): Promise<SignInResult> {
  // Counted before verification, so that parallel attempts cannot exceed the limit.
  const remainingAttemptCount = await consumeRateLimit(context.db, SIGN_IN_LIMIT, email);

  const user = await findActiveStaffByEmail(context.db, email);
  const isPasswordCorrect = await verifyPassword(user?.passwordHash, password);
  if (!user || !isPasswordCorrect) {
    const retryAfterSec = remainingAttemptCount === 0 ? COOLDOWN_SEC : undefined;
    if (retryAfterSec) await blockRateLimit(context.db, SIGN_IN_LIMIT, email, retryAfterSec);
    throw new AuthenticationError('invalid_credentials', 'That email and password don’t match.', {
      retryAfterSec,
    });
  }

  await resetRateLimit(context.db, SIGN_IN_LIMIT, email);
  return { ...(await createSession(context, user.id)), user: serializeProfile(user) };
}

async function verifyPassword(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash) return argon2.verify(passwordHash, password);

  // Hashing costs the same as verifying, which keeps the response time uniform.
  await argon2.hash(password);
  return false;
}
