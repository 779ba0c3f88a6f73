import { beforeEach, onTestFinished, vi } from 'vitest';
import { CUSTOMER_PHONE, storeCustomerText } from '../../support/conversations.ts';
import { createTestDealership } from '../../support/dealerships.ts';
import { startTestServer } from '../../support/testServer.ts';

export const STAFF_MOBILE = '+13125550163';
export const DESK_NUMBER = '+13125550140';
export const APP_OFFER = { sdpOffer: 'v=0' };

const WAIT_OPTIONS = { timeout: 15_000, interval: 10 };

/** Returns whether a frame that arrives on `sourceLeg` is played on `destinationLeg`. */
export function isAudioForwarded(sourceLeg, destinationLeg) {
  sourceLeg.receiveAudio(new Int16Array(160).fill(1234));
  return destinationLeg.drainPlayback().some((frame) => frame.every((sample) => sample === 1234));
}

/** Starts a test server with helpers that drive calls through its fake trunk. Call it once per test file. */
export async function startCallTestServer() {
  const server = await startTestServer();
  const { trunk, appAudio } = server.callGateways;

  beforeEach(() => {
    trunk.medium = 'text';
    trunk.dialedCalls.length = 0;
    appAudio.legs.length = 0;
    appAudio.connectsImmediately = true;
    // Fake timers would also fire the timeouts of the database pool.
    const setTimeoutSpy = vi.spyOn(globalThis, 'setTimeout');
    onTestFinished(() => setTimeoutSpy.mockRestore());
  });

  /** Runs the callback of the latest timer that was set for `delayMs`. */
  function fireTimeout(delayMs) {
    const [callback] = vi.mocked(setTimeout).mock.calls.findLast((args) => args[1] === delayMs);
    callback();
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
    const handle = receiveCall(await createTestDealership(server, settings));
    return { ...handle, call: await handle.waitForStatus('ringing') };
  }

  /** Resolves once the AI has greeted an overflow caller. */
  async function startAiCall() {
    const handle = await startRingingCall();
    fireTimeout(handle.dealership.overflowRingSec * 1000);
    await vi.waitUntil(() => handle.leg.sentTurns.length > 0, WAIT_OPTIONS);
    return handle;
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
    prepareCallback,
    startCallback,
    connectCallback,
  };
}
