import type { AuthTokens, TokenStorage } from '../platform/tokenStorage';
import { hasErrorStatus, RequestError } from './requestError';

export interface TokenManager {
  /** Throws after `dispose`, so that work left over from a session cannot reach the server. */
  getAccessToken: () => string;
  /** Returns a replacement for `rejectedToken`. Concurrent callers share one request. */
  refreshAccessToken: (rejectedToken: string) => Promise<string>;
  expireSession: () => void;
  dispose: () => void;
}

interface Options {
  initialTokens: AuthTokens;
  tokenStorage: TokenStorage;
  requestTokens: (refreshToken: string) => Promise<AuthTokens>;
  onSessionExpired: () => void;
}

export function createTokenManager(options: Options): TokenManager {
  let tokens: AuthTokens | null = options.initialTokens;
  let pendingRefresh: Promise<void> | null = null;

  function getTokens(): AuthTokens {
    if (!tokens) throw new RequestError(401, 'signed_out', 'The session has ended');
    return tokens;
  }

  function expireSession(): void {
    if (tokens) options.onSessionExpired();
  }

  async function rotateTokens(): Promise<void> {
    try {
      const newTokens = await options.requestTokens(getTokens().refreshToken);
      if (!tokens) return;
      tokens = newTokens;
      await options.tokenStorage.saveTokens(newTokens);
    } catch (error) {
      // Only a rejected refresh token ends the session; a network or server error does not.
      if (hasErrorStatus(error, 401)) expireSession();
      throw error;
    }
  }

  return {
    getAccessToken: () => getTokens().accessToken,
    async refreshAccessToken(rejectedToken) {
      if (getTokens().accessToken === rejectedToken) {
        pendingRefresh ??= rotateTokens().finally(() => {
          pendingRefresh = null;
        });
        await pendingRefresh;
      }
      return getTokens().accessToken;
    },
    expireSession,
    dispose() {
      tokens = null;
    },
  };
}
