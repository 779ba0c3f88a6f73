import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Call } from '../../api/generated';
import { CallInProgressScreen } from '../../screens/CallInProgressScreen';
import { AI_CALL, CALLBACK, createCallFixture } from '../support/callFactories';
import { renderScreen } from '../support/render';

async function renderCallback(changes: Partial<Call> = {}) {
  const fixture = createCallFixture(CALLBACK);
  await renderScreen(CallInProgressScreen, fixture);
  act(() => fixture.emitCallUpdate(changes));
  return fixture;
}

it('shows the number that the customer sees', async () => {
  await renderCallback();

  expect(screen.getByText('Marcus sees (312) 555-0100')).toBeOnTheScreen();
});

it.each<[string, Partial<Call>]>([
  ['Ringing your mobile…', {}],
  ['Calling the customer…', { status: 'dialingCustomer' }],
  [
    'Call ended · 02:18',
    { status: 'ended', endReason: 'completed', answeredAt: '2027-01-08T16:00:00.000Z', durationSec: 138 },
  ],
])('shows "%s" as the call progresses', async (expectedStatus, changes) => {
  await renderCallback(changes);

  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});

it.each<[string, Call['endReason']]>([
  ['Line busy', 'busy'],
  ['No answer', 'noAnswer'],
  ['Call refused', 'refused'],
  ['Timed out', 'staffNoAnswer'],
])('retries after "%s"', async (expectedStatus, endReason) => {
  await renderCallback({ status: 'ended', endReason });
  await screen.findByText(expectedStatus);

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Ringing your mobile…')).toBeOnTheScreen();
});

it('says so when the call went on without the user', async () => {
  await renderCallback({ ...AI_CALL, staffId: null, staffLeg: null });

  expect(screen.getByText('You weren’t connected. The caller is still on the line.')).toBeOnTheScreen();
});

it('mutes a mobile leg on the server', async () => {
  const { api } = await renderCallback({ status: 'connected' });

  fireEvent.press(screen.getByRole('switch', { name: 'Mute' }));
  await screen.findByRole('switch', { name: 'Mute', checked: true });

  expect(api.getRequests('PUT /calls/:id/mute')).toMatchObject([{ body: { isMuted: true } }]);
});

it('moves a mobile leg into the app for the speaker', async () => {
  const { api, connection } = await renderCallback({ status: 'connected' });

  fireEvent.press(screen.getByRole('switch', { name: 'Speaker' }));
  await screen.findByRole('switch', { name: 'Speaker', checked: true });

  expect(api.getRequests('POST /calls/:id/app-audio')).toHaveLength(1);
  expect(connection.setSpeakerOn).toHaveBeenCalledWith(true);
});
