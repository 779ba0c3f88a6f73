// This file is JavaScript because Node 20 does not apply a TypeScript loader to worker threads.
import libsamplerate from '@alexanderolsen/libsamplerate-js';
import wavefile from 'wavefile';
import { z } from 'zod';

const INT16_MAX = 32_767;
const FormatSchema = z.object({ numChannels: z.literal(1), sampleRate: z.number().positive() });
const DataChunkSchema = z.object({ samples: z.instanceof(Uint8Array) });

/** @type {Map<number, Awaited<ReturnType<typeof libsamplerate.create>>>} */
const resamplersByInputRate = new Map();

/**
 * @param {{ bytes: Uint8Array, outputRateHz: number }} task `outputRateHz` is the same for every task.
 * @returns {Promise<Int16Array>}
 */
export default async function decodeAndResample({ bytes, outputRateHz }) {
  const wav = new wavefile.WaveFile(bytes);
  const { sampleRate } = FormatSchema.parse(wav.fmt);

  const resampler =
    resamplersByInputRate.get(sampleRate) ?? (await libsamplerate.create(1, sampleRate, outputRateHz));
  resamplersByInputRate.set(sampleRate, resampler);
  const samples = resampler.simple(new Float32Array(readSamples(wav)));
  // The low-pass filter can overshoot full scale, and an Int16Array wraps around on overflow.
  return new Int16Array(samples.map((sample) => Math.max(-INT16_MAX, Math.min(INT16_MAX, sample))));
}

/**
 * `wav.getSamples` unpacks samples one by one, which takes a third as long as resampling them.
 * @param {InstanceType<typeof wavefile.WaveFile>} wav
 * @returns {Int16Array}
 */
function readSamples(wav) {
  if (wav.bitDepth !== '16') wav.toBitDepth('16');
  // The copy is aligned, which the chunk within the file need not be.
  const bytes = new Uint8Array(DataChunkSchema.parse(wav.data).samples);
  return new Int16Array(bytes.buffer, 0, Math.floor(bytes.length / Int16Array.BYTES_PER_ELEMENT));
}
