import { queryObjects } from 'node:v8';
import { range } from 'es-toolkit';
import { afterAll, expect, it, vi } from 'vitest';
import { createLogger } from '../../../src/logger.ts';
import { BaseCallLeg } from '../../../src/telephony/baseCallLeg.ts';
import {
  createCallGateways,
  TelephonyEnvironmentSchema,
} from '../../../src/telephony/telephonyEnvironment.ts';
import { CUSTOMER_PHONE } from '../../support/conversations.ts';
import { createTestDealership } from '../../support/dealerships.ts';
import { startTestServer } from '../../support/testServer.ts';
import { findFreeUdpPort, listUdpPorts } from '../../telephony/udpSockets.ts';
import { APP_SDP_OFFER } from '../../telephony/webrtc/appSdpOffer.ts';
import { WAIT_OPTIONS } from './softphone.ts';

const DEALERSHIP_COUNT = 10;
/** Each round is four calls. */
const ROUND_COUNT = 25;
/** The heap grows by about 6 MB once, as the process warms up, and then stays flat. */
const MAX_HEAP_GROWTH_BYTES = 10_000_000;

function createGateways(port, trunkPort) {
  const environment = TelephonyEnvironmentSchema.parse({
    SIP_TRUNK_HOST: '127.0.0.1',
    SIP_TRUNK_PORT: trunkPort,
    SIP_PORT: port,
    TELEPHONY_BIND_ADDRESS: '127.0.0.1',
    TELEPHONY_PUBLIC_ADDRESS: '127.0.0.1',
  });
  return createCallGateways(environment, createLogger('error'));
}

// A second gateway plays the carrier: it places the customers' calls and receives those to the desk phones.
const [serverPort, carrierPort] = await Promise.all([findFreeUdpPort(), findFreeUdpPort()]);
const { trunk: carrier } = createGateways(carrierPort, serverPort);
const deskLegsByCallerId = new Map();
await carrier.start(({ leg, callerNumber }) => {
  deskLegsByCallerId.set(callerNumber, leg);
  leg.once('ended', () => deskLegsByCallerId.delete(callerNumber));
});
const server = await startTestServer({ callGateways: createGateways(serverPort, carrierPort) });
afterAll(() => carrier.stop());

const SCENARIOS = [
  async function hangUpWhileRinging({ callerLeg }) {
    callerLeg.hangUp();
  },
  async function answerAtDesk({ callerLeg, deskLeg }) {
    await deskLeg.answer();
    await callerLeg.waitForAnswer();
    deskLeg.hangUp();
  },
  async function hangUpOnAi({ callerLeg, postAction }) {
    await postAction('send-to-ai');
    await callerLeg.waitForAnswer();
    callerLeg.hangUp();
  },
  async function hangUpWhileAppConnects({ callerLeg, postAction }) {
    await postAction('answer', { sdpOffer: APP_SDP_OFFER });
    callerLeg.hangUp();
  },
];

async function runCall({ dealershipNumber, advisor: { api } }, runScenario) {
  const findActiveCall = async () => (await api.get('/calls/active')).body.items[0];
  const callerLeg = carrier.dial({ to: dealershipNumber, callerId: CUSTOMER_PHONE, timeoutMs: 60_000 });
  const deskLeg = await vi.waitUntil(() => deskLegsByCallerId.get(dealershipNumber), WAIT_OPTIONS);
  const { id } = await findActiveCall();
  const postAction = (action, body = {}) => api.post(`/calls/${id}/${action}`).send(body).expect(200);

  await runScenario({ callerLeg, deskLeg, postAction });
  await Promise.all([callerLeg.waitForEnd(), deskLeg.waitForEnd()]);
  await vi.waitUntil(async () => !(await findActiveCall()), WAIT_OPTIONS);
}

async function runRounds(roundCount) {
  const dealership = await createTestDealership(server, { deskNumber: '+13125550140' });
  for (let round = 0; round < roundCount; round++) {
    for (const runScenario of SCENARIOS) await runCall(dealership, runScenario);
  }
}

function countTimers() {
  return process.getActiveResourcesInfo().filter((type) => type === 'Timeout').length;
}

/** queryObjects collects garbage before it counts. */
function measureResources() {
  const legCount = queryObjects(BaseCallLeg);
  return { legCount, socketCount: listUdpPorts().length, heapBytes: process.memoryUsage().heapUsed };
}

it('1,000 calls leave no leg, port, timer or memory behind', { timeout: 600_000 }, async () => {
  const initialTimerCount = countTimers();
  const { legCount, socketCount } = measureResources();
  await runRounds(1);
  const { heapBytes: warmHeapBytes } = measureResources();

  await Promise.all(range(DEALERSHIP_COUNT).map(() => runRounds(ROUND_COUNT)));

  // A SIP transaction is kept for 32 s, to absorb retransmissions.
  await expect.poll(countTimers, WAIT_OPTIONS).toBeLessThanOrEqual(initialTimerCount);
  const resources = measureResources();
  expect(resources).toMatchObject({ legCount, socketCount });
  expect(resources.heapBytes - warmHeapBytes).toBeLessThan(MAX_HEAP_GROWTH_BYTES);
});
