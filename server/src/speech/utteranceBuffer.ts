import { FRAME_DURATION_MS, SAMPLES_PER_FRAME } from '../telephony/callLeg.ts';

/** Shorter than any word, and longer than a click. */
const SPEECH_START_MS = 100;
/** Audio kept from before the start of speech, because detection misses a quiet first consonant. */
const PRE_ROLL_MS = 400;

/** Collects the frames of one utterance. Until speech starts, it keeps only the pre-roll. */
export class UtteranceBuffer {
  private readonly frames: { samples: Int16Array; isVoice: boolean }[] = [];
  private totalVoiceMs = 0;
  private msSinceVoice = 0;

  get hasSpeech(): boolean {
    return this.totalVoiceMs >= SPEECH_START_MS;
  }

  get durationMs(): number {
    return this.frames.length * FRAME_DURATION_MS;
  }

  get voiceMs(): number {
    return this.totalVoiceMs;
  }

  get trailingSilenceMs(): number {
    return this.msSinceVoice;
  }

  appendFrame(samples: Int16Array, isVoice: boolean): void {
    this.frames.push({ samples, isVoice });
    if (isVoice) this.totalVoiceMs += FRAME_DURATION_MS;
    this.msSinceVoice = isVoice ? 0 : this.msSinceVoice + FRAME_DURATION_MS;

    if (!this.hasSpeech && this.durationMs > PRE_ROLL_MS) {
      const oldestFrame = this.frames.shift();
      if (oldestFrame?.isVoice) this.totalVoiceMs -= FRAME_DURATION_MS;
    }
  }

  getSamples(): Int16Array {
    const samples = new Int16Array(this.frames.length * SAMPLES_PER_FRAME);
    this.frames.forEach((frame, index) => samples.set(frame.samples, index * SAMPLES_PER_FRAME));
    return samples;
  }
}
