import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakePermissions } from '../../../dev/fakes/permissions';
import { NotificationsScreen } from '../../screens/NotificationsScreen';
import { PasswordScreen } from '../../screens/PasswordScreen';
import { ProfileScreen } from '../../screens/ProfileScreen';
import { createUuid } from '../support/factories';
import { createFakeApi, FakeApiError } from '../support/fakeApi';
import { pressControl } from '../support/pressControl';
import { renderScreen } from '../support/render';
import { renderSignedInApp } from '../support/renderApp';
import { createTestPlatform } from '../support/testPlatform';
import { flushPromises } from '../support/testSession';

describe('Profile', () => {
  it.each([
    ['312 555 0142', '+13125550142'],
    ['', null],
  ])('saves the mobile number %j as %j', async (text, expectedMobile) => {
    const { api } = await renderScreen(ProfileScreen);
    fireEvent.changeText(screen.getByLabelText('Mobile number'), text);

    await pressControl('Save');

    expect(api.records.profile.mobile).toBe(expectedMobile);
  });

  it.each([
    ['Mobile number', '312'],
    ['Name', '  '],
  ])('refuses %s %j without a request', async (label, text) => {
    const { api } = await renderScreen(ProfileScreen);
    fireEvent.changeText(screen.getByLabelText(label), text);

    await pressControl('Save');

    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(api.getRequests('PATCH /me')).toEqual([]);
  });

  it('changes the appearance', async () => {
    const { preferences } = await renderScreen(ProfileScreen);
    await pressControl('Appearance, System');

    await pressControl('Dark', 'radio');

    expect(preferences.getState().appearance).toBe('dark');
  });

  it('counts queued messages and drafts in the sign-out warning', async () => {
    const { platform, stores } = await renderScreen(ProfileScreen);
    const conversationId = createUuid();
    act(() => {
      platform.setOnline(false);
      stores.outbox.getState().enqueueMessage({ conversationId, body: 'Hi', isNote: false, photoUris: [] });
      stores.drafts.getState().updateDraft(conversationId, { replyBody: 'Also' });
    });

    await pressControl('Sign out');

    expect(screen.getByText('2 messages haven’t been sent')).toBeOnTheScreen();
  });
});

describe('Change password', () => {
  function renderPasswordScreen(requiresCurrentPassword: boolean) {
    const api = createFakeApi();
    api.setHandler('GET /me/password', () => ({ requiresCurrentPassword }));
    api.setHandler('PUT /me/password', () => null);
    return renderScreen(PasswordScreen, { api });
  }

  it('needs no current password after an email link', async () => {
    await renderPasswordScreen(false);
    fireEvent.changeText(screen.getByLabelText('New password'), 'a long password');

    await pressControl('Save');

    expect(screen.getByText('Password changed')).toBeOnTheScreen();
  });

  it('shows a wrong current password under its field', async () => {
    const { api } = await renderPasswordScreen(true);
    api.failRequests('PUT /me/password', new FakeApiError(422, 'wrong_password'));
    fireEvent.changeText(screen.getByLabelText('Current password'), 'wrong');
    fireEvent.changeText(screen.getByLabelText('New password'), 'a long password');

    await pressControl('Save');

    expect(screen.getByHintText('That password isn’t right.')).toHaveDisplayValue('wrong');
  });
});

describe('Notifications', () => {
  it('saves only the toggle that changed', async () => {
    const { api } = await renderScreen(NotificationsScreen);

    await pressControl(/^Customer reply/, 'switch');

    expect(api.getRequests('PATCH /me')[0]?.body).toEqual({ notifPrefs: { customerReply: false } });
  });

  it('moves a toggle back when its save fails', async () => {
    const { api } = await renderScreen(NotificationsScreen);
    api.failRequests('PATCH /me', new FakeApiError(500, 'internal'));

    await pressControl(/^Customer reply/, 'switch');

    expect(screen.getByRole('switch', { name: /^Customer reply/ })).toBeChecked();
  });

  it('saves quiet hours that cross midnight', async () => {
    const { api } = await renderScreen(NotificationsScreen);
    await pressControl('Quiet hours', 'switch');
    await pressControl('From, 9:00 PM');

    fireEvent.changeText(screen.getByTestId('date-time-picker'), '22:30');
    await act(flushPromises);

    expect(api.getRequests('PATCH /me').at(-1)?.body).toEqual({ quietStart: '22:30', quietEnd: '07:00' });
  });

  it('shows a banner on the Inbox until they are allowed', async () => {
    const api = createFakeApi();
    const platform = createTestPlatform(api, { permissions: createFakePermissions(['notifications']) });
    await renderSignedInApp({ api, platform });
    expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();

    await pressControl('Turn on');

    expect(screen.queryByText(/Notifications are off/)).toBeNull();
  });
});
