import type { Dialogue } from '../dialogue.ts';
import { createYesNoQuestion, type Question } from '../question.ts';
import { createBookingTask } from './booking.ts';
import { forwardNotice } from './inquiries.ts';
import { setDiagnosticService } from './serviceStep.ts';

/** On a service line, an unknown request is either a symptom or a matter for staff. One question tells which. */
export function askAboutUnrecognizedRequest(dialogue: Dialogue): Question | null {
  const { state } = dialogue;
  const text = state.unrecognizedRequest;
  if (!text) return null;

  const clearRequest = (): void => {
    state.unrecognizedRequest = null;
    dialogue.removeSummary('unrecognized');
  };
  const question = createYesNoQuestion({
    prompts: [{ key: 'askIfServiceVisit' }],
    onConfirm: () => {
      clearRequest();
      const task = createBookingTask(true);
      state.task = task;
      setDiagnosticService(dialogue, task, text);
    },
    onDeny: () => {
      clearRequest();
      forwardNotice(dialogue, text);
    },
  });
  // The caller may also restate the request in other words.
  return { ...question, expectedAnswer: 'request', retryPrompts: question.prompts };
}
