import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildConversation, buildProfile } from '../support/factories';
import { createFakeApi, FakeApiError, TEST_PASSWORD } from '../support/fakeApi';
import { pressControl } from '../support/pressControl';
import { renderApp, renderSignedInApp } from '../support/renderApp';
import { createTestPlatform, type TestPlatform } from '../support/testPlatform';
import { flushPromises } from '../support/testSession';
import { appendMessage } from '../support/timelineRecords';

const SIGN_IN_URL = 'lanebell://sign-in?token=link-token';
const INVITE_URL = 'lanebell://invite?token=invite-token';
const REDEEM_ROUTE = 'POST /auth/link/redeem';
const conversation = buildConversation();

function createLinkApi() {
  const api = createFakeApi({ conversations: [conversation] });
  const signIn = () => ({ ...api.tokens, user: api.records.profile });
  api.setHandler('POST /auth/link', () => null);
  api.setHandler(REDEEM_ROUTE, signIn);
  api.setHandler('POST /auth/invite/accept', signIn);
  api.setHandler('POST /auth/invite/preview', () => ({
    email: 'jordan@lakeside.example',
    role: 'advisor',
    dealershipName: 'Lakeside Motors',
  }));
  return api;
}

async function openUrl(platform: TestPlatform, url: string) {
  act(() => platform.openUrl(url));
  await act(flushPromises);
}

describe('a sign-in link', () => {
  it('is requested without a password', async () => {
    const { api } = await renderApp({ api: createLinkApi() });
    fireEvent.changeText(screen.getByLabelText('Work email'), ' alex@lakeside.example ');

    await pressControl('Email me a sign-in link');

    expect(screen.getByText('Check your email')).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/link')).toMatchObject([{ body: { email: 'alex@lakeside.example' } }]);
  });

  it('signs in from a cold start', async () => {
    const api = createLinkApi();
    const platform = createTestPlatform(api);
    jest.mocked(platform.links.getInitialUrl).mockResolvedValue(SIGN_IN_URL);

    await renderApp({ api, platform });

    expect(await screen.findByRole('tab', { name: 'Inbox' })).toBeSelected();
    expect(api.getRequests(REDEEM_ROUTE)).toMatchObject([{ body: { token: 'link-token' } }]);
  });

  it('offers a new link when it has expired', async () => {
    const { api, platform } = await renderApp({ api: createLinkApi() });
    api.failRequests(REDEEM_ROUTE, new FakeApiError(422, 'link_expired'));

    await openUrl(platform, SIGN_IN_URL);

    expect(screen.getByRole('button', { name: 'Email me a new link' })).toBeOnTheScreen();
  });

  it('asks before replacing an open session', async () => {
    const { api, platform } = await renderSignedInApp({ api: createLinkApi() });

    await openUrl(platform, SIGN_IN_URL);

    expect(screen.getByText(/You’re signed in as alex@lakeside.example/)).toBeOnTheScreen();
    expect(api.getRequests(REDEEM_ROUTE)).toEqual([]);
  });

  it('revokes the session that it replaces', async () => {
    const { api, platform, sessionManager } = await renderSignedInApp({ api: createLinkApi() });
    await openUrl(platform, SIGN_IN_URL);
    api.records.profile = buildProfile();

    await pressControl('Continue with this link');

    expect(sessionManager.getState().session?.userId).toBe(api.records.profile.id);
    expect(api.getRequests('POST /auth/logout')).toHaveLength(1);
  });
});

describe('an invite', () => {
  async function acceptInvite(password: string) {
    const { api, platform } = await renderApp({ api: createLinkApi() });
    await openUrl(platform, INVITE_URL);
    fireEvent.changeText(screen.getByLabelText('Your name'), ' Jordan Lee ');
    fireEvent.changeText(screen.getByLabelText('Choose a password'), password);
    await pressControl('Join the team');
    return api.getRequests('POST /auth/invite/accept');
  }

  it('sets the name and the password', async () => {
    const requests = await acceptInvite('a long password');

    expect(requests).toMatchObject([
      { body: { token: 'invite-token', name: 'Jordan Lee', password: 'a long password' } },
    ]);
  });

  it('refuses a short password without a request', async () => {
    const requests = await acceptInvite('short');

    expect(screen.getByRole('alert')).toHaveTextContent(/Use at least 10 characters/);
    expect(requests).toEqual([]);
  });

  it('says when it has expired', async () => {
    const { api, platform } = await renderApp({ api: createLinkApi() });
    api.failRequests('POST /auth/invite/preview', new FakeApiError(422, 'invite_expired'));

    await openUrl(platform, INVITE_URL);

    expect(screen.getByText('Invite expired')).toBeOnTheScreen();
  });
});

it('opens a conversation link after the sign-in that it had to wait for', async () => {
  const { api, platform } = await renderApp({ api: createLinkApi() });
  appendMessage(api, conversation.id, { body: 'I am outside.' });
  await openUrl(platform, `lanebell://conversations/${conversation.id}`);
  fireEvent.changeText(screen.getByLabelText('Work email'), api.records.profile.email);
  fireEvent.changeText(screen.getByLabelText('Password'), TEST_PASSWORD);

  await pressControl('Sign in');

  expect(await screen.findByText('I am outside.')).toBeOnTheScreen();
});
