import { z } from 'zod';
import { parseJson } from '../utils/json';
import type { SecureStorage } from './storage';

const TOKENS_KEY = 'tokens';
const TOKENS_TO_REVOKE_KEY = 'tokensToRevoke';

const AuthTokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });

export type AuthTokens = z.infer<typeof AuthTokensSchema>;

export interface TokenStorage {
  /** The tokens of the signed-in user. */
  loadTokens: () => Promise<AuthTokens | null>;
  saveTokens: (tokens: AuthTokens) => Promise<void>;
  clearTokens: () => Promise<void>;
  /** The refresh tokens of the sessions that have ended on this phone, but not yet on the server. */
  loadTokensToRevoke: () => Promise<string[]>;
  saveTokensToRevoke: (refreshTokens: string[]) => Promise<void>;
}

export function createTokenStorage(storage: SecureStorage): TokenStorage {
  async function loadValue<T>(key: string, schema: z.ZodType<T>): Promise<T | undefined> {
    return schema.safeParse(parseJson((await storage.getItem(key)) ?? '')).data;
  }

  return {
    loadTokens: async () => (await loadValue(TOKENS_KEY, AuthTokensSchema)) ?? null,
    saveTokens: (tokens) => storage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
    clearTokens: () => storage.removeItem(TOKENS_KEY),
    loadTokensToRevoke: async () => (await loadValue(TOKENS_TO_REVOKE_KEY, z.array(z.string()))) ?? [],
    saveTokensToRevoke: (refreshTokens) =>
      storage.setItem(TOKENS_TO_REVOKE_KEY, JSON.stringify(refreshTokens)),
  };
}
