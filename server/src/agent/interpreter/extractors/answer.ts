import { findMatch, TextScanner } from '../patterns.ts';
import { getContentWords, type Utterance } from '../utterance.ts';

export type Answer = 'yes' | 'no' | 'unsure';

/**
 * Classifies the reply to an offer or a yes/no question. A false yes books an unwanted appointment, while a missed
 * one only repeats the question, so any doubt, negation or condition rules out a yes.
 */
export function classifyAnswer({ text, phrasebook }: Utterance): Answer | null {
  const { answers, intents } = phrasebook;
  if (answers.hedge.test(text)) return 'unsure';

  const scanner = new TextScanner(text);
  const hasNegativeIdiom = scanner.consume(answers.negativeIdiom).length > 0;
  if (answers.no.test(scanner.remainder)) return 'no';

  // "Good morning" approves nothing, and "I do not need anything else" rejects nothing.
  scanner.consume(intents.patterns.goodbye, intents.patterns.greeting);
  const statement = scanner.remainder.slice(0, findMatch(scanner.remainder, answers.questionStart)?.start);
  const hasYes = answers.yes.test(statement);
  if (answers.negation.test(statement)) return hasYes ? 'unsure' : 'no';
  if (answers.condition.test(statement)) return null;
  return hasYes || hasNegativeIdiom || answers.approval.test(statement) ? 'yes' : null;
}

/** Classifies the reply to an open question, where "my horn does not work" is a request and not a no. */
export function classifyBareAnswer({ text, phrasebook }: Utterance): Answer | null {
  const { answers, intents } = phrasebook;
  if (answers.hedge.test(text)) return 'unsure';

  const scanner = new TextScanner(text);
  scanner.consume(answers.negativeIdiom, intents.patterns.goodbye, intents.patterns.greeting);
  const hasNo = scanner.consume(answers.no).length > 0;
  const hasYes = scanner.consume(answers.yes).length > 0;
  scanner.consume(answers.approval);
  if (getContentWords(scanner.remainder, phrasebook).length > 0) return null;
  if (hasNo) return 'no';
  return hasYes && !answers.negation.test(scanner.remainder) ? 'yes' : null;
}
