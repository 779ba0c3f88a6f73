import { SAMPLE_RATE_HZ, SAMPLES_PER_FRAME } from '../../src/telephony/callLeg.ts';

const HARMONIC_COUNT = 20;
const PEAK_AMPLITUDE = 4000;
const BITS_PER_CHARACTER = 16;
const SAMPLES_PER_CHARACTER = 3 * SAMPLES_PER_FRAME;
/** Far above the voice, so that bits survive G.711 companding. */
const BIT_AMPLITUDE = 16_000;
const MIN_BIT_AMPLITUDE = 12_000;

/** A buzz with a varying pitch, which voice activity detection classifies as voice. It holds no words. */
export function createVoiceSamples(durationMs: number, sampleRateHz = SAMPLE_RATE_HZ): Int16Array {
  let phase = 0;
  return Int16Array.from({ length: (durationMs * sampleRateHz) / 1000 }, (_value, index) => {
    const pitchHz = 140 + 30 * Math.sin((2 * Math.PI * 3 * index) / sampleRateHz);
    phase += (2 * Math.PI * pitchHz) / sampleRateHz;
    let sample = 0;
    for (let harmonic = 1; harmonic <= HARMONIC_COUNT; harmonic++)
      sample += Math.sin(harmonic * phase) / harmonic;
    return sample * PEAK_AMPLITUDE;
  });
}

/**
 * Voice of 60 ms per character, with the character's bits as loud samples. `decodeSpeech` reads them back, so
 * audio that the pipeline loses or repeats shows in the transcript.
 */
export function encodeSpeech(text: string): Int16Array {
  const samples = createVoiceSamples((text.length * SAMPLES_PER_CHARACTER * 1000) / SAMPLE_RATE_HZ);
  for (let index = 0; index < text.length; index++) {
    const bits = text.charCodeAt(index).toString(2).padStart(BITS_PER_CHARACTER, '0');
    const bitSamples = [...bits].map((bit) => (bit === '1' ? BIT_AMPLITUDE : -BIT_AMPLITUDE));
    samples.set(bitSamples, index * SAMPLES_PER_CHARACTER);
  }
  return samples;
}

export function decodeSpeech(samples: Iterable<number>): string {
  const bits = [...samples]
    .filter((sample) => Math.abs(sample) >= MIN_BIT_AMPLITUDE)
    .map((sample) => (sample > 0 ? '1' : '0'))
    .join('');
  const characterBits = bits.match(new RegExp(`.{${BITS_PER_CHARACTER}}`, 'g')) ?? [];
  return String.fromCharCode(...characterBits.map((binary) => parseInt(binary, 2)));
}

export function createSilence(durationMs: number): Int16Array {
  return new Int16Array((durationMs * SAMPLE_RATE_HZ) / 1000);
}

/** Drops a trailing partial frame. */
export function splitIntoFrames(samples: Int16Array): Int16Array[] {
  return Array.from({ length: Math.floor(samples.length / SAMPLES_PER_FRAME) }, (_value, index) =>
    samples.subarray(index * SAMPLES_PER_FRAME, (index + 1) * SAMPLES_PER_FRAME),
  );
}
