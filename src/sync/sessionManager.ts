import { createStore, type StoreApi } from 'zustand';
import type { SignInResult } from '../api/generated';
import { createHttpClient, type HttpClient } from '../api/httpClient';
import type { PlatformServices } from '../platform';
import { ignoreError } from '../utils/ignoreError';
import { startRevocationQueue } from './revocationQueue';
import { startSession, type Session } from './session';

// Stored outside the keychain, which iOS keeps after an uninstall: a reinstalled app starts signed out.
const USER_ID_KEY = 'signedInUserId';

export interface SessionManagerState {
  session: Session | null;
  isRestoring: boolean;
  /** True after the server, not the user, ended the last session. */
  hasSessionExpired: boolean;
  /** The client for routes that need no token. */
  publicHttp: HttpClient;
  /** Resumes the stored session without a request, so that a cold start works offline. */
  restoreSession: () => Promise<void>;
  /** Replaces the current session, if there is one. That user's unsent messages stay on the phone. */
  completeSignIn: (result: SignInResult) => Promise<void>;
  signOut: () => Promise<void>;
}

export function createSessionManager(platform: PlatformServices): StoreApi<SessionManagerState> {
  const { tokenStorage, keyValueStorage, mediaTransfer, photoPicker } = platform;
  const publicHttp = createHttpClient(platform);
  const revocationQueue = startRevocationQueue(platform, publicHttp);

  async function deleteUnsentData({ stores, unsentStorage }: Session): Promise<void> {
    const drafts = Object.values(stores.drafts.getState().draftsByConversationId);
    const photoUris = [...stores.outbox.getState().messages, ...drafts].flatMap((unsent) => unsent.photoUris);
    await Promise.allSettled([
      unsentStorage.destroy(),
      ...photoUris.map((uri) => photoPicker.deletePhoto(uri)),
    ]);
  }

  return createStore<SessionManagerState>((set, get) => {
    async function endSession(hasSessionExpired: boolean): Promise<void> {
      const { session } = get();
      if (!session) return;
      session.stop();
      set({ session: null, hasSessionExpired });
      await Promise.allSettled([
        keyValueStorage.removeItem(USER_ID_KEY),
        tokenStorage.clearTokens(),
        session.cache.destroy(),
        mediaTransfer.clearCache(),
      ]);
    }

    /** Also ends the session on the server, which unregisters the device. */
    async function revokeSession(): Promise<void> {
      const tokens = await tokenStorage.loadTokens().catch(() => null);
      await endSession(false);
      if (tokens) await revocationQueue.enqueueToken(tokens.refreshToken);
    }

    function onSessionExpired(): void {
      void endSession(true);
    }

    return {
      session: null,
      isRestoring: true,
      hasSessionExpired: false,
      publicHttp,

      async restoreSession() {
        try {
          const [userId, tokens] = await Promise.all([
            keyValueStorage.getItem(USER_ID_KEY),
            tokenStorage.loadTokens(),
          ]);
          if (userId && tokens)
            set({ session: await startSession({ platform, userId, tokens, onSessionExpired }) });
        } finally {
          set({ isRestoring: false });
        }
      },

      async completeSignIn({ user, ...tokens }) {
        await revokeSession();
        await tokenStorage.saveTokens(tokens);
        await keyValueStorage.setItem(USER_ID_KEY, user.id);
        const session = await startSession({ platform, userId: user.id, tokens, onSessionExpired });
        session.stores.profile.setState({ profile: user });
        session.stores.lock.setState({ isLocked: false });
        set({ session, hasSessionExpired: false });
        session.stores.alerts.getState().requestPermission().catch(ignoreError);
      },

      async signOut() {
        const { session } = get();
        await revokeSession();
        if (session) await deleteUnsentData(session);
      },
    };
  });
}
