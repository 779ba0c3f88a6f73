import { AI_CALL, createCallFixture } from '../support/callFactories';
import { startTestSession } from '../support/testSession';

it('keeps the newer version of a call when an older one arrives late', async () => {
  const fixture = createCallFixture(AI_CALL);
  const { stores } = await startTestSession(fixture);
  const olderCall = { ...fixture.call };
  fixture.emitCallUpdate({ status: 'ended' });

  stores.calls.getState().upsertCall(olderCall);

  expect(stores.calls.getState().callsById[olderCall.id]?.status).toBe('ended');
});

it('learns on resync that a call ended while events were missed', async () => {
  const fixture = createCallFixture(AI_CALL);
  const { stores } = await startTestSession(fixture);
  fixture.updateCall({ status: 'ended' });

  await stores.calls.getState().resync?.();

  expect(stores.calls.getState().callsById[fixture.call.id]?.status).toBe('ended');
});
