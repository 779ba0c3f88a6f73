import { expect, it, onTestFinished } from 'vitest';
import { SAMPLE_RATE_HZ } from '../../../src/telephony/callLeg.ts';
import { startFakeSpeechServer } from '../../fakes/fakeSpeechServer.ts';
import { encodeSpeech } from '../../fakes/syntheticSpeech.ts';
import { CUSTOMER_PHONE } from '../../support/conversations.ts';
import { signInStaffMember } from '../../support/dealerships.ts';
import { spawnServer } from '../../support/serverProcess.ts';
import { WAIT_OPTIONS } from './softphone.ts';
import { createScheduleAtHour, startTelephoneNetwork } from './telephoneNetwork.ts';

const MIN_AUDIBLE_AMPLITUDE = 1000;

/** Resolves once the AI has begun to greet the caller. */
async function callAfterHours(variables = {}) {
  const network = await startTelephoneNetwork({ settings: createScheduleAtHour(21), variables });
  const { phone, callId } = await network.callDealership({ number: CUSTOMER_PHONE });
  await phone.waitForEvent('CALL_RTPESTAB');
  let turnCount = 0;

  async function waitForReply() {
    const { turns } = await network.waitForCall(
      callId,
      (call) => call.turns.length > turnCount && call.turns.at(-1).speaker === 'ai',
    );
    turnCount = turns.length;
    return turns.at(-1).text;
  }
  let prompt = await waitForReply();

  /** Presses the key that the latest prompt names in the first group of `pattern`. */
  async function pressOfferedKey(pattern) {
    expect(prompt).toMatch(pattern);
    phone.sendCommand('sndcode', pattern.exec(prompt)[1]);
    prompt = await waitForReply();
  }

  async function speak(utterance) {
    await expect.poll(() => hasPromptEnded(phone), WAIT_OPTIONS).toBe(true);
    await phone.playAudio(encodeSpeech(utterance));
    await waitForReply();
  }
  return { ...network, phone, callId, pressOfferedKey, speak };
}

function countAudibleSamples(samples) {
  return samples.filter((sample) => Math.abs(sample) >= MIN_AUDIBLE_AMPLITUDE).length;
}

/** True when the phone has heard speech, followed by one second of silence. */
async function hasPromptEnded(phone) {
  const samples = await phone.readReceivedAudio();
  return countAudibleSamples(samples) > 0 && countAudibleSamples(samples.subarray(-SAMPLE_RATE_HZ)) === 0;
}

it('an after-hours caller hears synthesized speech and books by keypad', async () => {
  const { phone, callId, pressOfferedKey, waitForStatus } = await callAfterHours();
  await expect
    .poll(() => phone.readReceivedAudio().then(countAudibleSamples), WAIT_OPTIONS)
    .toBeGreaterThan(SAMPLE_RATE_HZ);

  await pressOfferedKey(/book a service visit, press (\d)/);
  await pressOfferedKey(/oil change, press (\d)/i);
  await pressOfferedKey(/To come in .*?, press (\d)/);
  await pressOfferedKey(/press (\d)/i);
  phone.sendCommand('hangup');

  expect(await waitForStatus(callId, 'ended')).toMatchObject({
    aiReason: 'afterHours',
    appointments: [{ serviceName: 'Oil change', bookedBy: 'ai' }],
    transcript: expect.stringContaining('virtual assistant'),
  });
});

it('acceptance check 8: an after-hours caller books an oil change in Spanish', async () => {
  const speechServer = await startFakeSpeechServer({ spokenLanguage: 'es' });
  onTestFinished(() => speechServer.close());
  const { phone, callId, speak, waitForStatus } = await callAfterHours({
    TRANSCRIPTION_URL: speechServer.transcriptionUrl,
  });

  await speak('Hola, me llamo Lucía Herrera y necesito un cambio de aceite para mi Honda CR-V 2019');
  await speak('La primera');
  await speak('Sí, por favor');
  phone.sendCommand('hangup');

  const call = await waitForStatus(callId, 'ended');
  expect(call).toMatchObject({
    appointments: [{ serviceName: 'Oil change', bookedBy: 'ai' }],
    transcript: expect.stringContaining('necesito un cambio de aceite'),
  });
  expect(call.turns.at(-1)).toMatchObject({ speaker: 'ai', language: 'es' });
});

it('acceptance check 9: the AI answers when nobody has after overflowRingSec', async () => {
  const settings = { ...createScheduleAtHour(12), overflowRingSec: 20 };
  const { callDealership, waitForStatus } = await startTelephoneNetwork({ settings });

  const { phone, callId } = await callDealership({ number: CUSTOMER_PHONE });
  await phone.waitForEvent('CALL_ESTABLISHED');

  const call = await waitForStatus(callId, 'withAi');
  const ringDurationSec = (Date.parse(call.answeredAt) - Date.parse(call.startedAt)) / 1000;
  expect(call.aiReason).toBe('overflow');
  expect(ringDurationSec).toBeCloseTo(20, -1);
});

it('a call goes on after hold and resume', async () => {
  const { phone, callId, pressOfferedKey, waitForStatus } = await callAfterHours();
  const countSdpAnswers = () => phone.listEvents().filter(({ type }) => type === 'CALL_REMOTE_SDP').length;

  phone.sendCommand('hold');
  await expect.poll(countSdpAnswers, WAIT_OPTIONS).toBe(2);
  phone.sendCommand('resume');
  await expect.poll(countSdpAnswers, WAIT_OPTIONS).toBe(3);
  await pressOfferedKey(/book a service visit, press (\d)/);

  expect((await waitForStatus(callId, 'withAi')).turns.at(-1).text).toMatch(/oil change/i);
});

it('a restart after a crash closes and flags the call, and keeps its turns', async () => {
  const { server, dealership, callId, pressOfferedKey } = await callAfterHours();
  await pressOfferedKey(/book a service visit, press (\d)/);

  process.kill(server.logEntries[0].pid, 'SIGKILL');
  const restartedServer = await spawnServer(server.variables);
  onTestFinished(() => restartedServer.stop());

  const { api } = await signInStaffMember({ ...server, url: restartedServer.url }, dealership.manager);
  const { body: call } = await api.get(`/calls/${callId}`);
  expect(call).toMatchObject({ status: 'ended', endReason: 'interrupted', turns: { length: 3 } });
  expect((await api.get(`/conversations/${call.conversationId}`)).body.needsAttention).toBe(true);
});
