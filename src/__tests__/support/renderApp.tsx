import { act, render } from '@testing-library/react-native';
import { App } from '../../App';
import { createFakeApi } from './fakeApi';
import { createTestPlatform } from './testPlatform';
import { flushPromises, type SessionOptions } from './testSession';

/** Starts the whole app. It is signed out unless `platform` holds a stored session. */
export async function renderApp({
  api = createFakeApi(),
  platform = createTestPlatform(api),
}: SessionOptions = {}) {
  render(<App services={platform} />);
  await act(flushPromises);
  return { api, platform };
}
