import { TextScanner } from '../patterns.ts';
import type { Intent } from '../phrasebook.ts';
import type { Utterance } from '../utterance.ts';

export function hasUnnegatedMatch({ text, phrasebook }: Utterance, pattern: RegExp): boolean {
  return new TextScanner(text)
    .consume(pattern)
    .some(({ start }) => !phrasebook.intents.negationPrefix.test(text.slice(0, start)));
}

/** Tests for a phrase of `intent` that is not negated, so "I do not want to cancel" is no cancellation. */
export function hasIntent(utterance: Utterance, intent: Intent): boolean {
  return hasUnnegatedMatch(utterance, utterance.phrasebook.intents.patterns[intent]);
}

/** Finds a request to steer the dialogue itself. */
export function findControlIntent(utterance: Utterance): 'abort' | 'repeat' | 'wait' | undefined {
  return (['abort', 'repeat', 'wait'] as const).find((intent) => hasIntent(utterance, intent));
}
