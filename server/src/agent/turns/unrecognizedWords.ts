import type { Dialogue } from '../dialogue.ts';
import { giveSafetyAdvice } from '../flows/inquiries.ts';
import { splitWords } from '../interpreter/patterns.ts';
import type { Command } from '../interpreter/types.ts';
import type { Question } from '../question.ts';

/** Fewer words are more likely a recognizer error than a request. */
const MIN_REQUEST_WORD_COUNT = 4;
/** A longer sentence says more than a name, a vehicle, a day or a topic. */
const MAX_DETAIL_WORD_COUNT = 8;

const IDENTITY_COMMANDS: Command['type'][] = ['setName', 'selectCustomer', 'setPhone'];
const DETAIL_COMMANDS: Command['type'][] = [
  ...IDENTITY_COMMANDS,
  'setVehicle',
  'selectVehicle',
  'setSchedule',
  'askQuestion',
];

function exceedsDetails(text: string, commands: Command[], detailTypes: Command['type'][]): boolean {
  return (
    splitWords(text).length > MAX_DETAIL_WORD_COUNT &&
    commands.every(({ type }) => detailTypes.includes(type))
  );
}

/** Tests for a sentence in which nothing was found, or at an open prompt only who is calling. */
export function isUnrecognized(question: Question, text: string, commands: Command[]): boolean {
  if (commands.length === 0) return splitWords(text).length >= MIN_REQUEST_WORD_COUNT;
  return question.expectedAnswer === 'request' && exceedsDetails(text, commands, IDENTITY_COMMANDS);
}

/** Quotes in the summary what may be a request that the commands do not cover, so that staff can still act on it. */
export function recordUnrecognizedWords(
  dialogue: Dialogue,
  question: Question,
  text: string,
  commands: Command[],
): void {
  const isOpenPrompt = question.expectedAnswer === 'request';
  const isRequest = isOpenPrompt && isUnrecognized(question, text, commands);
  if (isRequest) dialogue.state.unrecognizedRequest = text;
  // A first request in unknown words may be an emergency.
  if (isRequest && !dialogue.state.hasCompletedRequest) giveSafetyAdvice(dialogue);
  if (isRequest || exceedsDetails(text, commands, isOpenPrompt ? DETAIL_COMMANDS : [])) {
    dialogue.addSummary('unrecognized', { text });
  }
}
