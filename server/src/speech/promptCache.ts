import { LRUCache } from 'lru-cache';
import type { Phrase, SpeechSynthesizer } from './speechSynthesizer.ts';

/** About 70 minutes of call audio. */
const MAX_CACHE_BYTES = 64 * 1024 * 1024;

/** Caches the audio of fixed phrases. Concurrent requests share one synthesis, and failures are not cached. */
export function addPromptCache(synthesizer: SpeechSynthesizer): SpeechSynthesizer {
  const cache = new LRUCache<string, Int16Array, Phrase>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (samples, key) => samples.byteLength + key.length,
    fetchMethod: (_key, _staleSamples, { context: phrase }) => synthesizer.synthesize(phrase),
    // A call that awaits a phrase still gets it when the entry is evicted during synthesis.
    ignoreFetchAbort: true,
  });

  return {
    synthesize: (phrase) =>
      phrase.isFixed
        ? cache.forceFetch(`${phrase.language}:${phrase.text}`, { context: phrase })
        : synthesizer.synthesize(phrase),
  };
}
