import { expect, it } from 'vitest';
import wavefile from 'wavefile';
import { decodeWav } from '../../src/speech/wav.ts';

it.each([
  ['16', -16_384],
  ['24', -4_194_304],
  ['32f', -0.5],
])('keeps the level of audio with bit depth %s', async (bitDepth, halfScaleSample) => {
  const wav = new wavefile.WaveFile();
  wav.fromScratch(1, 16_000, bitDepth, Array(1600).fill(halfScaleSample));

  const samples = await decodeWav(wav.toBuffer());

  expect(samples[400]).toBeCloseTo(-16_384, -2);
});
