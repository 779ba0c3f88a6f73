import { getProfile } from '../../api/profile';
import { createSessionManager } from '../../sync/sessionManager';
import type { FakeApi } from '../support/fakeApi';
import type { TestPlatform } from '../support/testPlatform';
import { flushPromises, startTestSession } from '../support/testSession';
import { appendMessage, createConversationApi } from '../support/timelineRecords';

function waitForCacheWrites() {
  return jest.advanceTimersByTimeAsync(5000);
}

function getRevokedTokens(api: FakeApi) {
  return api.getRequests('POST /auth/logout').map(({ body }) => body.refreshToken);
}

async function restoreOffline(platform: TestPlatform) {
  platform.setOnline(false);
  const sessionManager = createSessionManager(platform);
  await sessionManager.getState().restoreSession();
  const { session } = sessionManager.getState();
  session?.stop();
  return session?.stores;
}

describe('a cold start without a network', () => {
  it('restores the profile and the dealership', async () => {
    const { api, platform, session } = await startTestSession();
    await waitForCacheWrites();
    session.stop();

    const stores = await restoreOffline(platform);

    expect(stores?.profile.getState().profile).toEqual(api.records.profile);
    expect(stores?.dealership.getState().dealership).toEqual(api.records.dealership);
  });

  it('has the messages of a recent conversation that was never opened', async () => {
    const { api, conversationId } = createConversationApi();
    const message = appendMessage(api, conversationId);
    const { platform, session } = await startTestSession({ api });
    await waitForCacheWrites();
    session.stop();

    const stores = await restoreOffline(platform);

    expect(stores?.messages.getState().timelinesByKey.get(conversationId)?.messages).toEqual([message]);
  });

  it('ignores a cached value that has another schema', async () => {
    const { platform, session } = await startTestSession();
    await waitForCacheWrites();
    await session.cache.write('staff', [{ fullName: 'Sam Ortiz' }]);
    session.stop();

    const stores = await restoreOffline(platform);

    expect(stores?.staff.getState().staffMembers).toEqual([]);
  });
});

describe('signing out', () => {
  it("leaves none of the user's data on the device", async () => {
    const { platform, sessionManager, stores } = await startTestSession();
    await waitForCacheWrites();
    stores.drafts.getState().updateDraft('conversation-id', { replyBody: 'Ready at 3' });

    await sessionManager.getState().signOut();
    await waitForCacheWrites();

    expect(await platform.keyValueStorage.getAllKeys()).toEqual(['pushToken']);
    expect(await platform.tokenStorage.loadTokens()).toBeNull();
    expect(await platform.tokenStorage.loadTokensToRevoke()).toEqual([]);
  });

  it('deletes the photos of a draft', async () => {
    const { platform, sessionManager, stores } = await startTestSession();
    stores.drafts.getState().updateDraft('conversation-id', { photoUris: ['file:///rotor.jpg'] });

    await sessionManager.getState().signOut();

    expect(platform.photoPicker.deletePhoto).toHaveBeenCalledWith('file:///rotor.jpg');
  });

  it('revokes the refresh token', async () => {
    const { api, sessionManager } = await startTestSession();

    await sessionManager.getState().signOut();
    await flushPromises();

    expect(getRevokedTokens(api)).toEqual([api.tokens.refreshToken]);
  });

  it("refuses later requests of the session's client", async () => {
    const { session, sessionManager } = await startTestSession();

    await sessionManager.getState().signOut();

    await expect(getProfile(session.http)).rejects.toMatchObject({ code: 'signed_out' });
  });
});

describe('after an offline sign-out, the refresh token is revoked', () => {
  async function signOutOffline() {
    const testSession = await startTestSession();
    testSession.platform.setOnline(false);
    await testSession.sessionManager.getState().signOut();
    await flushPromises();
    return testSession;
  }

  it('when the network returns', async () => {
    const { api, platform } = await signOutOffline();

    platform.setOnline(true);
    await flushPromises();

    expect(getRevokedTokens(api)).toEqual([api.tokens.refreshToken]);
  });

  it('once, when the server becomes reachable without a network change', async () => {
    const { api } = await signOutOffline();

    api.state.isReachable = true;
    await jest.advanceTimersByTimeAsync(120_000);

    expect(getRevokedTokens(api)).toEqual([api.tokens.refreshToken]);
  });

  it('at the next start', async () => {
    const { api, platform } = await signOutOffline();
    api.state.isReachable = true;

    createSessionManager(platform);
    await flushPromises();

    expect(getRevokedTokens(api)).toEqual([api.tokens.refreshToken]);
  });
});
