import { revokeRefreshToken } from '../api/auth';
import type { HttpClient } from '../api/httpClient';
import { hasErrorStatus } from '../api/requestError';
import type { PlatformServices } from '../platform';
import { ignoreError } from '../utils/ignoreError';

const RETRY_DELAY_MS = 30_000;

interface RevocationQueue {
  /** Resolves once `refreshToken` is stored, without waiting for the server. */
  enqueueToken: (refreshToken: string) => Promise<void>;
}

/** Ends signed-out sessions on the server. A token is retried, also after a restart, until that succeeds. */
export function startRevocationQueue(
  { tokenStorage, network }: PlatformServices,
  http: HttpClient,
): RevocationQueue {
  const queuedTokens = new Set<string>();
  const initialLoad = tokenStorage
    .loadTokensToRevoke()
    .then((storedTokens) => storedTokens.forEach((token) => queuedTokens.add(token)), ignoreError);
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** A storage failure must not prevent a sign-out. */
  function saveQueue(): Promise<void> {
    return tokenStorage.saveTokensToRevoke([...queuedTokens]).catch(ignoreError);
  }

  async function revokeToken(refreshToken: string): Promise<void> {
    try {
      await revokeRefreshToken(http, refreshToken);
    } catch (error) {
      // After a 401 the token has no session left to end.
      if (!hasErrorStatus(error, 401)) return scheduleRetry();
    }
    queuedTokens.delete(refreshToken);
    await saveQueue();
  }

  function revokeQueuedTokens(): void {
    queuedTokens.forEach((refreshToken) => void revokeToken(refreshToken));
  }

  function scheduleRetry(): void {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(revokeQueuedTokens, RETRY_DELAY_MS);
  }

  void initialLoad.then(revokeQueuedTokens);
  network.subscribe(revokeQueuedTokens);

  return {
    async enqueueToken(refreshToken) {
      await initialLoad;
      queuedTokens.add(refreshToken);
      await saveQueue();
      revokeQueuedTokens();
    },
  };
}
