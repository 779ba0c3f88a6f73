import { startTestSession } from '../support/testSession';

async function startSessionWithLock() {
  const testSession = await startTestSession();
  const { platform, stores } = testSession;
  await stores.lock.getState().setEnabled(true);

  function backgroundApp(durationSec: number) {
    platform.setForeground(false);
    jest.setSystemTime(Date.now() + durationSec * 1000);
    platform.setForeground(true);
  }
  return { ...testSession, backgroundApp };
}

it.each([
  [59, false],
  [60, true],
  [-10, true],
])('after %i s in the background, isLocked is %s', async (durationSec, expectedIsLocked) => {
  const { stores, backgroundApp } = await startSessionWithLock();

  backgroundApp(durationSec);

  expect(stores.lock.getState().isLocked).toBe(expectedIsLocked);
});

it('gives a locked app no new grace period', async () => {
  const { stores, backgroundApp } = await startSessionWithLock();
  backgroundApp(60);

  backgroundApp(1);

  expect(stores.lock.getState().isLocked).toBe(true);
});

it('is locked a minute after an unlock that finished in the background', async () => {
  const { platform, stores, backgroundApp } = await startSessionWithLock();
  backgroundApp(60);
  platform.setForeground(false);
  await stores.lock.getState().unlockWithBiometrics();

  backgroundApp(60);

  expect(stores.lock.getState().isLocked).toBe(true);
});

it('stays off when the biometric check fails', async () => {
  const { platform, stores } = await startTestSession();
  jest.mocked(platform.biometrics.authenticate).mockResolvedValue(false);

  await stores.lock.getState().setEnabled(true);

  expect(stores.lock.getState().isEnabled).toBe(false);
});

it('is on but unlocked after the same user signs in again', async () => {
  const { api, platform, sessionManager } = await startSessionWithLock();
  await sessionManager.getState().signOut();

  const { stores } = await startTestSession({ api, platform });

  expect(stores.lock.getState()).toMatchObject({ isEnabled: true, isLocked: false });
});
