import { expect, it, onTestFinished } from 'vitest';
import { createLogger } from '../../src/logger.ts';
import { getCall } from '../../src/services/calls/loadCalls.ts';
import { CallCoordinator } from '../../src/telephony/callCoordinator.ts';
import { FakeSynthesizer } from '../fakes/fakeSpeech.ts';
import { FakeTelephonyGateway } from '../fakes/fakeTelephonyGateway.ts';
import { CUSTOMER_PHONE, storeCustomerText } from '../support/conversations.ts';
import { createTestDealership } from '../support/dealerships.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const context = { ...server.context, logger: createLogger('silent') };

/** Its AI gives up at once, with the caller still on the line. */
async function receiveCall({ settings = {}, medium = 'text', synthesizer = new FakeSynthesizer() } = {}) {
  const trunk = Object.assign(new FakeTelephonyGateway(), { medium });
  const startAiCall = () => ({ finished: Promise.resolve() });
  const coordinator = new CallCoordinator({ context, gateways: { trunk }, synthesizer, startAiCall });
  await coordinator.start();
  onTestFinished(() => coordinator.stop());
  const dealership = await createTestDealership(server, settings);
  const leg = trunk.receiveCall({ from: CUSTOMER_PHONE, to: dealership.dealershipNumber });
  return { coordinator, leg, loadCall: () => getCall(context.db, dealership.id, leg.id) };
}

it('hangs up and records a call in progress when it stops', async () => {
  const { coordinator, leg, loadCall } = await receiveCall();

  await coordinator.stop();

  expect(leg.state).toBe('ended');
  expect(await loadCall()).toMatchObject({ status: 'ended', endReason: 'interrupted' });
});

it('tells the caller when the AI gives up', async () => {
  const { leg } = await receiveCall({ settings: { businessHours: [] } });

  await leg.waitForEnd();

  expect(leg.sentTurns.flat()).toMatchObject([
    { text: expect.stringContaining('nobody can take your call') },
  ]);
});

it('plays a tone when no announcement can be synthesized either', async () => {
  const synthesizer = { synthesize: () => Promise.reject(new Error('Synthesizer unavailable')) };

  const { leg } = await receiveCall({ settings: { businessHours: [] }, medium: 'audio', synthesizer });

  await expect.poll(() => leg.queuedPlaybackMs, { timeout: 15_000 }).toBe(3000);
});

it('refuses a callback without a trunk', async () => {
  const dealership = await createTestDealership(server);
  const { conversationId } = await storeCustomerText(server, dealership);

  const callback = new CallCoordinator({ context, gateways: null }).startCallback(
    dealership.advisor.actor,
    conversationId,
  );

  await expect(callback).rejects.toMatchObject({ status: 422, code: 'calls_not_connected' });
});
