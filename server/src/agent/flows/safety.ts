import { uniq } from 'es-toolkit';
import type { Dialogue } from '../dialogue.ts';
import type { Risk } from '../interpreter/types.ts';
import { createYesNoQuestion, type Question } from '../question.ts';
import { forwardRequest } from './followUp.ts';

export function reportDanger(dialogue: Dialogue, utterance: string): void {
  const { state } = dialogue;
  const text = uniq([state.safetyConcern ?? utterance, utterance]).join(' ');
  state.hasCheckedSafety = true;
  state.safetyConcern = null;
  state.unrecognizedRequest = null;
  dialogue.say('emergency');
  if (dialogue.dealership.dealershipNumber.startsWith('+1')) dialogue.say('emergencyNumber');
  dialogue.say('emergencyFlagged');

  dialogue.addSummary('emergency', { text });
  forwardRequest(dialogue, 'emergency');
}

/** No phrase list covers every emergency, so the caller is asked, once: after a hint, or an unknown first request. */
export function startSafetyCheck(dialogue: Dialogue, utterance: string, risk: Risk): void {
  const { state } = dialogue;
  const isNeeded = risk === 'hinted' || (risk === 'unknown' && !state.hasCompletedRequest);
  if (!isNeeded || state.hasCheckedSafety) return;
  state.hasCheckedSafety = true;
  state.safetyConcern = utterance;
  dialogue.say('safetyAdvice');
}

/** Only a yes dismisses the concern. A no, or no usable answer, makes the call urgent. */
export function askIfEveryoneIsSafe(dialogue: Dialogue): Question | null {
  const { state } = dialogue;
  const { safetyConcern } = state;
  if (!safetyConcern) return null;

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
