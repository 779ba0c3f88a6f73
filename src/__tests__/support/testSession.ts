import type { Session } from '../../sync/session';
import { createSessionManager } from '../../sync/sessionManager';
import { createFakeApi, type FakeApi } from './fakeApi';
import { createTestPlatform, type TestPlatform } from './testPlatform';

export interface SessionOptions {
  api?: FakeApi;
  platform?: TestPlatform;
}

const runningSessions: Session[] = [];

afterEach(() => runningSessions.splice(0).forEach((session) => session.stop()));

/** Resolves once the in-memory API has answered every pending request. Works with fake timers too. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => jest.requireActual('timers').setImmediate(resolve));
}

/** Signs in as `api.records.profile` and waits for the first synchronization. */
export async function startTestSession({
  api = createFakeApi(),
  platform = createTestPlatform(api),
}: SessionOptions = {}) {
  const sessionManager = createSessionManager(platform);
  await sessionManager.getState().completeSignIn({ ...api.tokens, user: { ...api.records.profile } });
  const { session } = sessionManager.getState();
  if (!session) throw new Error('completeSignIn did not start a session');
  runningSessions.push(session);
  await flushPromises();
  return { api, platform, sessionManager, session, stores: session.stores };
}
