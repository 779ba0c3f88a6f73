import { FakeApiError, type FakeApi } from '../support/fakeApi';
import { flushPromises, startTestSession } from '../support/testSession';

const NEW_NAME = 'Lakeside Honda';

async function startSyncTest() {
  const testSession = await startTestSession();
  return { ...testSession, getStoredName: () => testSession.stores.dealership.getState().dealership?.name };
}

function renameRecord(api: FakeApi) {
  Object.assign(api.records.dealership, { name: NEW_NAME, version: 2 });
}

/** Leaves the record unchanged, so that only the socket can deliver the new name. */
function emitRenameEvent(api: FakeApi) {
  api.emitEvent({
    type: 'dealership.updated',
    dealership: { ...api.records.dealership, name: NEW_NAME, version: 2 },
  });
}

afterEach(() => jest.restoreAllMocks());

it('applies an event to the stores', async () => {
  const { api, getStoredName } = await startSyncTest();

  emitRenameEvent(api);

  expect(getStoredName()).toBe(NEW_NAME);
});

it('resumes after the last event received', async () => {
  const { api } = await startSyncTest();
  emitRenameEvent(api);

  api.closeSockets();
  await jest.advanceTimersByTimeAsync(1000);

  expect(api.connectionUrls).toEqual(['ws://api.test/events', 'ws://api.test/events?after=1']);
});

it('doubles the delay between failed connections', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  const { api } = await startSyncTest();
  api.state.acceptsSockets = false;

  api.closeSockets();
  await jest.advanceTimersByTimeAsync(500 + 1000 + 2000 + 4000);

  expect(api.connectionUrls).toHaveLength(5);
});

it('refreshes the token and reconnects after close code 4401', async () => {
  const { api, session } = await startSyncTest();
  api.expireAccessToken();

  api.closeSockets(4401);
  await jest.advanceTimersByTimeAsync(1000);

  expect(session.socket.isConnected()).toBe(true);
});

it('signs out a removed staff member when their socket closes', async () => {
  const { api, sessionManager } = await startSyncTest();
  api.revokeSession();

  api.closeSockets(4401);
  await jest.advanceTimersByTimeAsync(1000);

  expect(sessionManager.getState().session).toBeNull();
});

it('replaces a socket that has missed two heartbeats', async () => {
  const { api } = await startSyncTest();

  await jest.advanceTimersByTimeAsync(61_000);

  expect(api.connectionUrls).toHaveLength(2);
});

it('refetches when the server cannot resume', async () => {
  const { api, getStoredName } = await startSyncTest();
  renameRecord(api);

  api.sendFrame({ type: 'sync.ready', lastEventId: 9, isResumed: false });
  await flushPromises();

  expect(getStoredName()).toBe(NEW_NAME);
});

it('polls every 30 s while the socket is down', async () => {
  const { api, getStoredName } = await startSyncTest();
  api.state.acceptsSockets = false;
  api.closeSockets();
  renameRecord(api);

  await jest.advanceTimersByTimeAsync(30_000);

  expect(getStoredName()).toBe(NEW_NAME);
});

it('does not poll while the socket is connected', async () => {
  const { api, getStoredName } = await startSyncTest();
  renameRecord(api);

  await jest.advanceTimersByTimeAsync(30_000);

  expect(getStoredName()).toBe('Lakeside Motors');
});

it('repeats a failed refetch', async () => {
  const { api, getStoredName } = await startSyncTest();
  renameRecord(api);
  api.failRequests('GET /dealership', new FakeApiError(500, 'internal'));
  api.sendFrame({ type: 'sync.ready', lastEventId: 9, isResumed: false });

  await jest.advanceTimersByTimeAsync(30_000);

  expect(getStoredName()).toBe(NEW_NAME);
});

it('catches up on returning to the foreground, without waiting for the backoff', async () => {
  const { api, platform, getStoredName } = await startSyncTest();
  platform.setForeground(false);
  api.closeSockets();
  emitRenameEvent(api);

  platform.setForeground(true);
  await flushPromises();

  expect(getStoredName()).toBe(NEW_NAME);
});

it('stays signed in through an hour without a network', async () => {
  const { api, platform, session, sessionManager } = await startSyncTest();
  platform.setOnline(false);
  api.expireAccessToken();
  await jest.advanceTimersByTimeAsync(3_600_000);

  platform.setOnline(true);
  await jest.advanceTimersByTimeAsync(1000);

  expect(sessionManager.getState().session).toBe(session);
});
