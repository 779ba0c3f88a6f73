import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Call } from '../../api/generated';
import { createCallFixture, RINGING_CALL } from '../support/callFactories';
import { FakeApiError } from '../support/fakeApi';
import { pressControl } from '../support/pressControl';
import { renderApp } from '../support/renderApp';
import { flushPromises, startTestSession } from '../support/testSession';
import { appendMessage } from '../support/timelineRecords';

const CONFIRM_ROUTE = 'POST /me/password/confirm';

/** A cold start with the lock on, whose automatic biometric prompt fails. */
async function renderLockedApp(call: Partial<Call> = {}) {
  const fixture = createCallFixture(call);
  fixture.api.setHandler(CONFIRM_ROUTE, () => null);
  const { session, stores } = await startTestSession(fixture);
  await stores.lock.getState().setEnabled(true);
  session.stop();
  jest.mocked(fixture.platform.biometrics.authenticate).mockResolvedValueOnce(false);
  await renderApp(fixture);
  return fixture;
}

async function submitPassword() {
  await pressControl('Use password');
  fireEvent.changeText(screen.getByLabelText('Password'), 'a password');
  await pressControl('Unlock');
}

it('hides the app after a cold start', async () => {
  await renderLockedApp();

  expect(screen.getByText('Lanebell is locked')).toBeOnTheScreen();
  expect(screen.queryByText('Marcus Bell')).toBeNull();
});

it('does not repeat a cancelled prompt that had sent the app to the background', async () => {
  const { platform } = await renderLockedApp();
  jest.mocked(platform.biometrics.authenticate).mockClear();

  await act(async () => platform.setForeground(false));
  await act(async () => platform.setForeground(true));

  expect(platform.biometrics.authenticate).not.toHaveBeenCalled();
});

it('unlocks with the password', async () => {
  await renderLockedApp();

  await submitPassword();

  expect(screen.getByRole('tab', { name: 'Inbox' })).toBeSelected();
});

it('stays locked after a wrong password', async () => {
  const { api } = await renderLockedApp();
  api.failRequests(CONFIRM_ROUTE, new FakeApiError(422, 'wrong_password'));

  await submitPassword();

  expect(screen.getByText('That password isn’t right.')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Inbox' })).toBeNull();
});

it('opens a deep link only after the unlock', async () => {
  const { api, platform, conversation } = await renderLockedApp();
  await act(async () => {
    appendMessage(api, conversation.id, { body: 'I am outside.' });
    platform.openUrl(`lanebell://conversations/${conversation.id}`);
    await flushPromises();
  });
  expect(screen.queryByText('I am outside.', { includeHiddenElements: true })).toBeNull();

  await pressControl('Unlock with Face ID');

  expect(await screen.findByText('I am outside.')).toBeOnTheScreen();
});

it('answers a call without unlocking', async () => {
  await renderLockedApp(RINGING_CALL);

  await pressControl('Answer');

  expect(screen.getByRole('switch', { name: 'Mute' })).toBeOnTheScreen();
  expect(screen.getByText('Lanebell is locked')).toBeOnTheScreen();
});
