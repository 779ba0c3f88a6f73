import { createHmac, hash, randomBytes } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { AuthenticationError } from '../../errors.ts';
import { addMilliseconds, MINUTE_MS } from '../../utils/durations.ts';
import type { ServiceContext } from '../context.ts';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const ACCESS_TOKEN_AUDIENCE = 'lanebell-api';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Tokens have 256 bits of entropy, so an unsalted hash is enough to store them. */
export function hashToken(token: string): string {
  return hash('sha256', token);
}

/** Deterministic, so that a retried refresh returns the token that its lost response held. */
export function deriveNextSecret(context: ServiceContext, secret: string): string {
  return createHmac('sha256', context.config.tokenSecret).update(`refresh:${secret}`).digest('base64url');
}

export async function signAccessToken(context: ServiceContext, sessionId: string): Promise<string> {
  return new SignJWT({ sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(ACCESS_TOKEN_AUDIENCE)
    .setExpirationTime(addMilliseconds(context.clock.now(), ACCESS_TOKEN_LIFETIME_MS))
    .sign(Buffer.from(context.config.tokenSecret));
}

/** Returns the token's session id. */
export async function verifyAccessToken(context: ServiceContext, accessToken: string): Promise<string> {
  try {
    const { payload } = await jwtVerify<{ sessionId: string }>(
      accessToken,
      Buffer.from(context.config.tokenSecret),
      {
        algorithms: ['HS256'],
        audience: ACCESS_TOKEN_AUDIENCE,
        currentDate: context.clock.now(),
      },
    );
    return payload.sessionId;
  } catch (error) {
    throw error instanceof errors.JOSEError ? new AuthenticationError() : error;
  }
}
