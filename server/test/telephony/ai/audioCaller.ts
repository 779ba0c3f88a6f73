import { vi } from 'vitest';
import { FRAME_DURATION_MS } from '../../../src/telephony/callLeg.ts';
import { createFakeSpeechEngines } from '../../fakes/fakeSpeech.ts';
import type { FakeCallLeg } from '../../fakes/fakeTelephonyGateway.ts';
import {
  createSilence,
  createVoiceSamples,
  decodeSpeech,
  encodeSpeech,
  splitIntoFrames,
} from '../../fakes/syntheticSpeech.ts';

/** Engines whose audio carries its text, so that a test can read what each side heard. */
export function createReadableSpeechEngines(overrides = {}) {
  return createFakeSpeechEngines({
    recognizer: { transcribe: async (samples) => ({ text: decodeSpeech(samples) }) },
    synthesizer: { synthesize: async ({ text }) => encodeSpeech(`${text} `) },
    ...overrides,
  });
}

/** The remote party of an audio leg. Each frame advances the fake timers, unless `waitForFrame` is given. */
export function createAudioCaller(
  leg: FakeCallLeg,
  waitForFrame = (): Promise<unknown> => vi.advanceTimersByTimeAsync(FRAME_DURATION_MS),
) {
  let receivedText = '';

  async function sendAudio(samples: Int16Array) {
    for (const frame of splitIntoFrames(samples)) {
      leg.receiveAudio(frame);
      receivedText += decodeSpeech(leg.dequeuePlaybackFrame());
      await waitForFrame();
    }
  }

  return {
    sendSpeech: (text: string) => sendAudio(encodeSpeech(text)),
    sendNoise: (durationMs: number) => sendAudio(createVoiceSamples(durationMs)),
    sendSilence: (durationMs: number) => sendAudio(createSilence(durationMs)),
    getReceivedText: () => receivedText.trim(),
  };
}
