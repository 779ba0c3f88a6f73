import { uniq } from 'es-toolkit';
import type { Dialogue } from '../dialogue.ts';
import type { Risk } from '../interpreter/types.ts';
import { createYesNoQuestion, type Question } from '../question.ts';
import { forwardRequest } from './followUp.ts';

export function reportDanger(dialogue: Dialogue, utterance: string): void {
  const { state } = dialogue;
  const text = uniq([state.safetyConcern ?? utterance, utterance]).join(' ');
  state.safetyStep = 'asked';
  state.safetyConcern = null;
  state.unrecognizedRequest = null;
  dialogue.say('emergency');
  if (dialogue.dealership.dealershipNumber.startsWith('+1')) dialogue.say('emergencyNumber');
  dialogue.say('emergencyFlagged');

  dialogue.addSummary('emergency', { text });
  forwardRequest(dialogue, 'emergency');
}

/**
 * No phrase list covers every emergency. A hint of one gets the advice and a question, and a first request in
 * unfamiliar words gets the advice alone. A hang-up after either may mean that the caller has followed it.
 */
export function respondToRisk(dialogue: Dialogue, utterance: string, risk: Risk): void {
  const { state } = dialogue;
  const needsQuestion = risk === 'hinted' && state.safetyStep !== 'asked';
  const needsAdvice = risk === 'unknown' && state.safetyStep === 'none' && !state.hasCompletedRequest;
  if (!needsQuestion && !needsAdvice) return;

  if (state.safetyStep === 'none') dialogue.say('safetyAdvice');
  state.safetyStep = needsQuestion ? 'asked' : 'advised';
  state.safetyConcern = utterance;
}

/** A caller who carries on after the advice alone has no emergency. */
export function dismissAdvisedConcern({ state }: Dialogue): void {
  if (state.safetyStep === 'advised') state.safetyConcern = null;
}

/** Only a yes dismisses the concern. A no, or no usable answer, makes the call urgent. */
export function askIfEveryoneIsSafe(dialogue: Dialogue): Question | null {
  const { state } = dialogue;
  const { safetyConcern } = state;
  if (!safetyConcern || state.safetyStep !== 'asked') return null;

  const reportConcern = (): void => {
    // The description was read as a symptom, which started a booking.
    if (state.task?.type === 'book' && state.task.notes[0] === safetyConcern) state.task = null;
    reportDanger(dialogue, safetyConcern);
  };
  return createYesNoQuestion({
    confirmationTopic: 'safety',
    prompts: [{ key: 'askIfEveryoneIsSafe' }],
    onConfirm: () => {
      state.safetyConcern = null;
      dialogue.acknowledge('gladToHear');
    },
    onDeny: reportConcern,
    onSkip: reportConcern,
  });
}
