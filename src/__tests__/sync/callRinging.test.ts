import { buildCall, CALLBACK, createCallFixture, RINGING_CALL } from '../support/callFactories';
import { startTestSession } from '../support/testSession';

it('rings while no UI is mounted', async () => {
  const fixture = createCallFixture();
  await startTestSession(fixture);

  fixture.emitCallUpdate(RINGING_CALL);

  expect(fixture.callAudio.startRingtone.mock.calls).toEqual([['Marcus Bell']]);
});

it('stops ringing when the network is lost', async () => {
  const fixture = createCallFixture(RINGING_CALL);
  await startTestSession(fixture);

  fixture.platform.setOnline(false);

  expect(fixture.stopRingtone).toHaveBeenCalledTimes(1);
});

it('does not ring during another call', async () => {
  const fixture = createCallFixture(CALLBACK);
  await startTestSession(fixture);

  const call = buildCall({ ...RINGING_CALL, conversationId: fixture.conversation.id });
  fixture.api.emitEvent({ type: 'call.updated', call });

  expect(fixture.callAudio.startRingtone).not.toHaveBeenCalled();
});
