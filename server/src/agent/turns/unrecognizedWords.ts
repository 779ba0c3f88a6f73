import { hasCommand, hasOnlyCommands } from '../commands.ts';
import type { Dialogue } from '../dialogue.ts';
import { DETAIL_COMMANDS } from '../interpreter/coverage.ts';
import { splitWords } from '../interpreter/patterns.ts';
import type { Command, Interpretation } from '../interpreter/types.ts';
import type { Question } from '../question.ts';

/** Fewer words are more likely a recognizer error than a request. */
const MIN_REQUEST_WORD_COUNT = 4;
/** A longer sentence says more than an answer or a topic. */
const MAX_ANSWER_WORD_COUNT = 8;

/** Tests for a sentence in which nothing was found or, at an open question, details and no request. */
export function isUnrecognized(
  question: Question,
  text: string,
  { commands, isUnsure }: Interpretation,
): boolean {
  if (commands.length === 0) return splitWords(text).length >= MIN_REQUEST_WORD_COUNT;
  return question.expectedAnswer === 'request' && isUnsure && hasOnlyCommands(commands, ...DETAIL_COMMANDS);
}

/** Quotes in the summary a long sentence that the commands do not cover, so that staff can still act on it. */
export function quoteUncoveredWords(dialogue: Dialogue, text: string, commands: Command[]): void {
  const isUncovered =
    commands.length === 0 || (hasCommand(commands, 'askQuestion') && !hasCommand(commands, 'startFlow'));
  if (isUncovered && splitWords(text).length > MAX_ANSWER_WORD_COUNT)
    dialogue.addSummary('unrecognized', { text });
}
