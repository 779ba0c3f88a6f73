import { expect, it } from 'vitest';
import { SAMPLE_RATE_HZ } from '../../../src/telephony/callLeg.ts';
import { CUSTOMER_PHONE, storeCustomerText } from '../../support/conversations.ts';
import { countAudibleSamples } from './afterHoursCall.ts';
import { startBrowserApp } from './browserApp.ts';
import { WAIT_OPTIONS } from './softphone.ts';
import { createScheduleAtHour, startTelephoneNetwork } from './telephoneNetwork.ts';
import { createTone, CUSTOMER_TONE_HZ, measureReceivedTone, STAFF_TONE_HZ } from './testTones.ts';

const STAFF_MOBILE = '+13125550163';
const APP_TONE_HZ = 1500;
const CUSTOMER = { number: CUSTOMER_PHONE, codec: 'PCMA', samples: createTone(CUSTOMER_TONE_HZ) };

/** Resolves when the staff member has answered their mobile and has not yet pressed a key. */
async function startCallback() {
  const network = await startTelephoneNetwork();
  const { api } = network.dealership.advisor;
  const staffPhone = await network.addPhone({ number: STAFF_MOBILE, samples: createTone(STAFF_TONE_HZ) });
  const customerPhone = await network.addPhone(CUSTOMER);
  const { conversationId } = await storeCustomerText(network.server.context, network.dealership);
  await api.patch('/me').send({ mobile: STAFF_MOBILE }).expect(200);

  const { body: call } = await api.post('/calls/callback').send({ conversationId }).expect(201);
  await staffPhone.waitForEvent('CALL_INCOMING');
  staffPhone.sendCommand('accept');
  await staffPhone.waitForEvent('CALL_RTPESTAB');

  async function connectCustomer() {
    staffPhone.sendCommand('sndcode', '1');
    const incomingCall = await customerPhone.waitForEvent('CALL_INCOMING');
    customerPhone.sendCommand('accept');
    await network.waitForStatus(call.id, 'connected');
    return incomingCall;
  }
  return { ...network, api, call, staffPhone, customerPhone, connectCustomer };
}

async function answerInBrowser() {
  const settings = { ...createScheduleAtHour(12), overflowRingSec: 60 };
  const network = await startTelephoneNetwork({ settings });
  const app = await startBrowserApp(APP_TONE_HZ);
  const { phone, callId } = await network.callDealership(CUSTOMER);
  await network.waitForStatus(callId, 'ringing');

  const { api } = network.dealership.advisor;
  const response = await api.post(`/calls/${callId}/answer`).send({ sdpOffer: app.sdpOffer }).expect(200);
  await app.acceptAnswer(response.body.sdpAnswer);
  await network.waitForStatus(callId, 'connected');
  return { ...network, app, phone, callId };
}

it("acceptance check 7: the staff phone rings first, and the customer sees the dealership's number", async () => {
  const { dealership, customerPhone, relayedMessages, connectCustomer } = await startCallback();
  expect(customerPhone.listEvents()).toEqual([]);

  const incomingCall = await connectCustomer();

  const customerMessages = relayedMessages.filter(({ to }) => to === CUSTOMER_PHONE);
  expect(incomingCall.peeruri).toContain(`sip:${dealership.dealershipNumber}@`);
  expect(JSON.stringify(customerMessages)).not.toContain(STAFF_MOBILE.slice(-10));
});

it('bridges a PCMU phone and a PCMA phone in both directions', async () => {
  const { staffPhone, customerPhone, connectCustomer } = await startCallback();

  await connectCustomer();

  await expect.poll(() => measureReceivedTone(customerPhone), WAIT_OPTIONS).toBe(STAFF_TONE_HZ);
  await expect.poll(() => measureReceivedTone(staffPhone), WAIT_OPTIONS).toBe(CUSTOMER_TONE_HZ);
});

it('moves a callback from the mobile into Chromium', async () => {
  const { api, call, staffPhone, customerPhone, connectCustomer } = await startCallback();
  await connectCustomer();
  const app = await startBrowserApp(APP_TONE_HZ);

  const response = await api.post(`/calls/${call.id}/app-audio`).send({ sdpOffer: app.sdpOffer }).expect(200);
  await app.acceptAnswer(response.body.sdpAnswer);

  await staffPhone.waitForEvent('CALL_CLOSED');
  await expect.poll(() => measureReceivedTone(customerPhone), WAIT_OPTIONS).toBe(APP_TONE_HZ);
});

it('passes audio both ways between Chromium and baresip', async () => {
  const { app, phone } = await answerInBrowser();

  await expect.poll(() => measureReceivedTone(phone), WAIT_OPTIONS).toBe(APP_TONE_HZ);
  await expect.poll(() => app.measureReceivedTone(), WAIT_OPTIONS).toBe(CUSTOMER_TONE_HZ);
});

it('keeps the call up while the microphone is muted for longer than the inactivity timeout', async () => {
  const { app, phone, callId, getResource } = await answerInBrowser();
  const countReceivedSamples = async () => (await phone.readReceivedAudio()).length;

  await app.muteMicrophone();
  const finalSampleCount = (await countReceivedSamples()) + 16 * SAMPLE_RATE_HZ;
  await expect.poll(countReceivedSamples, WAIT_OPTIONS).toBeGreaterThan(finalSampleCount);

  expect(await getResource(`/calls/${callId}`)).toMatchObject({ status: 'connected' });
});

it('speaks to the caller before hanging up when the app disappears', async () => {
  const { app, phone, callId, waitForStatus } = await answerInBrowser();

  await app.closeConnection();

  await phone.waitForEvent('CALL_CLOSED');
  const finalSamples = (await phone.readReceivedAudio()).subarray(-3 * SAMPLE_RATE_HZ);
  expect(countAudibleSamples(finalSamples)).toBeGreaterThan(0);
  expect(await waitForStatus(callId, 'ended')).toMatchObject({ handledBy: 'staff', endReason: 'dropped' });
});
