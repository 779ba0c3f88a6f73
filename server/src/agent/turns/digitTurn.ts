import type { Dialogue } from '../dialogue.ts';
import { addPhoneDigits, submitPhoneDigits } from '../flows/callerDetails.ts';
import { requestPerson } from '../flows/inquiries.ts';
import { dismissAdvisedConcern } from '../flows/safety.ts';
import type { Question } from '../question.ts';
import { handleFailure } from './recovery.ts';

async function handlePhoneDigit(dialogue: Dialogue, question: Question, digit: string): Promise<void> {
  const { state } = dialogue;
  if (digit === '*') {
    state.phoneDigits = '';
    return;
  }

  const isValid = digit === '#' ? submitPhoneDigits(dialogue) : addPhoneDigits(dialogue, digit);
  if (!isValid) await handleFailure(dialogue, question);
  else if (state.phoneStep === 'collect') dialogue.exit = 'keepListening';
}

/** Besides the question's own options, 0 asks for a person, and * and # repeat the question. */
export async function handleDigit(dialogue: Dialogue, question: Question, digit: string): Promise<void> {
  const { state } = dialogue;
  dismissAdvisedConcern(dialogue);
  if (question.expectedAnswer === 'phone') return handlePhoneDigit(dialogue, question, digit);
  if (digit === '*' || digit === '#') return;

  const hasHeardOptions = state.usesKeypad;
  const option = question.keypad?.options.find((candidate) => candidate.digit === digit);
  state.usesKeypad = true;

  if (option) {
    state.failureCount = 0;
    await option.onSelect();
    // A choice from a menu shows that the caller understood the menu's language.
    state.isLanguageConfirmed ||= hasHeardOptions && digit !== '0';
  } else if (digit === '0' && !state.followUp) {
    requestPerson(dialogue);
  } else if (!question.keypad) {
    await question.onSkip?.();
  } else if (hasHeardOptions) {
    dialogue.say('invalidKey');
    await handleFailure(dialogue, question);
  }
}
