import { beforeEach, onTestFinished, vi } from 'vitest';
import { CUSTOMER_PHONE, storeCustomerText } from '../../support/conversations.ts';
import { createTestDealership } from '../../support/dealerships.ts';
import { startTestServer } from '../../support/testServer.ts';
import { spyOnTimeouts, WAIT_OPTIONS } from '../timeouts.ts';

export const STAFF_MOBILE = '+13125550163';
export const DESK_NUMBER = '+13125550140';
export const APP_OFFER = { sdpOffer: 'v=0' };
/** No other timer of a call has this delay. */
export const OVERFLOW_RING_MS = 47_000;

/** Returns whether a frame that arrives on `sourceLeg` is played on `destinationLeg`. */
export function isAudioForwarded(sourceLeg, destinationLeg) {
  sourceLeg.receiveAudio(new Int16Array(160).fill(1234));
  return destinationLeg.drainPlayback().some((frame) => frame.every((sample) => sample === 1234));
}

/** Starts a test server with helpers that drive calls through its fake trunk. Call it once per test file. */
export async function startCallTestServer(overrides = {}) {
  const server = await startTestServer(overrides);
  const { trunk, appAudio } = server.callGateways;
  const fireTimeout = spyOnTimeouts();

  beforeEach(() => {
    trunk.medium = 'text';
    trunk.dialedCalls.length = 0;
    appAudio.legs.length = 0;
    appAudio.connectsImmediately = true;
    onTestFinished(endLiveCalls);
  });

  /** A call that stayed up would set timers and dial legs during a later test. */
  async function endLiveCalls() {
    for (const call of server.context.calls.liveCalls.values()) {
      call.interrupt();
      await call.runToCompletion();
    }
  }

  function createCallHandle(dealership, callId) {
    const { api } = dealership.manager;
    const path = `/calls/${callId}`;
    const getCall = async () => (await api.get(path)).body;
    const waitForCall = (matches) =>
      vi.waitUntil(() => getCall().then((call) => matches(call) && call), WAIT_OPTIONS);
    return {
      dealership,
      manager: dealership.manager,
      advisor: dealership.advisor,
      path,
      waitForCall,
      waitForStatus: (status) => waitForCall((call) => call.status === status),
      getConversation: async () => (await api.get(`/conversations/${(await getCall()).conversationId}`)).body,
    };
  }

  function receiveCall(dealership, from = CUSTOMER_PHONE) {
    const leg = trunk.receiveCall({ from, to: dealership.dealershipNumber });
    return { ...createCallHandle(dealership, leg.id), leg };
  }

  async function startRingingCall(settings = {}) {
    const overflowRingSec = OVERFLOW_RING_MS / 1000;
    const handle = receiveCall(await createTestDealership(server, { overflowRingSec, ...settings }));
    return { ...handle, call: await handle.waitForStatus('ringing') };
  }

  /** Resolves once the AI has greeted an overflow caller. */
  async function startAiCall() {
    const handle = await startRingingCall();
    fireTimeout(OVERFLOW_RING_MS);
    await vi.waitUntil(() => handle.leg.sentTurns.length > 0, WAIT_OPTIONS);
    return handle;
  }

  async function answerInApp(settings = {}) {
    const handle = await startRingingCall(settings);
    await handle.advisor.api.post(`${handle.path}/answer`).send(APP_OFFER).expect(200);
    return { ...handle, call: await handle.waitForStatus('connected'), appLeg: appAudio.legs[0] };
  }

  /** Prepares a flagged conversation and an advisor with a mobile number. */
  async function prepareCallback({ phone = CUSTOMER_PHONE, mobile = STAFF_MOBILE } = {}) {
    const dealership = await createTestDealership(server);
    const { conversationId } = await storeCustomerText(server, dealership, { phone, needsAttention: true });
    await dealership.advisor.api.patch('/me').send({ mobile }).expect(200);
    const postCallback = (staffMember = dealership.advisor) =>
      staffMember.api.post('/calls/callback').send({ conversationId });
    return { dealership, postCallback };
  }

  async function startCallback() {
    const { dealership, postCallback } = await prepareCallback();
    const { body: call } = await postCallback().expect(201);
    const handle = createCallHandle(dealership, call.id);
    const mobileLeg = trunk.dialedCalls[0].leg;

    /** Answers the mobile and presses 1. Returns the customer's ringing leg. */
    async function confirmCallback() {
      await mobileLeg.answer();
      await handle.waitForStatus('ringingStaff');
      mobileLeg.receiveDigit('1');
      await handle.waitForStatus('dialingCustomer');
      return trunk.dialedCalls[1].leg;
    }
    return { ...handle, call, mobileLeg, postCallback, confirmCallback };
  }

  async function connectCallback() {
    trunk.medium = 'audio';
    const handle = await startCallback();
    const customerLeg = await handle.confirmCallback();
    await customerLeg.answer();
    await handle.waitForStatus('connected');
    return { ...handle, customerLeg };
  }

  return {
    server,
    trunk,
    appAudio,
    fireTimeout,
    receiveCall,
    startRingingCall,
    startAiCall,
    answerInApp,
    prepareCallback,
    startCallback,
    connectCallback,
  };
}
