import { remove } from 'es-toolkit';
import type { Dialogue } from '../dialogue.ts';
import type { ChangeTask, UnrecognizedRequest } from '../dialogueState.ts';
import type { Prompt } from '../prompts/renderPrompts.ts';
import { createKeyMenu, createYesNoQuestion, type Question } from '../question.ts';
import { keepAppointment } from './appointmentChange.ts';
import { MAX_LISTED_APPOINTMENTS } from './appointmentSelection.ts';
import { createBookingTask } from './booking.ts';
import { isCallerIdentified } from './callerDetails.ts';
import { fitsVehicle } from './existingAppointment.ts';
import { forwardNotice } from './inquiries.ts';
import { setDiagnosticService } from './serviceStep.ts';
import { isUnrestricted } from './slotSelection.ts';
import { startAppointmentChange } from './tasks.ts';

/**
 * Starts to clarify a request in unknown words. The caller's records tell what it is most likely about: a vehicle in
 * the shop, then an upcoming appointment, then a new visit. Whatever is none of these goes to staff.
 */
export async function startClarification(dialogue: Dialogue, text: string): Promise<void> {
  const { state, records } = dialogue;
  const { caller, task } = state;
  const repairs = isCallerIdentified(dialogue) ? await records.findRepairStatuses(caller.customerId) : [];
  const steps: UnrecognizedRequest['steps'] = [];
  if (repairs.length > 0 && !state.hasCompletedRequest) steps.push('repair');
  const booking = task?.type === 'book' ? task : null;
  if (caller.appointments.some((appointment) => !booking || fitsVehicle(booking, appointment)))
    steps.push('appointment');

  state.unrecognizedRequest = { text, steps, booking };
  // The details in `text` started a task, which must wait until the request is known.
  state.task = null;
  remove(dialogue.statements, (statement) => !('key' in statement && statement.key === 'safetyAdvice'));
  dialogue.addSummary('unrecognized', { text });
}

function finishClarification(dialogue: Dialogue): void {
  dialogue.state.unrecognizedRequest = null;
}

function forwardToStaff(dialogue: Dialogue, { text }: UnrecognizedRequest): void {
  finishClarification(dialogue);
  dialogue.removeSummary('unrecognized');
  forwardNotice(dialogue, text);
}

function askAboutGuess(prompt: Prompt, onConfirm: () => void, onDeny: () => void): Question {
  const question = createYesNoQuestion({
    confirmationTopic: 'clarification',
    prompts: [prompt],
    onConfirm,
    onDeny,
  });
  // The caller may also restate the request in other words.
  return { ...question, expectedAnswer: 'request', retryPrompts: question.prompts };
}

function askAboutRepair(dialogue: Dialogue, request: UnrecognizedRequest): Question {
  const requestRepairStatus = (): void => {
    finishClarification(dialogue);
    dialogue.state.pendingLookups.push('askRepairStatus');
    // The status may not be all that the caller asked for, so staff read the words too.
    dialogue.flagForAttention('messageTaken');
  };
  return askAboutGuess({ key: 'askIfAboutRepair' }, requestRepairStatus, () => void request.steps.shift());
}

function askAboutAppointment(dialogue: Dialogue, request: UnrecognizedRequest): Question {
  const slots = dialogue.state.caller.appointments.slice(0, MAX_LISTED_APPOINTMENTS).map(({ slot }) => slot);
  const askForAction = (): void => {
    request.steps = ['appointmentAction'];
  };
  return askAboutGuess(
    { key: 'askIfAboutAppointment', values: { slots } },
    askForAction,
    () => void request.steps.shift(),
  );
}

/** A spoken "move it" or "cancel it" starts its flow as at any open question, and "keep it" is a no. */
function askForAppointmentAction(dialogue: Dialogue, request: UnrecognizedRequest): Question {
  const startChange = (type: ChangeTask['type']): void => {
    finishClarification(dialogue);
    startAppointmentChange(dialogue, type);
  };
  const declineChange = (): void => {
    keepAppointment(dialogue);
    forwardToStaff(dialogue, request);
  };
  return {
    expectedAnswer: 'request',
    prompts: [{ key: 'askAppointmentAction' }],
    keypad: createKeyMenu([
      { prompt: { key: 'keyReschedule' }, onSelect: () => startChange('reschedule') },
      { prompt: { key: 'keyCancel' }, onSelect: () => startChange('cancel') },
      { prompt: { key: 'keyKeep' }, onSelect: declineChange },
    ]),
    onDeny: declineChange,
  };
}

function askAboutVisit(dialogue: Dialogue, request: UnrecognizedRequest): Question {
  const startVisitBooking = (): void => {
    const task = request.booking ?? createBookingTask(true);
    finishClarification(dialogue);
    dialogue.state.task = task;
    // Words that name neither a service nor a day most likely describe a symptom.
    if (task.serviceTypeId || !isUnrestricted(task.schedule.filter)) return;
    dialogue.removeSummary('unrecognized');
    setDiagnosticService(dialogue, task, request.text);
  };
  return askAboutGuess({ key: 'askIfServiceVisit' }, startVisitBooking, () =>
    forwardToStaff(dialogue, request),
  );
}

export function askAboutUnrecognizedRequest(dialogue: Dialogue): Question | null {
  const request = dialogue.state.unrecognizedRequest;
  if (!request) return null;

  switch (request.steps[0]) {
    case 'repair':
      return askAboutRepair(dialogue, request);
    case 'appointment':
      return askAboutAppointment(dialogue, request);
    case 'appointmentAction':
      return askForAppointmentAction(dialogue, request);
    default:
      return askAboutVisit(dialogue, request);
  }
}
