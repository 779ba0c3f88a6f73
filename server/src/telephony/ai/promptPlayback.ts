import type { Phrase, SpeechSynthesizer } from '../../speech/speechSynthesizer.ts';
import type { CallLeg } from '../callLeg.ts';

/** Plays sentences in order. All are synthesized at once, so a cached first one hides the delay of the rest. */
export class PromptPlayback {
  private readonly leg: CallLeg;
  private readonly unplayedClips: Set<Promise<Int16Array>>;
  private pauseController = new AbortController();

  constructor(leg: CallLeg, synthesizer: SpeechSynthesizer, sentences: Phrase[]) {
    this.leg = leg;
    this.unplayedClips = new Set(sentences.map(async (sentence) => synthesizer.synthesize(sentence)));
    // `play` reports failures. This keeps that of a clip which is never played from being unhandled.
    void Promise.allSettled(this.unplayedClips);
  }

  /**
   * Plays from the start of the first sentence that has not been played in full. Resolves false when
   * paused or when the leg ends, and rejects when a sentence cannot be synthesized.
   */
  async play(): Promise<boolean> {
    const { signal } = this.pauseController;
    for (const clip of this.unplayedClips) {
      const samples = await clip;
      if (signal.aborted) return false;
      this.leg.playAudio(samples);
      if (!(await this.leg.waitForPlayback())) return false;
      this.unplayedClips.delete(clip);
    }
    return !signal.aborted;
  }

  pause(): void {
    this.pauseController.abort();
    this.pauseController = new AbortController();
    this.leg.clearPlayback();
  }
}
