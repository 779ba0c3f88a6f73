import type { Logger } from 'pino';
import type { SpeechSynthesizer } from './speechSynthesizer.ts';

/** How long a failed `primary` is skipped, so that callers do not wait for its timeout on every reply. */
const RETRY_DELAY_MS = 30_000;

export function createFallbackSynthesizer(
  primary: SpeechSynthesizer,
  fallback: SpeechSynthesizer,
  logger: Logger,
): SpeechSynthesizer {
  let retryAtMs = 0;

  return {
    async synthesize(phrase) {
      if (Date.now() < retryAtMs) return fallback.synthesize(phrase);
      try {
        return await primary.synthesize(phrase);
      } catch (error) {
        retryAtMs = Date.now() + RETRY_DELAY_MS;
        logger.warn(
          { err: error },
          `Speech synthesis failed; using the fallback voice for ${RETRY_DELAY_MS} ms`,
        );
        return fallback.synthesize(phrase);
      }
    },
  };
}
