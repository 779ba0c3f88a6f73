import { CALLBACK, createCallFixture, RINGING_CALL } from '../support/callFactories';
import { FakeApiError } from '../support/fakeApi';
import { flushPromises, startTestSession } from '../support/testSession';

async function answerCall() {
  const fixture = createCallFixture(RINGING_CALL);
  const { session, stores } = await startTestSession(fixture);
  const staffCall = stores.staffCall.getState();
  await staffCall.connectAudio(fixture.call.id, 'answer');
  return { ...fixture, session, staffCall };
}

describe('connecting', () => {
  it('exchanges the offer and the answer with the server', async () => {
    const { api, connection } = await answerCall();

    expect(api.getRequests('POST /calls/:id/answer')).toMatchObject([{ body: { sdpOffer: 'sdp-offer' } }]);
    expect(connection.acceptAnswer).toHaveBeenCalledWith('sdp-answer');
  });

  it('keeps a muted call muted when it moves into the app', async () => {
    const fixture = createCallFixture({ ...CALLBACK, isMuted: true });
    const { stores } = await startTestSession(fixture);

    await stores.staffCall.getState().connectAudio(fixture.call.id, 'app-audio');

    expect(fixture.connection.setMuted).toHaveBeenLastCalledWith(true);
  });

  it('reconnects after the connection has failed', async () => {
    const { api, callAudio } = await answerCall();
    const onFailure = callAudio.openConnection.mock.lastCall?.[0];

    onFailure?.();
    await flushPromises();

    expect(api.getRequests('POST /calls/:id/app-audio')).toHaveLength(1);
  });

  it('keeps the speaker on across a reconnection', async () => {
    const { callAudio, session, staffCall } = await answerCall();
    staffCall.setSpeakerOn(true);
    const [onFailure] = callAudio.openConnection.mock.lastCall ?? [];

    onFailure?.();
    await flushPromises();

    expect(session.stores.staffCall.getState().isSpeakerOn).toBe(true);
  });
});

describe('the microphone is released', () => {
  it('when the customer hangs up', async () => {
    const { connection, emitCallUpdate } = await answerCall();

    emitCallUpdate({ status: 'ended' });

    expect(connection.close).toHaveBeenCalledTimes(1);
  });

  it('when a colleague answered first', async () => {
    const fixture = createCallFixture(RINGING_CALL);
    const { stores } = await startTestSession(fixture);
    fixture.api.failRequests('POST /calls/:id/answer', new FakeApiError(409, 'call_taken'));

    await expect(stores.staffCall.getState().connectAudio(fixture.call.id, 'answer')).rejects.toThrow();

    expect(fixture.connection.close).toHaveBeenCalledTimes(1);
  });

  it('when the request to end the call fails', async () => {
    const { api, call, connection, staffCall } = await answerCall();
    api.failRequests('POST /calls/:id/end', 'noResponse');

    await expect(staffCall.endCall(call.id)).rejects.toThrow();

    expect(connection.close).toHaveBeenCalledTimes(1);
  });

  it('when the session ends', async () => {
    const { connection, session } = await answerCall();

    session.stop();

    expect(connection.close).toHaveBeenCalledTimes(1);
  });
});

it('unmutes the microphone again when the request to mute fails', async () => {
  const { api, call, connection, staffCall } = await answerCall();
  api.failRequests('PUT /calls/:id/mute', 'noResponse');

  await expect(staffCall.setMuted(call.id, true)).rejects.toThrow();

  expect(connection.setMuted).toHaveBeenLastCalledWith(false);
});
