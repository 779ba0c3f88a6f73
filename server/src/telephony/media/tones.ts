import { SAMPLE_RATE_HZ, type CallLeg } from '../callLeg.ts';

const TONE_AMPLITUDE = 3000;
const RINGBACK_CYCLE_SEC = 6;

interface ToneDefinition {
  frequenciesHz: number[];
  /** The tone sounds for the first `onSec` of every `cycleSec`. */
  onSec: number;
  cycleSec: number;
  cycleCount: number;
}

// The North American call progress tones.
const RINGBACK_TONE = createTone({
  frequenciesHz: [440, 480],
  onSec: 2,
  cycleSec: RINGBACK_CYCLE_SEC,
  cycleCount: 1,
});
const FAST_BUSY_TONE = createTone({ frequenciesHz: [480, 620], onSec: 0.25, cycleSec: 0.5, cycleCount: 6 });

/** Plays ringback on an answered leg. Returns the function that stops it. */
export function startRingback(leg: CallLeg): () => void {
  leg.playAudio(RINGBACK_TONE);
  const interval = setInterval(() => leg.playAudio(RINGBACK_TONE), RINGBACK_CYCLE_SEC * 1000);
  return () => {
    clearInterval(interval);
    leg.clearPlayback();
  };
}

/** Signals that the call cannot go on, and resolves when the tone has been played. */
export async function playFastBusyTone(leg: CallLeg): Promise<void> {
  leg.playAudio(FAST_BUSY_TONE);
  await leg.waitForPlayback();
}

function createTone({ frequenciesHz, onSec, cycleSec, cycleCount }: ToneDefinition): Int16Array {
  return Int16Array.from({ length: cycleCount * cycleSec * SAMPLE_RATE_HZ }, (_, index) => {
    const timeSec = index / SAMPLE_RATE_HZ;
    if (timeSec % cycleSec >= onSec) return 0;
    return frequenciesHz.reduce(
      (sum, frequencyHz) => sum + TONE_AMPLITUDE * Math.sin(2 * Math.PI * frequencyHz * timeSec),
      0,
    );
  });
}
