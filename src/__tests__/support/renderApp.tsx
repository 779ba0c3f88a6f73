import { act, render } from '@testing-library/react-native';
import { App } from '../../App';
import type { AppStores } from '../../hooks/useAppStores';
import { startApp } from '../../startApp';
import { createFakeApi } from './fakeApi';
import { createTestPlatform } from './testPlatform';
import { flushPromises, startTestSession, type SessionOptions } from './testSession';

const runningApps: AppStores[] = [];

afterEach(() => runningApps.splice(0).forEach((app) => app.sessionManager.getState().session?.stop()));

/** Starts the whole app. It is signed out unless `platform` holds a stored session. */
export async function renderApp({
  api = createFakeApi(),
  platform = createTestPlatform(api),
}: SessionOptions = {}) {
  const appStores = startApp(platform);
  runningApps.push(appStores);
  render(<App services={platform} appStores={appStores} />);
  await act(flushPromises);
  return { api, platform, ...appStores };
}

/** Starts the whole app from a stored session of `api.records.profile`. */
export async function renderSignedInApp(options: SessionOptions = {}) {
  const { api, platform, session } = await startTestSession(options);
  session.stop();
  return renderApp({ api, platform });
}
