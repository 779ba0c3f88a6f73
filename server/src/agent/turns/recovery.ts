import type { Dialogue } from '../dialogue.ts';
import { takeMessage } from '../flows/followUp.ts';
import type { Question } from '../question.ts';

const MAX_FAILURE_COUNT = 3;
const MAX_SILENCE_COUNT = 3;
/** Silence timeouts that pass without a reprompt after "hold on". */
const HOLD_SILENCE_COUNT = 4;

function switchToKeypad(dialogue: Dialogue): void {
  if (!dialogue.state.usesKeypad) dialogue.say('switchToKeypad');
  dialogue.state.usesKeypad = true;
}

/** Escalates over consecutive failures: other words, then the keypad or no answer at all, then a message. */
export async function handleFailure(dialogue: Dialogue, question: Question): Promise<void> {
  const { state } = dialogue;
  state.failureCount += 1;

  if (state.failureCount === 1) {
    dialogue.isRetry = true;
  } else if (question.onSkip) {
    state.failureCount = 0;
    await question.onSkip();
    dialogue.acknowledge('noProblem');
  } else if (state.failureCount < MAX_FAILURE_COUNT) {
    switchToKeypad(dialogue);
  } else {
    state.failureCount = 0;
    dialogue.say('troubleUnderstanding');
    dialogue.addSummary('notUnderstood');
    takeMessage(dialogue, 'notUnderstood');
  }
}

export function handleRecognizerFailure(dialogue: Dialogue): void {
  const { state } = dialogue;
  if (state.canTranscribe) dialogue.say('recognizerDown');
  switchToKeypad(dialogue);
  state.canTranscribe = false;
  state.failureCount = 0;
}

export async function handleUnintelligibleSpeech(dialogue: Dialogue, question: Question): Promise<void> {
  if (dialogue.state.failureCount > 0) return handleRecognizerFailure(dialogue);
  dialogue.say('notUnderstood');
  await handleFailure(dialogue, question);
}

export function waitForCaller(dialogue: Dialogue): void {
  dialogue.say('takeYourTime');
  dialogue.state.holdSilenceCount = HOLD_SILENCE_COUNT;
  dialogue.exit = 'keepListening';
}

export async function handleSilence(dialogue: Dialogue, question: Question): Promise<void> {
  const { state } = dialogue;
  if (state.holdSilenceCount > 0) {
    state.holdSilenceCount -= 1;
    dialogue.exit = 'keepListening';
    return;
  }

  state.silenceCount += 1;
  state.phoneDigits = state.phoneStep === 'confirm' ? state.phoneDigits : '';
  if (state.silenceCount === 1) {
    dialogue.say('stillThere');
  } else if (question.expectedAnswer === 'request' && state.hasCompletedRequest) {
    dialogue.endCall();
  } else if (state.silenceCount >= MAX_SILENCE_COUNT) {
    dialogue.say('cannotHear');
    dialogue.endCall();
  } else if (question.onSkip) {
    await question.onSkip();
  } else {
    switchToKeypad(dialogue);
  }
}
