import { setImmediate } from 'node:timers/promises';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { TurnDetector } from '../../src/speech/turnDetector.ts';
import {
  createSilence,
  createVoiceSamples,
  decodeSpeech,
  encodeSpeech,
  splitIntoFrames,
} from '../fakes/syntheticSpeech.ts';

function createDetector({ isCompleteAnswer = () => false } = {}) {
  const transcribe = vi.fn(async (samples) => ({ text: decodeSpeech(samples) }));
  const detector = new TurnDetector({ recognizer: { transcribe }, isCompleteAnswer });
  onTestFinished(() => detector.close());
  const texts = [];
  detector.on('utterance', ({ text }) => texts.push(text));

  async function sendAudio(...clips) {
    for (const frame of clips.flatMap(splitIntoFrames)) {
      detector.processFrame(frame);
      await setImmediate();
    }
  }
  return { transcribe, texts, sendAudio };
}

/** Adds seeded white noise of about -40 dBFS. */
function addLineNoise(samples) {
  let state = 1;
  return samples.map((sample) => {
    state = (state * 48_271) % 2_147_483_647;
    return sample + (state % 1000) - 500;
  });
}

describe('TurnDetector', () => {
  it('never sends silence or line noise to the recognizer', async () => {
    const { transcribe, sendAudio } = createDetector();

    await sendAudio(addLineNoise(createSilence(5000)), createSilence(1000));

    expect(transcribe).not.toHaveBeenCalled();
  });

  it('detects a one-word answer', async () => {
    const { texts, sendAudio } = createDetector();

    await sendAudio(createSilence(1000), encodeSpeech('sí'), createSilence(700));

    expect(texts).toEqual(['sí']);
  });

  it('ends the turn within 200 ms of silence when the answer is complete', async () => {
    const { texts, sendAudio } = createDetector({ isCompleteAnswer: () => true });

    await sendAudio(encodeSpeech('Tuesday morning'), createSilence(200));

    expect(texts).toEqual(['Tuesday morning']);
  });

  it('finds the end of speech as early on a noisy line', async () => {
    const { texts, sendAudio } = createDetector({ isCompleteAnswer: () => true });

    await sendAudio(
      ...[createSilence(1000), encodeSpeech('Tuesday morning'), createSilence(200)].map(addLineNoise),
    );

    expect(texts).toEqual(['Tuesday morning']);
  });

  it.each([
    [680, []],
    [700, ['yes']],
  ])(
    'after %i ms of silence has emitted %j for an answer that is not complete',
    async (silenceMs, expected) => {
      const { texts, sendAudio } = createDetector();

      await sendAudio(encodeSpeech('yes'), createSilence(silenceMs));

      expect(texts).toEqual(expected);
    },
  );

  it('transcribes once when the caller does not resume', async () => {
    const { transcribe, sendAudio } = createDetector();

    await sendAudio(encodeSpeech('yes'), createSilence(2000));

    expect(transcribe).toHaveBeenCalledOnce();
  });

  it('joins the words on both sides of a pause', async () => {
    const { texts, sendAudio } = createDetector();

    await sendAudio(
      encodeSpeech('yes'),
      createSilence(600),
      encodeSpeech(', but at ten'),
      createSilence(700),
    );

    expect(texts).toEqual(['yes, but at ten']);
  });

  it('discards a complete answer that is recognized after the caller resumed', async () => {
    const { transcribe, texts, sendAudio } = createDetector({ isCompleteAnswer: () => true });
    let resolveFirstRequest;
    transcribe.mockReturnValueOnce(new Promise((resolve) => (resolveFirstRequest = resolve)));
    await sendAudio(encodeSpeech('Monday'), createSilence(300), encodeSpeech(', no,'));

    resolveFirstRequest({ text: 'Monday' });
    await sendAudio(encodeSpeech(' Friday'), createSilence(200));

    expect(texts).toEqual(['Monday, no, Friday']);
  });

  it('ends a turn on a line whose sound never stops', async () => {
    const { texts, sendAudio } = createDetector();

    await sendAudio(...Array(31).fill(createVoiceSamples(1000)));

    expect(texts).toEqual(['']);
  });
});
