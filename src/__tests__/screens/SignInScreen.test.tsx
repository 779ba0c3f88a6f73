import { act, fireEvent, screen } from '@testing-library/react-native';
import { FakeApiError, TEST_PASSWORD } from '../support/fakeApi';
import { renderApp } from '../support/renderApp';
import { flushPromises } from '../support/testSession';

async function submitCredentials(email: string, password: string) {
  fireEvent.changeText(screen.getByLabelText('Work email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await act(flushPromises);
}

it('opens the inbox after a successful sign-in', async () => {
  const { api } = await renderApp();

  await submitCredentials(` ${api.records.profile.email} `, TEST_PASSWORD);

  expect(screen.getByRole('tab', { name: 'Inbox' })).toBeSelected();
});

it('shows an inline error for wrong credentials', async () => {
  const { api } = await renderApp();

  await submitCredentials(api.records.profile.email, 'wrong-password');

  expect(screen.getByText('That email and password don’t match.')).toBeOnTheScreen();
});

it.each([
  ['alex', TEST_PASSWORD, 'Enter your work email, like name@dealer.com.'],
  ['alex@lakeside.example', '', 'Enter your password.'],
])('validates %j and %j without a request', async (email, password, expectedError) => {
  const { api } = await renderApp();

  await submitCredentials(email, password);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/login')).toEqual([]);
});

it('explains an unreachable server', async () => {
  const { api } = await renderApp();
  api.state.isReachable = false;

  await submitCredentials(api.records.profile.email, TEST_PASSWORD);

  expect(screen.getByText(/Can’t reach Lanebell/)).toBeOnTheScreen();
});

describe('after a 429', () => {
  async function startCooldown() {
    const { api } = await renderApp();
    api.failRequests('POST /auth/login', new FakeApiError(429, 'rate_limited', '', { retryAfterSec: 60 }));
    await submitCredentials(api.records.profile.email, TEST_PASSWORD);
  }

  it('counts down on the disabled button', async () => {
    await startCooldown();

    act(() => jest.advanceTimersByTime(15_000));

    expect(screen.getByRole('button', { name: 'Try again in 45 s' })).toBeDisabled();
  });

  it('enables the button when the cooldown ends', async () => {
    await startCooldown();

    act(() => jest.advanceTimersByTime(60_000));

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
  });
});
