import { act, screen } from '@testing-library/react-native';
import { CALLBACK, createCallFixture, RINGING_CALL } from '../support/callFactories';
import { createUuid } from '../support/factories';
import { FakeApiError } from '../support/fakeApi';
import { pressControl } from '../support/pressControl';
import { renderSignedInApp } from '../support/renderApp';

async function receiveCall() {
  const fixture = createCallFixture();
  await renderSignedInApp(fixture);
  await act(async () => fixture.emitCallUpdate(RINGING_CALL));
  return fixture;
}

it('opens a call that was ringing when the app started', async () => {
  await renderSignedInApp(createCallFixture(RINGING_CALL));

  expect(await screen.findByText('Incoming call to Lakeside Motors')).toBeOnTheScreen();
});

it('stops ringing when a colleague answers', async () => {
  const { emitCallUpdate, stopRingtone } = await receiveCall();

  act(() =>
    emitCallUpdate({
      status: 'connected',
      ringingUserIds: [],
      staffId: createUuid(),
      staffName: 'Sam Ortiz',
      staffLeg: 'app',
    }),
  );

  expect(screen.getByText('Sam Ortiz answered')).toBeOnTheScreen();
  expect(stopRingtone).toHaveBeenCalledTimes(1);
});

it('stops ringing on Decline even when the request fails', async () => {
  const { api, stopRingtone } = await receiveCall();
  api.failRequests('POST /calls/:id/decline', new FakeApiError(500, 'internal'));

  await pressControl('Decline');

  expect(stopRingtone).toHaveBeenCalledTimes(1);
});

it('shows the call controls after Answer', async () => {
  await receiveCall();

  await pressControl('Answer');

  expect(screen.getByRole('button', { name: 'End' })).toBeOnTheScreen();
});

it('leads back to a call that was in progress when the app started', async () => {
  await renderSignedInApp(createCallFixture(CALLBACK));

  await pressControl('Return to the call with Marcus Bell');

  expect(screen.getByRole('button', { name: 'End' })).toBeOnTheScreen();
});
