import { SAMPLE_RATE_HZ } from '../../../src/telephony/callLeg.ts';

export const CUSTOMER_TONE_HZ = 700;
export const STAFF_TONE_HZ = 1100;

const TONE_DURATION_SEC = 100;
const WINDOW_SEC = 0.25;

export function createTone(frequencyHz) {
  return Int16Array.from(
    { length: TONE_DURATION_SEC * SAMPLE_RATE_HZ },
    (_, index) => 8000 * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ),
  );
}

/** Returns the frequency that `phone` hears now, to the nearest 100 Hz, by counting zero crossings. */
export async function measureReceivedTone(phone) {
  const samples = (await phone.readReceivedAudio()).subarray(-WINDOW_SEC * SAMPLE_RATE_HZ);
  const cycleCount = samples.filter((sample, index) => sample > 0 && samples[index - 1] <= 0).length;
  return Math.round(cycleCount / WINDOW_SEC / 100) * 100;
}
