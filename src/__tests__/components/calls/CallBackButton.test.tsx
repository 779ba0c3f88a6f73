import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakePermissions } from '../../../../dev/fakes/permissions';
import { CallBackButton } from '../../../components/calls/CallBackButton';
import { createCallFixture } from '../../support/callFactories';
import { buildConversation } from '../../support/factories';
import { FakeApiError } from '../../support/fakeApi';
import { pressControl } from '../../support/pressControl';
import { renderInSession } from '../../support/render';

async function renderButton(options: Parameters<typeof createCallFixture>[1] = {}) {
  const fixture = createCallFixture({}, options);
  const { onNavigate } = await renderInSession(
    <CallBackButton conversation={fixture.conversation} />,
    fixture,
  );
  const waitForCallScreen = () =>
    waitFor(() => expect(onNavigate).toHaveBeenCalledWith('CallInProgress', fixture.params));
  return { ...fixture, waitForCallScreen };
}

it('places one call on a double tap', async () => {
  const { api, conversation, waitForCallScreen } = await renderButton();
  const button = screen.getByRole('button', { name: 'Call back' });

  fireEvent.press(button);
  fireEvent.press(button);
  await waitForCallScreen();

  expect(api.getRequests('POST /calls/callback')).toMatchObject([
    { body: { conversationId: conversation.id } },
  ]);
});

it('is disabled while the customer has no number', async () => {
  const customer = { ...buildConversation().customer, phone: null };

  await renderButton({ conversation: buildConversation({ phone: null, customer }) });

  expect(screen.getByRole('button', { name: 'Call back' })).toBeDisabled();
});

it('saves a missing mobile number and then calls', async () => {
  const { api, waitForCallScreen } = await renderButton({ profile: { mobile: null } });
  await pressControl('Call back');

  fireEvent.changeText(await screen.findByLabelText('Your mobile number'), '312 555 0163');
  await pressControl('Save and call');
  await waitForCallScreen();

  expect(api.records.profile.mobile).toBe('+13125550163');
});

it('rejects an incomplete mobile number', async () => {
  await renderButton({ profile: { mobile: null } });
  await pressControl('Call back');

  fireEvent.changeText(await screen.findByLabelText('Your mobile number'), '312 555');
  await pressControl('Save and call');

  expect(await screen.findByText('Enter a mobile number with its area code.')).toBeOnTheScreen();
});

it('explains a denied microphone and places no call', async () => {
  const { api } = await renderButton({ services: { permissions: createFakePermissions(['microphone']) } });

  await pressControl('Call back');

  expect(await screen.findByText('Microphone access is needed')).toBeOnTheScreen();
  expect(api.getRequests('POST /calls/callback')).toEqual([]);
});

it('calls on the mobile without the microphone', async () => {
  const { api, waitForCallScreen } = await renderButton({
    services: { permissions: createFakePermissions(['microphone']) },
  });
  await pressControl('Call back');

  await pressControl('Call on my mobile');
  await waitForCallScreen();

  expect(api.getRequests('POST /calls/callback')).toHaveLength(1);
});

it('offers a retry when the server refuses the call', async () => {
  const { api, waitForCallScreen } = await renderButton();
  api.failRequests('POST /calls/callback', new FakeApiError(409, 'customer_in_call'));
  await pressControl('Call back');
  await screen.findByText('This customer is already on a call with the dealership.');

  await pressControl('Retry');
  await waitForCallScreen();

  expect(api.getRequests('POST /calls/callback')).toHaveLength(2);
});
