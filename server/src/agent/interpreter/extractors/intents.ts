import { TextScanner } from '../patterns.ts';
import type { Intent } from '../phrasebook.ts';
import type { Utterance } from '../utterance.ts';

/** Tests for a phrase of `intent` that is not negated, so "I do not want to cancel" is no cancellation. */
export function hasIntent({ text, phrasebook }: Utterance, intent: Intent): boolean {
  const { patterns, negationPrefix } = phrasebook.intents;
  return new TextScanner(text)
    .consume(patterns[intent])
    .some(({ start }) => !negationPrefix.test(text.slice(0, start)));
}

/** Finds a request to steer the dialogue itself. */
export function findControlIntent(utterance: Utterance): 'abort' | 'repeat' | 'wait' | undefined {
  return (['abort', 'repeat', 'wait'] as const).find((intent) => hasIntent(utterance, intent));
}
