import { Piscina } from 'piscina';
import wavefile from 'wavefile';
import { SAMPLE_RATE_HZ } from '../telephony/callLeg.ts';

// Resampling one sentence takes longer than an RTP frame, so it must stay off the event loop.
const decoderPool = new Piscina<{ bytes: Uint8Array; outputRateHz: number }, Int16Array>({
  filename: new URL('./wavDecoder.worker.js', import.meta.url).href,
  // Without this the worker inherits a loader such as tsx, which breaks its CommonJS imports.
  execArgv: [],
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: Infinity,
});

/** Converts a mono WAV file of any sample rate and bit depth to call audio. */
export function decodeWav(bytes: Uint8Array): Promise<Int16Array> {
  return decoderPool.run({ bytes, outputRateHz: SAMPLE_RATE_HZ });
}

export function encodeWav(samples: Int16Array, sampleRateHz = SAMPLE_RATE_HZ): Uint8Array {
  const wav = new wavefile.WaveFile();
  wav.fromScratch(1, sampleRateHz, '16', []);
  // `fromScratch` packs samples one by one, which blocks the event loop. These are already 16-bit PCM.
  Object.assign(wav.data, {
    samples: new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength),
  });
  return wav.toBuffer();
}
