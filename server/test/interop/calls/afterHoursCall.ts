import { expect } from 'vitest';
import { SAMPLE_RATE_HZ } from '../../../src/telephony/callLeg.ts';
import { encodeSpeech } from '../../fakes/syntheticSpeech.ts';
import { CUSTOMER_PHONE } from '../../support/conversations.ts';
import { WAIT_OPTIONS } from './softphone.ts';
import { createScheduleAtHour, startTelephoneNetwork } from './telephoneNetwork.ts';

const MIN_AUDIBLE_AMPLITUDE = 1000;

/** Resolves once the AI has begun to greet the caller. */
export async function callAfterHours(networkOptions = {}) {
  const network = await startTelephoneNetwork({ settings: createScheduleAtHour(21), ...networkOptions });
  const { phone, callId } = await network.callDealership({ number: CUSTOMER_PHONE });
  await phone.waitForEvent('CALL_RTPESTAB');
  let turnCount = 0;
  /** The position in the phone's recording after which the latest prompt starts. */
  let promptSampleOffset = 0;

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

  async function speakUtterance(utterance) {
    await expect.poll(() => hasPromptEnded(phone, promptSampleOffset), WAIT_OPTIONS).toBe(true);
    promptSampleOffset = (await phone.readReceivedAudio()).length;
    await phone.playAudio(encodeSpeech(utterance));
    await waitForReply();
  }
  return { ...network, phone, callId, pressOfferedKey, speakUtterance };
}

export function countAudibleSamples(samples) {
  return samples.filter((sample) => Math.abs(sample) >= MIN_AUDIBLE_AMPLITUDE).length;
}

/** True when the phone has heard speech after `sampleOffset`, followed by one second of silence. */
async function hasPromptEnded(phone, sampleOffset) {
  const samples = (await phone.readReceivedAudio()).subarray(sampleOffset);
  return countAudibleSamples(samples) > 0 && countAudibleSamples(samples.subarray(-SAMPLE_RATE_HZ)) === 0;
}
