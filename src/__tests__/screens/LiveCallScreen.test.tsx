import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Call } from '../../api/generated';
import { LiveCallScreen } from '../../screens/LiveCallScreen';
import { AI_CALL, createCallFixture } from '../support/callFactories';
import { createUuid } from '../support/factories';
import { renderScreen } from '../support/render';

async function renderLiveCall(changes: Partial<Call> = {}) {
  const fixture = createCallFixture(AI_CALL);
  await renderScreen(LiveCallScreen, fixture);
  act(() => fixture.emitCallUpdate(changes));
  return fixture;
}

it('shows a turn as it arrives', async () => {
  await renderLiveCall({
    turns: [{ speaker: 'customer', text: 'Anything Thursday?', language: 'en', offsetSec: 34 }],
  });

  expect(screen.getByLabelText('Transcript')).toHaveTextContent(/Anything Thursday\?Marcus · 0:34/);
});

it('shows the booking details collected so far', async () => {
  await renderLiveCall({ progress: { service: 'Brake inspection', vehicle: null, time: null } });

  expect(screen.getByText('Brake inspection')).toBeOnTheScreen();
});

it('names the colleague who took over in place of the button', async () => {
  await renderLiveCall({
    status: 'connected',
    staffId: createUuid(),
    staffName: 'Sam Ortiz',
    staffLeg: 'app',
  });

  expect(screen.getByText('Sam Ortiz took over this call.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Take over call' })).not.toBeOnTheScreen();
});

it('disables Take over while offline', async () => {
  const { platform } = await renderLiveCall();

  act(() => platform.setOnline(false));

  expect(screen.getByRole('button', { name: 'Take over call' })).toBeDisabled();
});

it('reports a microphone that cannot be opened', async () => {
  const { callAudio } = await renderLiveCall();
  callAudio.openConnection.mockRejectedValue(new Error('NotReadableError'));

  fireEvent.press(screen.getByRole('button', { name: 'Take over call' }));

  expect(await screen.findByText('The app’s audio couldn’t be connected. Try again.')).toBeOnTheScreen();
});
