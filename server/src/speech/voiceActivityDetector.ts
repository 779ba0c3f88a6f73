import loadFvad from '@echogarden/fvad-wasm';
import { SAMPLE_RATE_HZ, SAMPLES_PER_FRAME } from '../telephony/callLeg.ts';

/** libfvad's "aggressive" mode. */
const FVAD_MODE = 2;
/** An RMS level of about -50 dBFS. */
const MIN_VOICE_LEVEL = 100;
const MIN_VOICE_TO_NOISE_RATIO = 1.5;
const NOISE_SMOOTHING_FACTOR = 0.1;

const fvad = await loadFvad();
// Detection is synchronous, so all detectors share one frame buffer in WebAssembly memory.
const framePointer = fvad._malloc(SAMPLES_PER_FRAME * Int16Array.BYTES_PER_ELEMENT);

/** Classifies the frames of one audio stream as voice or not. */
export class VoiceActivityDetector {
  private readonly instance = fvad._fvad_new();
  private noiseLevel = 0;

  constructor() {
    fvad._fvad_set_mode(this.instance, FVAD_MODE);
    fvad._fvad_set_sample_rate(this.instance, SAMPLE_RATE_HZ);
  }

  detectVoice(frame: Int16Array): boolean {
    const level = getRmsLevel(frame);
    fvad.HEAP16.set(frame, framePointer / Int16Array.BYTES_PER_ELEMENT);
    if (fvad._fvad_process(this.instance, framePointer, SAMPLES_PER_FRAME) !== 1) {
      this.noiseLevel += (level - this.noiseLevel) * NOISE_SMOOTHING_FACTOR;
      return false;
    }
    // libfvad reports voice for about 100 ms after it has ended. The level check removes that hangover.
    return level >= Math.max(MIN_VOICE_LEVEL, this.noiseLevel * MIN_VOICE_TO_NOISE_RATIO);
  }

  /** Frees the WebAssembly memory. Call it exactly once. */
  close(): void {
    fvad._fvad_free(this.instance);
  }
}

function getRmsLevel(frame: Int16Array): number {
  let sumOfSquares = 0;
  // An iterator costs more here than the detection itself.
  for (let index = 0; index < frame.length; index++) {
    const sample = frame[index] ?? 0;
    sumOfSquares += sample * sample;
  }
  return Math.sqrt(sumOfSquares / frame.length);
}
