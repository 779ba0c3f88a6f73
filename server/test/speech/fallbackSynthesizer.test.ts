import { pino } from 'pino';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createFallbackSynthesizer } from '../../src/speech/fallbackSynthesizer.ts';
import { addPromptCache } from '../../src/speech/promptCache.ts';

const PHRASE = { text: 'Sure.', language: 'en', isFixed: true };
const PRIMARY_AUDIO = Int16Array.of(1);
const FALLBACK_AUDIO = Int16Array.of(2);

/** The primary voice fails on its first request only. */
function createSynthesizer() {
  const synthesize = vi.fn().mockRejectedValueOnce(new Error('status 500')).mockResolvedValue(PRIMARY_AUDIO);
  const fallback = { synthesize: async () => FALLBACK_AUDIO };
  return createFallbackSynthesizer(addPromptCache({ synthesize }), fallback, pino({ enabled: false }));
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('createFallbackSynthesizer', () => {
  it('uses the fallback voice when the primary fails', async () => {
    expect(await createSynthesizer().synthesize(PHRASE)).toBe(FALLBACK_AUDIO);
  });

  it('skips the primary right after a failure', async () => {
    const synthesizer = createSynthesizer();
    await synthesizer.synthesize(PHRASE);

    expect(await synthesizer.synthesize(PHRASE)).toBe(FALLBACK_AUDIO);
  });

  it('returns to the primary after 30 s', async () => {
    const synthesizer = createSynthesizer();
    await synthesizer.synthesize(PHRASE);

    vi.advanceTimersByTime(30_000);

    expect(await synthesizer.synthesize(PHRASE)).toBe(PRIMARY_AUDIO);
  });
});
