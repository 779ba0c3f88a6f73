import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Call } from '../../api/generated';
import { buildCall, CALLBACK, createCallFixture, RINGING_CALL } from '../support/callFactories';
import { createUuid } from '../support/factories';
import { FakeApiError } from '../support/fakeApi';
import { renderSignedInApp } from '../support/renderApp';
import { flushPromises } from '../support/testSession';

jest.useFakeTimers();

async function renderAppWithCall(overrides: Partial<Call>) {
  const fixture = createCallFixture(overrides);
  await renderSignedInApp(fixture);
  return fixture;
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await act(flushPromises);
}

it('rings and opens the incoming call', async () => {
  const { callAudio } = await renderAppWithCall(RINGING_CALL);

  expect(await screen.findByText('Incoming call to Lakeside Motors')).toBeOnTheScreen();
  expect(callAudio.startRingtone).toHaveBeenCalledTimes(1);
});

it('stops ringing when a colleague answers', async () => {
  const { emitCallUpdate, stopRingtone } = await renderAppWithCall(RINGING_CALL);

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
  const { api, stopRingtone } = await renderAppWithCall(RINGING_CALL);
  api.failRequests('POST /calls/:id/decline', new FakeApiError(500, 'internal'));

  await pressButton('Decline');

  expect(stopRingtone).toHaveBeenCalledTimes(1);
});

it('stops ringing when the network is lost', async () => {
  const { platform, stopRingtone } = await renderAppWithCall(RINGING_CALL);

  act(() => platform.setOnline(false));

  expect(stopRingtone).toHaveBeenCalledTimes(1);
});

it('does not ring during another call', async () => {
  const { api, callAudio, conversation } = await renderAppWithCall(CALLBACK);

  act(() =>
    api.emitEvent({
      type: 'call.updated',
      call: buildCall({ ...RINGING_CALL, conversationId: conversation.id }),
    }),
  );

  expect(callAudio.startRingtone).not.toHaveBeenCalled();
});

it('shows the call controls after Answer', async () => {
  await renderAppWithCall(RINGING_CALL);

  await pressButton('Answer');

  expect(screen.getByRole('button', { name: 'End' })).toBeOnTheScreen();
});

it('leads back to a call that was in progress when the app started', async () => {
  await renderAppWithCall(CALLBACK);

  await pressButton('Return to the call with Marcus Bell');

  expect(screen.getByRole('button', { name: 'End' })).toBeOnTheScreen();
});
